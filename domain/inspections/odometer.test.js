import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NOW, TRACTOR, TRAILER } from '../../tests/support/inspectionFixtures.js';
import { findLatestOdometer, findOdometerAnomaly } from './odometer.js';

const YESTERDAY = '2027-01-11T09:00:00.000Z';

const createReading = (odometer, at) => ({
  vehicles: [TRACTOR, TRAILER],
  odometer,
  odometerUnit: 'km',
  at,
});

test('the newest reading wins over a higher one', () => {
  const inspections = [createReading(900_000, YESTERDAY), createReading(90_400, NOW)];
  assert.equal(findLatestOdometer(TRACTOR, inspections).odometer, 90_400);
});

test('an inspection wins over an undated reading on the vehicle', () => {
  assert.equal(
    findLatestOdometer({ ...TRACTOR, odometer: 5 }, [createReading(7, YESTERDAY)]).odometer,
    7,
  );
});

test('a reading is converted to the unit of the vehicle', () => {
  const truck = { ...TRACTOR, odometerUnit: 'mi' };
  assert.deepEqual(findLatestOdometer(truck, [createReading(1000, NOW)]), {
    odometer: 621.4,
    odometerUnit: 'mi',
    at: NOW,
  });
});

test('a trailer does not take the reading of its tractor', () => {
  assert.equal(findLatestOdometer(TRAILER, [createReading(1000, NOW)]), undefined);
});

for (const [odometer, lastReadingAt, expectedAnomaly] of [
  [99_999, YESTERDAY, 'lower'],
  [100_000, YESTERDAY, undefined],
  [102_000, YESTERDAY, undefined],
  [103_000, YESTERDAY, 'higher'],
  [103_000, '2027-01-05T09:00:00.000Z', undefined],
  [1_000_000, undefined, 'higher'],
]) {
  test(`${odometer} km after 100000 km at ${lastReadingAt} has the anomaly ${expectedAnomaly}`, () => {
    assert.equal(
      findOdometerAnomaly(odometer, createReading(100_000, lastReadingAt), NOW),
      expectedAnomaly,
    );
  });
}
