// A duty log is `{ entries, ruleChanges, openingBalance, settings }`, with effective entries.
import { DAY_MS, toInstant } from '../../values/time.js';
import { toDayIndex } from '../calendar.js';
import { checkLog } from '../checkHours.js';
import { parseLog } from '../parseLog.js';
import { describeDay } from './days.js';
import { findCurrentEntry, listEffectiveEntries, sumSegmentMinutes } from './entries.js';
import { getCurrentRules } from './rules.js';

// The longest reference period, of 26 weeks, and the weeks that decide its first weekly rests.
const LOOKBACK_MS = 30 * 7 * DAY_MS;

/** Returns the instant from which entries bear on the rules at `instant` (or a plain date). */
export const getHoursLookbackStart = (instant) => toInstant(Date.parse(instant) - LOOKBACK_MS);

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
export function toHoursInput({ entries, ruleChanges, openingBalance, settings }, now, from = now) {
  const lookbackStart = getHoursLookbackStart(from);
  const rules = getCurrentRules({ ruleChanges, settings, now });
  const isBalanceExpired = openingBalance?.logStart < lookbackStart;
  return {
    entries: entries.filter(({ end }) => !end || end > lookbackStart),
    ruleChanges: rules.id ? ruleChanges : [...ruleChanges, rules],
    openingBalance: isBalanceExpired ? {} : openingBalance,
    now,
  };
}

/** Returns the result of `checkHours`, with the current entry and rules and the latest totals. */
export function summarizeHours(dutyLog, now) {
  const input = toHoursInput(dutyLog, now);
  const log = parseLog(input);
  const result = checkLog(log);
  const week = log.calendar.getWeek(log.calendar.getWeekIndex(log.now));
  return {
    ...result,
    now,
    rules: log.getRulesAt(log.now),
    currentEntry: findCurrentEntry(input.entries),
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
