import { partition } from 'es-toolkit';
import { useSelector } from 'react-redux';
import { useDatabase } from '../context/database.js';
import { selectUnsyncedEntries } from '../database/selectors.js';
import { useLocalValue } from './useLocalValue.js';

export function useSync() {
  const { sync } = useDatabase();
  const { records, files, fileProgress } = useSelector((state) => state.sync);
  const [syncPosition] = useLocalValue('syncPosition');
  const [unreadableValueCount = 0, setUnreadableValueCount] = useLocalValue('unreadableValueCount');
  const [rejectedEntries, pendingEntries] = partition(
    useSelector(selectUnsyncedEntries),
    ({ record }) => record.syncState === 'rejected',
  );
  const failedTask = [records, files].find((task) => task.errorMessage);
  return {
    pendingEntries,
    rejectedEntries,
    unreadableValueCount,
    syncedAt: syncPosition?.syncedAt,
    isSyncing: Boolean(records.isRunning || files.isRunning),
    isNoSignal: Boolean(failedTask?.isNoSignal),
    errorMessage: failedTask?.errorMessage,
    fileProgress,
    syncNow: sync.run,
    retryRejected: sync.retryRejected,
    dismissUnreadableNotice: () => setUnreadableValueCount(0),
  };
}
