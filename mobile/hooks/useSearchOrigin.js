import { MINUTE_MS } from '@haulworthy/domain';
import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useAdapters } from '../context/adapters.js';
import { useAppForeground } from './useAppForeground.js';

const LOCATION_KEY = ['searchOrigin', 'location'];
// The query cache shares the town between screens, and forgets it some minutes after the last.
const TOWN_KEY = ['searchOrigin', 'town'];
const LOCATION_INTERVAL_MS = 30_000;
// A position outlasts a short loss of GPS, such as under a canopy.
const MAX_POSITION_AGE_MS = 3 * MINUTE_MS;

/**
 * Returns the `position` to search from: the chosen `town`, or else where the phone is.
 * `locationError` is 'denied', 'unavailable' or undefined.
 */
export function useSearchOrigin() {
  const { clock, location } = useAdapters();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();

  async function readLocation(asksPermission) {
    return { ...(await location.getPosition({ asksPermission })), at: Date.parse(clock.getNow()) };
  }

  async function pollLocation() {
    const previous = queryClient.getQueryData(LOCATION_KEY);
    const current = await readLocation(!previous);
    const isPreviousRecent = previous?.position && current.at - previous.at < MAX_POSITION_AGE_MS;
    return current.error === 'unavailable' && isPreviousRecent ? previous : current;
  }

  const { data: town } = useQuery({ queryKey: TOWN_KEY, queryFn: skipToken });
  const { data: phoneLocation, refetch } = useQuery({
    queryKey: LOCATION_KEY,
    queryFn: pollLocation,
    refetchInterval: isFocused && !town && LOCATION_INTERVAL_MS,
    gcTime: 0,
  });
  useAppForeground(() => refetch({ cancelRefetch: false }));

  const chooseTown = (nextTown) => queryClient.setQueryData(TOWN_KEY, nextTown);

  /** Asks for the phone's position again, and resolves to the error, if any. */
  async function locatePhone() {
    const current = await readLocation(true);
    queryClient.setQueryData(LOCATION_KEY, current);
    chooseTown(null);
    return current.error;
  }

  return {
    position: town ?? phoneLocation?.position,
    town,
    locationError: phoneLocation?.error,
    chooseTown,
    locatePhone,
  };
}
