import { applyObdResult, listObdPolls, markLiveDataStale, OBD_PROTOCOLS } from '@haulworthy/domain';
import { delay, isEqual, noop } from 'es-toolkit';
import { openCommandChannel } from './commandChannel.js';
import { DongleError } from './dongleError.js';
import { findProtocol } from './findProtocol.js';
import { DEFAULT_TIMINGS } from './timings.js';

/**
 * `status` is connecting, searching, live, or the problem that the session keeps retrying.
 * `hasFullRound` is true once every value has been polled on the current connection.
 */
export const INITIAL_SESSION_STATE = { status: 'connecting', liveData: {}, hasFullRound: false };

// A problem stays on screen until a retry has passed the step that failed.
const SEARCH_PROBLEMS = ['incompatible', 'ignition_off', 'no_j1939'];
const DONGLE_PROBLEMS = ['not_found', 'connection_lost', ...SEARCH_PROBLEMS];

// Each waits for its timeout, so a whole round of them would take half a minute.
const MAX_UNANSWERED_J1939_POLLS = 4;

async function runPoll(channel, { commands }, options) {
  let result;
  for (const command of commands) {
    result = await channel.sendCommand(command, options);
    if (!result.error) break;
  }
  return result;
}

/**
 * Connects to `dongle` (`{ id, protocolNumber }`), polls it, and reconnects after any failure.
 * Calls `onChange(state)` until the returned function, which stops the session, is called.
 */
export function startDongleSession({ bluetooth, dongle, onChange, timings = DEFAULT_TIMINGS }) {
  const controller = new AbortController();
  const { signal } = controller;
  let state = { ...INITIAL_SESSION_STATE, protocolNumber: dongle.protocolNumber };

  function updateState(changes) {
    const nextState = { ...state, ...changes };
    if (signal.aborted || isEqual(state, nextState)) return;
    state = nextState;
    onChange(state);
  }

  async function pollUntilSilent(channel) {
    const protocol = OBD_PROTOCOLS[state.protocolNumber].family;
    const polls = listObdPolls(protocol);
    const isJ1939 = protocol === 'j1939';
    const timeoutMs = isJ1939 ? timings.monitorTimeoutMs : timings.commandTimeoutMs;
    const maxUnansweredCount = isJ1939 ? MAX_UNANSWERED_J1939_POLLS : polls.length;
    let unansweredCount = 0;
    for (let pollIndex = 0; unansweredCount < maxUnansweredCount; pollIndex += 1) {
      const poll = polls[pollIndex % polls.length];
      const result = await runPoll(channel, poll, { protocol, timeoutMs });
      unansweredCount = result.error || poll.isFromDongle ? unansweredCount + 1 : 0;
      updateState({
        liveData: applyObdResult(state.liveData, poll.names, result),
        hasFullRound: pollIndex + 1 >= polls.length,
      });
      await delay(timings.pollIntervalMs, { signal });
    }
  }

  async function readVehicle(channel) {
    if (!SEARCH_PROBLEMS.includes(state.status)) updateState({ status: 'searching' });
    const protocolNumber = await findProtocol(channel, state.protocolNumber, timings);
    updateState({ status: 'live', protocolNumber });
    await pollUntilSilent(channel);
    throw new DongleError('ignition_off');
  }

  async function runConnection() {
    const bluetoothStatus = await bluetooth.getStatus();
    if (bluetoothStatus !== 'ready') throw new DongleError(bluetoothStatus);
    if (signal.aborted) return;
    if (!DONGLE_PROBLEMS.includes(state.status)) updateState({ status: 'connecting' });

    const channel = await openCommandChannel(bluetooth, dongle.id, timings);
    signal.addEventListener('abort', channel.close);
    try {
      if (!signal.aborted) await readVehicle(channel);
    } finally {
      signal.removeEventListener('abort', channel.close);
      await channel.close();
    }
  }

  function handleFailure(error) {
    if (signal.aborted) return;
    if (!(error instanceof DongleError)) console.error(error);
    updateState({
      status: error.status ?? 'connection_lost',
      liveData: markLiveDataStale(state.liveData),
      hasFullRound: false,
    });
  }

  async function runUntilStopped() {
    while (!signal.aborted) {
      await runConnection().catch(handleFailure);
      await delay(timings.retryIntervalMs, { signal }).catch(noop);
    }
  }

  const completion = runUntilStopped();
  return function stopSession() {
    controller.abort();
    return completion;
  };
}
