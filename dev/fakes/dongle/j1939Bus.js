import { chunk, sumBy } from 'es-toolkit';
import { formatBytes, formatHex, padBytes, toLittleEndian } from './bytes.js';

const NOT_AVAILABLE = 0xff;
const LAMP_BITS = { malfunction: 0x40, red_stop: 0x10, amber_warning: 0x04, protect: 0x01 };
const BODY_CONTROLLER_ADDRESS = 0x21;

const PARAMETER_GROUPS = {
  F004: { field: 'rpm', offset: 3, byteCount: 2, encode: (value) => value * 8 },
  FE56: { field: 'defPct', offset: 0, byteCount: 1, encode: (value) => value / 0.4 },
  FEC1: { field: 'odometerKm', offset: 0, byteCount: 4, encode: (value) => value * 200 },
  FEE0: { field: 'odometerKm', offset: 4, byteCount: 4, encode: (value) => value * 8 },
  FEEE: { field: 'coolantC', offset: 0, byteCount: 1, encode: (value) => value + 40 },
  FEFC: { field: 'fuelPct', offset: 1, byteCount: 1, encode: (value) => value / 0.4 },
};

const encodeFault = ({ spn, fmi }) => [...toLittleEndian(spn, 2), ((spn >> 16) << 5) | fmi, 1];

function createFaultMessage({ address, codes, lamps }) {
  const faultBytes = codes.length > 0 ? codes.flatMap(encodeFault) : [0, 0, 0, 0];
  return { address, bytes: [sumBy(lamps, (lamp) => LAMP_BITS[lamp]), 0xff, ...faultBytes] };
}

function listMessages(vehicle, pgn) {
  if (pgn === 'FECA') return vehicle.ecus.map(createFaultMessage);
  const { field, offset, byteCount, encode } = PARAMETER_GROUPS[pgn] ?? {};
  if (vehicle[field] === undefined) return [];
  const valueBytes = toLittleEndian(encode(vehicle[field]), byteCount);
  const bytes = [...padBytes([], offset, NOT_AVAILABLE), ...valueBytes];
  const engineMessage = { address: vehicle.ecus[0].address, bytes };
  // As on real trucks, a second ECU sends the engine speed group with no value in it.
  const emptyMessage = { address: BODY_CONTROLLER_ADDRESS, bytes: [] };
  return pgn === 'F004' ? [emptyMessage, engineMessage] : [engineMessage];
}

function formatMessage({ address, bytes }, pgn, showsHeaders) {
  const source = formatHex(address);
  if (bytes.length <= 8) {
    const data = formatBytes(padBytes(bytes, 8, NOT_AVAILABLE));
    return [showsHeaders ? `6 0${pgn} ${source} ${data}` : data];
  }
  const lines = chunk(bytes, 7).map((segment, index) => {
    const sequence = formatHex(index + 1);
    const prefix = showsHeaders ? `7 0EBFF ${source} ${sequence}` : `${sequence}:`;
    return `${prefix} ${formatBytes(padBytes(segment, 7, NOT_AVAILABLE))}`;
  });
  return [formatHex(bytes.length, 3), ...lines];
}

/** Returns the lines of the next `messageCount` broadcasts of `pgn`, or none if nothing sends it. */
export function monitorJ1939Lines(vehicle, { pgn, messageCount, showsHeaders }) {
  const messages = listMessages(vehicle, pgn);
  if (messages.length === 0) return [];
  return Array.from(
    { length: messageCount },
    (_, index) => messages[index % messages.length],
  ).flatMap((message) => formatMessage(message, pgn, showsHeaders));
}
