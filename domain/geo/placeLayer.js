// The places of one category, with a spatial index that is stored ready to use.
import { memoize, uniq } from 'es-toolkit';
import { around } from 'geokdbush';
import KDBush from 'kdbush';
import { encodePositions, openChunks, packChunks, packJsonRows, readPosition } from './chunks.js';
import { createSpatialIndex, getDistanceKm } from './geometry.js';

// Half the circumference of the Earth: every point is within this distance.
const UNLIMITED_DISTANCE_KM = 20_015;

/** A place is `{ id, source, lat, lng, name, address, phone, attributes }`. */
export function encodePlaceLayer(places) {
  // Thousands of places share a source and attributes, so each combination is stored once.
  const profiles = places.map(({ source, attributes }) => JSON.stringify({ source, attributes }));
  const distinctProfiles = uniq(profiles);
  const profileIndexes = new Map(distinctProfiles.map((profile, index) => [profile, index]));
  return packChunks([
    new Uint8Array(createSpatialIndex(places, Float32Array).data),
    encodePositions(places),
    packJsonRows(places.map(({ id, name, address, phone }) => [id, name, address, phone])),
    Uint32Array.from(profiles, (profile) => profileIndexes.get(profile)),
    packJsonRows(distinctProfiles.map((profile) => JSON.parse(profile))),
  ]);
}

export function openPlaceLayer(bytes, category) {
  const chunks = openChunks(bytes);
  const spatialIndex = KDBush.from(chunks.copyBuffer(0));
  const coordinates = new Float32Array(chunks.copyBuffer(1));
  const rows = openChunks(chunks.getBytes(2));
  const profileIndexes = new Uint32Array(chunks.copyBuffer(3));
  const parseProfile = memoize(openChunks(chunks.getBytes(4)).parseJson);
  const getProfile = (rowIndex) => parseProfile(profileIndexes[rowIndex]);

  function findPoints({ position, limit, radiusKm = UNLIMITED_DISTANCE_KM, matchesAttributes }) {
    const isMatch =
      matchesAttributes && ((rowIndex) => matchesAttributes(getProfile(rowIndex).attributes));
    const rowIndexes = around(spatialIndex, position.lng, position.lat, limit, radiusKm, isMatch);
    return rowIndexes.map((rowIndex) => {
      const { lat, lng } = readPosition(coordinates, rowIndex);
      return { category, rowIndex, lat, lng, distanceKm: getDistanceKm(position, { lat, lng }) };
    });
  }

  function readPlace({ rowIndex, lat, lng, distanceKm }) {
    const [id, name, address, phone] = rows.parseJson(rowIndex);
    const { source, attributes } = getProfile(rowIndex);
    return { id, category, source, lat, lng, name, address, phone, attributes, distanceKm };
  }

  return { findPoints, readPlace };
}
