import { useEffect, useState } from 'react';
import { useDatabase } from '../context/database.js';

/**
 * On a phone that holds nothing of the user yet, `isRestoring` is true during one attempt to pull
 * the records, so that the user does not enter again what is about to arrive.
 */
export function useInitialSync() {
  const { store, sync, localValues } = useDatabase();
  const [isRestoring, setIsRestoring] = useState(
    () =>
      !localValues.getValue('syncPosition') && Object.keys(store.getState().records).length === 0,
  );
  useEffect(() => {
    if (isRestoring) sync.runRecords().then(() => setIsRestoring(false));
  }, [isRestoring, sync]);
  return { isRestoring };
}
