import { clamp } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { createViewport, getViewportCircle } from './viewport.js';

const MAX_MAP_PLACE_COUNT = 400;
const INITIAL_PLACE_COUNT = 3;
const MIN_INITIAL_RADIUS_KM = 3;
const MAX_INITIAL_RADIUS_KM = 80;

function createInitialViewport({ placeFile, position }, search) {
  const points = placeFile.findPoints({ ...search, position, limit: INITIAL_PLACE_COUNT });
  const radiusKm = 1.3 * (points.at(-1)?.distanceKm ?? MAX_INITIAL_RADIUS_KM);
  return createViewport(position, clamp(radiusKm, MIN_INITIAL_RADIUS_KM, MAX_INITIAL_RADIUS_KM));
}

/**
 * Holds a map's viewport, and returns the `places` in it. `search` is a stable
 * `{ categories, matchesAttributes }`. `mapProps` are for ClusterMap.
 */
export function useMapPlaces(nearby, search) {
  const { placeFile } = nearby;
  const [viewport, setViewport] = useState(() => createInitialViewport(nearby, search));
  const circle = useMemo(() => getViewportCircle(viewport), [viewport]);
  const places = useMemo(
    () => placeFile.findNearest({ ...search, ...circle, limit: MAX_MAP_PLACE_COUNT }),
    [placeFile, search, circle],
  );
  const isPartial = places.length === MAX_MAP_PLACE_COUNT;
  return {
    places,
    circle,
    mapProps: { origin: nearby.position, viewport, onViewportChange: setViewport, isPartial },
  };
}
