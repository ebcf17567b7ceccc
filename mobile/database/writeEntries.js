import { getCollection } from '@haulworthy/domain';
import { difference } from 'es-toolkit';
import { listEntryFileIds } from './recordFormat.js';
import { removeUnreferencedFiles } from './unreferencedFiles.js';

async function listDroppedFileIds(partitions, entry) {
  const { collectionName, record } = entry;
  if (!getCollection(collectionName).getFileIds) return [];
  const stored = await partitions.findStored(collectionName, record);
  // An edit can lose to another phone's, which may need a file that only this phone has.
  if (!stored || (!record.deleted && stored.syncState !== 'synced')) return [];
  return difference(listEntryFileIds({ collectionName, record: stored }), listEntryFileIds(entry));
}

/** Writes `entries`, then removes the files that no record needs now. Callers hold the lock. */
export async function writeEntries({ partitions, store, files }, entries) {
  const droppedIds = [];
  for (const entry of entries) droppedIds.push(...(await listDroppedFileIds(partitions, entry)));
  await partitions.write(entries);
  await removeUnreferencedFiles({ store, files }, droppedIds);
}
