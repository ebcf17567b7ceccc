import { sumBy } from 'es-toolkit';
import { encodeDataUri } from './fileSystem.js';

function createOutputFile() {
  const chunks = [];

  function getUri() {
    const bytes = new Uint8Array(sumBy(chunks, (chunk) => chunk.length));
    let offset = 0;
    for (const chunk of chunks) {
      bytes.set(chunk, offset);
      offset += chunk.length;
    }
    return encodeDataUri(bytes);
  }

  return { getUri, remove: () => chunks.splice(0), appendBytes: (bytes) => chunks.push(bytes) };
}

/** Keeps what was shared in `sharedItems`. The item of a PDF has the printed `document`. */
export function createFakeSharing(printer) {
  const sharedItems = [];
  return {
    sharedItems,
    createOutputFile,
    shareFile: async (file) =>
      sharedItems.push({ ...file, document: printer.documents.get(file.uri) }),
    shareText: async (text) => sharedItems.push({ text }),
    clearSharedFiles: async () => sharedItems.splice(0),
  };
}
