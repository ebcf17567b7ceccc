import { joinDefectRecords } from '@haulworthy/domain';
import { noop, throttle } from 'es-toolkit';
import { useEffect, useMemo } from 'react';
import { useDatabase } from '../context/database.js';
import { listDefectImageIds } from '../templates/inspection.js';
import { useAppForeground } from './useAppForeground.js';
import { useFleetsQuery } from './useFleet.js';
import { useLocalValue } from './useLocalValue.js';
import { useSettings } from './useSettings.js';
import { useSharedVehicles, useSharedVehiclesQuery } from './useSharedVehicles.js';

// The taps of an inspection each cause a sync.
const MIN_REFRESH_INTERVAL_MS = 5000;

/** Downloads the images of the user's own defects and current vehicles, for use without signal. */
function useDefectImagePrefetch() {
  const { files } = useDatabase();
  const { currentTruckId, currentTrailerId } = useSettings().settings;
  const sharedVehicles = useSharedVehicles();
  useEffect(() => {
    joinDefectRecords(sharedVehicles)
      .filter(
        ({ isOwn, vehicleId }) => isOwn || [currentTruckId, currentTrailerId].includes(vehicleId),
      )
      .flatMap(listDefectImageIds)
      // An image that fails here is downloaded when it is shown.
      .forEach((fileId) => files.fetchFile(fileId).catch(noop));
  }, [files, sharedVehicles, currentTruckId, currentTrailerId]);
}

/** Looks for invitations, and after each sync updates the copy of the fleet's vehicles. */
export function useFleetRefresh() {
  const { data, refetch: refetchFleets } = useFleetsQuery();
  const [syncPosition] = useLocalValue('syncPosition');
  const storedMemberships = useSharedVehicles().memberships;
  const enabled = Boolean(data?.fleet || data?.memberships.length || storedMemberships.length);
  const { refetch } = useSharedVehiclesQuery({ enabled });
  const scheduleRefresh = useMemo(() => throttle(refetch, MIN_REFRESH_INTERVAL_MS), [refetch]);

  useAppForeground(refetchFleets);
  useDefectImagePrefetch();
  useEffect(() => scheduleRefresh.cancel, [scheduleRefresh]);
  useEffect(() => {
    if (enabled) scheduleRefresh();
  }, [enabled, syncPosition, scheduleRefresh]);
}
