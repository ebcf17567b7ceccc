import { DONGLE_COMMANDS, OBD_PROTOCOLS } from '@haulworthy/domain';
import { sortBy } from 'es-toolkit';
import { DongleError } from './dongleError.js';

/** Resolves to true if the dongle acknowledges all of `commands`. */
async function applySettings(channel, commands) {
  for (const command of commands) {
    const { isAcknowledged } = await channel.sendCommand(command);
    if (!isAcknowledged) return false;
  }
  return true;
}

async function probeJ1939(channel, knownNumber, timings) {
  const protocolNumbers = sortBy(Object.keys(DONGLE_COMMANDS.selectJ1939), [
    (protocolNumber) => protocolNumber !== knownNumber,
  ]);
  let supportsJ1939 = false;
  for (const protocolNumber of protocolNumbers) {
    if (!(await applySettings(channel, DONGLE_COMMANDS.selectJ1939[protocolNumber]))) continue;
    const result = await channel.sendCommand(DONGLE_COMMANDS.probeJ1939, {
      protocol: 'j1939',
      timeoutMs: timings.monitorTimeoutMs,
    });
    if (result.rpm !== undefined) return { protocolNumber };
    // Some clones answer OK, in place of a question mark, to a command that they lack.
    supportsJ1939 ||= result.error !== 'unknown_command' && !result.isAcknowledged;
  }
  return { supportsJ1939 };
}

async function probeObd2(channel, timings) {
  await channel.sendCommand(DONGLE_COMMANDS.selectObd2);
  // This request starts the search. Its response cannot be parsed until the protocol is known.
  const { error } = await channel.sendCommand(DONGLE_COMMANDS.probeObd2, {
    protocol: 'obd2_can',
    timeoutMs: timings.searchTimeoutMs,
  });
  if (error === 'unable_to_connect') return undefined;
  const { protocolNumber } = await channel.sendCommand(DONGLE_COMMANDS.readProtocolNumber);
  if (!protocolNumber) return undefined;
  const protocol = OBD_PROTOCOLS[protocolNumber].family;
  const confirmation = await channel.sendCommand(DONGLE_COMMANDS.probeObd2, { protocol });
  return confirmation.error ? undefined : protocolNumber;
}

/**
 * Initializes the dongle, and resolves to the vehicle's key of OBD_PROTOCOLS. `knownNumber` is the
 * result of an earlier search. J1939 comes first because its probe only listens, whereas the OBD-II
 * search transmits at several bit rates, which would disturb a truck's bus.
 */
export async function findProtocol(channel, knownNumber, timings) {
  await channel.sendCommand(DONGLE_COMMANDS.reset);
  if (!(await applySettings(channel, DONGLE_COMMANDS.configure))) {
    throw new DongleError('incompatible');
  }

  const isKnownJ1939 = OBD_PROTOCOLS[knownNumber]?.family === 'j1939';
  const isKnownObd2 = knownNumber !== undefined && !isKnownJ1939;
  const j1939Result = isKnownObd2 ? {} : await probeJ1939(channel, knownNumber, timings);
  if (j1939Result.protocolNumber) return j1939Result.protocolNumber;

  const obd2Number = isKnownJ1939 ? undefined : await probeObd2(channel, timings);
  if (obd2Number) return obd2Number;
  throw new DongleError(j1939Result.supportsJ1939 === false ? 'no_j1939' : 'ignition_off');
}
