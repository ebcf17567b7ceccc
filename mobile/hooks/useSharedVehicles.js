import { joinDefectRecords } from '@haulworthy/domain';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { difference, isEqual, unionBy } from 'es-toolkit';
import { getSharedVehicles } from '../api/fleets.js';
import { useAdapters } from '../context/adapters.js';
import { useDatabase } from '../context/database.js';
import { removeUnreferencedFiles } from '../database/unreferencedFiles.js';
import { listDefectImageIds } from '../templates/inspection.js';
import { DASHBOARD_KEY } from './useFleetDashboard.js';
import { useLocalValue } from './useLocalValue.js';

export const SHARED_VEHICLES_NAME = 'sharedVehicles';
const UPDATE_TIME_NAME = 'sharedVehiclesUpdatedAt';

const EMPTY_COPY = {
  memberships: [],
  vehicles: [],
  deadlines: [],
  defects: [],
  repairs: [],
  repairReviews: [],
};

/** Returns this phone's copy of the user's memberships and their fleet's vehicles. */
export const useSharedVehicles = () => useLocalValue(SHARED_VEHICLES_NAME)[0] ?? EMPTY_COPY;

export const useSharedVehiclesUpdateTime = () => useLocalValue(UPDATE_TIME_NAME)[0];

/** Returns the user's membership of another's fleet at `instant`, by default the current one. */
export function useMembership(instant) {
  return useSharedVehicles().memberships.find(({ startedAt, endedAt }) =>
    instant ? startedAt <= instant && (!endedAt || instant < endedAt) : !endedAt,
  );
}

/** Keeps the signatures on the user's own defects, which the server loses with their fleet. */
function keepOwnSignatures(copy, storedCopy, ownDefects) {
  const ownIds = new Set(ownDefects.map(({ id }) => id));
  const mergeRecords = (name) =>
    unionBy(
      copy[name],
      storedCopy[name].filter(({ defectId }) => ownIds.has(defectId)),
      ({ defectId }) => defectId,
    );
  return {
    ...copy,
    repairs: mergeRecords('repairs'),
    repairReviews: mergeRecords('repairReviews'),
  };
}

const listImageIds = (copy) => joinDefectRecords(copy).flatMap(listDefectImageIds);

/** Returns a query that updates this phone's copy. */
export function useSharedVehiclesQuery({ enabled } = {}) {
  const { clock } = useAdapters();
  const database = useDatabase();
  const { api, localValues, records } = database;
  const queryClient = useQueryClient();

  async function updateCopy({ signal }) {
    const response = await getSharedVehicles(api);
    // A later request has replaced this one.
    if (signal.aborted) return null;
    const storedCopy = localValues.getValue(SHARED_VEHICLES_NAME) ?? EMPTY_COPY;
    const copy = keepOwnSignatures(response, storedCopy, records.list('defects'));
    if (!isEqual(copy, storedCopy)) {
      const unsharedImageIds = difference(listImageIds(storedCopy), listImageIds(copy));
      await removeUnreferencedFiles(database, unsharedImageIds);
      await localValues.setValue(SHARED_VEHICLES_NAME, copy);
      queryClient.invalidateQueries({ queryKey: [DASHBOARD_KEY] });
    }
    await localValues.setValue(UPDATE_TIME_NAME, clock.getNow());
    return null;
  }

  return useQuery({ queryKey: [SHARED_VEHICLES_NAME], queryFn: updateCopy, enabled });
}
