// Decodes the parameter groups (PGNs) of SAE J1939.
import { chunk, uniq } from 'es-toolkit';
import { formatJ1939Code } from '../faults/codeFormat.js';
import { parseHex, readLittleEndian } from './bytes.js';
import { ACKNOWLEDGEMENT_PGN, readJ1939Messages } from './j1939Frames.js';

const ACTIVE_FAULTS_PGN = 0xfeca;
const PREVIOUS_FAULTS_PGN = 0xfecb;
// A monitor command or a request, with an optional message count.
const COMMAND_PATTERN = /^(?:ATMP)?([0-9A-F]{4}|[0-9A-F]{6})[0-9A-F]?$/;
// A higher most significant byte means "error" or "not available".
const MAX_VALID_BYTE = 0xfa;
const PLACEHOLDER_SPNS = [0, 0x7ffff];
const OLDER_LAYOUT_BIT = 0x80;
const LAMP_BIT_OFFSETS = { red_stop: 4, amber_warning: 2, malfunction: 6, protect: 0 };

// `start` and `end` are the arguments of Array.slice.
const PARAMETERS = {
  0xf004: { name: 'rpm', start: 3, end: 5, decode: (raw) => raw / 8 },
  0xfe56: { name: 'defPct', start: 0, end: 1, decode: (raw) => raw / 2.5 },
  0xfec1: { name: 'odometerKm', start: 0, end: 4, decode: (raw) => raw / 200 },
  0xfee0: { name: 'odometerKm', start: 4, end: 8, decode: (raw) => raw / 8 },
  0xfeee: { name: 'coolantC', start: 0, end: 1, decode: (raw) => raw - 40 },
  0xfef1: { name: 'speedKmh', start: 1, end: 3, decode: (raw) => raw / 256 },
  0xfefc: { name: 'fuelPct', start: 1, end: 2, decode: (raw) => raw / 2.5 },
};

function readRequestedPgn(command) {
  if (command === 'ATDM1') return ACTIVE_FAULTS_PGN;
  const [, hex] = command.match(COMMAND_PATTERN) ?? [];
  return hex && parseHex(hex);
}

function decodeParameter({ name, start, end, decode }, payloads) {
  const bytes = payloads
    .filter((payload) => payload.length >= end)
    .map((payload) => payload.slice(start, end))
    .find((valueBytes) => valueBytes.at(-1) <= MAX_VALID_BYTE);
  return bytes ? { [name]: decode(readLittleEndian(bytes)) } : { error: 'no_data' };
}

const readFaults = (payload) =>
  chunk(payload.slice(2), 4)
    .filter((bytes) => bytes.length === 4)
    .map(([low, middle, high, occurrence]) => ({
      spn: readLittleEndian([low, middle, high >> 5]),
      fmi: high & 0x1f,
      hasOlderLayout: Boolean(occurrence & OLDER_LAYOUT_BIT),
    }))
    .filter(({ spn }) => !PLACEHOLDER_SPNS.includes(spn));

function decodeFaults(payloads, isPartial) {
  const faults = payloads.flatMap(readFaults);
  const olderLayoutCodes = faults.filter((fault) => fault.hasOlderLayout).map(formatJ1939Code);
  const isLampOn = (lamp) =>
    payloads.some(([byte]) => ((byte >> LAMP_BIT_OFFSETS[lamp]) & 3) === 1);
  return {
    codes: uniq(faults.map(formatJ1939Code)),
    lamps: Object.keys(LAMP_BIT_OFFSETS).filter(isLampOn),
    ...(olderLayoutCodes.length > 0 && { olderLayoutCodes }),
    ...(isPartial && { isPartial }),
  };
}

export function decodeJ1939Lines(command, lines) {
  const pgn = readRequestedPgn(command);
  const allMessages = readJ1939Messages(lines, pgn);
  const messages = allMessages.filter((message) => message.pgn === pgn);
  const payloads = messages.filter(({ isComplete }) => isComplete).map(({ bytes }) => bytes);

  if (payloads.length === 0) {
    const isRefused = allMessages.some(
      (message) => message.pgn === ACKNOWLEDGEMENT_PGN && message.bytes[0] > 0,
    );
    return isRefused ? { error: 'negative_response' } : undefined;
  }
  if (pgn === ACTIVE_FAULTS_PGN || pgn === PREVIOUS_FAULTS_PGN) {
    return decodeFaults(payloads, payloads.length < messages.length);
  }
  return PARAMETERS[pgn] && decodeParameter(PARAMETERS[pgn], payloads);
}
