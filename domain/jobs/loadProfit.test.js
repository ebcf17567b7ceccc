import assert from 'node:assert/strict';
import { test } from 'node:test';
import Big from 'big.js';
import fc from 'fast-check';
import { SAMPLE_COST_SHEET } from '../../dev/seed/jobRecords.js';
import { calculateLoadProfit, calculateProfitAfterRunningCosts } from './loadProfit.js';
import { costProfileSchema, loadSchema } from './schemas.js';

const LOAD = { ...SAMPLE_COST_SHEET, rate: '2000.00', currency: 'USD' };
const COST_PROFILE = {
  monthlyFixedCosts: '4000.00',
  monthlyDist: 8000,
  maintenancePerDist: '0.20',
  feePct: 5,
  currency: 'USD',
  distanceUnit: 'mi',
};
const PROPERTY_OPTIONS = { seed: 5 };

const generateDecimal = (max) =>
  fc.integer({ min: 1, max: max * 100 }).map((hundredths) => Big(hundredths).div(100).toFixed(2));
const loadArbitrary = fc.record({
  rate: generateDecimal(9000),
  loadedDist: generateDecimal(3000),
  deadheadDist: generateDecimal(500),
  distanceUnit: fc.constant('mi'),
  consumption: generateDecimal(50),
  consumptionUnit: fc.constantFrom('mpg_us', 'mpg_uk', 'l_per_100km', 'km_per_l'),
  fuelPrice: generateDecimal(7),
  fuelUnit: fc.constantFrom('l', 'gal_us'),
  tolls: generateDecimal(300),
  currency: fc.constant('USD'),
});

test('a load has a profit, ratios and a break-even rate', () => {
  assert.deepEqual(calculateLoadProfit(LOAD), {
    fuelCost: '369.23',
    totalCost: '419.23',
    breakEvenRate: '419.23',
    breakEvenPerLoadedDist: '0.84',
    profit: '1580.77',
    profitPerLoadedDist: '3.16',
    profitPerTotalDist: '2.63',
    marginPct: '79.0',
  });
});

test('numbers give the same result as decimal strings', () => {
  assert.deepEqual(
    calculateLoadProfit({ ...LOAD, rate: 2000, fuelPrice: 4, tolls: 50, other: 0 }),
    calculateLoadProfit(LOAD),
  );
});

for (const [loadedDist, distanceUnit, consumption, consumptionUnit, fuelPrice, expected] of [
  [300, 'mi', 8.5, 'mpg_uk', '1.45', '232.65'],
  [500, 'km', 30, 'l_per_100km', '1.60', '240.00'],
  [500, 'km', 2.5, 'km_per_l', '1.60', '320.00'],
  [3, 'km', 3, 'km_per_l', '1.005', '1.01'],
]) {
  test(`${loadedDist} ${distanceUnit} at ${consumption} ${consumptionUnit} and ${fuelPrice} a litre costs ${expected}`, () => {
    const load = {
      loadedDist,
      distanceUnit,
      consumption,
      consumptionUnit,
      fuelPrice,
      fuelUnit: 'l',
    };
    assert.equal(calculateLoadProfit(load).fuelCost, expected);
  });
}

test('a load without a rate has no profit', () => {
  assert.equal(calculateLoadProfit({ ...LOAD, rate: null }).profit, undefined);
});

test('a ratio with a divisor of zero is absent', () => {
  const { marginPct, profitPerLoadedDist } = calculateLoadProfit({
    ...LOAD,
    rate: 0,
    loadedDist: 0,
  });
  assert.deepEqual([marginPct, profitPerLoadedDist], [undefined, undefined]);
});

for (const [name, value] of [
  ['consumption', 0],
  ['loadedDist', -1],
  ['rate', 'abc'],
  ['fuelPrice', NaN],
  ['fuelUnit', 'barrel'],
]) {
  test(`${name} of ${value} throws an error that names the parameter`, () => {
    assert.throws(
      () => calculateLoadProfit({ ...LOAD, [name]: value }),
      new RegExp(`RangeError: ${name} must`),
    );
  });
}

test('the break-even rate leaves a profit within one cent of zero', () => {
  const property = fc.property(loadArbitrary, (load) => {
    const { profit } = calculateLoadProfit({
      ...load,
      rate: calculateLoadProfit(load).breakEvenRate,
    });
    assert.match(profit, /^0\.0[01]$/);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('the same trip in kilometres has the same profit', () => {
  const toKilometres = (miles) => Big(miles).times('1.609344').toFixed();
  const property = fc.property(loadArbitrary, (load) => {
    const metricLoad = {
      ...load,
      distanceUnit: 'km',
      loadedDist: toKilometres(load.loadedDist),
      deadheadDist: toKilometres(load.deadheadDist),
    };
    assert.equal(calculateLoadProfit(metricLoad).profit, calculateLoadProfit(load).profit);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('running costs are shares of fixed costs, maintenance and the fee', () => {
  assert.deepEqual(calculateProfitAfterRunningCosts(LOAD, COST_PROFILE), {
    runningCost: '520.00',
    profit: '1060.77',
    breakEvenRate: '883.40',
  });
});

test('a cost profile in kilometres applies to a load in miles', () => {
  const costProfile = { maintenancePerDist: '0.10', currency: 'USD', distanceUnit: 'km' };
  assert.equal(calculateProfitAfterRunningCosts(LOAD, costProfile).runningCost, '96.56');
});

test('a cost profile in another currency does not apply', () => {
  assert.equal(
    calculateProfitAfterRunningCosts(LOAD, { ...COST_PROFILE, currency: 'EUR' }),
    undefined,
  );
});

test('fixed costs need a monthly distance', () => {
  assert.throws(
    () => costProfileSchema.validateSync({ ...COST_PROFILE, monthlyDist: '' }),
    /Enter a distance/,
  );
});

test('a fuel price typed in pence is refused', () => {
  assert.throws(
    () => loadSchema.validateSync({ ...LOAD, fuelPrice: '145.9' }),
    /1\.459, not 145\.9/,
  );
});
