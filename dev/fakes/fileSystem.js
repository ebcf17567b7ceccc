import base64 from 'base64-js';

export const decodeDataUri = (uri) => base64.toByteArray(uri.slice(uri.indexOf(',') + 1));

export const encodeDataUri = (bytes) =>
  `data:application/octet-stream;base64,${base64.fromByteArray(bytes)}`;

/** Files in memory, with data URIs. Set `isFull` to make writes fail. */
export function createFakeFileSystem() {
  const files = new Map();

  function readFile(path) {
    if (!files.has(path)) throw new Error(`File ${path} does not exist.`);
    return files.get(path);
  }

  async function writeBytes(path, bytes) {
    if (fileSystem.isFull) throw new Error('ENOSPC: no space left on device');
    files.set(path, bytes);
  }

  const fileSystem = {
    files,
    isFull: false,
    exists: async (path) => files.has(path),
    getUri: (path) => encodeDataUri(readFile(path)),
    readBytes: async (path) => readFile(path),
    readBase64: async (path) => base64.fromByteArray(readFile(path)),
    writeBytes,
    writeBase64: (path, text) => writeBytes(path, base64.toByteArray(text)),
    copyFromUri: (path, uri) => writeBytes(path, decodeDataUri(uri)),
    removeFile: async (path) => files.delete(path),
    async removeDirectory(directory) {
      for (const path of files.keys()) if (path.startsWith(`${directory}/`)) files.delete(path);
    },
  };
  return fileSystem;
}
