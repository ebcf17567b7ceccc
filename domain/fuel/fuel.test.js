import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findLocalFuelAverage, pumpPriceSchema, rankFuelPrices } from './index.js';

const SEARCH = { position: { lat: 54, lng: -6 }, now: '2027-01-20T12:00:00Z' };

const createPrice = (id, fields) => ({
  id,
  ...SEARCH.position,
  source: 'fuel_finder',
  currency: 'GBP',
  price: '1.5',
  observedAt: '2027-01-19T12:00:00Z',
  ...fields,
});
const rankIds = (...prices) => rankFuelPrices(prices, SEARCH).map(({ id }) => id);

for (const [text, currency, expectedPrice] of [
  ['1.459', 'GBP', '1.459'],
  [' 145.9 p', 'GBP', '1.459'],
  ['€1,899', 'EUR', '1.899'],
  ['$3.499', 'USD', '3.499'],
  ['349.9', 'USD', '3.499'],
]) {
  test(`the pump price "${text}" is ${expectedPrice} ${currency}`, () => {
    assert.equal(pumpPriceSchema.validateSync({ price: text, currency }).price, expectedPrice);
  });
}

for (const price of ['', 'cheap', '14.59', '-1.459', '1459']) {
  test(`the pump price "${price}" is refused with the plausible range`, () => {
    assert.throws(() => pumpPriceSchema.validateSync({ price, currency: 'GBP' }), /£0.80 to £3.00/);
  });
}

test('a stale price comes after every current one', () => {
  const stalePrice = createPrice('stale', { price: '1.2', observedAt: '2027-01-01T00:00:00Z' });
  assert.deepEqual(rankIds(stalePrice, createPrice('current')), ['current', 'stale']);
});

test('a price across a border is not compared with the local ones', () => {
  const euroPrice = createPrice('euro', { currency: 'EUR', price: '1.4', lat: 53.9 });
  assert.deepEqual(rankIds(euroPrice, createPrice('pound')), ['pound', 'euro']);
});

test('of a report and an official price for one station, the later one stays', () => {
  const createReport = (observedAt) => createPrice('report', { source: 'driver', observedAt });
  assert.deepEqual(rankIds(createPrice('official'), createReport(SEARCH.now)), ['report']);
  assert.deepEqual(rankIds(createPrice('official'), createReport('2027-01-18')), ['official']);
});

test('DE is Delaware in the US and Germany in Europe, and Alaska has no average', () => {
  const averages = ['DE', 'R1Y', 'R50', 'R5XCA'].map((areaCode) => ({ areaCode }));
  const findCode = (region, areaCode) =>
    findLocalFuelAverage(averages, { region, areaCode })?.areaCode;
  assert.equal(findCode('US', 'DE'), 'R1Y');
  assert.equal(findCode('UK_EU', 'DE'), 'DE');
  assert.equal(findCode('US', 'AK'), undefined);
});
