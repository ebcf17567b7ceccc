import { MINUTE_MS } from '@haulworthy/domain';
import { useQueryClient } from '@tanstack/react-query';
import { noop, throttle } from 'es-toolkit';
import { useCallback, useEffect } from 'react';
import { useAdapters } from '../context/adapters.js';
import { useAuth } from '../context/auth.js';
import { useDatabase } from '../context/database.js';
import { useAppForeground } from './useAppForeground.js';

// Edits in quick succession, such as the taps of an inspection, go in one request.
const EDIT_SYNC_DELAY_MS = 1000;
const PERIODIC_SYNC_INTERVAL_MS = 5 * MINUTE_MS;

/** Syncs at start, after edits, on reconnect, on return to the foreground, and periodically. */
export function useAutoSync() {
  const { network } = useAdapters();
  const { sync, records } = useDatabase();
  const { refreshUser } = useAuth();
  const queryClient = useQueryClient();

  const refreshAll = useCallback(() => {
    sync.run();
    // Without signal the stored account stays in use, and the next call tries again.
    refreshUser().catch(noop);
    queryClient.refetchQueries({
      type: 'active',
      predicate: ({ state }) => state.status === 'error',
    });
  }, [sync, refreshUser, queryClient]);

  useAppForeground(refreshAll);

  useEffect(() => network.subscribeToConnect(refreshAll), [network, refreshAll]);

  useEffect(() => {
    refreshAll();
    const timer = setInterval(refreshAll, PERIODIC_SYNC_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [refreshAll]);

  useEffect(() => {
    const scheduleSync = throttle(sync.run, EDIT_SYNC_DELAY_MS);
    const unsubscribe = records.subscribeToEdits(scheduleSync);
    return () => {
      unsubscribe();
      scheduleSync.cancel();
    };
  }, [records, sync]);
}
