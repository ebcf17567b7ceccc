export const formatHex = (value, digitCount = 2) =>
  value.toString(16).toUpperCase().padStart(digitCount, '0');

export const formatBytes = (bytes) => bytes.map((byte) => formatHex(byte)).join(' ');

export const padBytes = (bytes, length, filler) =>
  Array.from({ length: Math.max(length, bytes.length) }, (_, index) => bytes[index] ?? filler);

export const toLittleEndian = (value, byteCount) =>
  Array.from({ length: byteCount }, (_, index) => (Math.round(value) >>> (8 * index)) & 0xff);

export const toBigEndian = (value, byteCount) => toLittleEndian(value, byteCount).reverse();
