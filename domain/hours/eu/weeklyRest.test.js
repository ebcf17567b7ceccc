import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createChecker, MONDAY_MORNING } from '../../../tests/support/hours.js';

const { getAllowances, getLimit, getRestOption, listExcessMinutes, listInfringements } =
  createChecker('eu_561');

/** A week from Monday 06:00 whose rest of `restHours` ends on Saturday at 06:00. */
const buildWeek = (restHours) => `other ${120 - restHours}, rest ${restHours}, other 48`;
const buildWeeks = (...restHours) => restHours.map(buildWeek).join(', ');

test('a weekly rest may start exactly 144 h after the last', () => {
  const steps = 'other 144, rest 24, other 1';
  assert.deepEqual(listExcessMinutes('eu_weekly_rest', steps), []);
});

test('a later start is an infringement', () => {
  const steps = 'other 147, rest 45';
  assert.deepEqual(listExcessMinutes('eu_weekly_rest', steps), [180]);
});

test('the declared weekly rest starts the 144 h', () => {
  const openingBalance = { weeklyRestEnd: '2027-01-01T06:00:00Z' };
  assert.equal(getLimit('eu_weekly_rest', 'other 2', { openingBalance }).remainingMinutes, 70 * 60);
});

test('regular and reduced rests may alternate', () => {
  const steps = buildWeeks(45, 24, 45, 24, 45);
  assert.deepEqual(listExcessMinutes('eu_weekly_rest', steps), []);
});

test('two weeks with only reduced rests are an infringement', () => {
  const steps = buildWeeks(45, 24, 40, 45);
  assert.deepEqual(listExcessMinutes('eu_weekly_rest', steps), [5 * 60]);
});

const INTERNATIONAL_RULES = {
  effectiveFrom: MONDAY_MORNING,
  ruleSet: 'eu_561',
  timeZone: 'UTC',
  isInternational: true,
};

test('international work allows two reduced rests in a row', () => {
  const steps = buildWeeks(45, 45, 24, 24, 45, 45);
  assert.deepEqual(
    listExcessMinutes('eu_weekly_rest', steps, { ruleChanges: [INTERNATIONAL_RULES] }),
    [],
  );
});

test('international work does not allow three', () => {
  const steps = buildWeeks(45, 45, 24, 24, 24);
  assert.deepEqual(
    listExcessMinutes('eu_weekly_rest', steps, { ruleChanges: [INTERNATIONAL_RULES] }),
    [21 * 60],
  );
});

test('a rest across Sunday midnight counts in the week that needs it', () => {
  const steps = `${buildWeeks(45, 45)}, other 96, rest 68, other 4, ${buildWeek(24)}`;
  assert.deepEqual(listExcessMinutes('eu_weekly_rest', steps), []);
});

test('a rest across Sunday midnight does not count in both weeks', () => {
  const steps = `${buildWeeks(45, 45)}, other 125, rest 45, other 166`;
  const pairFailures = listInfringements('eu_weekly_rest', steps).filter(({ at, to }) => at === to);
  assert.equal(pairFailures.length, 1);
});

test('69 h count as two weekly rests', () => {
  const steps = `${buildWeeks(45, 45)}, other 101, rest 69, other 166`;
  const pairFailures = listInfringements('eu_weekly_rest', steps).filter(({ at, to }) => at === to);
  assert.deepEqual(pairFailures, []);
});

test('a holiday of five weeks breaks no rule', () => {
  const steps = 'other 100, rest 840, other 100';
  assert.deepEqual(listExcessMinutes('eu_weekly_rest', steps), []);
});

test('a reduced rest owes what it lacks, by the end of the third week after it', () => {
  assert.deepEqual(getAllowances(buildWeeks(45, 33)).compensation, [
    { minutes: 12 * 60, dueAt: '2027-02-08T00:00:00.000Z' },
  ]);
});

test('missed compensation is an infringement', () => {
  const steps = buildWeeks(45, 33, 45, 45, 45);
  assert.deepEqual(listExcessMinutes('eu_weekly_rest_compensation', steps), [12 * 60]);
});

test('57 h of weekly rest compensate 12 h', () => {
  const steps = buildWeeks(45, 33, 45, 45, 57);
  assert.deepEqual(listExcessMinutes('eu_weekly_rest_compensation', steps), []);
});

test('compensation cannot be taken in parts', () => {
  const steps = buildWeeks(45, 33, 51, 51, 45);
  assert.deepEqual(listExcessMinutes('eu_weekly_rest_compensation', steps), [12 * 60]);
});

test('21 h of daily rest compensate 12 h', () => {
  const steps = `${buildWeeks(45, 33)}, other 1, rest 21, other 53, rest 45, other 48, ${buildWeeks(45, 45)}`;
  assert.deepEqual(listExcessMinutes('eu_weekly_rest_compensation', steps), []);
});

test('a second regular rest in one week is compensation', () => {
  const steps = `${buildWeeks(45, 33, 45)}, other 1, rest 46, other 28, rest 45, other 48, ${buildWeek(45)}`;
  assert.deepEqual(listExcessMinutes('eu_weekly_rest_compensation', steps), []);
});

test('an additional reduced rest owes nothing', () => {
  const steps = `${buildWeek(45)}, other 1, rest 24, other 50, rest 45, other 48, ${buildWeeks(45, 45, 45)}`;
  assert.deepEqual(listExcessMinutes('eu_weekly_rest_compensation', steps), []);
});

test('a long weekend owes nothing', () => {
  assert.deepEqual(getAllowances(buildWeeks(45, 72)).compensation, []);
});

test('the weekly rest is due on Sunday when two weeks still lack a regular one', () => {
  const steps = `${buildWeeks(45, 24)}, other 96, rest 24, other 1`;
  assert.equal(getLimit('eu_weekly_rest', steps).reachedAt, '2027-01-24T23:59:00.000Z');
});

test('no driving remains until the rest that two weeks need is regular', () => {
  const getDriveMinutes = (duration) =>
    getLimit(
      'eu_weekly_rest',
      `${buildWeeks(45, 24)}, other 96, rest 24, other 20, rest ${duration}`,
    ).driveMinutes;
  assert.deepEqual(['44:59', '45'].map(getDriveMinutes), [0, 144 * 60]);
});

test('after a week without a weekly rest, the next must count as two', () => {
  const steps = `${buildWeeks(45, 45)}, other 200`;
  assert.equal(getAllowances(steps).nextWeeklyRestMinutes, 69 * 60);
});

test('a weekend rest that runs into Monday needs no more than 45 h', () => {
  const steps = `${buildWeeks(45, 45)}, other 124, rest 44`;
  assert.equal(getRestOption('weeklyRest', steps).minutes, 45 * 60);
});

const REST_WITH_OVERDUE_COMPENSATION = `${buildWeeks(45, 33, 45, 45)}, other 124, rest 46`;

test('no driving remains while the current rest lacks overdue compensation', () => {
  assert.equal(getLimit('eu_weekly_rest', REST_WITH_OVERDUE_COMPENSATION).driveMinutes, 0);
});

test('overdue compensation lengthens the current weekly rest', () => {
  assert.equal(getRestOption('weeklyRest', REST_WITH_OVERDUE_COMPENSATION).minutes, 57 * 60);
});

test('a log that begins during a weekend off counts the declared days off', () => {
  const openingBalance = {
    weeklyRestEnd: '2026-12-28T06:00:00Z',
    days: [{ date: '2027-01-01', driveMinutes: 480, otherMinutes: 0 }],
  };
  assert.deepEqual(listExcessMinutes('eu_weekly_rest', 'drive 1', { openingBalance }), []);
});
