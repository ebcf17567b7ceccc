import { UserError } from '@haulworthy/domain';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useAdapters } from '../context/adapters.js';
import { loadPlaceFile } from '../database/placeFiles.js';
import { getPlaceFileKey, usePlacesRefreshOptions } from './usePlacesRefresh.js';
import { useSettings } from './useSettings.js';

/** Returns a query whose `data` is the result of `openPlaceFile` for the user's region. */
export function usePlaceFile() {
  const adapters = useAdapters();
  const { region } = useSettings().settings;
  const queryClient = useQueryClient();
  const refreshOptions = usePlacesRefreshOptions();

  async function downloadPlaceFile() {
    await queryClient.fetchQuery(refreshOptions);
    const placeFile = await loadPlaceFile(adapters, region);
    if (!placeFile) throw new UserError('Places are not available for your region yet');
    return placeFile;
  }

  return useQuery({
    queryKey: getPlaceFileKey(region),
    queryFn: async () => (await loadPlaceFile(adapters, region)) ?? downloadPlaceFile(),
    staleTime: Infinity,
    structuralSharing: false,
  });
}
