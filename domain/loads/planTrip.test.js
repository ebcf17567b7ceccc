import assert from 'node:assert/strict';
import { test } from 'node:test';
import { repeatSteps } from '../../tests/support/hours.js';
import { buildDutyLog, EMPTY_TRIP } from '../../tests/support/loads.js';
import { formatClockDuration } from '../hours/log/durations.js';
import { addMinutes, MINUTE_MS } from '../values/time.js';
import { listTripSteps, planTrip } from './planTrip.js';

const HOUR = 60;
const THREE_WEEKS_OFF = 'rest 504';

/** `freeHours` and `pickupHours` count from the end of `history`. */
function planAfter(ruleSet, history, { freeHours, pickupHours, ...trip }) {
  const { dutyLog, now } = buildDutyLog(history, { ruleSet });
  const [freeAt, pickupAt] = [freeHours, pickupHours].map(
    (hours) => hours && addMinutes(now, hours * HOUR),
  );
  return planTrip(dutyLog, { ...EMPTY_TRIP, ...trip, freeAt, pickupAt }, now);
}

const formatStep = ({ kind, restKind = kind, start, end }) =>
  `${restKind} ${formatClockDuration((Date.parse(end) - Date.parse(start)) / MINUTE_MS)}`;

const formatPlan = (...parameters) =>
  listTripSteps(planAfter(...parameters))
    .map(formatStep)
    .join(', ');

test('a US trip has its 30-minute break and its 10-hour reset', () => {
  assert.equal(
    formatPlan('us_70_8', THREE_WEEKS_OFF, { loadedMinutes: 18 * HOUR }),
    'loaded 8:00, break 0:30, loaded 3:00, dailyRest 10:00, loaded 7:00',
  );
});

test('loading serves as the US break', () => {
  const trip = { deadheadMinutes: 5 * HOUR, loadingMinutes: 30, loadedMinutes: 6 * HOUR };
  assert.equal(
    formatPlan('us_70_8', THREE_WEEKS_OFF, trip),
    'deadhead 5:00, loading 0:30, loaded 6:00',
  );
});

test('the wait at the pickup uses the 14-hour window', () => {
  assert.equal(
    formatPlan('us_70_8', THREE_WEEKS_OFF, { dockWaitMinutes: 9 * HOUR, loadedMinutes: 6 * HOUR }),
    'dockWait 9:00, loaded 5:00, dailyRest 10:00, loaded 1:00',
  );
});

test('the driver leaves later where an early start would waste the window', () => {
  const trip = { deadheadMinutes: HOUR, pickupHours: 8, loadedMinutes: 7 * HOUR };
  assert.equal(
    formatPlan('us_70_8', THREE_WEEKS_OFF, trip),
    'wait 7:00, deadhead 1:00, loaded 7:00',
  );
});

test('a reset that is nearly complete is finished first', () => {
  assert.equal(
    formatPlan('us_70_8', 'drive 3, rest 9', { loadedMinutes: 8 * HOUR }),
    'dailyRest 1:00, loaded 8:00',
  );
});

test('a sleeper pair that the log has begun is completed', () => {
  assert.equal(
    formatPlan('us_70_8', 'drive 7, rest:sleeper 8, drive 4', { loadedMinutes: 6 * HOUR }),
    'sleeperPair 2:00, loaded 6:00',
  );
});

test('keeping the pickup appointment comes before an earlier arrival', () => {
  const trip = { deadheadMinutes: HOUR, pickupHours: 1, loadedMinutes: 5 * HOUR };
  assert.match(formatPlan('us_70_8', 'drive 3, rest 9', trip), /^deadhead 1:00/);
});

test('a restart replaces the reset that would leave too little of the cycle', () => {
  const history = `${repeatSteps(4, 'drive 8, other 4, rest 12')}, drive 8, other 1`;
  assert.equal(
    formatPlan('us_60_7', `${history}, rest 5`, { loadedMinutes: 8 * HOUR }),
    'weeklyRest 29:00, loaded 8:00',
  );
});

test('the recap is used where it comes before a restart would end', () => {
  const history = `${repeatSteps(7, 'drive 8, other 0:45, rest 15:15')}, drive 8, other 0:45`;
  assert.equal(
    formatPlan('us_70_8', history, { loadedMinutes: 8 * HOUR }),
    'dailyRest 10:00, loaded 8:00',
  );
});

test('the work before the driver is free uses up hours', () => {
  const trip = { freeHours: 6, statusUntilFree: 'drive', loadedMinutes: 6 * HOUR };
  assert.equal(formatPlan('us_70_8', THREE_WEEKS_OFF, trip), 'dailyRest 10:00, loaded 6:00');
});

test('rest before the driver is free restores hours', () => {
  assert.equal(
    formatPlan('us_70_8', 'drive 8', { freeHours: 10, loadedMinutes: 8 * HOUR }),
    'loaded 8:00',
  );
});

test('an EU trip uses a 10-hour day and a reduced rest', () => {
  assert.equal(
    formatPlan('eu_561', `${THREE_WEEKS_OFF}, rest 4`, { loadedMinutes: 14 * HOUR }),
    'loaded 4:30, break 0:45, loaded 4:30, break 0:45, loaded 1:00, reducedDailyRest 9:00, loaded 4:00',
  );
});

test('the night work limit holds the next shift back until 04:00', () => {
  assert.match(
    formatPlan('eu_561', THREE_WEEKS_OFF, { loadedMinutes: 14 * HOUR }),
    /renewal 10:30, loaded 4:00$/,
  );
});

test('15 minutes already taken shorten the EU break to 30', () => {
  assert.equal(
    formatPlan('eu_561', 'drive 2, rest 0:15, drive 2', { loadedMinutes: 2 * HOUR }),
    'loaded 0:30, break 0:30, loaded 1:30',
  );
});

test('an EU weekly rest is reduced after a regular one', () => {
  const history = repeatSteps(6, 'drive 4, rest 20');
  assert.equal(
    formatPlan('eu_561', history, { loadedMinutes: 2 * HOUR }),
    'reducedWeeklyRest 4:00, loaded 2:00',
  );
});

test('compensation that falls due during the trip is taken before it is late', () => {
  const days = (count) => `${repeatSteps(count - 1, 'available 13, rest 11')}, available 13`;
  const history = `${days(5)}, rest 24, ${repeatSteps(3, `${days(5)}, rest 45`)}, available 13`;
  const { steps, infringements } = planAfter('eu_561', history, { loadedMinutes: 30 * HOUR });
  assert.ok(steps.some(({ label }) => /with compensation/.test(label)));
  assert.deepEqual(infringements, []);
});

test('a GB domestic trip continues 24 h after the start of duty', () => {
  assert.equal(
    formatPlan('gb_domestic', THREE_WEEKS_OFF, {
      loadingMinutes: 2 * HOUR,
      loadedMinutes: 12 * HOUR,
    }),
    'loading 2:00, loaded 9:00, dailyRest 13:00, loaded 3:00',
  );
});

test('a plan after a complete log is confirmed', () => {
  assert.equal(planAfter('eu_561', THREE_WEEKS_OFF, { loadedMinutes: HOUR }).isUnconfirmed, false);
});

test('a plan after a gap in the log is unconfirmed', () => {
  const history = `${THREE_WEEKS_OFF}, drive 1, gap 2, other 1`;
  assert.equal(planAfter('eu_561', history, { loadedMinutes: HOUR }).isUnconfirmed, true);
});

test('a driver without a log gets a plan from the next whole minute', () => {
  const dutyLog = { entries: [], ruleChanges: [], settings: { region: 'US', timeZone: 'UTC' } };
  const plan = planTrip(
    dutyLog,
    { ...EMPTY_TRIP, loadedMinutes: HOUR },
    '2027-01-04T06:00:20.500Z',
  );
  assert.equal(plan.arrivalAt, '2027-01-04T07:01:00.000Z');
});

test('the 48-hour average, which older weeks have used up, holds the trip back', () => {
  const week = `${repeatSteps(5, 'other 5:05, rest 1, other 5:05, rest 12:50')}, rest 48`;
  const rules = { ruleSet: 'eu_561', start: '2027-04-05T06:00:00.000Z' };
  const { dutyLog, now } = buildDutyLog(repeatSteps(16, week), rules);
  // 2 h 40 min of the period's 816 h are left, and the next period starts on 2 August.
  const plan = planTrip(dutyLog, { ...EMPTY_TRIP, loadedMinutes: 4 * HOUR }, now);
  assert.equal(plan.arrivalAt, '2027-08-02T01:20:00.000Z');
});

test('arriving 15 minutes early shortens the next EU break to 30', () => {
  const trip = { deadheadMinutes: HOUR, pickupHours: 1.25, loadedMinutes: 5 * HOUR };
  assert.equal(
    formatPlan('eu_561', THREE_WEEKS_OFF, trip),
    'deadhead 1:00, wait 0:15, loaded 3:30, break 0:30, loaded 1:30',
  );
});

test('a working time break is 15 minutes where the shift owes no more', () => {
  assert.equal(
    formatPlan('eu_561', 'other 1, rest 0:30, other 5', { loadedMinutes: 2 * HOUR }),
    'loaded 1:00, workBreak 0:15, loaded 1:00',
  );
});

test('a 10th hour of driving is left out where it would only add a break', () => {
  assert.equal(
    formatPlan('eu_561', `${THREE_WEEKS_OFF}, rest 4`, { loadedMinutes: 12 * HOUR }),
    'loaded 4:30, break 0:45, loaded 4:30, reducedDailyRest 9:00, loaded 3:00',
  );
});

test('8 h in the sleeper berth pause the window for the trip', () => {
  assert.equal(
    formatPlan('us_70_8', 'drive 5, rest:sleeper 8', { loadedMinutes: 5 * HOUR }),
    'loaded 5:00',
  );
});

test('a sleeper pair is completed on the way, when the hours run out', () => {
  assert.equal(
    formatPlan('us_70_8', 'drive 7, rest:sleeper 8, drive 1', { loadedMinutes: 9 * HOUR }),
    'loaded 3:00, sleeperPair 2:00, loaded 6:00',
  );
});

test('a GB deadhead is driven early, so that the rest falls before the pickup', () => {
  const trip = { deadheadMinutes: 3 * HOUR, pickupHours: 30, loadedMinutes: 12 * HOUR };
  assert.match(formatPlan('gb_domestic', THREE_WEEKS_OFF, trip), /wait 14:00, loaded 12:00$/);
});

test('no break is taken for driving that fits into the last day', () => {
  assert.equal(
    formatPlan('us_70_8', THREE_WEEKS_OFF, { loadedMinutes: 15 * HOUR }),
    'loaded 8:00, dailyRest 10:00, loaded 7:00',
  );
});

test('a working time break serves as the first part of the driving break', () => {
  assert.equal(
    formatPlan('eu_561', THREE_WEEKS_OFF, { loadingMinutes: 4 * HOUR, loadedMinutes: 7 * HOUR }),
    'loading 4:00, loaded 2:00, workBreak 0:15, loaded 2:30, break 0:30, loaded 2:30',
  );
});
