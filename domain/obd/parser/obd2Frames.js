import { assembleMessages } from './assembleMessages.js';
import { parseBytes, parseHex, readBigEndian } from './bytes.js';

const LENGTH_LINE = /^[0-9A-F]{3}$/;
const NUMBERED_LINE = /^([0-9A-F]):((?:[0-9A-F]{2}){1,7})$/;
const CAN_HEADER_LINE = /^(7[0-9A-F]{2}|18DA[0-9A-F]{4})((?:[0-9A-F]{2}){2,8})$/;
const BYTES_LINE = /^(?:[0-9A-F]{2}){1,260}$/;
// J1850 and ISO 9141 address the tester as 6B, and ISO 14230 as F1.
const LEGACY_HEADER = /^(4[18]6B|[89A-C].F1)/;
const KWP_FORMAT_WITH_LENGTH_BYTE = 0x80;

function createSegment(source, sequence, bytes, isFirst) {
  const isFull = bytes.length >= (isFirst ? 6 : 7);
  return { type: 'segment', source, sequence, bytes, isFirst, isFull };
}

/** The first byte is `0L` (single frame), `1L` (first frame) or `2N` (consecutive frame). */
function parseIsoTpFrame(source, [control, ...bytes]) {
  const [frameType, lowNibble] = [control >> 4, control & 0x0f];
  if (frameType === 0 && bytes.length >= lowNibble) {
    return [{ type: 'single', source, bytes: bytes.slice(0, lowNibble) }];
  }
  if (frameType === 1) {
    const length = readBigEndian([lowNibble, bytes[0]]);
    return [
      { type: 'announcement', source, length },
      createSegment(source, 0, bytes.slice(1), true),
    ];
  }
  return frameType === 2 ? [createSegment(source, lowNibble, bytes, false)] : [];
}

function parseCanLine(line) {
  if (LENGTH_LINE.test(line)) return [{ type: 'announcement', length: parseHex(line) }];

  const [, sequence, segmentHex] = line.match(NUMBERED_LINE) ?? [];
  if (sequence) {
    return [createSegment(undefined, parseHex(sequence), parseBytes(segmentHex), sequence === '0')];
  }

  const [, header, frameHex] = line.match(CAN_HEADER_LINE) ?? [];
  if (header) return parseIsoTpFrame(header, parseBytes(frameHex));

  return BYTES_LINE.test(line) ? [{ type: 'single', bytes: parseBytes(line) }] : [];
}

export const readCanMessages = (lines) => assembleMessages(lines.flatMap(parseCanLine), 16);

function parseLegacyLine(line) {
  const bytes = parseBytes(line);
  if (!LEGACY_HEADER.test(line)) return bytes;
  const headerLength = bytes[0] === KWP_FORMAT_WITH_LENGTH_BYTE ? 4 : 3;
  // A line with a header ends in a checksum, which the dongle has verified.
  return bytes.slice(headerLength, -1);
}

export const readLegacyMessages = (lines) =>
  lines
    .filter((line) => BYTES_LINE.test(line))
    .map((line) => ({ bytes: parseLegacyLine(line), isComplete: true }));
