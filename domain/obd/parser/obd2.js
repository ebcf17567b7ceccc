// Decodes the messages of SAE J1979 (OBD-II).
import { chunk, sortBy, uniq } from 'es-toolkit';
import { formatObd2Code } from '../faults/codeFormat.js';
import { parseBytes, readBigEndian } from './bytes.js';
import { readCanMessages, readLegacyMessages } from './obd2Frames.js';

const REQUEST_PATTERN = /^0(?:[37A]|[0-9A-F]{3})/;
const FAULT_CODE_REQUESTS = ['03', '07', '0A'];
const VIN_REQUEST = '0902';
const LAMP_REQUEST = '0101';
const RESPONSE_MODE_OFFSET = 0x40;
const NEGATIVE_RESPONSE = 0x7f;
const MALFUNCTION_LAMP_BIT = 0x80;
const DEF_LEVEL_SUPPORTED_BIT = 0x04;

const toPercent = (byte) => (byte * 100) / 255;

const PARAMETERS = {
  '0100': { name: 'supportedPidMask', byteCount: 4, decode: readBigEndian },
  '0105': { name: 'coolantC', byteCount: 1, decode: ([byte]) => byte - 40 },
  '010C': { name: 'rpm', byteCount: 2, decode: (bytes) => readBigEndian(bytes) / 4 },
  '010D': { name: 'speedKmh', byteCount: 1, decode: readBigEndian },
  '012F': { name: 'fuelPct', byteCount: 1, decode: ([byte]) => toPercent(byte) },
  '0185': {
    name: 'defPct',
    byteCount: 10,
    decode: (bytes) => (bytes[0] & DEF_LEVEL_SUPPORTED_BIT ? toPercent(bytes[5]) : undefined),
  },
  '01A6': { name: 'odometerKm', byteCount: 4, decode: (bytes) => readBigEndian(bytes) / 10 },
};

function decodeParameter({ name, byteCount, decode }, payloads) {
  const value = payloads
    .filter((payload) => payload.length >= byteCount)
    .map((payload) => decode(payload.slice(0, byteCount)))
    .find(Number.isFinite);
  return value === undefined ? undefined : { [name]: value };
}

function decodeLamps(payloads) {
  const statuses = payloads.filter((payload) => payload.length >= 4);
  if (statuses.length === 0) return undefined;
  return { lamps: statuses.some(([byte]) => byte & MALFUNCTION_LAMP_BIT) ? ['malfunction'] : [] };
}

/** Each payload starts with its index. Legacy protocols send five, padded with zeros. */
function decodeVin(payloads) {
  const characters = sortBy(payloads, [([index]) => index])
    .flatMap((payload) => payload.slice(1))
    .map((byte) => String.fromCharCode(byte));
  const [vin] = characters.join('').match(/[0-9A-Z]{17}/) ?? [];
  return vin && { vin };
}

function decodeCodes(payloads, messages, readCodeBytes) {
  const codeLists = payloads.map(readCodeBytes).filter(Boolean);
  if (codeLists.length === 0) return undefined;
  const values = codeLists.flatMap((bytes) => chunk(bytes, 2).map(readBigEndian));
  const codes = uniq(values.filter((value) => value !== 0).map(formatObd2Code));
  const isPartial =
    codeLists.length < payloads.length || messages.some((message) => !message.isComplete);
  return { codes, ...(isPartial && { isPartial }) };
}

function decodeRequest(request, messages, readCodeBytes) {
  const [mode, ...pid] = parseBytes(request);
  const prefix = [mode + RESPONSE_MODE_OFFSET, ...pid];
  const payloads = messages
    .filter(({ bytes }) => prefix.every((byte, index) => bytes[index] === byte))
    .map(({ bytes }) => bytes.slice(prefix.length));

  if (FAULT_CODE_REQUESTS.includes(request)) return decodeCodes(payloads, messages, readCodeBytes);
  if (request === LAMP_REQUEST) return decodeLamps(payloads);
  if (request === VIN_REQUEST) return decodeVin(payloads);
  return PARAMETERS[request] && decodeParameter(PARAMETERS[request], payloads);
}

function decodeMessages(command, messages, readCodeBytes) {
  const [request] = command.match(REQUEST_PATTERN) ?? [];
  const reading = request && decodeRequest(request, messages, readCodeBytes);
  if (reading) return reading;
  const isRefused = messages.some(
    ({ bytes }) => bytes[0] === NEGATIVE_RESPONSE && bytes.length >= 3,
  );
  return isRefused ? { error: 'negative_response' } : undefined;
}

// CAN puts the number of codes first; legacy protocols do not.
const readCanCodeBytes = ([codeCount, ...bytes]) =>
  bytes.length >= codeCount * 2 ? bytes.slice(0, codeCount * 2) : undefined;

const readLegacyCodeBytes = (bytes) =>
  bytes.length > 0 && bytes.length % 2 === 0 ? bytes : undefined;

export const decodeCanLines = (command, lines) =>
  decodeMessages(command, readCanMessages(lines), readCanCodeBytes);

export const decodeLegacyLines = (command, lines) =>
  decodeMessages(command, readLegacyMessages(lines), readLegacyCodeBytes);
