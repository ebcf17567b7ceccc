import { MAX_FILE_IDS_PER_QUERY } from '@haulworthy/domain';
import { chunk, partition, uniq } from 'es-toolkit';
import { findMissingFileIds, putFile } from '../../api/files.js';
import { listEntryFileIds } from '../recordFormat.js';
import { selectUnsyncedEntries } from '../selectors.js';
import { mergeSyncStatus } from '../state.js';
import { prefetchFiles } from './prefetchFiles.js';

// Statuses for which sending the same file again cannot succeed.
const REFUSAL_STATUSES = [400, 413];

async function listMissingFileIds(api, entries) {
  const missingIds = [];
  for (const ids of chunk(uniq(entries.flatMap(listEntryFileIds)), MAX_FILE_IDS_PER_QUERY)) {
    missingIds.push(...(await findMissingFileIds(api, ids)));
  }
  return missingIds;
}

/** Merges `syncFields` into those of `entries` that have not changed since they were read. */
function markEntries({ userStorage, partitions, store }, entries, syncFields) {
  return userStorage.runExclusive(() => {
    const unsyncedRecords = new Set(
      selectUnsyncedEntries(store.getState()).map(({ record }) => record),
    );
    const unchangedEntries = entries.filter(({ record }) => unsyncedRecords.has(record));
    return partitions.write(
      unchangedEntries.map((entry) => ({ ...entry, record: { ...entry.record, ...syncFields } })),
    );
  });
}

async function uploadEntryFiles(context, entry, missingIds) {
  const { api, files } = context;
  try {
    for (const fileId of listEntryFileIds(entry)) {
      // A file that is not on this phone is uploaded by the phone that added it.
      if (!missingIds.has(fileId) || !(await files.isOnPhone(fileId))) continue;
      await putFile(api, fileId, await files.readBytes(fileId));
      missingIds.delete(fileId);
    }
    await markEntries(context, [entry], { syncState: 'synced' });
  } catch (error) {
    if (!REFUSAL_STATUSES.includes(error.status)) throw error;
    await markEntries(context, [entry], { syncState: 'rejected', syncMessage: error.message });
  }
}

async function uploadFiles(context) {
  const { api, store } = context;
  const entries = selectUnsyncedEntries(store.getState()).filter(
    ({ record }) => record.syncState === 'uploading',
  );
  if (entries.length === 0) return;
  const missingIds = new Set(await listMissingFileIds(api, entries));
  const [incompleteEntries, completeEntries] = partition(entries, (entry) =>
    listEntryFileIds(entry).some((fileId) => missingIds.has(fileId)),
  );
  await markEntries(context, completeEntries, { syncState: 'synced' });

  const setProgress = (doneCount) =>
    store.dispatch(
      mergeSyncStatus({ fileProgress: { doneCount, totalCount: incompleteEntries.length } }),
    );
  setProgress(0);
  for (const [index, entry] of incompleteEntries.entries()) {
    await uploadEntryFiles(context, entry, missingIds);
    setProgress(index + 1);
  }
}

export async function syncFiles(context) {
  await uploadFiles(context);
  await prefetchFiles(context);
}
