import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { buildDetentionSession, buildJob } from '../../dev/seed/jobRecords.js';
import { addMinutes } from '../values/time.js';
import { calculateDetentionClaim, calculateSessionClaim } from './detention.js';
import { createDetentionSession } from './newSession.js';
import { formatDetentionNotice } from './text.js';

const ARRIVAL = '2027-01-05T14:00:00.000Z';
const getInstant = (minutes) => addMinutes(ARRIVAL, minutes);
const TERMS = { arriveAt: ARRIVAL, departAt: getInstant(210), freeHours: 2, ratePerHour: 50 };
const job = buildJob({ startedAt: ARRIVAL, ref: 'L-1' });
const buildSession = (fields) => buildDetentionSession(job, { arriveAt: ARRIVAL, ...fields });

for (const [description, terms, expected] of [
  ['3 h 30 min with 2 free hours at 50', {}, '75.00'],
  ['terms given as decimal strings', { freeHours: '2', ratePerHour: '50.00' }, '75.00'],
  ['a wait within free time', { departAt: getInstant(119) }, '0.00'],
  ['one minute after free time', { departAt: getInstant(121) }, '0.83'],
  ['an arrival an hour before the appointment', { appointmentAt: getInstant(60) }, '25.00'],
  ['an arrival after the appointment', { appointmentAt: getInstant(-60) }, '75.00'],
  ['a departure before the appointment', { appointmentAt: getInstant(300) }, '0.00'],
  ['an amount above the cap', { maxClaimAmount: '60' }, '60.00'],
  ['an amount below the cap', { maxClaimAmount: 200 }, '75.00'],
  ['a cap of zero', { maxClaimAmount: 0 }, '0.00'],
]) {
  test(`the claim for ${description} is ${expected}`, () => {
    assert.equal(calculateDetentionClaim({ ...TERMS, ...terms }).claimAmount, expected);
  });
}

test('a departure before the arrival throws', () => {
  assert.throws(
    () => calculateDetentionClaim({ ...TERMS, departAt: getInstant(-1) }),
    /is before arriveAt/,
  );
});

test('a longer wait never claims less', () => {
  const getAmount = (minutes) =>
    Number(
      calculateDetentionClaim({ ...TERMS, departAt: getInstant(minutes), maxClaimAmount: 400 })
        .claimAmount,
    );
  const property = fc.property(fc.nat(900), fc.nat(900), (minutes, extraMinutes) => {
    assert.ok(getAmount(minutes + extraMinutes) >= getAmount(minutes));
  });
  fc.assert(property, { seed: 5 });
});

test('the claim of a session follows its printed minutes', () => {
  const session = buildSession({ arriveAt: getInstant(0.9), departAt: getInstant(210.1) });
  assert.equal(calculateSessionClaim(session).claimAmount, '75.00');
});

test('a session without a rate has no amount', () => {
  const session = buildSession({ departAt: getInstant(210), ratePerHour: undefined });
  assert.equal(calculateSessionClaim(session).claimAmount, undefined);
});

test('a new session takes the site, appointment and zone of the nearer appointment', () => {
  const { site, appointmentAt, timeZone } = createDetentionSession({
    job: { ...job, dropAt: getInstant(100), dropTimeZone: 'America/Denver' },
    sessions: [],
    now: getInstant(90),
    phoneTimeZone: 'UTC',
  });
  assert.deepEqual([site, appointmentAt, timeZone], ['drop', getInstant(100), 'America/Denver']);
});

test('a new session keeps the rate, but not the cap, of another job', () => {
  const { ratePerHour, maxClaimAmount } = createDetentionSession({
    job: buildJob({ startedAt: ARRIVAL }),
    sessions: [buildSession({ ratePerHour: '65.00', maxClaimAmount: '200.00' })],
    now: ARRIVAL,
  });
  assert.deepEqual([ratePerHour, maxClaimAmount], ['65.00', undefined]);
});

test('a new session does not take a rate in another currency', () => {
  const session = createDetentionSession({
    job: { ...job, currency: 'EUR' },
    sessions: [buildSession()],
    now: ARRIVAL,
  });
  assert.equal(session.ratePerHour, undefined);
});

test('the notice gives the end of free time in the zone of the facility', () => {
  const settings = { region: 'US', timeZone: 'America/New_York' };
  const notice = formatDetentionNotice({
    session: buildSession(),
    job,
    settings,
    now: getInstant(90),
  });
  assert.match(notice, /Free time ends on Jan 5, 2027, 10:00 AM Central time/);
});
