import { HOUR_MS } from '../../values/time.js';
import { formatWorked, getExcessBand } from '../findings.js';
import { getCurrentRestMs, toWholeMinutes } from '../remainingTimes.js';
import { checkCompensation } from './compensation.js';
import { RULES_RESTORED_DAILY } from './dailyRest.js';
import { listRestCredits } from './restCredits.js';
import { REDUCED_WEEKLY_REST_MS, REGULAR_WEEKLY_REST_MS } from './restLengths.js';
import { createRest } from './rests.js';
import { listWeekPairFindings } from './weekPairs.js';

// Article 8(6): a weekly rest starts within six 24-hour periods of the end of the last one.
const RULE = 'eu_weekly_rest';
const MAX_INTERVAL_MS = 144 * HOUR_MS;
const LATE_BANDS = { SI: 3, VSI: 12 };

/** Returns the rests before the first shift. Unless declared, a regular weekly rest is assumed. */
function listOpeningRests({ opening, start, now }, firstShiftStart) {
  const toRest = (end, lengthMs) =>
    createRest([{ start: end - lengthMs, end }], { now, windowEnd: end });
  const loggedMs = firstShiftStart - start;
  const declaredMs = opening.weeklyRestMs ?? REGULAR_WEEKLY_REST_MS;
  if (opening.weeklyRestEnd === undefined) {
    return [toRest(firstShiftStart, Math.max(loggedMs, declaredMs))];
  }
  const declaredRest = {
    ...toRest(Math.min(opening.weeklyRestEnd, start), declaredMs),
    isOngoing: false,
  };
  return loggedMs > 0 ? [declaredRest, toRest(firstShiftStart, loggedMs)] : [declaredRest];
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

function listRestOptions(log, mayReduce) {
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
    mayReduce &&
      createOption(
        'reducedWeeklyRest',
        'Reduced weekly rest',
        REDUCED_WEEKLY_REST_MS,
        'Gives six more days; you owe the rest of 45 h',
      ),
    createOption(
      'weeklyRest',
      'Weekly rest',
      REGULAR_WEEKLY_REST_MS,
      'Gives six more days and 3 reduced daily rests',
    ),
  ].filter(Boolean);
}

export function checkWeeklyRest(log, shifts) {
  const rests = [
    ...listOpeningRests(log, shifts[0].start),
    ...shifts.map((shift) => shift.rest).filter(Boolean),
  ];
  const weeklyRests = rests.filter(({ restMs }) => restMs >= REDUCED_WEEKLY_REST_MS);
  const credits = weeklyRests.flatMap(listRestCredits);
  const ongoingRest = rests.at(-1).isOngoing ? rests.at(-1) : undefined;
  const lateFindings = weeklyRests
    .map((rest, index) =>
      findLateStart(rest, (weeklyRests[index + 1] ?? ongoingRest)?.start ?? log.now),
    )
    .filter(Boolean);
  const compensation = checkCompensation(log, rests, credits);

  const lastRest = weeklyRests.at(-1);
  const lastFinishedRest = weeklyRests.findLast((rest) => !rest.isOngoing) ?? lastRest;
  const limit = {
    rule: RULE,
    counts: 'elapsed',
    limitMs: MAX_INTERVAL_MS,
    remainingMs: lastRest.end + MAX_INTERVAL_MS - log.now,
    since: lastRest.start,
  };
  const restOptions = listRestOptions(log, lastFinishedRest.isRegularWeekly);
  return {
    findings: [
      ...lateFindings,
      ...listWeekPairFindings(log, credits, ongoingRest),
      ...compensation.findings,
    ],
    limits: [limit],
    restOptions,
    allowances: {
      ...compensation.allowances,
      nextWeeklyRestMinutes: toWholeMinutes(restOptions[0].requiredMs),
    },
  };
}
