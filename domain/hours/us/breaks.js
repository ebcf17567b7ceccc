// 395.3(a)(3)(ii): after 8 h of driving, 30 min in a row without driving, in any mix of statuses.
import { HOUR_MS, MINUTE_MS } from '../../values/time.js';
import { formatWorked } from '../findings.js';
import { findExcessStart } from '../spans.js';

const RULE = 'us_break_30m';
const LIMIT_MS = 8 * HOUR_MS;
const BREAK_MS = 30 * MINUTE_MS;

/** Splits the driving of `shift` at each break. */
function listDrivingPeriods(shift) {
  const periods = [];
  let period;
  for (const { status, start, end } of shift.activities) {
    if (status !== 'drive') continue;
    if (!period || start - period.end >= BREAK_MS) {
      period = { start, end, since: period?.end ?? shift.since, driveMs: 0 };
      periods.push(period);
    }
    period.driveMs += end - start;
    period.end = end;
  }
  return periods;
}

const createFinding = (shift, { start, end, driveMs }) => ({
  rule: RULE,
  at: findExcessStart(shift.activities, 'drive', start, LIMIT_MS),
  start,
  end,
  excessMs: driveMs - LIMIT_MS,
  explanation: `You drove ${formatWorked(driveMs)} without stopping for 30 min in a row. The limit is 8 h.`,
});

export function checkBreaks(log, shifts) {
  const findings = [];
  for (const shift of shifts) {
    if (shift.shortHaul?.waivesBreak) continue;
    for (const period of listDrivingPeriods(shift)) {
      if (period.driveMs > LIMIT_MS) findings.push(createFinding(shift, period));
    }
  }
  const shift = shifts.at(-1);
  if (shift.shortHaul?.waivesBreak) return { findings };

  const period = listDrivingPeriods(shift).at(-1);
  const stoppedAt = period?.end ?? shift.since;
  const outstandingMs = period ? BREAK_MS - (log.now - stoppedAt) : 0;
  const { driveMs, since } = outstandingMs > 0 ? period : { driveMs: 0, since: stoppedAt };
  const restOption = {
    kind: 'break',
    label: 'Break',
    requiredMs: BREAK_MS,
    outstandingMs,
    restores: [RULE],
    benefit: 'Gives 8 h of driving until the next break',
  };
  return {
    findings,
    limits: [
      { rule: RULE, counts: 'drive', limitMs: LIMIT_MS, remainingMs: LIMIT_MS - driveMs, since },
    ],
    restOptions: [restOption],
  };
}
