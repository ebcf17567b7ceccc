import { MAX_OBD_RESPONSE_LENGTH, parseObdResponse } from '@haulworthy/domain';
import { Mutex, withTimeout } from 'es-toolkit';
import { DongleError } from './dongleError.js';

const PROMPT = '>';
// Any character interrupts a busy dongle. An idle one ignores a space, but a carriage return would
// make it repeat the last command.
const INTERRUPT = ' ';

/** Connects to an ELM327 dongle, and sends it one command at a time. */
export async function openCommandChannel(bluetooth, deviceId, timings) {
  const mutex = new Mutex();
  let buffer = '';
  let pendingResponse;
  let isClosed = false;

  // Text that arrives between commands, such as LV RESET, is parsed with the next response.
  function handleData(text) {
    buffer = (buffer + text).slice(0, MAX_OBD_RESPONSE_LENGTH + 1);
    if (!pendingResponse || !text.includes(PROMPT)) return;
    pendingResponse.resolve(buffer);
    pendingResponse = undefined;
    buffer = '';
  }

  function handleDisconnect() {
    isClosed = true;
    pendingResponse?.reject(new DongleError('connection_lost'));
  }

  const { connection, error } = await bluetooth.connect(deviceId, {
    onData: handleData,
    onDisconnect: handleDisconnect,
  });
  if (error) throw new DongleError(error);

  async function exchangeText(command, timeoutMs) {
    if (isClosed) throw new DongleError('connection_lost');
    const response = new Promise((resolve, reject) => {
      pendingResponse = { resolve, reject };
    });
    const writeAndWait = (text, waitMs) =>
      withTimeout(() => Promise.all([response, connection.write(text)]), waitMs);
    try {
      await writeAndWait(`${command}\r`, timeoutMs).catch(() =>
        writeAndWait(INTERRUPT, timings.interruptTimeoutMs),
      );
    } catch {
      // A late response would be taken for that of the next command.
      isClosed = true;
      throw new DongleError('connection_lost');
    }
    return response;
  }

  /**
   * Resolves to the result of `parseObdResponse`. After `timeoutMs` the command is interrupted,
   * which is also how monitoring ends, and the text received so far is parsed.
   */
  async function sendCommand(command, { protocol, timeoutMs = timings.commandTimeoutMs } = {}) {
    await mutex.acquire();
    try {
      const response = await exchangeText(command, timeoutMs);
      const result = parseObdResponse({ protocol, command, response });
      // The dongle has lost its settings, typically to the voltage drop of an engine start.
      if (result.error === 'dongle_reset') throw new DongleError('connection_lost');
      return result;
    } finally {
      mutex.release();
    }
  }

  async function close() {
    handleDisconnect();
    await connection.disconnect();
  }

  return { sendCommand, close };
}
