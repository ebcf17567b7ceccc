import { selectUnsyncedEntries } from '../selectors.js';
import { mergeSyncStatus } from '../state.js';
import { updateAbsentFileIds } from './prefetchFiles.js';
import { createRetryingTask } from './retryingTask.js';
import { syncFiles } from './syncFiles.js';
import { requeueEntry, syncRecords } from './syncRecords.js';

/** Records and files sync as separate tasks, so that a slow upload holds up no record. */
export function createSync(context) {
  const { store, userStorage, partitions } = context;

  const fileTask = createRetryingTask(
    () => syncFiles(context),
    (status) => store.dispatch(mergeSyncStatus({ files: status })),
  );
  const recordTask = createRetryingTask(
    async () => {
      // After a restart, unfinished downloads show before the server has answered.
      if (!store.getState().sync.absentFileIds) await updateAbsentFileIds(context);
      await syncRecords(context);
      fileTask.run();
    },
    (status) => store.dispatch(mergeSyncStatus({ records: status })),
  );

  /** Syncs now, and resolves when the attempt has ended. Its outcome is in `state.sync`. */
  async function run() {
    await recordTask.run();
    await fileTask.waitUntilIdle();
  }

  async function retryRejected() {
    await userStorage.runExclusive(() => {
      const entries = selectUnsyncedEntries(store.getState());
      const rejectedEntries = entries.filter(({ record }) => record.syncState === 'rejected');
      return partitions.write(rejectedEntries.map(requeueEntry));
    });
    await run();
  }

  const stop = () => Promise.all([recordTask.stop(), fileTask.stop()]);

  return { run, runRecords: recordTask.run, retryRejected, stop };
}
