import { useQuery, useQueryClient } from '@tanstack/react-query';
import {
  deleteCarrierWatch,
  getCarrierWatch,
  patchCarrierWatch,
  putCarrierWatch,
} from '../api/carrierWatch.js';
import { useDatabase } from '../context/database.js';
import { useSettings } from './useSettings.js';

export const STORED_WATCH_NAME = 'carrierWatch';
const QUERY_KEY = ['carrierWatch'];

/**
 * `watch` is the user's own FMCSA record: null before a number is entered, and undefined until
 * that is known. Without signal it is the copy that `useCarrierRefresh` stored last.
 */
export function useCarrierWatch() {
  const { api, localValues } = useDatabase();
  const { settings } = useSettings();
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => getCarrierWatch(api),
    initialData: () => localValues.getValue(STORED_WATCH_NAME),
    initialDataUpdatedAt: 0,
    enabled: settings.region === 'US',
  });

  async function setWatch(watch) {
    // A read that began before the write must not replace its result.
    await queryClient.cancelQueries({ queryKey: QUERY_KEY });
    queryClient.setQueryData(QUERY_KEY, watch);
  }

  async function removeWatch() {
    await deleteCarrierWatch(api);
    await setWatch(null);
  }

  return {
    watch: query.data,
    query,
    watchNumber: async (fields) => setWatch(await putCarrierWatch(api, fields)),
    setAlertsOn: async (alertsOn) => setWatch(await patchCarrierWatch(api, { alertsOn })),
    removeWatch,
  };
}
