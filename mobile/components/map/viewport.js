import { getDistanceKm } from '@haulworthy/domain';

const KM_PER_DEGREE = 111.2;
export const TILE_SIZE = 256;

export function createViewport({ lat, lng }, radiusKm) {
  const latitudeDelta = (2 * radiusKm) / KM_PER_DEGREE;
  const longitudeDelta = latitudeDelta / Math.cos((lat * Math.PI) / 180);
  return { latitude: lat, longitude: lng, latitudeDelta, longitudeDelta };
}

/** Returns `viewport` centred on a position, and zoomed in by `zoomLevelCount`. */
export const moveViewport = (viewport, { lat, lng }, zoomLevelCount = 0) => ({
  latitude: lat,
  longitude: lng,
  latitudeDelta: viewport.latitudeDelta / 2 ** zoomLevelCount,
  longitudeDelta: viewport.longitudeDelta / 2 ** zoomLevelCount,
});

/** Returns `[west, south, east, north]`. */
export const getViewportBounds = ({ latitude, longitude, latitudeDelta, longitudeDelta }) => [
  longitude - longitudeDelta / 2,
  latitude - latitudeDelta / 2,
  longitude + longitudeDelta / 2,
  latitude + latitudeDelta / 2,
];

/** Returns the circle around `viewport`, as `{ position, radiusKm }`. */
export function getViewportCircle(viewport) {
  const position = { lat: viewport.latitude, lng: viewport.longitude };
  const [west, south] = getViewportBounds(viewport);
  return { position, radiusKm: getDistanceKm(position, { lat: south, lng: west }) };
}

export const getZoomLevel = ({ longitudeDelta }, mapWidth) =>
  Math.round(Math.log2((360 / Math.abs(longitudeDelta)) * (mapWidth / TILE_SIZE)));
