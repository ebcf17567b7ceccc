import { HOUR_MS } from '@haulworthy/domain';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useAdapters } from '../context/adapters.js';
import { useDatabase } from '../context/database.js';
import { refreshPlaceFile } from '../database/placeFiles.js';
import { useAppForeground } from './useAppForeground.js';
import { useSettings } from './useSettings.js';

const REFRESH_INTERVAL_MS = 6 * HOUR_MS;

export const getPlaceFileKey = (region) => ['placeFile', region];

/** The refresh is a query, so that callers at the same time share one download. */
export function usePlacesRefreshOptions() {
  const adapters = useAdapters();
  const { api } = useDatabase();
  const { region } = useSettings().settings;
  const queryClient = useQueryClient();
  return {
    queryKey: ['placesRefresh', region],
    async queryFn() {
      const isUpdated = await refreshPlaceFile(adapters, api, region);
      if (isUpdated) queryClient.invalidateQueries({ queryKey: getPlaceFileKey(region) });
      return isUpdated;
    },
  };
}

/** Keeps the region's place file current, without loading it. */
export function usePlacesRefresh() {
  const options = usePlacesRefreshOptions();
  const { refetch } = useQuery({ ...options, refetchInterval: REFRESH_INTERVAL_MS });
  useAppForeground(() => refetch({ cancelRefetch: false }));
}
