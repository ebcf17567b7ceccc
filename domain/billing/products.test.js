import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calculateAnnualSavingPercent } from './products.js';

const createProducts = (monthlyPrice, annualPrice) => [
  { tier: 'pro', period: 'month', price: monthlyPrice },
  { tier: 'pro', period: 'year', price: annualPrice },
];

test('the annual saving is rounded down, so that it is never overstated', () => {
  assert.equal(calculateAnnualSavingPercent(createProducts('9.99', '99.99'), 'pro'), 16);
});

test('an annual price above twelve monthly ones saves nothing', () => {
  assert.equal(calculateAnnualSavingPercent(createProducts('5.00', '70.00'), 'pro'), 0);
});

test('a tier that the store does not sell saves nothing', () => {
  assert.equal(calculateAnnualSavingPercent(createProducts('9.99', '99.99'), 'fleet'), 0);
});
