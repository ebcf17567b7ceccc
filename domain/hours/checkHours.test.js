import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildLog,
  createChecker,
  getInstantAfter,
  MONDAY_MORNING,
} from '../../tests/support/hours.js';
import { checkHours } from './checkHours.js';

const { checkSteps, getLimit } = createChecker('eu_561');

const listRules = ({ infringements }) => infringements.map(({ rule }) => rule);

test('an open entry counts up to now', () => {
  const entries = [{ id: 'a', status: 'drive', start: MONDAY_MORNING }];
  const { remainingTimes } = checkHours({ ruleSet: 'eu_561', entries, now: getInstantAfter('4') });
  assert.equal(remainingTimes.driveMinutes, 30);
});

test('an open entry that starts after now counts for nothing', () => {
  const entries = [{ id: 'a', status: 'drive', start: getInstantAfter('0:01') }];
  const { remainingTimes } = checkHours({ ruleSet: 'eu_561', entries, now: MONDAY_MORNING });
  assert.equal(remainingTimes.driveMinutes, 270);
});

test('rest from another phone does not replace driving', () => {
  const { entries, now } = buildLog('drive 5');
  const rest = { id: 'b', status: 'rest', start: getInstantAfter('2'), end: getInstantAfter('3') };
  const result = checkHours({ ruleSet: 'eu_561', entries: [rest, ...entries], now });
  assert.deepEqual(listRules(result), ['eu_break']);
  assert.deepEqual(result.conflicts, [{ start: rest.start, end: rest.end, date: '2027-01-04' }]);
});

test('each gap is listed', () => {
  assert.deepEqual(checkSteps('drive 1, gap 1, drive 1, gap 2').gaps, [
    { start: getInstantAfter('1'), end: getInstantAfter('2') },
    { start: getInstantAfter('3'), end: getInstantAfter('5') },
  ]);
});

test('only the remaining times that depend on a gap are unconfirmed', () => {
  const steps = 'drive 4, gap 12, drive 1, rest 1, drive 1';
  const options = { openingBalance: {} };
  assert.equal(getLimit('eu_daily_driving', steps, options).isUnconfirmed, true);
  assert.equal(getLimit('eu_break', steps, options).isUnconfirmed, false);
});

test('the week is unconfirmed until the opening balance is given', () => {
  assert.equal(getLimit('eu_weekly_driving', 'drive 1').isUnconfirmed, true);
  assert.equal(checkSteps('drive 1', { openingBalance: {} }).remainingTimes.isUnconfirmed, false);
});

for (const rule of ['eu_daily_driving', 'eu_daily_rest']) {
  test(`${rule} is unconfirmed while the exceptions used before the log are unknown`, () => {
    assert.equal(getLimit(rule, 'drive 1').isUnconfirmed, true);
  });
}

test('the time from the set-up to the first entry is a gap', () => {
  const logStart = '2027-01-01T06:00:00.000Z';
  assert.deepEqual(checkSteps('drive 1', { openingBalance: { logStart } }).gaps, [
    { start: logStart, end: MONDAY_MORNING },
  ]);
});

test('a first entry minutes after the set-up leaves no gap', () => {
  const openingBalance = { logStart: '2027-01-04T05:55:00.000Z' };
  assert.deepEqual(checkSteps('drive 1', { openingBalance }).gaps, []);
});

test('a declared daily rest starts the shift before the first entry', () => {
  const openingBalance = { dailyRestEnd: '2027-01-04T04:00:00Z' };
  assert.equal(getLimit('eu_daily_rest', 'drive 1', { openingBalance }).remainingMinutes, 12 * 60);
});

test('new rules leave past infringements, and judge only later driving', () => {
  const ruleChanges = [
    { effectiveFrom: MONDAY_MORNING, ruleSet: 'eu_561', timeZone: 'UTC' },
    { effectiveFrom: getInstantAfter('12'), ruleSet: 'us_70_8', timeZone: 'America/Denver' },
  ];
  assert.deepEqual(listRules(checkSteps('drive 5, rest 19, drive 9', { ruleChanges })), [
    'eu_break',
    'us_break_30m',
  ]);
});

test('an entry can carry its own rule set', () => {
  const { entries, now } = buildLog('drive 5, rest 19, drive 5');
  entries[0].ruleSet = 'gb_domestic';
  const { infringements } = checkHours({ ruleSet: 'eu_561', entries, now });
  assert.deepEqual(
    infringements.map(({ at }) => at),
    [getInstantAfter('28:30')],
  );
});

test('an entry with an unreadable time is refused by its id', () => {
  const entries = [{ id: 'broken', status: 'drive', start: 'yesterday' }];
  assert.throws(
    () => checkHours({ ruleSet: 'eu_561', entries, now: MONDAY_MORNING }),
    /Entry broken/,
  );
});
