import { useQueryClient } from '@tanstack/react-query';
import { useAdapters } from '../context/adapters.js';
import { loadPlaceFile } from '../database/placeFiles.js';
import { getPlaceFileKey } from './usePlacesRefresh.js';
import { useSettings } from './useSettings.js';

/**
 * Returns a function that resolves a position to `{ name, areaName, areaCode, lat, lng,
 * distanceKm }` or undefined. It reads the place file only when called, and never the network.
 */
export function useNearestTown() {
  const adapters = useAdapters();
  const { region } = useSettings().settings;
  const queryClient = useQueryClient();
  return async function findNearestTown(position) {
    const placeFile =
      queryClient.getQueryData(getPlaceFileKey(region)) ?? (await loadPlaceFile(adapters, region));
    return placeFile?.findNearestTown(position);
  };
}
