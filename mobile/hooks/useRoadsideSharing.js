import { formatCount, formatRegistrations, getDocumentTitle } from '@haulworthy/domain';
import { noop, uniq, withTimeout } from 'es-toolkit';
import { getFileExtension, toFileName } from '../archives/fileNames.js';
import { useAdapters } from '../context/adapters.js';
import { useDatabase } from '../context/database.js';
import { listRoadsideImageIds, renderRoadsideDocument } from '../templates/roadside.js';
import { showToast } from './toast.js';
import { useDriverName } from './useInspections.js';
import { useSettings } from './useSettings.js';
import { useSharing } from './useSharing.js';
import { useVehicles } from './useVehicles.js';

// An officer is waiting, and a weak signal can hold a request open for minutes.
const DOWNLOAD_TIMEOUT_MS = 3000;

/** Resolves to those of `fileIds` that are on this phone after a short attempt to download the rest. */
async function listAvailableFileIds(files, fileIds) {
  const downloadAll = () => Promise.allSettled(fileIds.map((fileId) => files.fetchFile(fileId)));
  await withTimeout(downloadAll, DOWNLOAD_TIMEOUT_MS).catch(noop);
  const isOnPhoneByIndex = await Promise.all(fileIds.map(files.isOnPhone));
  return fileIds.filter((_fileId, index) => isOnPhoneByIndex[index]);
}

export function useRoadsideSharing() {
  const { clock, printer } = useAdapters();
  const { files } = useDatabase();
  const { findVehicle } = useVehicles();
  const { readImages, sharePdf, shareZip } = useSharing();
  const settings = { ...useSettings().settings, name: useDriverName() };

  async function* generateZipEntries(name, pdf, documents) {
    yield { path: toFileName(name, 'pdf'), bytes: await printer.printToBytes(pdf) };
    for (const [index, document] of documents.entries()) {
      const { file } = document;
      const path = toFileName(`${index + 1} ${getDocumentTitle(document)}`, getFileExtension(file));
      yield { path, bytes: await files.readBytes(file.fileId) };
    }
  }

  /** `records` is the result of `useRoadsideRecords`, with the `days` of its period. */
  async function shareRoadsideRecords(records) {
    const imageIds = listRoadsideImageIds(records);
    const fileDocuments = records.documents.filter(({ file }) => file);
    const fileIds = uniq([...imageIds, ...fileDocuments.map(({ file }) => file.fileId)]);
    const availableIds = await listAvailableFileIds(files, fileIds);
    const missingCount = fileIds.length - availableIds.length;
    const attachedDocuments = fileDocuments.filter(({ file }) =>
      availableIds.includes(file.fileId),
    );
    const pdf = renderRoadsideDocument(records, {
      images: await readImages(imageIds.filter((fileId) => availableIds.includes(fileId))),
      now: clock.getNow(),
      settings,
      findVehicle,
      attachedDocuments,
      missingCount,
    });

    const name = `Roadside ${formatRegistrations(records.vehicles)} ${records.to}`;
    if (attachedDocuments.length === 0) await sharePdf(name, pdf);
    else await shareZip(name, generateZipEntries(name, pdf, attachedDocuments));
    if (missingCount > 0) {
      const subject = formatCount(missingCount, 'picture or file', 'pictures or files');
      showToast(`Left out ${subject} not on this phone.`, 'primary');
    }
  }

  return { shareRoadsideRecords };
}
