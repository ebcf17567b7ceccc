// A list of byte arrays, any one of which can be read without touching the others.
// Layout, in little-endian uint32: the count, the offset of each chunk, the total length; then data.
import { sumBy } from 'es-toolkit';

const WORD_SIZE = 4;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

/** `writeItem(item, target)` returns its byte count. `maxDataLength` bounds the sum of those. */
function packItems(items, maxDataLength, writeItem) {
  let offset = (items.length + 2) * WORD_SIZE;
  const bytes = new Uint8Array(offset + maxDataLength);
  const view = new DataView(bytes.buffer);
  view.setUint32(0, items.length, true);
  items.forEach((item, index) => {
    view.setUint32((index + 1) * WORD_SIZE, offset, true);
    offset += writeItem(item, bytes.subarray(offset));
  });
  view.setUint32((items.length + 1) * WORD_SIZE, offset, true);
  return bytes.subarray(0, offset);
}

/** `chunks` are typed arrays. */
export function packChunks(chunks) {
  const dataLength = sumBy(chunks, (chunk) => chunk.byteLength);
  return packItems(chunks, dataLength, (chunk, target) => {
    target.set(new Uint8Array(chunk.buffer, chunk.byteOffset, chunk.byteLength));
    return chunk.byteLength;
  });
}

/** Makes a chunk of each row. Rows are encoded in place, because a buffer for each costs memory. */
export function packJsonRows(rows) {
  const encoder = new TextEncoder();
  const texts = rows.map((row) => JSON.stringify(row));
  const maxDataLength = MAX_UTF8_BYTES_PER_CODE_UNIT * sumBy(texts, (text) => text.length);
  return packItems(
    texts,
    maxDataLength,
    (text, target) => encoder.encodeInto(text, target).written,
  );
}

/** Throws a RangeError when `bytes` is truncated or is not a result of `packChunks`. */
export function openChunks(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const count = view.getUint32(0, true);
  const getOffset = (index) => view.getUint32((index + 1) * WORD_SIZE, true);
  if (getOffset(count) !== bytes.length) {
    throw new RangeError(`Expected ${getOffset(count)} bytes of chunks, got ${bytes.length}.`);
  }
  const getBytes = (index) => bytes.subarray(getOffset(index), getOffset(index + 1));
  const decoder = new TextDecoder();
  return {
    count,
    getBytes,
    /** Returns a copy, because a typed array needs an aligned offset. */
    copyBuffer: (index) => new Uint8Array(getBytes(index)).buffer,
    parseJson: (index) => JSON.parse(decoder.decode(getBytes(index))),
  };
}

export const encodeJson = (value) => new TextEncoder().encode(JSON.stringify(value));

/** Single precision keeps a position to within a metre. */
export const encodePositions = (positions) =>
  Float32Array.from(positions.flatMap(({ lat, lng }) => [lat, lng]));

export const readPosition = (coordinates, index) => ({
  lat: coordinates[2 * index],
  lng: coordinates[2 * index + 1],
});
