// The contents of "Export my data".
import { COLLECTIONS, formatCsv, getCollection, UserError } from '@haulworthy/domain';
import { delay, kebabCase, omit, sortBy, uniqBy } from 'es-toolkit';
import { strToU8 } from 'fflate';
import { getAccountExport } from '../api/accounts.js';
import { getFileBytes } from '../api/files.js';
import { listEntryFileIds } from '../database/recordFormat.js';
import { getFileExtension } from './fileNames.js';

const NO_SIGNAL_REASON = 'Not on this phone, and there was no signal.';
const NOT_UPLOADED_REASON = 'Still on the phone that added it.';
const UNREADABLE_REASON = 'This phone could not read it.';
const SERVER_RECORDS_DIRECTORY = 'records/server';
const RATE_LIMIT_RETRY_DELAY_MS = 1000;

const createTextEntry = (path, text) => ({ path, bytes: strToU8(text) });

function getFilePath(collectionName, record, fileId) {
  const directory = `files/${kebabCase(collectionName)}`;
  if (fileId === record.signatureFileId) return `${directory}/${fileId}.png`;
  const pickedFile = Object.values(record).find(
    (value) => value?.fileId === fileId && value.mimeType,
  );
  return `${directory}/${fileId}.${pickedFile ? getFileExtension(pickedFile) : 'jpg'}`;
}

const listRecordFiles = (collectionName, record) =>
  listEntryFileIds({ collectionName, record }).map((fileId) => ({
    fileId,
    path: getFilePath(collectionName, record, fileId),
  }));

const listListingFiles = ({ photoIds }) =>
  photoIds.map((fileId) => ({ fileId, path: `files/listings/${fileId}.jpg` }));

/** Resolves to `{ records }`, lists by name, or to the `{ reason }` why there are none. */
async function readServerData(api, isOffline) {
  if (isOffline) return { reason: NO_SIGNAL_REASON };
  try {
    return { records: await getAccountExport(api) };
  } catch (error) {
    return { reason: error.isNoSignal ? NO_SIGNAL_REASON : error.message };
  }
}

/**
 * Resolves to every month of all `collections`, the `serverData` that does not sync, and the
 * distinct `files` of both.
 */
export async function loadExportContents({ records, api }, { isOffline } = {}) {
  const collections = [];
  for (const { name, partitionField = 'updatedAt' } of COLLECTIONS) {
    collections.push({ name, records: sortBy(await records.loadRange(name), [partitionField]) });
  }
  const files = collections.flatMap(({ name, records: collectionRecords }) =>
    collectionRecords.flatMap((record) => listRecordFiles(name, record)),
  );
  const serverData = await readServerData(api, isOffline);
  files.push(...(serverData.records?.listings ?? []).flatMap(listListingFiles));
  return { collections, serverData, files: uniqBy(files, ({ fileId }) => fileId) };
}

function* generateTableEntries(path, records, columns) {
  yield createTextEntry(`${path}.json`, JSON.stringify(records, undefined, 2));

  const toCell = (value) => (value && typeof value === 'object' ? JSON.stringify(value) : value);
  const rows = records.map((record) => columns.map((column) => toCell(record[column])));
  yield createTextEntry(`${path}.csv`, formatCsv(columns, rows));
}

function* generateRecordEntries({ collections, serverData }) {
  for (const { name, records } of collections) {
    const plainRecords = records.map((record) => omit(record, ['syncState', 'syncMessage']));
    const columns = ['id', ...Object.keys(getCollection(name).schema.fields), 'updatedAt'];
    yield* generateTableEntries(`records/${kebabCase(name)}`, plainRecords, columns);
  }
  for (const [name, records] of Object.entries(serverData.records ?? {})) {
    if (records.length === 0) continue;
    const path = `${SERVER_RECORDS_DIRECTORY}/${kebabCase(name)}`;
    yield* generateTableEntries(path, records, Object.keys(records[0]));
  }
}

function describeReadError(error) {
  if (error.isNoSignal) return NO_SIGNAL_REASON;
  if (error.status === 404) return NOT_UPLOADED_REASON;
  return error instanceof UserError ? error.message : UNREADABLE_REASON;
}

// On fast Wi-Fi, years of signatures exceed the server's limit of requests a minute.
async function downloadFile(api, fileId) {
  try {
    return await getFileBytes(api, `/files/${fileId}`);
  } catch (error) {
    if (error.status !== 429) throw error;
    await delay(RATE_LIMIT_RETRY_DELAY_MS);
    return downloadFile(api, fileId);
  }
}

/** Resolves to `{ bytes }`, or to the `{ reason }` why there are none. A download is not stored. */
async function readExportFile({ files, api }, fileId, hasSignal) {
  try {
    if (await files.isOnPhone(fileId)) return { bytes: await files.readBytes(fileId) };
    if (!hasSignal) return { reason: NO_SIGNAL_REASON };
    return { bytes: await downloadFile(api, fileId) };
  } catch (error) {
    return { reason: describeReadError(error) };
  }
}

/**
 * Yields the ZIP entries of `contents`, reading each file only when it is due. Before each file it
 * calls `onProgress(doneCount)`, and for one that it cannot read `onMissingFile({ path, reason })`.
 */
export async function* generateExportEntries(
  database,
  contents,
  { signal, onProgress, onMissingFile },
) {
  yield* generateRecordEntries(contents);

  const { serverData } = contents;
  const missingRows = serverData.reason ? [[SERVER_RECORDS_DIRECTORY, serverData.reason]] : [];
  // After one request without signal, the others would each wait for their timeout in vain.
  let hasSignal = serverData.reason !== NO_SIGNAL_REASON;
  for (const [index, { fileId, path }] of contents.files.entries()) {
    if (signal.aborted) throw new UserError('The export was cancelled.');
    onProgress(index);
    const { bytes, reason } = await readExportFile(database, fileId, hasSignal);
    if (bytes) {
      yield { path, bytes };
    } else {
      hasSignal &&= reason !== NO_SIGNAL_REASON;
      missingRows.push([path, reason]);
      onMissingFile({ path, reason });
    }
  }
  if (missingRows.length > 0) {
    yield createTextEntry('missing-files.csv', formatCsv(['File', 'Reason'], missingRows));
  }
}
