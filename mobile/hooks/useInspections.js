import { coversVehicle, filterInspections, findLatestOdometer, isTruck } from '@haulworthy/domain';
import { noop, orderBy } from 'es-toolkit';
import { useMemo } from 'react';
import { useAdapters } from '../context/adapters.js';
import { useDatabase } from '../context/database.js';
import { useRecordRange, useRecords } from './useRecords.js';
import { useSettings } from './useSettings.js';

/** `inspections` are the loaded signed reports, newest first: at least the last two months. */
export function useInspections() {
  const { sharing } = useAdapters();
  const { records } = useDatabase();
  const storedInspections = useRecords('inspections');
  const inspections = useMemo(
    () => orderBy(storedInspections, ['at'], ['desc']),
    [storedInspections],
  );

  async function deleteInspection({ id }) {
    await records.remove('inspections', id);
    // A shared PDF of the report can be in the cache. Failing to remove it must not fail the delete.
    await sharing.clearSharedFiles().catch(noop);
  }

  return { inspections, deleteInspection };
}

/** Returns the name in the settings, or else the one on the latest report, or undefined. */
export function useDriverName() {
  const { name } = useSettings().settings;
  const { inspections } = useInspections();
  return name ?? inspections[0]?.driverName;
}

/** Finds a report of any age. `query` is the state of loading the older months. */
export function useInspection(inspectionId) {
  const inspection = useInspections().inspections.find(({ id }) => id === inspectionId);
  const query = useRecordRange('inspections', { enabled: Boolean(inspectionId) && !inspection });
  return { inspection, query };
}

/** Older months load for a filter, for an empty result, or when `includesOlder` is true. */
export function useFilteredInspections({ vehicleId, from, to, includesOlder }) {
  const { timeZone } = useSettings().settings;
  const loadedInspections = useInspections().inspections;
  const inspections = useMemo(
    () => filterInspections(loadedInspections, { vehicleId, from, to, timeZone }),
    [loadedInspections, vehicleId, from, to, timeZone],
  );
  const enabled = Boolean(includesOlder || vehicleId || from || to || inspections.length === 0);
  return { inspections, query: useRecordRange('inspections', { from, to, enabled }) };
}

/** Returns `{ odometer, odometerUnit, at }`, or undefined without a `vehicle` or a reading. */
export function useLatestOdometer(vehicle) {
  const { inspections } = useInspections();
  const hasOdometer = Boolean(vehicle) && isTruck(vehicle);
  useRecordRange('inspections', {
    from: vehicle?.odometerAt,
    enabled:
      hasOdometer && !inspections.some((inspection) => coversVehicle(inspection, vehicle.id)),
  });
  return useMemo(() => vehicle && findLatestOdometer(vehicle, inspections), [vehicle, inspections]);
}
