import { distance } from 'geokdbush';
import KDBush from 'kdbush';
import { formatNumber } from '../values/money.js';
import { convertDistance } from '../values/units.js';

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;
const INDEX_NODE_SIZE = 16;
const COMPASS_POINTS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
];

/** Returns the great-circle distance between two `{ lat, lng }` positions. */
export const getDistanceKm = (from, to) => distance(from.lng, from.lat, to.lng, to.lat);

/** Returns the initial bearing in degrees, from 0 (north) clockwise to 360. */
export function getBearing(from, to) {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const lngDelta = (to.lng - from.lng) * RADIANS_PER_DEGREE;
  const east = Math.sin(lngDelta) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lngDelta);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

/** Returns a box that holds the circle. Across a pole or 180°, the box spans every longitude. */
export function getBoundingBox({ lat, lng }, radiusKm) {
  const angle = radiusKm / EARTH_RADIUS_KM;
  const latDelta = angle / RADIANS_PER_DEGREE;
  const lngDelta =
    Math.asin(Math.sin(angle) / Math.cos(lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
  const wraps = Math.abs(lat) + latDelta >= 90 || Math.abs(lng) + lngDelta >= 180;
  return {
    west: wraps ? -180 : lng - lngDelta,
    south: lat - latDelta,
    east: wraps ? 180 : lng + lngDelta,
    north: lat + latDelta,
  };
}

export function createSpatialIndex(positions, ArrayType = Float64Array) {
  const index = new KDBush(positions.length, INDEX_NODE_SIZE, ArrayType);
  for (const { lat, lng } of positions) index.add(lng, lat);
  return index.finish();
}

/** Formats the straight line between two positions, such as "3.2 mi north-east". */
export function formatDistanceAndDirection(from, to, distanceUnit) {
  const length = convertDistance(getDistanceKm(from, to), 'km', distanceUnit);
  if (length.lt('0.1')) return `Within 0.1 ${distanceUnit}`;
  const direction = COMPASS_POINTS[Math.round(getBearing(from, to) / 45) % COMPASS_POINTS.length];
  return `${formatNumber(length, length.lt(10) ? 1 : 0)} ${distanceUnit} ${direction}`;
}
