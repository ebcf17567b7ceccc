import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BOND, createAuthority, createSnapshot } from '../../tests/support/carrierFixtures.js';
import { buildDutyLog } from '../../tests/support/loads.js';
import { addMinutes } from '../values/time.js';
import { evaluateLoad } from './evaluateLoad.js';
import { convertOfferToTrip, createLoadOffer, createLoadOfferSchema } from './offer.js';
import { planTrip } from './planTrip.js';

const { dutyLog, now } = buildDutyLog('rest 504', { ruleSet: 'us_70_8' });
// $200 of fuel and $200 of maintenance. With the default wait and loading, it takes 9 h 30 min.
const LOAD = {
  rate: '1000.00',
  currency: 'USD',
  loadedDist: 400,
  distanceUnit: 'mi',
  consumption: 8,
  consumptionUnit: 'mpg_us',
  fuelPrice: '4.00',
  fuelUnit: 'gal_us',
};
const COST_PROFILE = { currency: 'USD', distanceUnit: 'mi', maintenancePerDist: '0.50', feePct: 5 };
const TRIP_MINUTES = 570;

const buildOffer = (fields, activeJob) => ({
  ...createLoadOffer(LOAD, { settings: dutyLog.settings, activeJob, now }),
  dropAt: addMinutes(now, 2 * TRIP_MINUTES),
  ...fields,
});

function evaluateFields(fields, context) {
  const offer = buildOffer(fields);
  const trip = convertOfferToTrip(offer);
  const plan = trip && planTrip(context?.dutyLog ?? dutyLog, trip, now);
  return evaluateLoad(offer, { plan, costProfile: COST_PROFILE, region: 'US', now, ...context });
}

function evaluateBroker(authority) {
  const authorities = [createAuthority({ type: 'broker', coverages: [BOND], ...authority })];
  const snapshot = createSnapshot({ authorities });
  const broker = { mc: '123456', snapshot, sharedContacts: [], payScore: {} };
  return evaluateFields({ brokerMc: broker.mc }, { broker });
}

const getOutcome = ({ verdict, needsCheck }) => [verdict, needsCheck];

for (const [rate, expectedVerdict] of [
  ['500.00', 'take'],
  ['499.99', 'negotiate'],
  ['400.00', 'negotiate'],
  ['399.99', 'decline'],
  ['0.00', 'decline'],
  [null, 'negotiate'],
]) {
  test(`a rate of ${rate} against a target of 500 is "${expectedVerdict}"`, () => {
    assert.equal(evaluateFields({ rate }).verdict, expectedVerdict);
  });
}

test('the rate to ask for is rounded up to a multiple of 5', () => {
  assert.equal(evaluateFields({ rate: '450.00', tolls: '1.00' }).askRate, '505.00');
});

test('a loss is named as one', () => {
  assert.equal(
    evaluateFields({ rate: '400.00' }).answers.pay.title,
    'Loses $20.00 after running costs',
  );
});

test('running costs in another currency are not counted', () => {
  assert.equal(
    evaluateFields({ currency: 'EUR' }).answers.pay.title,
    'Leaves €800.00 before running costs',
  );
});

test('an arrival exactly at the appointment is on time, with a warning', () => {
  assert.deepEqual(getOutcome(evaluateFields({ dropAt: addMinutes(now, TRIP_MINUTES) })), [
    'take',
    true,
  ]);
});

test('an arrival one minute late is declined, whatever the rate', () => {
  const fields = { rate: '450.00', dropAt: addMinutes(now, TRIP_MINUTES - 1) };
  assert.equal(evaluateFields(fields).verdict, 'decline');
});

test('a pickup that cannot be reached in time is named', () => {
  const fields = { deadheadDist: 100, pickupAt: addMinutes(now, 90) };
  assert.equal(evaluateFields(fields).answers.hours.title, '30 min late for pickup');
});

test('the arrival is given in the time zone of the drop', () => {
  assert.equal(
    evaluateFields({ dropTimeZone: 'America/Denver' }).answers.hours.message,
    'Earliest legal arrival: Mon, Jan 25, 8:30 AM Mountain time.',
  );
});

test('unconfirmed hours mark the verdict', () => {
  assert.deepEqual(getOutcome(evaluateFields({}, { dutyLog: { ...dutyLog, entries: [] } })), [
    'take',
    true,
  ]);
});

test('a trip beyond the driving limit is not planned', () => {
  assert.equal(evaluateFields({ loadedDist: 7501 }).answers.hours.title, 'Too long to plan');
});

test('a sound broker adds no warning', () => {
  assert.deepEqual(getOutcome(evaluateBroker({})), ['take', false]);
});

test('a broker without authority is declined', () => {
  assert.equal(evaluateBroker({ status: 'inactive' }).verdict, 'decline');
});

test('a broker that was not checked marks the verdict', () => {
  assert.deepEqual(getOutcome(evaluateFields({ brokerMc: '123456' })), ['take', true]);
});

test('a driver with an active job is free at its drop appointment', () => {
  const dropAt = addMinutes(now, 300);
  assert.equal(buildOffer({}, { dropAt }).freeAt, dropAt);
});

for (const [fields, expectedMessage] of [
  [{ averageSpeed: '0' }, 'Average speed cannot be less than 5.'],
  [{ averageSpeed: '90' }, 'Average speed cannot be more than 80.'],
  [{ freeAt: addMinutes(now, 15 * 24 * 60) }, 'Choose a time in the next 14 days.'],
  [{ pickupAt: addMinutes(now, 3 * TRIP_MINUTES) }, 'The pickup cannot be after the drop.'],
]) {
  test(`the offer form says: ${expectedMessage}`, () => {
    const [name] = Object.keys(fields);
    assert.throws(() => createLoadOfferSchema(now).validateSyncAt(name, buildOffer(fields)), {
      message: expectedMessage,
    });
  });
}
