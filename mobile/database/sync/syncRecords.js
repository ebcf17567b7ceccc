import { COLLECTIONS, MAX_SYNC_PAGE_SIZE } from '@haulworthy/domain';
import { sortBy } from 'es-toolkit';
import { postSync } from '../../api/sync.js';
import { toChange } from '../recordFormat.js';
import { selectUnsyncedEntries } from '../selectors.js';
import { writeEntries } from '../writeEntries.js';
import { mergeResponse } from './mergeResponse.js';
import { updateAbsentFileIds } from './prefetchFiles.js';

// Small enough to go up within the request timeout on a weak signal.
const MAX_BATCH_LENGTH = 128 * 1024;

const listQueuedEntries = (store) =>
  selectUnsyncedEntries(store.getState()).filter(({ record }) => record.syncState === 'local');

/** Returns the oldest queued changes that fit in one request. */
function takeBatch(store) {
  const batch = [];
  let batchLength = 0;
  for (const entry of sortBy(listQueuedEntries(store), [({ record }) => record.updatedAt])) {
    if (batch.length === MAX_SYNC_PAGE_SIZE || batchLength >= MAX_BATCH_LENGTH) break;
    batch.push(toChange(entry));
    batchLength += JSON.stringify(entry.record).length;
  }
  return batch;
}

/** After a server restore, the server may lack any record that it once acknowledged. */
async function requeueAllRecords({ partitions, store }) {
  for (const { name: collectionName } of COLLECTIONS) {
    await partitions.loadMonths(collectionName);
    const records = Object.values(store.getState().records[collectionName] ?? {}).flat();
    await partitions.write(records.map((record) => requeueEntry({ collectionName, record })));
  }
}

export function requeueEntry({ collectionName, record: { syncMessage, ...record } }) {
  return { collectionName, record: { ...record, syncState: 'local' } };
}

async function exchangePage(context) {
  const { api, store, userStorage, partitions, localValues, clock } = context;
  const changes = takeBatch(store);
  const cursor = localValues.getValue('syncPosition')?.cursor ?? 0;
  const response = await postSync(api, { cursor, changes });

  return userStorage.runExclusive(async () => {
    if (response.cursorReset) await requeueAllRecords(context);
    await writeEntries(context, await mergeResponse(partitions, changes, response));
    if (!response.hasMore) await updateAbsentFileIds(context);

    // The cursor is saved after the records, so a crash between the two only repeats a page.
    const { needsFullPull, syncedAt } = localValues.getValue('syncPosition') ?? {};
    const hasMore = Boolean(needsFullPull) || response.hasMore;
    await localValues.writeValue('syncPosition', {
      cursor: needsFullPull ? 0 : response.cursor,
      hasMore,
      syncedAt: hasMore ? syncedAt : clock.getNow(),
    });
    return hasMore;
  });
}

/** Pushes and pulls until the queue is empty and the server has nothing more. */
export async function syncRecords(context) {
  let hasMore = true;
  while (hasMore || listQueuedEntries(context.store).length > 0) {
    hasMore = await exchangePage(context);
  }
}
