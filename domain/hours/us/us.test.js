import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildLog,
  createChecker,
  getInstantAfter,
  MONDAY_MORNING,
  repeatSteps,
} from '../../../tests/support/hours.js';
import { checkHours } from '../checkHours.js';

const { getAllowances, getLimit, getRestOption, listExcessMinutes, listInfringements } =
  createChecker('us_70_8');

const LONG_DAY = 'other 14, rest 10';

test('driving is limited to 11 h', () => {
  const steps = 'drive 6, rest 1, drive 5:01';
  assert.deepEqual(listExcessMinutes('us_driving_11h', steps), [1]);
});

test('under 15 min is nominal, and over 3 h egregious', () => {
  const getGrade = (duration) => {
    const [{ severity, officialBand }] = listInfringements('us_driving_11h', `drive ${duration}`);
    return [severity, officialBand];
  };
  assert.deepEqual(['11:14', '11:15', '14:01'].map(getGrade), [
    ['minor', 'nominal'],
    ['serious', null],
    ['serious', 'egregious'],
  ]);
});

test('work after the 14th hour is legal', () => {
  const steps = 'drive 5, other 12';
  assert.deepEqual(listExcessMinutes('us_window_14h', steps), []);
});

test('a break does not pause the window', () => {
  const steps = 'drive 5, rest 5, drive 4:30, rest 10';
  assert.deepEqual(listExcessMinutes('us_window_14h', steps), [30]);
});

test('any mix of off duty resets the limits', () => {
  const steps = 'drive 8, rest 4, rest:personal_conveyance 1, rest:sleeper 5, drive 8';
  assert.deepEqual(listExcessMinutes('us_driving_11h', steps), []);
});

test('any mix of statuses is a break', () => {
  const steps = 'drive 8, other:yard_move 0:10, rest 0:10, available 0:10, drive 3';
  assert.deepEqual(listExcessMinutes('us_break_30m', steps), []);
});

test('separate stops are no break', () => {
  const steps = 'drive 3, rest 0:20, drive 3, rest 0:20, drive 3';
  assert.deepEqual(listExcessMinutes('us_break_30m', steps), [60]);
});

test('a completed pair moves the calculation point to the end of its first period', () => {
  const steps = 'drive 7, rest:sleeper 8, drive 4, rest 2';
  assert.equal(getLimit('us_driving_11h', steps).remainingMinutes, 7 * 60);
  assert.equal(getLimit('us_window_14h', steps).remainingMinutes, 10 * 60);
});

test('7 h and 2 h are no pair', () => {
  const steps = 'drive 6, rest 2, drive 2, rest:sleeper 7, drive 4';
  assert.deepEqual(listExcessMinutes('us_driving_11h', steps), [60]);
});

test('a short rest pairs with a reset that has 7 h in the sleeper berth', () => {
  const steps = 'drive 6, rest 3, other 2, drive 5, rest 3, rest:sleeper 7';
  assert.deepEqual(listExcessMinutes('us_window_14h', steps), []);
});

test('a short rest does not pair with a reset off duty', () => {
  const steps = 'drive 6, rest 3, other 2, drive 5, rest 10';
  assert.deepEqual(listExcessMinutes('us_window_14h', steps), [120]);
});

test('the pairing without violations is chosen', () => {
  const steps = 'drive 1, rest 5, other 3, rest 3, drive 6, rest:sleeper 7, drive 1, rest 10';
  assert.deepEqual(listExcessMinutes('us_window_14h', steps), []);
});

test('three weeks of pairs have no violation', () => {
  const steps = repeatSteps(25, 'drive 5, rest:sleeper 8, drive 5, rest 2');
  assert.deepEqual(listExcessMinutes('us_window_14h', steps), []);
});

test('an excess that the second period will clear is provisional', () => {
  const [{ isProvisional, explanation }] = listInfringements(
    'us_window_14h',
    'drive 6, rest:sleeper 7, drive 3',
  );
  assert.equal(isProvisional, true);
  assert.match(explanation, /Take 3 h off duty/);
});

test('an excess that no pair can clear is final', () => {
  const [{ isProvisional }] = listInfringements(
    'us_driving_11h',
    'drive 7, rest:sleeper 8, drive 5',
  );
  assert.equal(isProvisional, false);
});

test('a rest shows when it completes a pair, and what that gives back', () => {
  const option = getRestOption('sleeperPair', 'drive 7, rest:sleeper 8, drive 4, rest 0:30');
  assert.equal(option.completesAt, getInstantAfter('21'));
  assert.match(option.benefit, /7 h of driving within 10 h/);
});

test('adverse conditions add 2 h to one shift', () => {
  const steps = 'drive 7, rest 1, drive:adverse 6, rest 10, drive 7, rest 1, drive 5';
  assert.deepEqual(listExcessMinutes('us_driving_11h', steps), [60]);
});

test('adverse conditions do not waive the break', () => {
  const steps = 'drive:adverse 9';
  assert.deepEqual(listExcessMinutes('us_break_30m', steps), [60]);
});

test('driving stops at 70 h on duty', () => {
  const steps = `${repeatSteps(5, LONG_DAY)}, drive 1`;
  assert.deepEqual(listExcessMinutes('us_cycle', steps), [60]);
});

test('driving stops at 60 h under the 7-day rule', () => {
  const steps = `${repeatSteps(4, LONG_DAY)}, drive 5`;
  assert.deepEqual(listExcessMinutes('us_cycle', steps, { ruleSet: 'us_60_7' }), [60]);
});

test('34 h off restart the cycle', () => {
  const steps = `${repeatSteps(5, LONG_DAY)}, rest 24, drive 8`;
  assert.deepEqual(listExcessMinutes('us_cycle', steps), []);
});

test('33 h 59 min do not restart the cycle', () => {
  const steps = `${repeatSteps(5, LONG_DAY)}, rest 23:59, drive 1`;
  assert.deepEqual(listExcessMinutes('us_cycle', steps), [60]);
});

test('the oldest day returns at the start of tomorrow', () => {
  const steps = `other 9, rest 15, ${repeatSteps(6, 'other 8, rest 16')}, other 1`;
  assert.deepEqual(getAllowances(steps).recap, { minutes: 540, at: '2027-01-12T00:00:00.000Z' });
});

test('the carrier sets the start of the day', () => {
  const ruleChanges = [
    {
      effectiveFrom: MONDAY_MORNING,
      ruleSet: 'us_70_8',
      timeZone: 'America/Chicago',
      dayStartHour: 12,
    },
  ];
  assert.equal(getAllowances('other 1', { ruleChanges }).recap.at, '2027-01-04T18:00:00.000Z');
});

test('a new start of the day moves the next recap', () => {
  const rules = { ruleSet: 'us_70_8', timeZone: 'America/Chicago' };
  const ruleChanges = [
    { ...rules, effectiveFrom: MONDAY_MORNING },
    { ...rules, effectiveFrom: getInstantAfter('15'), dayStartHour: 12 },
  ];
  assert.equal(getAllowances('other 16', { ruleChanges }).recap.at, '2027-01-05T18:00:00.000Z');
});

test('declared days count from the declared restart', () => {
  const days = ['2026-12-30', '2027-01-02'].map((date) => ({
    date,
    driveMinutes: 480,
    otherMinutes: 120,
  }));
  const openingBalance = { days, weeklyRestEnd: '2027-01-02T06:00:00Z' };
  assert.equal(getLimit('us_cycle', 'other 1', { openingBalance }).remainingMinutes, 59 * 60);
});

test('declared 150 air miles waive the break', () => {
  const steps = 'drive 10, rest 10';
  assert.deepEqual(
    listExcessMinutes('us_break_30m', steps, { details: { shortHaul: 'air_mile' } }),
    [],
  );
});

test('release after 14 h ends the 150 air-mile exception', () => {
  const steps = 'drive 10, other 5, rest 10';
  assert.deepEqual(
    listExcessMinutes('us_break_30m', steps, { details: { shortHaul: 'air_mile' } }),
    [120],
  );
});

test('the 16-hour day applies once in 7 days', () => {
  const { entries, now } = buildLog(repeatSteps(2, 'other 10, drive 6, rest 10'));
  const declaredEntries = entries.map((entry) => ({
    ...entry,
    details: { shortHaul: 'sixteen_hour' },
  }));
  const { infringements } = checkHours({ ruleSet: 'us_70_8', entries: declaredEntries, now });
  assert.deepEqual(
    infringements.map(({ rule, at }) => [rule, at]),
    [['us_window_14h', getInstantAfter('40')]],
  );
});
