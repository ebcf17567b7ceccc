// A shift is the time between two resets.
import { HOUR_MS } from '../../values/time.js';
import { getLength, listOverlapping } from '../spans.js';
import { applyShortHaul } from './shortHaul.js';

// 395.3(a)(1): any mix of off duty and sleeper berth.
export const RESET_MS = 10 * HOUR_MS;
// 395.1(g)(1)(ii): no shorter rest is part of a sleeper pair.
export const MIN_PAIRED_REST_MS = 2 * HOUR_MS;

/** `sleeperMs` is the longest unbroken time in the sleeper berth. */
function createRest({ start, end }, sleeperSpans) {
  let sleeperMs = 0;
  for (const span of listOverlapping(sleeperSpans, start, end)) {
    sleeperMs = Math.max(sleeperMs, getLength(span));
  }
  return { start, end, sleeperMs };
}

const createShift = (log, openingReset, start = openingReset.end) => ({
  start,
  end: log.now,
  since: openingReset?.start ?? log.start,
  activities: [],
  rests: [],
  openingReset,
  closingReset: undefined,
  shortHaul: undefined,
});

/** Returns at least one shift. The last is open, and is empty during a completed reset. */
export function listShifts(log) {
  const sleeperSpans = log.listQualifiedSpans('sleeper');
  const [first] = log.activities;
  // A log is taken to start after a reset, of which its first rest is the end.
  const leadingRest = first?.status === 'rest' ? createRest(first, sleeperSpans) : undefined;
  let shift = createShift(log, leadingRest, leadingRest?.end ?? log.start);
  const shifts = [shift];
  for (const activity of leadingRest ? log.activities.slice(1) : log.activities) {
    const restMs = activity.status === 'rest' ? activity.end - activity.start : 0;
    if (restMs >= RESET_MS) {
      shift.end = activity.start;
      shift.closingReset = createRest(activity, sleeperSpans);
      shift = createShift(log, shift.closingReset);
      shifts.push(shift);
      continue;
    }
    shift.activities.push(activity);
    if (restMs >= MIN_PAIRED_REST_MS) shift.rests.push(createRest(activity, sleeperSpans));
  }
  applyShortHaul(log, shifts);
  return shifts;
}
