// An interval is the part of a shift that is judged from one calculation point: the start of the
// shift, or the end of the first period of the latest completed sleeper pair.
import { HOUR_MS } from '../../values/time.js';
import { hasOverlap, listOverlapping } from '../spans.js';

// 395.3(a)(2) and (a)(3)(i).
export const STANDARD_WINDOW_MS = 14 * HOUR_MS;
export const STANDARD_DRIVING_MS = 11 * HOUR_MS;
// 395.1(b)(1).
const ADVERSE_EXTENSION_MS = 2 * HOUR_MS;

/** Notes that the counter stood at `totalMs` when the drive `activity` ended. */
function recordViolation(interval, counter, activity) {
  const excessMs = counter.totalMs - counter.limitMs;
  if (excessMs <= 0) return;
  const at = counter.violation?.at ?? Math.max(activity.start, activity.end - excessMs);
  counter.violation = { at, end: activity.end, excessMs };
  interval.violationCount += 1;
  interval.excessMs += excessMs;
}

/**
 * Measures from the pair that ended the `previous` interval until the second period of `pair`, or
 * until the shift ends. `violationCount` and `excessMs` include those of the earlier intervals.
 */
export function measureInterval({ shift, adverseSpans }, previous, pair) {
  const completedPair = previous?.pair;
  const point = completedPair?.first.end ?? shift.start;
  const checkStart = completedPair?.second.end ?? shift.start;
  const end = pair?.second.start ?? shift.end;
  const extensionMs = hasOverlap(adverseSpans, point, end) ? ADVERSE_EXTENSION_MS : 0;
  const windowMs = Math.max(STANDARD_WINDOW_MS + extensionMs, shift.shortHaul?.windowMs ?? 0);
  const driving = { limitMs: STANDARD_DRIVING_MS + extensionMs, totalMs: 0, violation: undefined };
  const window = { limitMs: windowMs, totalMs: 0, violation: undefined };
  const violationCount = previous?.violationCount ?? 0;
  const excessMs = previous?.excessMs ?? 0;
  const interval = { previous, pair, point, driving, window, violationCount, excessMs };

  for (const activity of listOverlapping(shift.activities, point, end)) {
    const { start, status } = activity;
    if (start === completedPair?.second.start || start === pair?.first.start) continue;
    window.totalMs += activity.end - start;
    if (status !== 'drive') continue;
    driving.totalMs += activity.end - start;
    if (start < checkStart) continue;
    recordViolation(interval, driving, activity);
    recordViolation(interval, window, activity);
  }
  return interval;
}
