import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createChecker } from '../../../tests/support/hours.js';

const { checkSteps, listExcessMinutes } = createChecker('gb_domestic');

test('rest inside the 24 h does not reset driving', () => {
  const steps = 'drive 6, rest 12, drive 4:20';
  assert.deepEqual(listExcessMinutes('gb_daily_driving', steps), [20]);
});

test('a new day starts 24 h after duty began', () => {
  const steps = 'drive 10, rest 14, drive 10';
  assert.deepEqual(listExcessMinutes('gb_daily_driving', steps), []);
});

test('duty includes availability and leaves out breaks', () => {
  const steps = 'drive 5, rest 2, available 3, other 3:15';
  assert.deepEqual(listExcessMinutes('gb_daily_duty', steps), [15]);
});

test('the duty limit does not apply on a day without driving', () => {
  const steps = 'drive 5, rest 19, other 13';
  assert.deepEqual(listExcessMinutes('gb_daily_duty', steps), []);
});

test('the duty limit does not apply in a week of at most 4 h of driving a day', () => {
  const steps = 'drive 4, other 9';
  assert.deepEqual(listExcessMinutes('gb_daily_duty', steps), []);
});

test('one longer day of driving ends that exemption for the week', () => {
  const steps = 'drive 4, other 9, rest 11, drive 4:01';
  assert.deepEqual(listExcessMinutes('gb_daily_duty', steps), [120]);
});

test('driving into the next day of an exempt week with a long day stops at 4 h', () => {
  const { driveMinutes } = checkSteps('drive 1, other 11, rest 11').remainingTimes;
  assert.equal(driveMinutes, 60 + 240);
});

test('no EU rule is reported', () => {
  assert.deepEqual(checkSteps('drive 10').infringements, []);
});

test('the first day is unconfirmed until the opening balance is given', () => {
  assert.equal(checkSteps('drive 1').remainingTimes.isUnconfirmed, true);
});
