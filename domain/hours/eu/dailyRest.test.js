import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createChecker, getInstantAfter, repeatSteps } from '../../../tests/support/hours.js';

const { checkSteps, getAllowances, getLimit, getRestOption, listExcessMinutes, listInfringements } =
  createChecker('eu_561');

const THREE_REDUCED = repeatSteps(3, 'other 10, rest 9');

test('a shift of 15 h leaves room for a reduced rest', () => {
  const steps = 'other 15, rest 9, other 1';
  assert.deepEqual(listExcessMinutes('eu_daily_rest', steps), []);
});

test('a shift is reported once 9 h of rest no longer fit', () => {
  assert.equal(listInfringements('eu_daily_rest', 'other 15:01')[0].at, getInstantAfter('15'));
});

test('12 h off after a shift of 14 h is a reduced rest', () => {
  assert.equal(getAllowances('other 14, rest 12, other 1').reducedRestsLeft, 2);
});

test('the explanation says how much of the rest counted', () => {
  const [{ explanation }] = listInfringements(
    'eu_daily_rest',
    `${THREE_REDUCED}, other 13:22, rest 11:01, other 1`,
  );
  assert.match(explanation, /You rested 11 h 1 min, but only 10 h 38 min of it/);
});

test('a fourth reduced rest is an infringement', () => {
  const steps = `${THREE_REDUCED}, other 10, rest 10, other 1`;
  assert.deepEqual(listExcessMinutes('eu_daily_rest', steps), [60]);
});

test('a weekly rest gives the reduced rests back', () => {
  assert.equal(getAllowances(`${THREE_REDUCED}, other 8, rest 24, other 1`).reducedRestsLeft, 3);
});

test('3 h and then 9 h use no reduction', () => {
  assert.equal(getAllowances('other 5, rest 3, other 7, rest 9, other 1').reducedRestsLeft, 3);
});

test('9 h and then 3 h are a reduced rest', () => {
  assert.equal(getAllowances('other 5, rest 9, other 2, rest 3, other 1').reducedRestsLeft, 2);
});

test('the window also applies before a weekly rest', () => {
  const steps = 'other 16, rest 50, other 1';
  assert.deepEqual(listExcessMinutes('eu_daily_rest', steps), [60]);
});

test('a rest that is under way is not yet too short', () => {
  const steps = 'other 14, rest 5';
  assert.deepEqual(listExcessMinutes('eu_daily_rest', steps), []);
});

test('with no reduction left, no driving remains until 11 h of rest', () => {
  assert.equal(checkSteps(`${THREE_REDUCED}, other 2, rest 10`).remainingTimes.driveMinutes, 0);
});

test('multi-manning covers one shift only', () => {
  const steps = 'other 21, rest 9, other 16';
  assert.deepEqual(
    listExcessMinutes('eu_daily_rest', steps, { details: { multiManning: true } }),
    [60],
  );
});

test('a ferry rest allows two interruptions of 60 min in all', () => {
  const steps = 'other 11, rest 2, drive 0:40, rest:ferry 7, other 0:20, rest 2, other 5';
  assert.deepEqual(listExcessMinutes('eu_daily_rest', steps), []);
});

test('10 h 10 min of interrupted rest are not enough', () => {
  const steps = 'other 12, rest 2, drive 0:15, rest:ferry 6:10, drive 0:15, rest 2, other 5';
  assert.equal(listInfringements('eu_daily_rest', steps).length, 1);
});

test('a rest without a ferry cannot be interrupted', () => {
  const steps = 'other 11, rest 2, drive 0:10, rest 7, drive 0:10, rest 2, other 5';
  assert.equal(listInfringements('eu_daily_rest', steps).length, 1);
});

test('driving on and off a ferry counts for the week and not for the day', () => {
  const steps = 'drive 4, rest 2, drive 0:30, rest:ferry 7, drive 0:30, rest 2, drive 1';
  assert.equal(getLimit('eu_daily_driving', steps).remainingMinutes, 9 * 60);
  assert.equal(getLimit('eu_weekly_driving', steps).remainingMinutes, 50 * 60);
});

test('a shortfall while driving off a ferry is provisional', () => {
  const steps = 'other 11, rest 2, drive 0:20, rest:ferry 7, drive 0:20';
  assert.equal(listInfringements('eu_daily_rest', steps)[0].isProvisional, true);
});

test('of two rests of 7 to 9 h, the first already ends the daily driving', () => {
  const steps = 'drive 6, rest 7, drive 5, rest 8, drive 1';
  assert.deepEqual(listExcessMinutes('eu_daily_driving', steps, { multiManning: true }), []);
});

test('a split rest is offered only while both parts fit in the 24 h', () => {
  const isOffered = (steps) => Boolean(getRestOption('splitRestPart', steps));
  assert.deepEqual(['other 11, rest 1', 'other 12:01, rest 1'].map(isOffered), [true, false]);
});

test('11 h of rest after a shift of 14 h are not offered as a full rest', () => {
  assert.match(getRestOption('dailyRest', 'other 14, rest 1').benefit, /too late/);
});
