import { sumBy } from 'es-toolkit';
import { DAY_MS } from '../values/time.js';
import { toWeekIndex } from './calendar.js';
import { formatWorked, getExcessBand } from './findings.js';
import { extendPastReset } from './remainingTimes.js';
import { findExcessStart, sumActivities } from './spans.js';

export const listOpeningDays = (log, weekIndex) =>
  log.opening.days.filter((day) => toWeekIndex(day.index) === weekIndex);

/**
 * Returns the weeks of `calendar`, from two before the log until now. `totalMs` is the week's
 * total of kind `counts` (drive or work), of which `openingMs` comes from the opening balance.
 */
export function listWeekTotals(log, calendar, counts) {
  const field = `${counts}Ms`;
  return calendar.listWeeks(log.start - 14 * DAY_MS, log.now).map(({ index, start, end }) => {
    const openingMs = sumBy(listOpeningDays(log, index), (day) => day[field]);
    const totalMs = openingMs + sumActivities(log.activities, start, end)[field];
    return { index, start, end, counts, openingMs, totalMs };
  });
}

/** Returns when `week` passed `limitMs`, or undefined if no logged time was beyond it. */
export function findWeekExcessStart(log, week, limitMs) {
  if (week.totalMs <= Math.max(limitMs, week.openingMs)) return undefined;
  return findExcessStart(log.activities, week.counts, week.start, limitMs - week.openingMs);
}

/** Checks a limit on each of `weeks`. `verb` names the activity in the explanation. */
export function checkWeeklyTotal(log, weeks, { rule, limitMs, bands, verb }) {
  const findings = [];
  for (const week of weeks) {
    const at = findWeekExcessStart(log, week, limitMs);
    if (at === undefined) continue;
    findings.push({
      rule,
      at,
      start: week.start,
      end: week.end,
      excessMs: week.totalMs - limitMs,
      officialBand: getExcessBand(week.totalMs, bands),
      explanation: `You ${verb} ${formatWorked(week.totalMs)} between Monday and Sunday. The limit is ${formatWorked(limitMs)}.`,
    });
  }
  const { counts, totalMs, start, end } = weeks.at(-1);
  const remainingMs = limitMs - totalMs;
  const driveMs = extendPastReset(remainingMs, end - log.now, limitMs);
  return {
    findings,
    limits: [{ rule, counts, limitMs, remainingMs, driveMs, since: start, renewsAt: end }],
  };
}
