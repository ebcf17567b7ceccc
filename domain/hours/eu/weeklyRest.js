import { HOUR_MS } from '../../values/time.js';
import { formatWorked, getExcessBand } from '../findings.js';
import { getCurrentRestMs, toWholeMinutes } from '../remainingTimes.js';
import { checkCompensation } from './compensation.js';
import { RULES_RESTORED_DAILY } from './dailyRest.js';
import { listRestPeriods } from './restPeriods.js';
import { REDUCED_WEEKLY_REST_MS, REGULAR_WEEKLY_REST_MS } from './restLengths.js';
import { createRest } from './rests.js';
import { checkWeekPairs } from './weekPairs.js';

// Article 8(6): a weekly rest starts within six 24-hour periods of the end of the last one.
const RULE = 'eu_weekly_rest';
const MAX_INTERVAL_MS = 144 * HOUR_MS;
const LATE_BANDS = { SI: 3, VSI: 12 };

/** A driver who began the log between shifts has rested since the last declared working day. */
function getFirstRestStart({ opening, calendar, start }) {
  if (opening.dailyRestEnd !== undefined || opening.days.length === 0) return start;
  const { end } = calendar.getDay(Math.max(...opening.days.map((day) => day.index)));
  return end > opening.weeklyRestEnd ? Math.min(start, end) : start;
}

/** Returns the rests before the first shift. Unless declared, a regular weekly rest is assumed. */
function listOpeningRests(log, firstShiftStart) {
  const { opening, start, now } = log;
  const toRest = (end, lengthMs) =>
    createRest([{ start: end - lengthMs, end }], { now, windowEnd: end });
  const declaredMs = opening.weeklyRestMs ?? REGULAR_WEEKLY_REST_MS;
  if (opening.weeklyRestEnd === undefined) {
    return [toRest(firstShiftStart, Math.max(firstShiftStart - start, declaredMs))];
  }
  const declaredRest = {
    ...toRest(Math.min(opening.weeklyRestEnd, start), declaredMs),
    isOngoing: false,
  };
  const firstRestMs = firstShiftStart - getFirstRestStart(log);
  return firstRestMs > 0 ? [declaredRest, toRest(firstShiftStart, firstRestMs)] : [declaredRest];
}

function findLateStart(previousRest, nextStart) {
  const lateMs = nextStart - previousRest.end - MAX_INTERVAL_MS;
  if (lateMs <= 0) return undefined;
  return {
    rule: RULE,
    at: previousRest.end + MAX_INTERVAL_MS,
    start: previousRest.end,
    end: nextStart,
    excessMs: lateMs,
    officialBand: getExcessBand(lateMs, LATE_BANDS),
    explanation: `You went ${formatWorked(nextStart - previousRest.end)} without starting a weekly rest. It must start within six days (144 h) of the end of the last one.`,
  };
}

function listRestOptions(log, minRestMs) {
  const createOption = (kind, label, requiredMs, benefit) => {
    const outstandingMs = requiredMs - getCurrentRestMs(log);
    return {
      kind,
      label,
      requiredMs,
      outstandingMs,
      restores: [RULE, ...RULES_RESTORED_DAILY],
      benefit,
    };
  };
  return [
    minRestMs < REGULAR_WEEKLY_REST_MS &&
      createOption(
        'reducedWeeklyRest',
        'Reduced weekly rest',
        REDUCED_WEEKLY_REST_MS,
        'Gives six more days; you owe the rest of 45 h',
      ),
    createOption(
      'weeklyRest',
      'Weekly rest',
      Math.max(minRestMs, REGULAR_WEEKLY_REST_MS),
      'Gives six more days and 3 reduced daily rests',
    ),
  ].filter(Boolean);
}

const isWeeklyRest = ({ restMs }) => restMs >= REDUCED_WEEKLY_REST_MS;

/** Returns the overdue compensation that would be missed if the last of `rests` ended now. */
function getRequiredCompensationMs(log, rests, { overdueMs, findings }) {
  if (overdueMs === 0) return 0;
  const endedRests = [...rests.slice(0, -1), { ...rests.at(-1), isOngoing: false }];
  const periods = endedRests.filter(isWeeklyRest).flatMap(listRestPeriods);
  const isMissed = checkCompensation(log, endedRests, periods).findings.length > findings.length;
  return isMissed ? overdueMs : 0;
}

function getMinRestMs(weeklyRests, weekPairs, compensationMs) {
  if (compensationMs > 0)
    return Math.max(weekPairs.requiredMs, REGULAR_WEEKLY_REST_MS) + compensationMs;
  const previousRest = weeklyRests.findLast((rest) => !rest.isOngoing) ?? weeklyRests.at(-1);
  return previousRest.isRegularWeekly
    ? weekPairs.requiredMs
    : Math.max(weekPairs.requiredMs, REGULAR_WEEKLY_REST_MS);
}

export function checkWeeklyRest(log, shifts) {
  const rests = [
    ...listOpeningRests(log, shifts[0].start),
    ...shifts.map((shift) => shift.rest).filter(Boolean),
  ];
  const weeklyRests = rests.filter(isWeeklyRest);
  const periods = weeklyRests.flatMap(listRestPeriods);
  const ongoingRest = rests.at(-1).isOngoing ? rests.at(-1) : undefined;
  const lateFindings = weeklyRests
    .map((rest, index) =>
      findLateStart(rest, (weeklyRests[index + 1] ?? ongoingRest)?.start ?? log.now),
    )
    .filter(Boolean);
  const weekPairs = checkWeekPairs(log, periods, ongoingRest);
  const compensation = checkCompensation(log, rests, periods);
  const compensationMs = getRequiredCompensationMs(log, rests, compensation);

  const lastRest = weeklyRests.at(-1);
  const deadline = Math.min(lastRest.end + MAX_INTERVAL_MS, weekPairs.deadline);
  const limit = {
    rule: RULE,
    counts: 'elapsed',
    limitMs: MAX_INTERVAL_MS,
    remainingMs: compensationMs > 0 ? 0 : deadline - log.now,
    since: lastRest.start,
  };
  const minRestMs = getMinRestMs(weeklyRests, weekPairs, compensationMs);
  return {
    findings: [...lateFindings, ...weekPairs.findings, ...compensation.findings],
    limits: [limit, ...compensation.limits],
    restOptions: listRestOptions(log, minRestMs),
    allowances: { ...compensation.allowances, nextWeeklyRestMinutes: toWholeMinutes(minRestMs) },
  };
}
