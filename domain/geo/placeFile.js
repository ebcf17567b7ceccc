// The file that holds one region's places and towns on the phone. Opening it parses only the
// header; a query parses only the rows that it returns.
import { memoize, once } from 'es-toolkit';
import { encodeJson, openChunks, packChunks } from './chunks.js';
import { openGazetteer } from './gazetteer.js';
import { openPlaceLayer } from './placeLayer.js';

export const PLACE_FILE_FORMAT_VERSION = 1;
const FIRST_LAYER_INDEX = 2;

/**
 * `layers` maps each category to a result of `encodePlaceLayer`, and `gazetteer` is a result of
 * `encodeGazetteer`. A source is `{ name, attribution, licence, licenceUrl }`.
 */
export function encodePlaceFile({ sources, gazetteer, layers }) {
  const categories = Object.keys(layers);
  const header = { formatVersion: PLACE_FILE_FORMAT_VERSION, sources, categories };
  return packChunks([encodeJson(header), gazetteer, ...Object.values(layers)]);
}

/** Throws when `bytes` is not a whole file of this format version. */
export function openPlaceFile(bytes) {
  const chunks = openChunks(bytes);
  const { formatVersion, sources, categories: fileCategories } = chunks.parseJson(0);
  if (formatVersion !== PLACE_FILE_FORMAT_VERSION) {
    throw new Error(`Expected format version ${PLACE_FILE_FORMAT_VERSION}, got ${formatVersion}.`);
  }
  const getGazetteer = once(() => openGazetteer(chunks.getBytes(1)));
  const getLayer = memoize((category) =>
    openPlaceLayer(chunks.getBytes(FIRST_LAYER_INDEX + fileCategories.indexOf(category)), category),
  );

  /**
   * Returns unparsed points, `{ lat, lng, distanceKm }`, nearest first. `query` is `{ categories,
   * position }`, with an optional `limit`, `radiusKm` and `matchesAttributes(attributes)`.
   */
  const findPoints = (query) =>
    query.categories
      .filter((category) => fileCategories.includes(category))
      .flatMap((category) => getLayer(category).findPoints(query))
      .sort((first, second) => first.distanceKm - second.distanceKm)
      .slice(0, query.limit);

  const readPlace = (point) => getLayer(point.category).readPlace(point);

  return {
    sources,
    findPoints,
    readPlace,
    findNearest: (query) => findPoints(query).map(readPlace),
    searchTowns: (query) => getGazetteer().searchTowns(query),
    findNearestTown: (position) => getGazetteer().findNearestTown(position),
  };
}
