// The fixed week of Article 4(i) is taken in UTC, as the tachograph does.
import { HOUR_MS } from '../../values/time.js';
import { UTC_CALENDAR } from '../calendar.js';
import { formatWorked, getExcessBand } from '../findings.js';
import { extendPastReset } from '../remainingTimes.js';
import { checkWeeklyTotal, findWeekExcessStart, listWeekTotals } from '../weeks.js';

// Article 6(2).
const WEEK = {
  rule: 'eu_weekly_driving',
  limitMs: 56 * HOUR_MS,
  bands: { SI: 60, VSI: 65, MSI: 70 },
  verb: 'drove',
};

// Article 6(3).
const FORTNIGHT_RULE = 'eu_fortnight_driving';
const FORTNIGHT_LIMIT_MS = 90 * HOUR_MS;
const FORTNIGHT_BANDS = { SI: 100, VSI: 105, MSI: 112.5 };

function findFortnightExcess(log, previous, week) {
  const at = findWeekExcessStart(log, week, FORTNIGHT_LIMIT_MS - previous.totalMs);
  if (at === undefined) return undefined;
  const totalMs = previous.totalMs + week.totalMs;
  return {
    rule: FORTNIGHT_RULE,
    at,
    start: previous.start,
    end: week.end,
    excessMs: totalMs - FORTNIGHT_LIMIT_MS,
    officialBand: getExcessBand(totalMs, FORTNIGHT_BANDS),
    explanation: `You drove ${formatWorked(previous.totalMs)} in one week and ${formatWorked(week.totalMs)} in the next. The limit for two weeks in a row is 90 h.`,
  };
}

export function checkWeeklyDriving(log) {
  const weeks = listWeekTotals(log, UTC_CALENDAR, 'drive');
  const weekReport = checkWeeklyTotal(log, weeks, WEEK);
  const fortnightFindings = weeks
    .slice(1)
    .map((week, index) => findFortnightExcess(log, weeks[index], week))
    .filter(Boolean);

  const [previous, week] = weeks.slice(-2);
  const remainingMs = FORTNIGHT_LIMIT_MS - previous.totalMs - week.totalMs;
  const untilMondayMs = week.end - log.now;
  const fortnightLimit = {
    rule: FORTNIGHT_RULE,
    counts: 'drive',
    limitMs: FORTNIGHT_LIMIT_MS,
    remainingMs,
    driveMs: extendPastReset(
      remainingMs,
      untilMondayMs,
      FORTNIGHT_LIMIT_MS - week.totalMs - untilMondayMs,
    ),
    since: previous.start,
    renewsAt: week.end,
  };
  return {
    findings: [...weekReport.findings, ...fortnightFindings],
    limits: [...weekReport.limits, fortnightLimit],
  };
}
