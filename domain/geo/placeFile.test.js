import assert from 'node:assert/strict';
import { test } from 'node:test';
import { omit } from 'es-toolkit';
import fc from 'fast-check';
import { createPlace, encodeTestPlaceFile, listNames, RUGBY } from '../../tests/support/places.js';
import { getDistanceKm } from './geometry.js';
import { openPlaceFile } from './placeFile.js';

const CATEGORIES = ['fuel', 'police', 'tyres'];
const positionArbitrary = fc.record({
  lat: fc.integer({ min: -8_500_000, max: 8_500_000 }).map((value) => Math.fround(value / 1e5)),
  lng: fc.integer({ min: -18_000_000, max: 18_000_000 }).map((value) => Math.fround(value / 1e5)),
});

const openPlaces = (places) => openPlaceFile(encodeTestPlaceFile({ places }));

test('the nearest places equal those of a brute-force scan', () => {
  const placesArbitrary = fc.array(fc.tuple(fc.constantFrom(...CATEGORIES), positionArbitrary), {
    maxLength: 400,
    size: 'max',
  });
  const queryArbitrary = fc.record({
    categories: fc.subarray(CATEGORIES),
    position: positionArbitrary,
    limit: fc.integer({ min: 1, max: 30 }),
    radiusKm: fc.integer({ min: 1, max: 20_000 }),
  });
  const property = fc.property(placesArbitrary, queryArbitrary, (entries, query) => {
    const places = entries.map(([category, position], index) =>
      createPlace(category, `${index}`, position),
    );
    const getDistance = ({ id }) => getDistanceKm(query.position, places[id]);
    const expectedDistances = places
      .filter(({ category }) => query.categories.includes(category))
      .map(getDistance)
      .filter((distanceKm) => distanceKm <= query.radiusKm)
      .sort((first, second) => first - second)
      .slice(0, query.limit);
    assert.deepEqual(openPlaces(places).findNearest(query).map(getDistance), expectedDistances);
  });
  fc.assert(property, { seed: 7, numRuns: 200 });
});

test('a place reads back with its text, source and attributes', () => {
  const fields = { address: 'Łódź', phone: '+48 42 000', attributes: { hgv: true } };
  const place = createPlace('fuel', 'Stacja "Żuraw" 🚛', fields);
  const [readPlace] = openPlaces([place]).findNearest({ categories: ['fuel'], position: RUGBY });
  assert.deepEqual(omit(readPlace, ['lat', 'lng', 'distanceKm']), omit(place, ['lat', 'lng']));
  assert.ok(getDistanceKm(readPlace, place) < 0.001);
});

test('an attribute filter applies before the limit', () => {
  const placeFile = openPlaces([
    createPlace('fuel', 'Cars', { northKm: 1 }),
    createPlace('fuel', 'Trucks', { northKm: 9, attributes: { hgv: true } }),
  ]);
  const query = { categories: ['fuel'], position: RUGBY, limit: 1 };
  const places = placeFile.findNearest({ ...query, matchesAttributes: ({ hgv }) => hgv });
  assert.deepEqual(listNames(places), ['Trucks']);
});

test('a file that is cut off at any length does not open', () => {
  const bytes = encodeTestPlaceFile({ places: [createPlace('fuel', 'Pump')] });
  for (let length = 0; length < bytes.length; length += 1) {
    assert.throws(() => openPlaceFile(bytes.subarray(0, length)), RangeError);
  }
});
