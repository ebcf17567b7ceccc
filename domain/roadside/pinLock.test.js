import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range } from 'es-toolkit';
import { getPinDelayMinutes, isValidPin, recordPinFailure } from './pinLock.js';

const NOW = '2027-01-12T09:00:00.000Z';

test('the delay starts at the fifth wrong PIN, and doubles up to an hour', () => {
  const delays = range(12).map((failureCount) =>
    getPinDelayMinutes(recordPinFailure({ failureCount }, NOW), NOW),
  );
  assert.deepEqual(delays, [0, 0, 0, 0, 1, 2, 4, 8, 16, 32, 60, 60]);
});

test('the delay lasts until its last second has passed', () => {
  const lock = recordPinFailure({ failureCount: 4 }, NOW);
  assert.equal(getPinDelayMinutes(lock, '2027-01-12T09:00:59.000Z'), 1);
  assert.equal(getPinDelayMinutes(lock, '2027-01-12T09:01:00.000Z'), 0);
});

test('a PIN is exactly four digits', () => {
  const validPins = ['', '123', '0042', '12345', '12a4', '1.23'].filter(isValidPin);
  assert.deepEqual(validPins, ['0042']);
});
