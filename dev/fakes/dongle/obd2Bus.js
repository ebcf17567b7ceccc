import { chunk, sum } from 'es-toolkit';
import { formatBytes, formatHex, padBytes, toBigEndian } from './bytes.js';

const toPercentByte = (percent) => Math.round(percent * 2.55);

// Maps a request to the field of the vehicle that answers it, and to its encoding.
const ENGINE_PARAMETERS = {
  '0105': ['coolantC', (value) => [value + 40]],
  '010C': ['rpm', (value) => toBigEndian(value * 4, 2)],
  '012F': ['fuelPct', (value) => [toPercentByte(value)]],
  '0185': ['defPct', (value) => [0x04, 0, 0, 0, 0, toPercentByte(value), 0, 0, 0, 0]],
  '01A6': ['odometerKm', (value) => toBigEndian(value * 10, 4)],
};

const isLegacy = ({ protocolNumber }) => protocolNumber <= '5';

const encodeCode = (code) =>
  toBigEndian(('PCBU'.indexOf(code[0]) << 14) | Number.parseInt(code.slice(1), 16), 2);

function listCodeMessages(vehicle, { codes }) {
  const bytes = codes.flatMap(encodeCode);
  if (!isLegacy(vehicle)) return [[0x43, codes.length, ...bytes]];
  return chunk(padBytes(bytes, 6, 0), 6).map((lineBytes) => [0x43, ...padBytes(lineBytes, 6, 0)]);
}

function listMessages(vehicle, ecu, request) {
  if (request === '03') return listCodeMessages(vehicle, ecu);
  const prefix = [0x41, Number.parseInt(request.slice(2), 16)];
  if (request === '0100') return [[...prefix, 0x88, 0x10, 0x00, 0x01]];
  if (request === '0101') {
    const lampBit = ecu.lamps.includes('malfunction') ? 0x80 : 0;
    return [[...prefix, lampBit | ecu.codes.length, 0, 0, 0]];
  }
  const [field, encodeValue] = ENGINE_PARAMETERS[request] ?? [];
  const isReported = ecu === vehicle.ecus[0] && vehicle[field] !== undefined;
  return isReported ? [[...prefix, ...encodeValue(vehicle[field])]] : [];
}

function formatLegacyMessage(bytes, ecu, showsHeaders) {
  const frame = [0x48, 0x6b, ecu.address, ...bytes];
  return [formatBytes(showsHeaders ? [...frame, sum(frame) & 0xff] : bytes)];
}

function formatCanMessage(bytes, header) {
  if (bytes.length <= 7) {
    return [header ? `${header} ${formatBytes([bytes.length, ...bytes])}` : formatBytes(bytes)];
  }
  const laterSegments = chunk(bytes.slice(6), 7).map((segment) => padBytes(segment, 7, 0xaa));
  const lines = [bytes.slice(0, 6), ...laterSegments].map((segment, index) => {
    const control = index === 0 ? toBigEndian(0x1000 + bytes.length, 2) : [0x20 + (index % 16)];
    const prefix = header ? `${header} ${formatBytes(control)}` : `${formatHex(index % 16, 1)}:`;
    return `${prefix} ${formatBytes(segment)}`;
  });
  return header ? lines : [formatHex(bytes.length, 3), ...lines];
}

/** Returns, for each ECU, the lines with which it answers `request`. */
export function requestObd2Lines(vehicle, request, showsHeaders) {
  const has29BitIds = ['7', '9'].includes(vehicle.protocolNumber);
  return vehicle.ecus.map((ecu, index) => {
    const header = has29BitIds ? `18 DA F1 ${formatHex(ecu.address)}` : formatHex(0x7e8 + index);
    return listMessages(vehicle, ecu, request).flatMap((bytes) =>
      isLegacy(vehicle)
        ? formatLegacyMessage(bytes, ecu, showsHeaders)
        : formatCanMessage(bytes, showsHeaders && header),
    );
  });
}
