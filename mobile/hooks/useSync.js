import { difference, partition } from 'es-toolkit';
import { useSelector } from 'react-redux';
import { useDatabase } from '../context/database.js';
import { selectUnsyncedEntries } from '../database/selectors.js';
import { useLocalValue } from './useLocalValue.js';

export function useSync() {
  const { sync } = useDatabase();
  const {
    records,
    files,
    fileProgress,
    absentFileIds = [],
    unavailableFileIds,
  } = useSelector((state) => state.sync);
  const [syncPosition] = useLocalValue('syncPosition');
  const [unreadableValueCount = 0, setUnreadableValueCount] = useLocalValue('unreadableValueCount');
  const [rejectedEntries, pendingEntries] = partition(
    useSelector(selectUnsyncedEntries),
    ({ record }) => record.syncState === 'rejected',
  );
  const failedTask = [records, files].find((task) => task.errorMessage);
  const downloadCount = difference(absentFileIds, unavailableFileIds).length;
  return {
    pendingEntries,
    rejectedEntries,
    unreadableValueCount,
    syncedAt: syncPosition?.syncedAt,
    hasUnpulledRecords: !syncPosition?.syncedAt || Boolean(syncPosition.hasMore),
    downloadCount,
    unavailableFileCount: absentFileIds.length - downloadCount,
    isNoSignal: Boolean(failedTask?.isNoSignal),
    errorMessage: failedTask?.errorMessage,
    fileProgress,
    syncNow: sync.run,
    retryRejected: sync.retryRejected,
    dismissUnreadableNotice: () => setUnreadableValueCount(0),
  };
}
