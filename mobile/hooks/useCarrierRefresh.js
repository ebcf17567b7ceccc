import { listCarrierDeadlines } from '@haulworthy/domain';
import { useEffect, useEffectEvent } from 'react';
import { useDatabase } from '../context/database.js';
import { showErrorToast } from './toast.js';
import { useAppForeground } from './useAppForeground.js';
import { STORED_WATCH_NAME, useCarrierWatch } from './useCarrierWatch.js';
import { useDeadlines } from './useDeadlines.js';

const SOURCE_PREFIX = 'carrier/fmcsa/';

/** Keeps the phone's copy of the user's FMCSA record, and the deadlines that follow from it. */
export function useCarrierRefresh() {
  const { localValues } = useDatabase();
  const { watch, query } = useCarrierWatch();
  const { deadlines, setSourcedDeadline } = useDeadlines();
  // The stored copy can be older than the deadlines that another phone has synced.
  const isFromServer = query.dataUpdatedAt > 0;

  useAppForeground(() => {
    if (query.isEnabled) query.refetch();
  });

  const storeWatch = useEffectEvent(async (currentWatch) => {
    const currentDeadlines = currentWatch ? listCarrierDeadlines(currentWatch.snapshot) : [];
    const fieldsBySourceKey = new Map(
      currentDeadlines.map(({ key, ...fields }) => [SOURCE_PREFIX + key, fields]),
    );
    const storedSourceKeys = deadlines
      .map(({ sourceKey }) => sourceKey)
      .filter((sourceKey) => sourceKey?.startsWith(SOURCE_PREFIX));
    for (const sourceKey of new Set([...fieldsBySourceKey.keys(), ...storedSourceKeys])) {
      await setSourcedDeadline(sourceKey, fieldsBySourceKey.get(sourceKey));
    }
    if (currentWatch || localValues.getValue(STORED_WATCH_NAME)) {
      await localValues.setValue(STORED_WATCH_NAME, currentWatch);
    }
  });

  useEffect(() => {
    if (isFromServer) storeWatch(watch).catch(showErrorToast);
  }, [watch, isFromServer]);
}
