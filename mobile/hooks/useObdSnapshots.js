import { getSnapshotValues, listVehicleSnapshots } from '@haulworthy/domain';
import { useMemo } from 'react';
import { useAdapters } from '../context/adapters.js';
import { useDatabase } from '../context/database.js';
import { useRecords } from './useRecords.js';

/** `snapshots` are the loaded snapshots of one vehicle, newest first. */
export function useObdSnapshots(vehicleId) {
  const { clock } = useAdapters();
  const { records } = useDatabase();
  const allSnapshots = useRecords('obdSnapshots');
  const snapshots = useMemo(
    () => listVehicleSnapshots(allSnapshots, vehicleId),
    [allSnapshots, vehicleId],
  );
  const saveSnapshot = (liveData, trigger) =>
    records.save('obdSnapshots', {
      vehicleId,
      at: clock.getNow(),
      trigger,
      ...getSnapshotValues(liveData),
    });
  return { snapshots, saveSnapshot, deleteSnapshot: (id) => records.remove('obdSnapshots', id) };
}
