// A duty log is `{ entries, ruleChanges, openingBalance, settings }`, with effective entries.
import { DAY_MS, toInstant } from '../../values/time.js';
import { toDayIndex } from '../calendar.js';
import { checkLog } from '../checkHours.js';
import { parseLog } from '../parseLog.js';
import { describeDay } from './days.js';
import { findCurrentEntry, listEffectiveEntries, sumSegmentMinutes } from './entries.js';
import { getCurrentRules } from './rules.js';

/** How many days of infringements `summarizeHours` returns. */
export const RECENT_INFRINGEMENT_DAY_COUNT = 28;

// The rules visit each day of a log, so one entry with a wrong year must not make it centuries long.
const MAX_LOOKBACK_EXCESS_MS = 365 * DAY_MS;

/** The 48-hour average looks back furthest: 18 weeks at most, or 26 by agreement. */
function getLookbackWeekCount({ ruleSet, agreedPeriodStart }) {
  if (ruleSet !== 'eu_561') return 2;
  return agreedPeriodStart ? 26 : 18;
}

function listRuleChanges({ ruleChanges, settings }, now) {
  const rules = getCurrentRules({ ruleChanges, settings, now });
  return rules.id ? ruleChanges : [...ruleChanges, rules];
}

/**
 * Returns the instant from which entries bear on the results at `instant` (or a plain date), so
 * that a check skips the past before it. Without `ruleChanges`, that is the longest case: 30 weeks.
 */
export function getHoursLookbackStart(instant, ruleChanges) {
  const weekCount = ruleChanges ? Math.max(...ruleChanges.map(getLookbackWeekCount)) : 26;
  return toInstant(Date.parse(instant) - (weekCount * 7 + RECENT_INFRINGEMENT_DAY_COUNT) * DAY_MS);
}

/** Builds a duty log from the records of one driver. */
export const createDutyLog = ({
  dutyEntries,
  dutyRevisions,
  ruleChanges,
  openingBalances,
  settings,
}) => ({
  entries: listEffectiveEntries(dutyEntries, dutyRevisions),
  ruleChanges,
  openingBalance: openingBalances[0],
  settings,
});

/** Returns the argument of `checkHours` for judging the time from `from` until `now`. */
export function toHoursInput(dutyLog, now, from = now) {
  const { entries, openingBalance } = dutyLog;
  const ruleChanges = listRuleChanges(dutyLog, now);
  const lookbackStart = getHoursLookbackStart(from, ruleChanges);
  const minInstant = toInstant(Date.parse(lookbackStart) - MAX_LOOKBACK_EXCESS_MS);
  const clampField = (record, field) =>
    record?.[field] < minInstant ? { ...record, [field]: minInstant } : record;
  return {
    entries: entries
      .filter(({ end }) => !end || end > lookbackStart)
      .map((entry) => clampField(entry, 'start')),
    ruleChanges,
    openingBalance:
      openingBalance?.logStart < lookbackStart
        ? undefined
        : clampField(openingBalance, 'dailyRestEnd'),
    now,
  };
}

/** Returns the recent result of `checkHours`, with the current entry, rules and totals. */
export function summarizeHours(dutyLog, now) {
  const log = parseLog(toHoursInput(dutyLog, now));
  const result = checkLog(log);
  const recentStart = toInstant(log.now - RECENT_INFRINGEMENT_DAY_COUNT * DAY_MS);
  const week = log.calendar.getWeek(log.calendar.getWeekIndex(log.now));
  return {
    ...result,
    infringements: result.infringements.filter(({ at }) => at >= recentStart),
    now,
    rules: log.getRulesAt(log.now),
    currentEntry: findCurrentEntry(dutyLog.entries),
    needsSetup: !dutyLog.openingBalance && log.start > week.start - 7 * DAY_MS,
    today: describeDay(log, result, log.calendar.getDayIndex(log.now)),
    weekTotals: sumSegmentMinutes(log.segments, week.start, week.end),
  };
}

/** Describes the days between the plain dates `from` and `to`, up to the day of `now`. */
export function summarizeDays(dutyLog, { from, to, now }) {
  const log = parseLog(toHoursInput(dutyLog, now, from));
  const result = checkLog(log);
  const lastIndex = Math.min(toDayIndex(to), log.calendar.getDayIndex(log.now));
  const days = [];
  for (let index = toDayIndex(from); index <= lastIndex; index += 1) {
    days.push(describeDay(log, result, index));
  }
  const { start } = log.calendar.getDay(toDayIndex(from));
  const { end } = log.calendar.getDay(lastIndex);
  return { days, totals: sumSegmentMinutes(log.segments, start, end) };
}
