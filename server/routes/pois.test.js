import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getDistanceKm } from '@haulworthy/domain';
import fc from 'fast-check';
import { createUser, readBody } from '../../dev/backend/apiUser.js';
import { importExamplePlaces } from '../../dev/backend/places.js';
import { createPlace } from '../../tests/support/places.js';
import { setUpBackend } from '../../tests/support/serverBackend.js';

const defineDegrees = (min, max) =>
  fc.integer({ min: min * 1e5, max: max * 1e5 }).map((value) => value / 1e5);
const categoryArbitrary = fc.constantFrom('fuel', 'police');
const sampleArbitrary = fc.tuple(categoryArbitrary, defineDegrees(36, 71), defineDegrees(-10, 30));
const places = fc
  .sample(sampleArbitrary, { seed: 7, numRuns: 2000 })
  .map(([category, lat, lng], index) => createPlace(category, `${index}`, { lat, lng }));

const backend = await setUpBackend();
const { http } = await createUser(backend);
await importExamplePlaces(backend, places);

const getContent = (headers) =>
  http.get('/place-files/UK_EU/content', { responseType: 'arraybuffer', headers });

test('the nearest places equal those of a brute-force scan', async () => {
  const queryArbitrary = fc.record({
    category: categoryArbitrary,
    lat: defineDegrees(30, 75),
    lng: defineDegrees(-20, 40),
    limit: fc.integer({ min: 1, max: 40 }),
  });
  const property = fc.asyncProperty(queryArbitrary, async (params) => {
    const getDistance = (place) => getDistanceKm(params, place);
    const expectedDistances = places
      .filter(({ category }) => category === params.category)
      .map(getDistance)
      .sort((first, second) => first - second)
      .slice(0, params.limit);
    const body = readBody(await http.get('/pois', { params }));
    assert.deepEqual(body.places.map(getDistance), expectedDistances);
  });
  await fc.assert(property, { seed: 7, numRuns: 60 });
});

test('a category without rows has no places', async () => {
  assert.deepEqual((await http.get('/pois?category=tyres&lat=52&lng=0')).data, { places: [] });
});

test('a bad query names each bad parameter', async () => {
  const { data } = await http.get('/pois?category=pubs&lat=north&limit=101');
  assert.deepEqual(Object.keys(data.fieldErrors).sort(), ['category', 'lat', 'limit', 'lng']);
});

test('a client that does not accept gzip gets the same place file', async () => {
  const plainContent = readBody(await getContent({ 'Accept-Encoding': 'identity' }));
  assert.ok(plainContent.equals(readBody(await getContent())));
});
