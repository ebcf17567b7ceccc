import {
  findFileSizeError,
  getDocumentTitle,
  listDocumentFileIds,
  UserError,
} from '@haulworthy/domain';
import { getFileExtension, toFileName } from '../archives/fileNames.js';
import { useAdapters } from '../context/adapters.js';
import { useDatabase } from '../context/database.js';
import { renderVaultDocument } from '../templates/vaultDocument.js';
import { useSettings } from './useSettings.js';
import { useSharing } from './useSharing.js';
import { useVehicles } from './useVehicles.js';

const PAGE_FILE = { name: 'page.jpg', mimeType: 'image/jpeg' };

export function useDocumentFiles() {
  const { documentPicker, sharing } = useAdapters();
  const { files } = useDatabase();
  const { settings } = useSettings();
  const { findVehicle } = useVehicles();
  const { readImages, sharePdf } = useSharing();

  /** Resolves to the `file` of a document, or to null if the user picks none. */
  async function pickFile() {
    const { uri, ...file } = await documentPicker.pickFile();
    if (!uri) return null;
    const sizeError = findFileSizeError(file.byteCount);
    if (sizeError) throw new UserError(sizeError);
    return { ...file, fileId: await files.addFromUri(uri) };
  }

  /** Resolves to `{ uri, fileName, mimeType }` for the file or a page of `document`. */
  async function locateFile(document, fileId) {
    const file = document.file ?? PAGE_FILE;
    const fileName = toFileName(getDocumentTitle(document), getFileExtension(file));
    return { uri: await files.getUri(fileId), fileName, mimeType: file.mimeType };
  }

  /** Shares a file as it is, and photographed pages as one PDF. */
  async function shareDocument(document) {
    if (document.file) return sharing.shareFile(await locateFile(document, document.file.fileId));
    const images = await readImages(listDocumentFileIds(document));
    const vehicle = findVehicle(document.vehicleId);
    return sharePdf(
      getDocumentTitle(document),
      renderVaultDocument({ document, vehicle, images, settings }),
    );
  }

  return { pickFile, locateFile, shareDocument };
}
