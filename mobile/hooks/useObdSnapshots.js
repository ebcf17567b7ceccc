import { sortBy } from 'es-toolkit';
import { useMemo } from 'react';
import { useRecords } from './useRecords.js';

/** `snapshots` are the loaded snapshots of one vehicle, newest first. */
export function useObdSnapshots(vehicleId) {
  const allSnapshots = useRecords('obdSnapshots');
  const snapshots = useMemo(
    () =>
      sortBy(
        allSnapshots.filter((snapshot) => snapshot.vehicleId === vehicleId),
        [({ at }) => -Date.parse(at)],
      ),
    [allSnapshots, vehicleId],
  );
  return { snapshots };
}
