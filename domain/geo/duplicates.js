// Finds the rows of different sources that describe one site. One row is kept whole, because the
// ODbL would extend to any row into which OpenStreetMap fields were copied.
import { intersection, isEqual, orderBy, sortBy } from 'es-toolkit';
import { createSpatialIndex, getBoundingBox, getDistanceKm } from './geometry.js';
import { toSearchWords } from './searchWords.js';

const BRIDGE_RADIUS_KM = 0.03;
// Less than the distance between two sites that face each other across a divided road.
const SITE_RADIUS_KM = 0.05;
const SAME_NAME_RADIUS_KM = 0.25;
// These often come in pairs, one for each carriageway, under one name.
const ROADSIDE_CATEGORIES = ['fuel', 'adblue', 'truck_parking', 'weighbridge'];
const GENERIC_WORD_PATTERN =
  /^(.|the|and|of|de|inc|llc|ltd|trucks?|trailers?|stop|travel|cent(er|re)|services?|repairs?|parts|t[iy]res?|hospital|police|station)$/;
const DIRECTION_PATTERNS = [
  /\b(north(bound)?|nb|nord|norte|noord)\b/,
  /\b(south(bound)?|sb|sud|sur|zuid)\b/,
  /\b(east(bound)?|eb|este?|oo?st)\b/,
  /\b(west(bound)?|wb|ouest|ovest|oeste)\b/,
];

function getRadiusKm(category) {
  if (category === 'low_bridge') return BRIDGE_RADIUS_KM;
  return ROADSIDE_CATEGORIES.includes(category) ? SITE_RADIUS_KM : SAME_NAME_RADIUS_KM;
}

function listDirections({ name, address }) {
  const text = toSearchWords(`${name} ${address}`).join(' ');
  return DIRECTION_PATTERNS.filter((pattern) => pattern.test(text));
}

function hasDifferentDirections(first, second) {
  const directions = [first, second].map(listDirections);
  return directions.every((list) => list.length > 0) && !isEqual(...directions);
}

const listNameWords = ({ name }) =>
  toSearchWords(name).filter((word) => !GENERIC_WORD_PATTERN.test(word));

/** A limit on a bridge's deck and a limit under it apply to different roads. */
const isSameRestriction = (first, second) =>
  Boolean(first.heightM && second.heightM) && Boolean(first.onDeck) === Boolean(second.onDeck);

function isSameSite(first, second) {
  const distanceKm = getDistanceKm(first, second);
  if (first.source === second.source || distanceKm > getRadiusKm(first.category)) return false;
  if (hasDifferentDirections(first, second)) return false;
  if (first.category === 'low_bridge')
    return isSameRestriction(first.attributes, second.attributes);
  if (ROADSIDE_CATEGORIES.includes(first.category) || !first.name || !second.name) {
    return distanceKm <= SITE_RADIUS_KM;
  }
  return intersection(listNameWords(first), listNameWords(second)).length > 0;
}

function listCandidatePairs(places) {
  const spatialIndex = createSpatialIndex(places);
  return places.flatMap((first, firstIndex) => {
    const { west, south, east, north } = getBoundingBox(first, getRadiusKm(first.category));
    return spatialIndex
      .range(west, south, east, north)
      .filter((index) => index > firstIndex && places[index].source !== first.source)
      .map((index) => [first, places[index]]);
  });
}

/** Returns the lowest of bridges, and otherwise the row that tells a truck driver most. */
function selectKeptPlace(group) {
  const criteria = [
    ({ attributes }) => attributes.heightM ?? 0,
    ({ attributes }) => Number(attributes.hgv !== undefined),
    ({ name, address, phone }) => [name, address, phone].filter(Boolean).length,
    'id',
  ];
  return orderBy(group, criteria, ['asc', 'desc', 'desc', 'asc'])[0];
}

/** Returns `{ id, duplicateOf }` for each duplicate among `places`, which are of one category. */
export function findDuplicatePlaces(places) {
  const groupsByPlace = new Map();
  const getGroup = (place) => groupsByPlace.get(place) ?? [place];
  // The closest pairs join first, so each of two neighbouring sites gets its own counterpart.
  for (const pair of sortBy(listCandidatePairs(places), [(pair) => getDistanceKm(...pair)])) {
    const [firstGroup, secondGroup] = pair.map(getGroup);
    if (firstGroup.every((first) => secondGroup.every((second) => isSameSite(first, second)))) {
      const group = [...firstGroup, ...secondGroup];
      for (const place of group) groupsByPlace.set(place, group);
    }
  }
  return [...groupsByPlace]
    .map(([{ id }, group]) => ({ id, duplicateOf: selectKeptPlace(group).id }))
    .filter(({ id, duplicateOf }) => id !== duplicateOf);
}
