import { MINUTE_MS } from '../../values/time.js';
import { formatRested, formatWorked, getExcessBand } from '../findings.js';
import { getCurrentRestMs } from '../remainingTimes.js';
import { findExcessStart } from '../spans.js';
import { BREAK_MS } from './restLengths.js';

// Article 7: after 4 h 30 min of driving, 45 min of break, or 15 min and then 30 min.
const RULE = 'eu_break';
const LIMIT_MS = 270 * MINUTE_MS;
const FIRST_PART_MS = 15 * MINUTE_MS;
const SECOND_PART_MS = 30 * MINUTE_MS;
const BANDS = { SI: 5, VSI: 6 };

const createPeriod = (start, since) => ({
  start,
  end: start,
  since,
  driveMs: 0,
  firstPart: undefined,
});

/** Splits `shift` at each full break. */
function listDrivingPeriods(shift) {
  let period = createPeriod(shift.start, shift.since);
  const periods = [period];
  for (const activity of shift.activities) {
    const lengthMs = activity.end - activity.start;
    if (activity.status === 'drive') {
      period.driveMs += lengthMs;
      period.end = activity.end;
    }
    if (activity.status !== 'rest') continue;
    if (lengthMs >= (period.firstPart ? SECOND_PART_MS : BREAK_MS)) {
      const breakStart = lengthMs >= BREAK_MS ? activity.start : period.firstPart.start;
      period = createPeriod(activity.end, breakStart);
      periods.push(period);
    } else if (lengthMs >= FIRST_PART_MS) {
      period.firstPart ??= activity;
    }
  }
  return periods;
}

function createFinding(shift, { start, end, driveMs, firstPart }) {
  const advice = firstPart
    ? `Your ${formatRested(firstPart.end - firstPart.start)} break was only a first part, and needed 30 min more in one go.`
    : 'Take 45 min, or 15 min and then 30 min.';
  return {
    rule: RULE,
    at: findExcessStart(shift.activities, 'drive', start, LIMIT_MS),
    start,
    end,
    excessMs: driveMs - LIMIT_MS,
    officialBand: getExcessBand(driveMs, BANDS),
    explanation: `You drove ${formatWorked(driveMs)} without a full break. The limit is 4 h 30 min. ${advice}`,
  };
}

export function checkDrivingBreaks(log, shifts) {
  const findings = [];
  for (const shift of shifts) {
    if (shift.driveMs <= LIMIT_MS) continue;
    for (const period of listDrivingPeriods(shift)) {
      if (period.driveMs > LIMIT_MS) findings.push(createFinding(shift, period));
    }
  }

  const periods = listDrivingPeriods(shifts.at(-1));
  const { driveMs, since } = periods.at(-1);
  const restedMs = getCurrentRestMs(log);
  const restStart = log.now - restedMs;
  const periodBeforeRest = periods.findLast(({ start }) => start <= restStart);
  const requiredMs = periodBeforeRest?.firstPart?.end <= restStart ? SECOND_PART_MS : BREAK_MS;
  const restOption = {
    kind: 'break',
    label: 'Break',
    requiredMs,
    outstandingMs: requiredMs - restedMs,
    restores: [RULE, 'wt_break_6h'],
    benefit: 'Gives 4 h 30 min of driving until the next break',
  };
  return {
    findings,
    limits: [
      { rule: RULE, counts: 'drive', limitMs: LIMIT_MS, remainingMs: LIMIT_MS - driveMs, since },
    ],
    restOptions: [restOption],
  };
}
