import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { createUser, readBody } from '../../dev/backend/apiUser.js';
import {
  buildDesnzFile,
  buildEiaFile,
  buildFuelFinderPricesFile,
  buildFuelFinderStationsFile,
  importFuelFiles,
} from '../../dev/backend/fuelFiles.js';
import { importExamplePlaces } from '../../dev/backend/places.js';
import { createPlace, offsetPosition, RUGBY } from '../../tests/support/places.js';
import { setUpBackend } from '../../tests/support/serverBackend.js';

const backend = await setUpBackend();
const subscriber = await createUser(backend, { tier: 'fleet' });
const freeDriver = await createUser(backend);
await importExamplePlaces(backend, [createPlace('fuel', 'Truck Pumps', { eastKm: 8 })]);
const [{ id: placeId }] = await backend.query('select id from pois');
beforeEach(() =>
  backend.query(
    'truncate fuel_averages, fuel_finder_stations, fuel_finder_prices, pump_price_reports',
  ),
);

const getPrices = async () =>
  readBody(await subscriber.http.get('/fuel-prices', { params: RUGBY }));
const listStations = async () =>
  (await getPrices()).stations.map(({ name, price }) => [name, price]);
const listAverages = async () => (await getPrices()).averages.map(({ price }) => price);
const reportPrice = (fields) =>
  freeDriver.http.post('/fuel-prices', { placeId, currency: 'GBP', price: '1.459', ...fields });
const buildUsAverage = (period, value) => ({ duoarea: 'NUS', period, value });

test('open stations within 40 km are listed cheapest first', async () => {
  const stations = [
    { name: 'Near', pence: 155.9, northKm: 1 },
    { name: 'Cheap', pence: 141.9, northKm: 30 },
    { name: 'Far', pence: 130.9, northKm: 45 },
    { name: 'Closed', pence: 130.9, northKm: 2, isClosed: true },
  ].map((station) => ({ ...station, ...offsetPosition(RUGBY, station) }));
  await importFuelFiles(backend, {
    'prices.json': buildFuelFinderPricesFile(stations),
    'stations.json': buildFuelFinderStationsFile(stations),
  });
  assert.deepEqual(await listStations(), [
    ['Cheap', '1.419'],
    ['Near', '1.559'],
  ]);
});

test('the latest week wins, within a file and across files', async () => {
  await importFuelFiles(backend, {
    '1.json': buildEiaFile([
      buildUsAverage('2026-03-02', '3.2'),
      buildUsAverage('2026-03-09', '3.3'),
    ]),
    '2.json': buildEiaFile([buildUsAverage('2026-02-23', '3.1')]),
  });
  assert.deepEqual(await listAverages(), ['3.3']);
});

test('a bad file fails the command, keeps the last price and holds up no other file', async () => {
  const result = importFuelFiles(backend, {
    '1.json': buildEiaFile([buildUsAverage('2026-03-02', '3.2')]),
    '2.json': buildEiaFile([buildUsAverage('2026-03-09', '33')]),
    '3.csv': buildDesnzFile([['02/03/2026', 150]]),
  });
  await assert.rejects(result, /Refused 1 file/);
  assert.deepEqual(await listAverages(), ['3.2', '1.5']);
});

test('a free driver’s latest report is listed without naming the driver', async () => {
  readBody(await reportPrice());
  readBody(await reportPrice({ price: '147.9p' }));
  assert.deepEqual(await listStations(), [['Truck Pumps', '1.479']]);
  assert.ok(!JSON.stringify(await getPrices()).includes(freeDriver.id));
});

for (const fields of [
  { price: '14.59' },
  { price: {} },
  { currency: 'USD', price: '3.50' },
  { currency: 'CHF' },
]) {
  test(`the report ${JSON.stringify(fields)} is refused and keeps the last price`, async () => {
    readBody(await reportPrice());
    assert.equal((await reportPrice(fields)).status, 422);
    assert.deepEqual(await listStations(), [['Truck Pumps', '1.459']]);
  });
}

test('a report far from the current average is refused', async () => {
  const today = new Date().toISOString().slice(0, 10);
  await importFuelFiles(backend, { 'uk.csv': buildDesnzFile([[today, 150]]) });
  assert.match((await reportPrice({ price: '0.95' })).data.fieldErrors.price, /far from/);
});

test('a report needs a known station', async () => {
  assert.equal((await reportPrice({ placeId: 'unknown' })).status, 404);
});

test('a report is deleted after 14 days', async () => {
  readBody(await reportPrice());
  await backend.query("update pump_price_reports set observed_at = now() - interval '15 days'");
  await backend.runTask('deleteExpiredPumpPriceReports');
  assert.deepEqual(await listStations(), []);
});

test('looking up prices needs the Fleet tier', async () => {
  assert.equal((await freeDriver.http.get('/fuel-prices', { params: RUGBY })).status, 403);
});
