import { COLLECTIONS, getCollection } from '@haulworthy/domain';
import { difference } from 'es-toolkit';
import { listEntryFileIds } from './recordFormat.js';
import { selectRecords } from './selectors.js';

async function listDroppedFileIds(partitions, entry) {
  const { collectionName, record } = entry;
  if (!getCollection(collectionName).getFileIds) return [];
  const stored = await partitions.findStored(collectionName, record);
  // An edit can lose to another phone's, which may need a file that only this phone has.
  if (!stored || (!record.deleted && stored.syncState !== 'synced')) return [];
  return difference(listEntryFileIds({ collectionName, record: stored }), listEntryFileIds(entry));
}

// Records that are not loaded are synced, so a file of theirs can be fetched again.
const listReferencedFileIds = (store) =>
  COLLECTIONS.filter(({ getFileIds }) => getFileIds).flatMap(({ name, getFileIds }) =>
    selectRecords(store.getState(), name).flatMap((record) => getFileIds(record)),
  );

/** Writes `entries`, then removes the files that no record needs now. Callers hold the lock. */
export async function writeEntries({ partitions, store, files }, entries) {
  const droppedIds = [];
  for (const entry of entries) droppedIds.push(...(await listDroppedFileIds(partitions, entry)));
  await partitions.write(entries);
  if (droppedIds.length === 0) return;
  // The entries are already stored, so a file that cannot be removed must not fail the write.
  await Promise.allSettled(difference(droppedIds, listReferencedFileIds(store)).map(files.remove));
}
