// Directive 2002/15/EC, Article 4(a): 48 h a week on average over a reference period.
import { sumBy } from 'es-toolkit';
import { DAY_MS, HOUR_MS } from '../../values/time.js';
import { getMondayIndex, toDayIndex, toWeekIndex } from '../calendar.js';
import { formatWorked, getExcessBand } from '../findings.js';
import { extendPastReset, toWholeMinutes } from '../remainingTimes.js';
import { getOverlap, listOverlapping } from '../spans.js';
import { findWeekExcessStart } from '../weeks.js';

const RULE = 'wt_weekly_average';
const AVERAGE_MS = 48 * HOUR_MS;
const BANDS = { SI: 56, VSI: 60 };
const AGREED_WEEK_COUNT = 26;
// The UK's default periods start on the Monday on or after 1 April, 1 August and 1 December.
// These are month indexes, from December of the year before to April of the year after.
const DEFAULT_START_MONTHS = [-1, 3, 7, 11, 15];
const LEAVE_DAY_MS = 8 * HOUR_MS;
const LEAVE_WEEK_DAY_COUNT = 5;

/** Returns the first week of the period around `week`, and the first week after it. */
function findReferencePeriod(log, week) {
  const { agreedPeriodStart } = log.getRulesAt(week.start);
  if (agreedPeriodStart) {
    const anchor = toWeekIndex(toDayIndex(agreedPeriodStart));
    const firstWeek =
      anchor + Math.floor((week.index - anchor) / AGREED_WEEK_COUNT) * AGREED_WEEK_COUNT;
    return { firstWeek, endWeek: firstWeek + AGREED_WEEK_COUNT, agreedPeriodStart };
  }
  const year = new Date(getMondayIndex(week.index) * DAY_MS).getUTCFullYear();
  const starts = DEFAULT_START_MONTHS.map((month) =>
    toWeekIndex(Date.UTC(year, month, 7) / DAY_MS),
  );
  const nextIndex = starts.findIndex((start) => start > week.index);
  return { firstWeek: starts[nextIndex - 1], endWeek: starts[nextIndex], agreedPeriodStart };
}

/** Statutory leave and sickness count as 8 h a day, and 48 h for a whole week. */
function getLeaveMs(leaveSpans, { start, end }) {
  const dayCount = sumBy(listOverlapping(leaveSpans, start, end), (span) =>
    Math.floor((getOverlap(span, start, end) + DAY_MS - LEAVE_DAY_MS) / DAY_MS),
  );
  return dayCount >= LEAVE_WEEK_DAY_COUNT ? AVERAGE_MS : dayCount * LEAVE_DAY_MS;
}

/** Returns each period with its `weeks`, up to the last week in which it was in force. */
function listPeriods(log, weeks) {
  const leaveSpans = log.listQualifiedSpans('leave');
  const weeksWithLeave = weeks.map((week) => ({ week, leaveMs: getLeaveMs(leaveSpans, week) }));
  const periods = [];
  for (const week of weeks) {
    const current = periods.at(-1);
    const isSamePeriod =
      week.index < current?.endWeek &&
      log.getRulesAt(week.start).agreedPeriodStart === current.agreedPeriodStart;
    if (isSamePeriod) current.lastWeek = week.index;
    else
      periods.push({
        ...findReferencePeriod(log, week),
        inForceFrom: week.start,
        lastWeek: week.index,
      });
  }
  return periods.map(({ firstWeek, lastWeek, endWeek, inForceFrom }) => {
    const offset = weeks[0].index;
    const ownWeeks = weeksWithLeave.slice(Math.max(0, firstWeek - offset), lastWeek - offset + 1);
    return {
      start: log.calendar.getWeek(firstWeek).start,
      end: log.calendar.getWeek(endWeek).start,
      inForceFrom,
      weeks: ownWeeks,
      weekCount: endWeek - firstWeek,
      limitMs: (endWeek - firstWeek) * AVERAGE_MS,
      totalMs: sumBy(ownWeeks, ({ week, leaveMs }) => week.totalMs + leaveMs),
    };
  });
}

function findExcess(log, { start, end, inForceFrom, weeks, weekCount, limitMs, totalMs }) {
  let leftMs = limitMs;
  for (const { week, leaveMs } of weeks) {
    leftMs -= leaveMs;
    if (week.totalMs > leftMs) {
      return {
        rule: RULE,
        at: Math.max(inForceFrom, findWeekExcessStart(log, week, leftMs) ?? week.start),
        start,
        end,
        excessMs: totalMs - limitMs,
        officialBand: getExcessBand(totalMs / weekCount, BANDS),
        explanation: `You worked ${formatWorked(totalMs)} in a period of ${weekCount} weeks, which is ${formatWorked(totalMs / weekCount)} a week. The limit is 48 h on average.`,
      };
    }
    leftMs -= week.totalMs;
  }
  return undefined;
}

export function checkAverageWeek(log, weeks) {
  const periods = listPeriods(log, weeks);
  const { start, end, limitMs, totalMs, weeks: currentWeeks } = periods.at(-1);
  const remainingMs = limitMs - totalMs;
  const driveMs = extendPastReset(remainingMs, end - log.now, limitMs);
  const wholeWeeks = currentWeeks.filter(
    ({ week }) => week.start >= log.start && week.end <= log.now,
  );
  const wholeWeeksMs = sumBy(wholeWeeks, ({ week, leaveMs }) => week.totalMs + leaveMs);
  return {
    findings: periods.map((period) => findExcess(log, period)).filter(Boolean),
    limits: [
      { rule: RULE, counts: 'work', limitMs, remainingMs, driveMs, since: start, renewsAt: end },
    ],
    allowances:
      wholeWeeks.length > 0
        ? { averageWeekMinutes: toWholeMinutes(wholeWeeksMs / wholeWeeks.length) }
        : {},
  };
}
