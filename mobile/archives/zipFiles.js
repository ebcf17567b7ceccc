import { Zip, ZipPassThrough } from 'fflate';
import { createStorageError } from '../database/userStorage.js';

// The ZIP format without its 64-bit extension holds at most 4 GB and 65,535 entries.
const DEFAULT_LIMITS = { maxByteCount: 2_000_000_000, maxEntryCount: 60_000 };

function openZipFile(fileName, createOutputFile) {
  const outputFile = createOutputFile(fileName);
  const zip = new Zip((zipError, bytes) => {
    if (zipError) throw zipError;
    try {
      outputFile.appendBytes(bytes);
    } catch (error) {
      throw createStorageError(error);
    }
  });
  return { fileName, outputFile, zip, byteCount: 0, entryCount: 0 };
}

// Entries are stored without compression: nearly all of their bytes are JPEG or PDF.
function addEntry(zipFile, { path, bytes }) {
  const stream = new ZipPassThrough(path);
  zipFile.zip.add(stream);
  stream.push(bytes, true);
  zipFile.byteCount += bytes.length;
  zipFile.entryCount += 1;
}

/**
 * Writes `entries`, an async iterable of `{ path, bytes }`, to disk one at a time, and starts another
 * ZIP file at the `limits`. Resolves to `{ fileName, mimeType, uri }` for each. A failure leaves none.
 */
export async function writeZipFiles(
  entries,
  { createOutputFile, getFileName, limits = DEFAULT_LIMITS },
) {
  const zipFiles = [];
  const isFull = ({ byteCount, entryCount }) =>
    byteCount >= limits.maxByteCount || entryCount >= limits.maxEntryCount;
  try {
    for await (const entry of entries) {
      if (zipFiles.every(isFull)) {
        zipFiles.push(openZipFile(getFileName(zipFiles.length), createOutputFile));
      }
      addEntry(zipFiles.at(-1), entry);
    }
    for (const { zip } of zipFiles) zip.end();
  } catch (error) {
    for (const { outputFile } of zipFiles) outputFile.remove();
    throw error;
  }
  return zipFiles.map(({ fileName, outputFile }) => ({
    fileName,
    mimeType: 'application/zip',
    uri: outputFile.getUri(),
  }));
}
