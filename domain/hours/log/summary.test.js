import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sumBy } from 'es-toolkit';
import {
  buildLog,
  getInstantAfter,
  MONDAY_MORNING,
  repeatSteps,
} from '../../../tests/support/hours.js';
import { formatHoursCsv } from './csv.js';
import { attachDayRecords } from './days.js';
import { parseHoursText } from './durations.js';
import { listHoursNotifications } from './notifications.js';
import { planRuleChange } from './rules.js';
import { createSetupFormSchema, listOpeningDates } from './setup.js';
import { createDutyLog, summarizeDays, summarizeHours, toHoursInput } from './summary.js';

const UK_SETTINGS = { region: 'UK_EU', timeZone: 'Europe/London' };
const US_SETTINGS = { region: 'US', timeZone: 'America/Chicago' };
const UK_RULES = {
  id: 'rules',
  effectiveFrom: MONDAY_MORNING,
  ruleSet: 'eu_561',
  timeZone: 'Europe/London',
};
const NO_RECORDS = { corrections: [], dutyLocations: [], dailySheets: [] };

/** The last step stays open. */
function buildDutyLog(steps, settings, { start, ruleChanges = [] } = {}) {
  const { entries, now } = buildLog(steps, start);
  delete entries.at(-1).end;
  const records = {
    dutyEntries: entries,
    dutyRevisions: [],
    ruleChanges,
    openingBalances: [],
    settings,
  };
  return { dutyLog: createDutyLog(records), now };
}

function summarizeSteps(...parameters) {
  const { dutyLog, now } = buildDutyLog(...parameters);
  return summarizeHours(dutyLog, now);
}

function listDays(date, ...parameters) {
  const { dutyLog, now } = buildDutyLog(...parameters);
  return summarizeDays(dutyLog, { from: date, to: date, now }).days;
}

const getNotificationTimes = (...parameters) =>
  Object.fromEntries(
    listHoursNotifications(summarizeSteps(...parameters)).map(({ id, at }) => [id, at]),
  );

test('a new region and time zone leave past infringements as they were', () => {
  const listInfringements = (settings) =>
    summarizeSteps('drive 12, rest 11', settings, { ruleChanges: [UK_RULES] }).infringements;
  assert.deepEqual(listInfringements(US_SETTINGS), listInfringements(UK_SETTINGS));
});

test('new rules cannot apply to the past', () => {
  const change = { date: '2027-01-03', now: MONDAY_MORNING };
  assert.throws(() => planRuleChange(UK_RULES, { ruleSet: 'gb_domestic' }, change), /past/);
});

test('driving is warned 30 and 5 minutes before a limit', () => {
  const times = getNotificationTimes('drive 1', UK_SETTINGS);
  assert.deepEqual(
    [times['eu_break/30'], times['eu_break/5']],
    [getInstantAfter('4'), getInstantAfter('4:25')],
  );
});

test('other work is warned only of the limits that it uses up', () => {
  assert.deepEqual(Object.keys(getNotificationTimes('drive 1, other 1', US_SETTINGS)), [
    'us_window_14h/30',
    'us_window_14h/5',
  ]);
});

test('a night’s rest is told of its completion, and not woken for the end of the shift', () => {
  assert.deepEqual(getNotificationTimes('drive 8, rest 1', US_SETTINGS), {
    dailyRest: getInstantAfter('18'),
    weeklyRest: getInstantAfter('42'),
  });
});

const getNotificationBody = (id, ...parameters) =>
  listHoursNotifications(summarizeSteps(...parameters)).find((item) => item.id === id).body;

test('a completed rest says what it gives back', () => {
  assert.equal(
    getNotificationBody('dailyRest', 'drive 8, rest 1', US_SETTINGS),
    'Gives 11 h of driving within 14 h.',
  );
});

test('a completed rest names a limit that it does not restore', () => {
  const steps = `${repeatSteps(4, 'other 14, rest 10')}, other 12, rest 1`;
  assert.match(getNotificationBody('dailyRest', steps, US_SETTINGS), /may come first: cycle/);
});

test('a rest that includes a gap is unconfirmed', () => {
  assert.match(
    getNotificationBody('dailyRest', 'drive 8, gap 3, rest 1', US_SETTINGS),
    /^Unconfirmed/,
  );
});

test('work is warned before compensation no longer fits', () => {
  const buildWeek = (restHours) => `other ${120 - restHours}, rest ${restHours}, other 48`;
  const times = getNotificationTimes([45, 33].map(buildWeek).join(', '), UK_SETTINGS);
  assert.equal(times['compensation/0/30'], '2027-02-07T11:30:00.000Z');
});

test('the rows of a day with a clock change add up to 23 h', () => {
  const [day] = listDays(
    '2027-03-14',
    'rest:sleeper 20, drive 5, available 2, rest 20',
    US_SETTINGS,
    { start: '2027-03-13T20:00:00Z' },
  );
  assert.equal(
    sumBy(day.rows, ({ minutes }) => minutes),
    23 * 60,
  );
});

test('a status change after the signature ends the certification', () => {
  const days = listDays('2027-01-04', 'drive 5, rest 2', US_SETTINGS);
  const isCertifiedIfSignedAfter = (time) =>
    attachDayRecords(days, {
      ...NO_RECORDS,
      dailySheets: [{ date: '2027-01-04', signedAt: getInstantAfter(time) }],
    })[0].isCertified;
  assert.deepEqual(['4', '6'].map(isCertifiedIfSignedAfter), [false, true]);
});

test('the CSV cuts an entry at midnight', () => {
  const days = attachDayRecords(
    listDays('2027-01-04', 'drive 4, rest 20', UK_SETTINGS),
    NO_RECORDS,
  );
  assert.equal(
    formatHoursCsv(days, getInstantAfter('24')).split('\r\n').at(-1),
    '2027-01-04,Entry,Rest,2027-01-04 10:00,2027-01-05 00:00,Europe/London,840,,',
  );
});

test('set-up asks for the days since Monday of last week, or the last 7 in the US', () => {
  const now = '2027-01-06T12:00:00Z';
  const getFirstDate = (settings) => listOpeningDates(settings, { logStart: now, now }).at(-1);
  assert.deepEqual([UK_SETTINGS, US_SETTINGS].map(getFirstDate), ['2026-12-28', '2026-12-30']);
});

test('a driver who worked yesterday must say when the last weekly rest ended', () => {
  const answers = { ruleSet: 'eu_561', days: [{}, { driveMinutes: '8' }] };
  assert.throws(() => createSetupFormSchema(MONDAY_MORNING).validateSync(answers), /when it ended/);
});

test('hours are read as drivers type them', () => {
  for (const text of ['8:30', ' 8h30 ', '8 H 30 min', '8.5', '8,5', '8 30', '510 min']) {
    assert.deepEqual(parseHoursText(text), { value: 510 }, text);
  }
});

test('8.30 is refused as ambiguous', () => {
  assert.match(parseHoursText('8.30').error, /8:30/);
});

const WRONG_YEAR_INSTANT = '1027-01-04T06:00:00.000Z';
const WRONG_YEAR_LOG = {
  entries: [{ id: 'entry', status: 'drive', start: WRONG_YEAR_INSTANT }],
  ruleChanges: [UK_RULES],
  openingBalance: { logStart: MONDAY_MORNING, dailyRestEnd: WRONG_YEAR_INSTANT },
  settings: UK_SETTINGS,
};

test('the rules read no further back than a year before their lookback', () => {
  const { entries, openingBalance } = toHoursInput(WRONG_YEAR_LOG, '2027-01-04T06:00:00.000Z');
  const expected = '2025-08-03T06:00:00.000Z';
  assert.deepEqual([entries[0].start, openingBalance.dailyRestEnd], [expected, expected]);
});

test('the current entry keeps a start that the rules do not read back to', () => {
  assert.equal(
    summarizeHours(WRONG_YEAR_LOG, MONDAY_MORNING).currentEntry.start,
    WRONG_YEAR_INSTANT,
  );
});
