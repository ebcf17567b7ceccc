import { assembleMessages } from './assembleMessages.js';
import { parseBytes, parseHex, readLittleEndian } from './bytes.js';

export const ACKNOWLEDGEMENT_PGN = 0xe800;
const TRANSPORT_DATA_PGN = 0xeb00;
const TRANSPORT_CONTROL_PGN = 0xec00;
// Request to send, and broadcast announce.
const ANNOUNCEMENT_CONTROL_BYTES = [0x10, 0x20];

const LENGTH_LINE = /^[0-9A-F]{3}$/;
const NUMBERED_LINE = /^[0-9A-F]{2}:(?:[0-9A-F]{2}){1,7}$/;
const HEADER_LINE = /^[0-9A-F]{24}$/;
const DATA_LINE = /^[0-9A-F]{16}$/;
const TRANSPORT_HEADER = /^([67]0|1[8C])E[8BC]F[9F]/;

/** Without spaces, "6 0FEEE 00" and "18 FE EE 00" have the 18 bits of the PGN at the same offset. */
function readHeaderPgn(line) {
  const pgn = parseHex(line.slice(1, 6)) & 0x3ffff;
  const hasDestinationAddress = (pgn & 0xffff) < 0xf000;
  return hasDestinationAddress ? pgn & 0x3ff00 : pgn;
}

/** Acknowledgements and announcements end in the PGN that they refer to. */
const readTrailingPgn = (bytes) => readLittleEndian(bytes.slice(5));

function createSegment(source, [sequence, ...bytes]) {
  const [isFirst, isFull] = [sequence === 1, bytes.length === 7];
  return { type: 'segment', source, sequence, bytes, isFirst, isFull };
}

function parseHeaderLine(line) {
  const pgn = readHeaderPgn(line);
  const [source, ...bytes] = parseBytes(line.slice(6));
  if (pgn === TRANSPORT_DATA_PGN) return [createSegment(source, bytes)];
  if (pgn !== TRANSPORT_CONTROL_PGN) return [{ type: 'single', source, pgn, bytes }];
  if (!ANNOUNCEMENT_CONTROL_BYTES.includes(bytes[0])) return [];
  const length = readLittleEndian(bytes.slice(1, 3));
  return [{ type: 'announcement', source, pgn: readTrailingPgn(bytes), length }];
}

function parseDataLine(line, requestedPgn) {
  // A header and four data bytes have the length of a whole line without a header.
  const isTruncated = readHeaderPgn(line) === requestedPgn || TRANSPORT_HEADER.test(line);
  if (isTruncated) return [];
  const bytes = parseBytes(line);
  const isAcknowledgement = bytes[0] <= 3 && readTrailingPgn(bytes) === requestedPgn;
  return [{ type: 'single', pgn: isAcknowledgement ? ACKNOWLEDGEMENT_PGN : undefined, bytes }];
}

function parseLine(line, requestedPgn) {
  if (LENGTH_LINE.test(line)) return [{ type: 'announcement', length: parseHex(line) }];
  if (NUMBERED_LINE.test(line))
    return [createSegment(undefined, parseBytes(line.replace(':', '')))];
  if (HEADER_LINE.test(line)) return parseHeaderLine(line);
  return DATA_LINE.test(line) ? parseDataLine(line, requestedPgn) : [];
}

/** A message that does not show its PGN has `requestedPgn`, by which the dongle filters. */
export function readJ1939Messages(lines, requestedPgn) {
  const frames = lines.flatMap((line) => parseLine(line, requestedPgn));
  return assembleMessages(frames, 256).map((message) => ({
    ...message,
    pgn: message.pgn ?? requestedPgn,
  }));
}
