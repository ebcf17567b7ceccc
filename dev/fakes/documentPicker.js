import { decodeDataUri } from './fileSystem.js';

/** Picks a sample scan. Set `result` to pick another file, or to `{}` to cancel. */
export function createFakeDocumentPicker(readSampleImage) {
  const documentPicker = {
    result: undefined,
    async pickFile() {
      if (documentPicker.result) return documentPicker.result;
      const uri = await readSampleImage('paperwork.jpg');
      return {
        uri,
        name: 'Scan.jpg',
        mimeType: 'image/jpeg',
        byteCount: decodeDataUri(uri).length,
      };
    },
  };
  return documentPicker;
}
