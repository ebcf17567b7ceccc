import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NOW, TRACTOR, TRAILER } from '../../tests/support/inspectionFixtures.js';
import { filterInspections, findTodaysInspection, getRetentionEndDate } from './reports.js';

const PRE_TRIP = { kind: 'pre', vehicles: [TRACTOR], at: '2027-01-12T05:30:00.000Z' };

const findToday = (inspection, options) =>
  findTodaysInspection([inspection], {
    vehicleId: TRACTOR.id,
    now: NOW,
    timeZone: 'Europe/London',
    ...options,
  });

test('the day of an inspection follows the home-base time zone', () => {
  assert.equal(findToday(PRE_TRIP), PRE_TRIP);
  assert.equal(findToday(PRE_TRIP, { timeZone: 'America/Chicago' }), undefined);
});

test('a post-trip does not count as the inspection of the day', () => {
  assert.equal(findToday({ ...PRE_TRIP, kind: 'post' }), undefined);
});

test('an inspection counts only for the vehicles that it covers', () => {
  assert.equal(findToday(PRE_TRIP, { vehicleId: TRAILER.id }), undefined);
});

test('a date filter includes the whole of a 25-hour day', () => {
  const inspections = [
    '2026-10-24T22:59:59Z',
    '2026-10-24T23:00:00Z',
    '2026-10-25T23:59:59Z',
    '2026-10-26T00:00:00Z',
  ].map((at) => ({ at }));
  const filters = { from: '2026-10-25', to: '2026-10-25', timeZone: 'Europe/London' };
  assert.deepEqual(filterInspections(inspections, filters), inspections.slice(1, 3));
});

test('a report is kept for 15 months in the UK and 3 in the US', () => {
  assert.equal(getRetentionEndDate({ at: NOW, region: 'UK_EU' }, 'Europe/London'), '2028-04-12');
  assert.equal(getRetentionEndDate({ at: NOW, region: 'US' }, 'America/Chicago'), '2027-04-12');
});
