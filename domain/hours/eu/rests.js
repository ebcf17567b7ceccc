// A rest is one run of rest, or up to three around a ferry or train crossing.
import { sumBy } from 'es-toolkit';
import { HOUR_MS } from '../../values/time.js';
import { getLength, getOverlap, listOverlapping } from '../spans.js';
import { REGULAR_WEEKLY_REST_MS } from './restLengths.js';

// Article 9(1).
const MAX_INTERRUPTION_COUNT = 2;
const MAX_INTERRUPTION_MS = HOUR_MS;
const WEEKLY_REST_CROSSING_MS = 8 * HOUR_MS;

/** `insideMs` is the rest before `windowEnd`. A rest that is under way may last until then. */
export function createRest(parts, { now, windowEnd, isOnDuty }, ferryMs = 0) {
  const { end } = parts.at(-1);
  const restMs = sumBy(parts, getLength);
  const isOngoing = end === now && !isOnDuty;
  const possibleMs = isOngoing ? Math.max(0, windowEnd - now) : 0;
  const mayBeRegularWeekly = parts.length === 1 || ferryMs >= WEEKLY_REST_CROSSING_MS;
  return {
    start: parts[0].start,
    end,
    restMs,
    insideMs: possibleMs + sumBy(parts, (part) => getOverlap(part, part.start, windowEnd)),
    interruptionCount: parts.length - 1,
    isOngoing,
    isRegularWeekly: mayBeRegularWeekly && restMs >= REGULAR_WEEKLY_REST_MS,
  };
}

const getInterruptionMs = (rest) => (rest ? getLength(rest) - rest.restMs : 0);

/**
 * Returns the interrupted rests that begin with the rest `activities[index]`, shortest first. The
 * two parts of a split rest share one allowance, so `firstPart` uses some of it.
 */
export function listFerryRests(context, index, firstPart) {
  const { activities, ferrySpans } = context;
  if (ferrySpans.length === 0) return [];
  const maxPartCount = 1 + MAX_INTERRUPTION_COUNT - (firstPart?.interruptionCount ?? 0);
  const parts = [activities[index]];
  const rests = [];
  let interruptionMs = getInterruptionMs(firstPart);

  for (let next = index + 1; next < activities.length && parts.length < maxPartCount; next += 1) {
    const activity = activities[next];
    if (activity.status !== 'rest') {
      interruptionMs += getLength(activity);
      if (interruptionMs > MAX_INTERRUPTION_MS) break;
      continue;
    }
    parts.push(activity);
    const ferryMs = sumBy(listOverlapping(ferrySpans, parts[0].start, activity.end), getLength);
    if (ferryMs > 0) rests.push(createRest(parts, context, ferryMs));
  }
  return rests;
}
