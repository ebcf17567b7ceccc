import { usePlaceFile } from './usePlaceFile.js';
import { useSearchOrigin } from './useSearchOrigin.js';

/** What a search for places needs. `placeFile` and `position` are defined when `isReady`. */
export function useNearby() {
  const origin = useSearchOrigin();
  const placeFileQuery = usePlaceFile();
  const placeFile = placeFileQuery.data;
  return { ...origin, placeFile, placeFileQuery, isReady: Boolean(placeFile && origin.position) };
}
