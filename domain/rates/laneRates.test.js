import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { groupLanes, summarizeLane, toLanePlaceKey } from './index.js';

const createSample = (fields) => ({
  pickup: 'Dallas, TX',
  drop: 'Tulsa, OK',
  currency: 'USD',
  distanceUnit: 'mi',
  month: '2026-11-01',
  rates: [2],
  ...fields,
});
const summarizeSamples = (samples, distanceUnit = 'mi') =>
  summarizeLane(groupLanes(samples.map(createSample))[0], distanceUnit);
const getKey = (text) => toLanePlaceKey(text, { TX: 'Texas', NM: 'New Mexico' });

for (const [first, second] of [
  ['Dallas, TX', ' dallas  tx '],
  ['Dallas, TX', 'DALLAS TEXAS 75201-1234, USA'],
  ['Hobbs, NM', 'Hobbs, New Mexico'],
  ['Ft. Worth, TX', 'Fort Worth TX'],
  ['Köln', 'koln'],
  ['King’s Lynn', 'Kings Lynn PE30 1AA, UK'],
]) {
  test(`"${first}" and "${second}" are one place`, () =>
    assert.equal(getKey(first), getKey(second)));
}

for (const [first, second] of [
  ['Portland, OR', 'Portland, ME'],
  ['Αθήνα', 'Πάτρα'],
  ['75201', '77001'],
]) {
  test(`"${first}" and "${second}" stay apart`, () =>
    assert.notEqual(getKey(first), getKey(second)));
}

test('each direction and each currency is a lane of its own', () => {
  const samples = [{}, { pickup: 'Tulsa, OK', drop: 'Dallas, TX' }, { currency: 'EUR' }];
  assert.equal(groupLanes(samples.map(createSample)).length, 3);
});

test('a lane is shown in its most used spelling', () => {
  assert.equal(summarizeSamples([{ pickup: 'dallas tx' }, { rates: [2, 2] }]).pickup, 'Dallas, TX');
});

test('rates are converted to the requested distance unit', () => {
  assert.equal(summarizeSamples([{ distanceUnit: 'km' }], 'mi').medianRate, '3.22');
  assert.equal(summarizeSamples([{ distanceUnit: 'mi' }], 'km').medianRate, '1.24');
});

test('the trend compares the last two months that have jobs', () => {
  const samples = [
    { month: '2027-01-01', rates: [2.1, 2.3] },
    {},
    { month: '2026-09-01', rates: [9] },
  ];
  assert.equal(summarizeSamples(samples).trendPct, 10);
});

test('one month gives no trend', () => {
  assert.equal(summarizeSamples([{ rates: [2, 3] }]).trendPct, undefined);
});

test('the median lies in the range', () => {
  const rateLists = fc.array(fc.double({ min: 0.01, max: 50, noNaN: true }), { minLength: 1 });
  const property = fc.property(rateLists, (rates) => {
    const { minRate, medianRate, maxRate } = summarizeSamples([{ rates }]);
    return Number(minRate) <= Number(medianRate) && Number(medianRate) <= Number(maxRate);
  });
  fc.assert(property, { seed: 9 });
});
