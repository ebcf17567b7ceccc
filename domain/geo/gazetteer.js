// Towns sorted by search key, so that a search parses only the rows that a binary search visits.
import { range, sortBy, uniqBy } from 'es-toolkit';
import { around } from 'geokdbush';
import KDBush from 'kdbush';
import {
  encodeJson,
  encodePositions,
  openChunks,
  packChunks,
  packJsonRows,
  readPosition,
} from './chunks.js';
import { createSpatialIndex, getDistanceKm } from './geometry.js';
import { expandAbbreviations, toSearchWords } from './searchWords.js';

export const MIN_TOWN_QUERY_LENGTH = 2;
const MAX_TOWN_RESULT_COUNT = 6;
const MAX_TOWN_DISTANCE_KM = 150;
// A village named exactly as typed ranks above other towns, but below a city such as Stoke-on-Trent.
const WHOLE_NAME_BONUS = 100_000;
// Sorts after every character of a search key.
const KEY_UPPER_BOUND = '~';

const toSearchKey = (words) => expandAbbreviations(words).join('');

const getNameKey = (name) => toSearchKey(toSearchWords(name));

/**
 * A town is `{ name, area: { name, code }, lat, lng, population, nearbyCity }`. `area` is its
 * state or country, and the optional `nearbyCity` tells it from a namesake there.
 */
export function encodeGazetteer(unsortedTowns) {
  const keyedTowns = unsortedTowns.map((town) => ({ town, key: getNameKey(town.name) }));
  const towns = sortBy(keyedTowns, ['key']).map(({ town }) => town);
  const areas = uniqBy(towns, ({ area }) => area.name).map(({ area }) => area);
  const areaNames = areas.map(({ name }) => name);
  return packChunks([
    packJsonRows(towns.map(({ name, nearbyCity }) => (nearbyCity ? [name, nearbyCity] : [name]))),
    encodePositions(towns),
    Uint32Array.from(towns, ({ population }) => population),
    Uint8Array.from(towns, ({ area }) => areaNames.indexOf(area.name)),
    encodeJson(areas),
    new Uint8Array(createSpatialIndex(towns, Float32Array).data),
  ]);
}

export function openGazetteer(bytes) {
  const chunks = openChunks(bytes);
  const rows = openChunks(chunks.getBytes(0));
  const coordinates = new Float32Array(chunks.copyBuffer(1));
  const populations = new Uint32Array(chunks.copyBuffer(2));
  const areaIndexes = chunks.getBytes(3);
  const areas = chunks.parseJson(4);
  const spatialIndex = KDBush.from(chunks.copyBuffer(5));

  function findLowerBound(key) {
    let low = 0;
    let high = rows.count;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if (getNameKey(rows.parseJson(middle)[0]) < key) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  /** Returns the towns whose names start with `nameKey`, the likeliest first. */
  function findRowIndexes(nameKey, areaKey) {
    if (nameKey.length < MIN_TOWN_QUERY_LENGTH) return [];
    const areaMatches = areas.map(
      ({ name, code }) => code.toLowerCase() === areaKey || getNameKey(name).startsWith(areaKey),
    );
    const firstLongerNameIndex = findLowerBound(`${nameKey} `);
    const getScore = (rowIndex) =>
      populations[rowIndex] + (rowIndex < firstLongerNameIndex ? WHOLE_NAME_BONUS : 0);
    return range(findLowerBound(nameKey), findLowerBound(nameKey + KEY_UPPER_BOUND))
      .filter((rowIndex) => areaMatches[areaIndexes[rowIndex]])
      .sort((first, second) => getScore(second) - getScore(first));
  }

  function readTown(rowIndex) {
    const [name, nearbyCity] = rows.parseJson(rowIndex);
    const { name: areaName, code: areaCode } = areas[areaIndexes[rowIndex]];
    return {
      id: rowIndex,
      name,
      areaName,
      areaCode,
      nearbyCity,
      ...readPosition(coordinates, rowIndex),
    };
  }

  /** `query` is the start of a name, which a state or country can follow: "springfield il". */
  function searchTowns(query) {
    const words = toSearchWords(query);
    for (let nameLength = words.length; nameLength > 0; nameLength -= 1) {
      const rowIndexes = findRowIndexes(
        toSearchKey(words.slice(0, nameLength)),
        toSearchKey(words.slice(nameLength)),
      );
      if (rowIndexes.length > 0) return rowIndexes.slice(0, MAX_TOWN_RESULT_COUNT).map(readTown);
    }
    // The text after a comma can be a county, which the gazetteer does not have.
    return query.includes(',') ? searchTowns(query.split(',')[0]) : [];
  }

  function findNearestTown(position) {
    const [rowIndex] = around(spatialIndex, position.lng, position.lat, 1, MAX_TOWN_DISTANCE_KM);
    if (rowIndex === undefined) return undefined;
    const town = readTown(rowIndex);
    return { ...town, distanceKm: getDistanceKm(position, town) };
  }

  return { searchTowns, findNearestTown };
}
