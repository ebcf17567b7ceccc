import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createChecker, repeatSteps } from '../../../tests/support/hours.js';

const { getAllowances, getLimit, listExcessMinutes, listInfringements } = createChecker('eu_561');

const TEN_HOUR_DAY = 'other 5, rest 1, other 5, rest 13';
const FIFTY_HOUR_WEEK = `${repeatSteps(5, TEN_HOUR_DAY)}, rest 48`;
const APRIL_PERIOD = { start: '2027-04-05T06:00:00Z' };
const EVENING = { start: '2027-01-04T20:00:00Z' };

const withRules = (options, rules) => ({
  ...options,
  ruleChanges: [{ effectiveFrom: options.start, ruleSet: 'eu_561', timeZone: 'UTC', ...rules }],
});

test('availability pauses the 6 h of work without resetting them', () => {
  const steps = 'other 4, available 2, drive 2:05';
  assert.deepEqual(listExcessMinutes('wt_break_6h', steps), [5]);
});

test('15 min reset the 6 h of work', () => {
  const steps = 'other 6, rest 0:15, other 6';
  assert.deepEqual(listExcessMinutes('wt_break_6h', steps), []);
});

test('without a band, 60 min over is serious', () => {
  const getSeverity = (duration) =>
    listInfringements('wt_break_6h', `other ${duration}`)[0].severity;
  assert.deepEqual(['6:59', '7'].map(getSeverity), ['minor', 'serious']);
});

test('over 6 h of work need 30 min of breaks', () => {
  const steps = 'other 4, rest 0:20, other 2, rest 0:14, other 1, rest 11';
  assert.deepEqual(listExcessMinutes('wt_break_total', steps), [10]);
});

test('over 9 h of work need 45 min of breaks', () => {
  const steps = 'other 5, rest 0:30, other 4:01, rest 11';
  assert.deepEqual(listExcessMinutes('wt_break_total', steps), [15]);
});

test('the last break may come after the ninth hour', () => {
  const steps = 'other 5, rest 0:30, other 5, rest 0:15, other 1, rest 11';
  assert.deepEqual(listExcessMinutes('wt_break_total', steps), []);
});

test('a shift that goes on only owes its breaks', () => {
  assert.equal(getAllowances('other 5, rest 0:30, other 5').breakOwedMinutes, 15);
});

test('a week is limited to 60 h of work', () => {
  const steps = `${repeatSteps(6, TEN_HOUR_DAY)}, available 3, other 0:20`;
  assert.deepEqual(listExcessMinutes('wt_weekly_max', steps), [20]);
});

test('17 weeks of 50 h exceed the average', () => {
  const steps = repeatSteps(17, FIFTY_HOUR_WEEK);
  assert.deepEqual(listExcessMinutes('wt_weekly_average', steps, APRIL_PERIOD), [34 * 60]);
});

test('a week off lowers the average', () => {
  const steps = `${repeatSteps(16, FIFTY_HOUR_WEEK)}, rest 160`;
  assert.deepEqual(listExcessMinutes('wt_weekly_average', steps, APRIL_PERIOD), []);
});

test('a week of statutory leave counts as 48 h', () => {
  const steps = `${repeatSteps(16, FIFTY_HOUR_WEEK)}, rest:leave 160`;
  assert.deepEqual(listExcessMinutes('wt_weekly_average', steps, APRIL_PERIOD), [32 * 60]);
});

test('an agreement lengthens the period to 26 weeks', () => {
  const steps = repeatSteps(17, FIFTY_HOUR_WEEK);
  assert.deepEqual(
    listExcessMinutes(
      'wt_weekly_average',
      steps,
      withRules(APRIL_PERIOD, { agreedPeriodStart: '2027-04-05' }),
    ),
    [],
  );
});

test('night work is limited to 10 h', () => {
  const steps = 'other 5, rest 1, other 5:10';
  assert.deepEqual(listExcessMinutes('wt_night_work', steps, EVENING), [10]);
});

test('an agreement lifts the night work limit', () => {
  const steps = 'other 5, rest 1, other 5:10';
  assert.deepEqual(
    listExcessMinutes('wt_night_work', steps, withRules(EVENING, { hasNightWorkAgreement: true })),
    [],
  );
});

test('the night ends at 04:00 local time', () => {
  const steps = 'other 6, rest 1, other 6';
  assert.deepEqual(
    listExcessMinutes('wt_night_work', steps, {
      start: '2027-07-05T03:00:00Z',
      timeZone: 'Europe/London',
    }),
    [],
  );
});

test('a long day shift must end at midnight', () => {
  const limit = getLimit('wt_night_work', 'other 6, rest 1, other 5', {
    start: '2027-01-04T11:00:00Z',
  });
  assert.equal(limit.driveMinutes, 60);
});
