// Transport Act 1968, section 96, as it applies to goods vehicles. A day is the 24 h from the
// start of duty, and no rest inside it resets anything.
import { DAY_MS, HOUR_MS } from '../../values/time.js';
import { toWeekIndex } from '../calendar.js';
import { formatWorked } from '../findings.js';
import { extendPastReset, getCurrentRestMs, mergeReports } from '../remainingTimes.js';
import { findExcessStart, sumActivities } from '../spans.js';

const DRIVING = { rule: 'gb_daily_driving', counts: 'drive', limitMs: 10 * HOUR_MS, verb: 'drove' };
const DUTY = {
  rule: 'gb_daily_duty',
  counts: 'duty',
  limitMs: 11 * HOUR_MS,
  verb: 'were on duty for',
};
// The duty limit is lifted for a fixed week in which no day has more driving than this.
const EXEMPT_DRIVING_MS = 4 * HOUR_MS;

/** Returns at least one day. The last is the one that duty now would belong to. */
function listDutyDays({ activities, calendar, start: logStart, now }) {
  const days = [];
  let end = logStart;
  while (end <= now) {
    const start = findExcessStart(activities, 'duty', end, 0) ?? now;
    const since = start - DAY_MS;
    end = start + DAY_MS;
    const { driveMs, dutyMs } = sumActivities(activities, start, end);
    days.push({ start, end, since, driveMs, dutyMs, weekIndex: calendar.getWeekIndex(start) });
  }
  return days;
}

const createFinding = (log, { start, end }, totalMs, { rule, counts, limitMs, verb }) => ({
  rule,
  at: findExcessStart(log.activities, counts, start, limitMs),
  start,
  end,
  excessMs: totalMs - limitMs,
  explanation: `You ${verb} ${formatWorked(totalMs)} in the 24 h from the start of duty. The limit is ${formatWorked(limitMs)}.`,
});

/** `drivableMs` is the driving that `day` still allows, and `renewedMs` that of the day after. */
function createLimit(log, day, { rule, counts, limitMs }, times) {
  const { remainingMs, drivableMs = remainingMs, renewedMs = limitMs } = times;
  const driveMs = extendPastReset(drivableMs, day.end - log.now, renewedMs);
  return { rule, counts, limitMs, remainingMs, driveMs, since: day.since };
}

function checkDriving(log, days) {
  const today = days.at(-1);
  const outstandingMs = today.dutyMs > 0 ? today.end - log.now : 0;
  const restOption = {
    kind: 'dailyRest',
    label: 'Rest until a new day',
    requiredMs: getCurrentRestMs(log) + outstandingMs,
    outstandingMs,
    restores: [DRIVING.rule, DUTY.rule],
    benefit: 'Gives 10 h of driving and 11 h of duty',
  };
  return {
    findings: days
      .filter((day) => day.driveMs > DRIVING.limitMs)
      .map((day) => createFinding(log, day, day.driveMs, DRIVING)),
    limits: [createLimit(log, today, DRIVING, { remainingMs: DRIVING.limitMs - today.driveMs })],
    restOptions: [restOption],
  };
}

function checkDuty(log, days) {
  const exceedsExemption = (day) => day.driveMs > EXEMPT_DRIVING_MS;
  const limitedWeeks = new Set([
    ...days.filter(exceedsExemption).map((day) => day.weekIndex),
    ...log.opening.days.filter(exceedsExemption).map((day) => toWeekIndex(day.index)),
  ]);
  const longDays = days.filter((day) => day.dutyMs > DUTY.limitMs && day.driveMs > 0);

  const today = days.at(-1);
  const remainingMs = DUTY.limitMs - today.dutyMs;
  let drivableMs = remainingMs;
  let renewedMs = DUTY.limitMs;
  if (!limitedWeeks.has(today.weekIndex)) {
    // Losing the exemption makes an infringement of each long day of this week.
    const exemptMs = EXEMPT_DRIVING_MS - today.driveMs;
    const hasLongDay = longDays.at(-1)?.weekIndex === today.weekIndex;
    drivableMs = hasLongDay ? exemptMs : Math.max(exemptMs, remainingMs);
    const becomesLongDay = remainingMs < today.end - log.now;
    const isSameWeekTomorrow = log.calendar.getWeekIndex(today.end) === today.weekIndex;
    if ((hasLongDay || becomesLongDay) && isSameWeekTomorrow) renewedMs = EXEMPT_DRIVING_MS;
  }
  return {
    findings: longDays
      .filter((day) => limitedWeeks.has(day.weekIndex))
      .map((day) => createFinding(log, day, day.dutyMs, DUTY)),
    limits: [createLimit(log, today, DUTY, { remainingMs, drivableMs, renewedMs })],
  };
}

export function checkGbRules(log) {
  const days = listDutyDays(log);
  return mergeReports([checkDriving(log, days), checkDuty(log, days)], days.at(-1).start);
}
