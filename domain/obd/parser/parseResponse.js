import { decodeJ1939Lines } from './j1939.js';
import { findDongleError, normalizeText, splitLines } from './lines.js';
import { decodeCanLines, decodeLegacyLines } from './obd2.js';

export const MAX_OBD_RESPONSE_LENGTH = 64 * 1024;

const VEHICLE_DECODERS = new Map([
  ['obd2_can', decodeCanLines],
  ['obd2_legacy', decodeLegacyLines],
  ['j1939', decodeJ1939Lines],
]);

// The dongle answers AT commands itself, except those that monitor the bus.
const DONGLE_COMMAND_PATTERN = /^AT(?!MP|DM1)/;

const findCapture = (lines, pattern) => lines.map((line) => line.match(pattern)?.[1]).find(Boolean);

function decodeDongleLines(command, lines) {
  if (command === 'ATRV') {
    const batteryV = Number(findCapture(lines, /^(\d{1,2}(?:\.\d+)?)V$/));
    return batteryV > 0 ? { batteryV } : undefined;
  }
  // A leading A means that the dongle found the protocol automatically.
  const protocolNumber = command === 'ATDPN' && findCapture(lines, /^A?([1-9AB])$/);
  return protocolNumber ? { protocolNumber } : undefined;
}

/**
 * Parses the text that an ELM327 dongle sent for `command`. `protocol` is obd2_can, obd2_legacy or
 * j1939, and is optional for a command that the dongle answers itself. Returns one reading, such as
 * `{ rpm }` or `{ codes }`, or `{ isAcknowledged }` for "OK", or `{ error }`. `codes` comes with
 * `isPartial` if a part of some ECU's message was lost.
 */
export function parseObdResponse({ protocol, command, response }) {
  if (response.length > MAX_OBD_RESPONSE_LENGTH) return { error: 'response_too_long' };
  const normalizedCommand = normalizeText(command);
  const decodeLines = DONGLE_COMMAND_PATTERN.test(normalizedCommand)
    ? decodeDongleLines
    : VEHICLE_DECODERS.get(protocol);
  if (!decodeLines) return { error: 'unknown_protocol' };

  const lines = splitLines(response, normalizedCommand);
  const result = decodeLines(normalizedCommand, lines);
  if (result) return result;
  if (normalizedCommand.startsWith('AT') && lines.at(-1) === 'OK') return { isAcknowledged: true };
  return { error: findDongleError(lines) ?? 'no_data' };
}
