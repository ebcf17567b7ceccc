import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createChecker, getInstantAfter, repeatSteps } from '../../tests/support/hours.js';
import { buildDutyLog } from '../../tests/support/loads.js';
import { describePairedDriveTime } from './log/descriptions.js';
import { listHoursNotifications } from './log/notifications.js';
import { summarizeHours } from './log/summary.js';

const getRemainingTimes = (ruleSet, steps) =>
  createChecker(ruleSet).checkSteps(steps).remainingTimes;

const FIRST_SLEEPER_PERIOD = 'drive 6, rest:sleeper 7';
const FIVE_DAYS = `${repeatSteps(4, 'available 13, rest 11')}, available 13`;
// 21 h are owed by the end of 31 January, so the rest must start by 03:00. This ends at 01:00.
const COMPENSATION_OWED = `${FIVE_DAYS}, rest 24, ${repeatSteps(3, `${FIVE_DAYS}, rest 45`)}, ${repeatSteps(2, 'available 13, rest 11')}`;

test('the time left ends before a provisional violation', () => {
  assert.equal(getRemainingTimes('us_70_8', FIRST_SLEEPER_PERIOD).driveMinutes, 60);
});

test('the time that depends on a sleeper pair is described with its condition', () => {
  assert.equal(
    describePairedDriveTime(getRemainingTimes('us_70_8', FIRST_SLEEPER_PERIOD)),
    '5 h if you then rest 3 h to finish your sleeper pair',
  );
});

test('a driver who relies on a sleeper pair is warned before the paused window ends', () => {
  const { dutyLog, now } = buildDutyLog('other 10, rest:sleeper 8, drive 1', {
    ruleSet: 'us_70_8',
  });
  const warning = listHoursNotifications(summarizeHours(dutyLog, now)).find(
    ({ id }) => id === 'us_window_14h/paired/30',
  );
  assert.equal(warning.at, getInstantAfter('21:30'));
});

test('the time left ends when a rest must start to hold the compensation', () => {
  assert.equal(getRemainingTimes('eu_561', COMPENSATION_OWED).driveMinutes, 120);
});

test('no time is left during the last rest that can hold the compensation', () => {
  assert.equal(getRemainingTimes('eu_561', `${COMPENSATION_OWED}, rest 3`).driveMinutes, 0);
});

test('during a ferry rest, the time left counts a first part of 9 h as a reduced rest', () => {
  const steps = 'drive 4, rest 9, drive 0:20, rest:ferry 1';
  assert.equal(getRemainingTimes('eu_561', steps).driveMinutes, 270);
});

test('no time is left during a ferry rest that would be too short if it ended', () => {
  const steps = `${repeatSteps(3, 'available 15, rest 9')}, drive 4, rest 9, drive 0:20, rest:ferry 1`;
  assert.equal(getRemainingTimes('eu_561', steps).driveMinutes, 0);
});
