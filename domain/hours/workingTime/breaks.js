// Directive 2002/15/EC, Article 5. Availability is neither work nor a break.
import { HOUR_MS, MINUTE_MS } from '../../values/time.js';
import { findBand, formatRested, formatWorked } from '../findings.js';
import { getCurrentRestMs } from '../remainingTimes.js';
import { findExcessStart } from '../spans.js';

const MAX_UNBROKEN_WORK_MS = 6 * HOUR_MS;
const MIN_BREAK_MS = 15 * MINUTE_MS;
const BREAK_TOTALS = [
  { workMs: 9 * HOUR_MS, requiredMs: 45 * MINUTE_MS, bandMinutes: { SI: 30, VSI: 20 } },
  { workMs: 6 * HOUR_MS, requiredMs: 30 * MINUTE_MS, bandMinutes: { SI: 20, VSI: 10 } },
];

const isBreak = ({ status, start, end }) => status === 'rest' && end - start >= MIN_BREAK_MS;

/** Splits `shift` at each break. */
function listWorkPeriods(shift) {
  let period = { start: shift.start, end: shift.start, since: shift.since, workMs: 0 };
  const periods = [period];
  for (const activity of shift.activities) {
    if (activity.status === 'drive' || activity.status === 'other') {
      period.workMs += activity.end - activity.start;
      period.end = activity.end;
    } else if (isBreak(activity)) {
      period = { start: activity.end, end: activity.end, since: activity.start, workMs: 0 };
      periods.push(period);
    }
  }
  return periods;
}

export function checkWorkBreaks(log, shifts) {
  const rule = 'wt_break_6h';
  const findings = [];
  for (const shift of shifts) {
    for (const { start, end, workMs } of listWorkPeriods(shift)) {
      if (workMs <= MAX_UNBROKEN_WORK_MS) continue;
      findings.push({
        rule,
        at: findExcessStart(shift.activities, 'work', start, MAX_UNBROKEN_WORK_MS),
        start,
        end,
        excessMs: workMs - MAX_UNBROKEN_WORK_MS,
        explanation: `You worked ${formatWorked(workMs)}, driving included, without a break of 15 min. The limit is 6 h.`,
      });
    }
  }
  const { workMs, since } = listWorkPeriods(shifts.at(-1)).at(-1);
  const limitMs = MAX_UNBROKEN_WORK_MS;
  const restOption = {
    kind: 'workBreak',
    label: 'Short break',
    requiredMs: MIN_BREAK_MS,
    outstandingMs: MIN_BREAK_MS - getCurrentRestMs(log),
    restores: [rule],
    benefit: 'Gives 6 h of work, but no more driving',
  };
  return {
    findings,
    limits: [{ rule, counts: 'work', limitMs, remainingMs: limitMs - workMs, since }],
    restOptions: [restOption],
  };
}

/** Counts the breaks that start before `until`. */
function findBreakShortfall(shift, until) {
  let breakMs = 0;
  for (const activity of shift.activities) {
    if (isBreak(activity) && activity.start < until) breakMs += activity.end - activity.start;
  }
  const missedTotals = BREAK_TOTALS.filter(
    ({ workMs, requiredMs }) => shift.workMs > workMs && breakMs < requiredMs,
  );
  if (missedTotals.length === 0) return undefined;
  const [{ workMs, requiredMs, bandMinutes }] = missedTotals;
  return {
    rule: 'wt_break_total',
    at: findExcessStart(shift.activities, 'work', shift.start, missedTotals.at(-1).workMs),
    start: shift.start,
    end: shift.end,
    excessMs: requiredMs - breakMs,
    officialBand: findBand(bandMinutes, (minutes) => breakMs <= minutes * MINUTE_MS),
    explanation: `You worked ${formatWorked(shift.workMs)} with ${formatRested(breakMs)} of breaks. Over ${formatRested(workMs)} of work needs ${formatRested(requiredMs)}, in parts of at least 15 min.`,
  };
}

/** Breaks may come at any time in a shift, so the current shift only owes them. */
export function checkBreakTotals(shifts) {
  const owedMs = findBreakShortfall(shifts.at(-1), Infinity)?.excessMs ?? 0;
  return {
    findings: shifts
      .slice(0, -1)
      .map((shift) => findBreakShortfall(shift, shift.end))
      .filter(Boolean),
    allowances: { breakOwedMinutes: Math.ceil(owedMs / MINUTE_MS) },
  };
}
