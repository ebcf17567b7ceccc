import { getChangeKey, getCollection, listFileIds } from '@haulworthy/domain';
import { v4 as createUuid } from 'uuid';
import { toEntry } from '../recordFormat.js';

// Any version of a record that this phone has held can refer to files that only this phone has.
const toAcknowledgedEntry = (change) =>
  toEntry(change, listFileIds(change).length > 0 ? 'uploading' : 'synced');

/** Returns the entries for a sent record, given its `result` and the server's winning version. */
function settleSentEntry({ entry, change, result, winner }) {
  const { collectionName, record } = entry;
  const { resolveConflict } = getCollection(collectionName);
  if (winner?.record && resolveConflict) {
    const recoveredEntries = resolveConflict(change.record, winner.record).map((fields) =>
      toEntry({ ...change, id: createUuid(), record: fields }, 'local'),
    );
    return [...recoveredEntries, toEntry(winner, 'synced')];
  }
  if (result.status === 'rejected') {
    const rejectedRecord = { ...record, syncState: 'rejected', syncMessage: result.message };
    return [{ collectionName, record: rejectedRecord }];
  }
  return [toAcknowledgedEntry(winner ?? change)];
}

/** Returns the entries to write for the server's `response` to `sentChanges`. */
export async function mergeResponse(partitions, sentChanges, response) {
  const pulledChanges = new Map(response.changes.map((change) => [getChangeKey(change), change]));
  const findStored = (change) => partitions.findStored(change.collection, toEntry(change).record);
  const entries = [];

  for (const [index, change] of sentChanges.entries()) {
    const winner = pulledChanges.get(getChangeKey(change));
    pulledChanges.delete(getChangeKey(change));
    const record = await findStored(change);
    // A record that was edited while this version was in flight stays in the queue.
    if (record.updatedAt !== change.updatedAt) continue;
    const entry = { collectionName: change.collection, record };
    entries.push(...settleSentEntry({ entry, change, result: response.results[index], winner }));
  }

  for (const change of pulledChanges.values()) {
    const record = await findStored(change);
    // The server decides between an unsent edit and this version when the edit is pushed.
    const hasUnsentEdit = record?.syncState === 'local' || record?.syncState === 'rejected';
    if (hasUnsentEdit || (change.deleted && !record)) continue;
    entries.push(record ? toAcknowledgedEntry(change) : toEntry(change, 'synced'));
  }
  return entries;
}
