// A list of byte arrays, any one of which can be read without touching the others.
// Layout, in little-endian uint32: the count, the offset of each chunk, the total length; then data.
import { sumBy } from 'es-toolkit';

const WORD_SIZE = 4;

const toBytes = (view) => new Uint8Array(view.buffer, view.byteOffset, view.byteLength);

/** `chunks` are typed arrays. */
export function packChunks(chunks) {
  let offset = (chunks.length + 2) * WORD_SIZE;
  const bytes = new Uint8Array(offset + sumBy(chunks, (chunk) => chunk.byteLength));
  const view = new DataView(bytes.buffer);
  view.setUint32(0, chunks.length, true);
  chunks.forEach((chunk, index) => {
    view.setUint32((index + 1) * WORD_SIZE, offset, true);
    bytes.set(toBytes(chunk), offset);
    offset += chunk.byteLength;
  });
  view.setUint32((chunks.length + 1) * WORD_SIZE, offset, true);
  return bytes;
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

export const packJsonRows = (rows) => packChunks(rows.map(encodeJson));

/** Single precision keeps a position to within a metre. */
export const encodePositions = (positions) =>
  Float32Array.from(positions.flatMap(({ lat, lng }) => [lat, lng]));

export const readPosition = (coordinates, index) => ({
  lat: coordinates[2 * index],
  lng: coordinates[2 * index + 1],
});
