import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays, countDaysBetween } from './time.js';

test('addDays counts a leap day', () => {
  assert.equal(addDays('2028-03-01', -1), '2028-02-29');
});

test('addDays takes the UTC date of an instant', () => {
  assert.equal(addDays('2027-06-30T23:30:00.000Z', 1), '2027-07-01');
});

test('countDaysBetween is the inverse of addDays', () => {
  const date = '2027-03-28';
  const property = fc.property(
    fc.integer({ min: -4000, max: 4000 }),
    (dayCount) => countDaysBetween(date, addDays(date, dayCount)) === dayCount,
  );
  fc.assert(property, { seed: 28 });
});
