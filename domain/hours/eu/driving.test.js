import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createChecker, getInstantAfter, repeatSteps } from '../../../tests/support/hours.js';

const { getAllowances, getLimit, getRestOption, listExcessMinutes, listInfringements } =
  createChecker('eu_561');

const NINE_HOURS = 'drive 4:30, rest 0:45, drive 4:30';
const NINE_HOUR_DAY = `${NINE_HOURS}, rest 14:15`;
const TEN_HOUR_DAY = `${NINE_HOURS}, rest 0:45, drive 1, rest 12:30`;

test('exactly 4 h 30 min of driving is legal', () => {
  const steps = 'drive 4:30';
  assert.deepEqual(listExcessMinutes('eu_break', steps), []);
});

test('one minute over the break limit is serious, in the minor band', () => {
  const [{ at, severity, officialBand }] = listInfringements('eu_break', 'drive 4:31');
  assert.deepEqual([at, severity, officialBand], [getInstantAfter('4:30'), 'serious', 'MI']);
});

test('a band begins exactly at its threshold', () => {
  const getBand = (duration) => listInfringements('eu_break', `drive ${duration}`)[0].officialBand;
  assert.deepEqual(['4:59', '5', '6'].map(getBand), ['MI', 'SI', 'VSI']);
});

test('15 min and then 30 min are a break', () => {
  const steps = 'drive 1, rest 0:15, drive 3, rest 0:30, drive 4:30';
  assert.deepEqual(listExcessMinutes('eu_break', steps), []);
});

test('30 min and then 15 min are not a break', () => {
  const steps = 'drive 1, rest 0:30, drive 3, rest 0:15, drive 1';
  assert.deepEqual(listExcessMinutes('eu_break', steps), [30]);
});

test('14 min are not a first part', () => {
  const steps = 'drive 1, rest 0:14, drive 3, rest 0:44, drive 1';
  assert.deepEqual(listExcessMinutes('eu_break', steps), [30]);
});

test('a full break clears the first part', () => {
  const steps = 'drive 1, rest 0:20, drive 1, rest 0:45, drive 4, rest 0:30, drive 1';
  assert.deepEqual(listExcessMinutes('eu_break', steps), [30]);
});

test('rest, a gap and rest merge into one break', () => {
  const steps = 'drive 4, rest 0:14, gap 0:17, rest 0:14, drive 4';
  assert.deepEqual(listExcessMinutes('eu_break', steps), []);
});

test('availability is no break for a single driver', () => {
  const steps = 'drive 4, available 2, drive 1';
  assert.deepEqual(listExcessMinutes('eu_break', steps), [30]);
});

test('45 min of availability are a break when multi-manning', () => {
  const steps = 'drive 4, available 0:45, drive 1';
  assert.deepEqual(listExcessMinutes('eu_break', steps, { multiManning: true }), []);
});

test('after a first part, the break completes in 30 min', () => {
  const { completesAt } = getRestOption('break', 'drive 1, rest 0:15, drive 1, rest 0:10');
  assert.equal(completesAt, getInstantAfter('2:45'));
});

test('9 h 1 min uses an extension, and the third is an infringement', () => {
  const steps = repeatSteps(3, `${NINE_HOURS}, rest 0:45, drive 0:01, rest 12`);
  assert.deepEqual(listExcessMinutes('eu_daily_driving', steps), [1]);
});

test('extensions return on Monday', () => {
  const steps = `${TEN_HOUR_DAY}, ${TEN_HOUR_DAY}, ${TEN_HOUR_DAY}`;
  assert.deepEqual(
    listExcessMinutes('eu_daily_driving', steps, { start: '2027-01-09T06:00:00Z' }),
    [],
  );
});

test('a rest of 7 h that is too short still ends the daily driving total', () => {
  const steps = `${NINE_HOURS}, rest 7, ${NINE_HOURS}`;
  assert.deepEqual(listExcessMinutes('eu_daily_driving', steps), []);
});

test('a rest of 7 h does not end the total while a daily rest still fits', () => {
  const steps = 'drive 3, rest 7, drive 4';
  assert.equal(getLimit('eu_daily_driving', steps).remainingMinutes, 3 * 60);
});

test('weekly driving is limited to 56 h', () => {
  const steps = `${repeatSteps(6, NINE_HOUR_DAY)}, drive 2:10`;
  assert.deepEqual(listExcessMinutes('eu_weekly_driving', steps), [10]);
});

test('a drive across Sunday midnight is split between the weeks', () => {
  const steps = `${repeatSteps(6, NINE_HOUR_DAY)}, rest 16, drive 4`;
  assert.deepEqual(listExcessMinutes('eu_weekly_driving', steps), []);
});

test('two weeks in a row are limited to 90 h', () => {
  const steps = `${repeatSteps(5, NINE_HOUR_DAY)}, rest 48, ${repeatSteps(5, NINE_HOUR_DAY)}, drive 0:05`;
  assert.deepEqual(listExcessMinutes('eu_fortnight_driving', steps), [5]);
});

test('declared days count towards the fortnight', () => {
  const openingBalance = { days: [{ date: '2026-12-30', driveMinutes: 480, otherMinutes: 60 }] };
  assert.equal(
    getLimit('eu_fortnight_driving', 'drive 2', { openingBalance }).remainingMinutes,
    80 * 60,
  );
});

test('a declared day over 9 h has used an extension', () => {
  const openingBalance = { days: [{ date: '2027-01-04', driveMinutes: 560, otherMinutes: 0 }] };
  const options = { openingBalance, start: '2027-01-05T08:00:00Z' };
  assert.equal(getAllowances('drive 2', options).extensionsLeft, 1);
});
