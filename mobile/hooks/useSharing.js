import { uniq } from 'es-toolkit';
import { toFileName } from '../archives/fileNames.js';
import { useAdapters } from '../context/adapters.js';
import { useDatabase } from '../context/database.js';
import { writeZipFiles } from '../archives/zipFiles.js';

/** Opens the system share sheet. `name` is a file name without its extension. */
export function useSharing() {
  const { printer, sharing } = useAdapters();
  const { files } = useDatabase();

  /** Returns `{ [fileId]: base64 }` for a PDF template. */
  async function readImages(fileIds, getApiPath) {
    const images = {};
    for (const fileId of uniq(fileIds))
      images[fileId] = await files.readBase64(fileId, getApiPath?.(fileId));
    return images;
  }

  /** `document` is the result of `renderDocument`. */
  async function sharePdf(name, document) {
    const uri = await printer.printToFile(document);
    await sharing.shareFile({
      fileName: toFileName(name, 'pdf'),
      mimeType: 'application/pdf',
      uri,
    });
  }

  const shareCsv = (name, content) =>
    sharing.shareFile({ fileName: toFileName(name, 'csv'), mimeType: 'text/csv', content });

  /** Resolves to the ZIP files that hold `entries`, each an argument for `shareFile`. */
  const createZipFiles = (name, entries) =>
    writeZipFiles(entries, {
      createOutputFile: sharing.createOutputFile,
      getFileName: (index) => toFileName(index === 0 ? name : `${name} part ${index + 1}`, 'zip'),
    });

  async function shareZip(name, entries) {
    for (const file of await createZipFiles(name, entries)) await sharing.shareFile(file);
  }

  return {
    readImages,
    sharePdf,
    shareCsv,
    createZipFiles,
    shareZip,
    shareFile: sharing.shareFile,
    shareText: sharing.shareText,
  };
}
