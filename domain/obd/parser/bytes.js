export const parseHex = (hex) => Number.parseInt(hex, 16);

export const parseBytes = (hex) => (hex.match(/../g) ?? []).map(parseHex);

export const readBigEndian = (bytes) => bytes.reduce((value, byte) => value * 256 + byte, 0);

export const readLittleEndian = (bytes) => readBigEndian([...bytes].reverse());
