// A shift is the time between two daily or weekly rests.
import { HOUR_MS } from '../../values/time.js';
import { getLength, hasOverlap, listOverlapping, sumActivities } from '../spans.js';
import {
  BREAK_MS,
  REDUCED_DAILY_REST_MS,
  REDUCED_WEEKLY_REST_MS,
  SPLIT_REST_SECOND_PART_MS,
} from './restLengths.js';
import { findShiftEnd, getRegularRestMs } from './shiftEnd.js';

// Article 8(2) and 8(5): the daily rest lies within this time from the start of the shift.
const WINDOW_MS = 24 * HOUR_MS;
const MULTI_MANNING_WINDOW_MS = 30 * HOUR_MS;
// Article 8(4): between two weekly rests.
const MAX_REDUCED_REST_COUNT = 3;

/** Article 7: 45 min beside the other driver are a break. Returns them as rest. */
function convertCrewBreaks(activities) {
  const runs = [];
  const isIdle = ({ status }) => status === 'available' || status === 'rest';
  for (const activity of activities) {
    if (runs.length > 0 && isIdle(activity) && isIdle(runs.at(-1)[0])) runs.at(-1).push(activity);
    else runs.push([activity]);
  }
  return runs.flatMap((run) => {
    const span = { status: 'rest', start: run[0].start, end: run.at(-1).end };
    return isIdle(run[0]) && getLength(span) >= BREAK_MS ? [span] : run;
  });
}

/** Driving on and off a ferry, inside a rest, counts for the week and not for the day. */
const omitInterruptions = (activities, rest) =>
  activities.filter(
    ({ status, start }) => status === 'rest' || start < rest.start || start >= rest.end,
  );

function createShift(log, ferrySpans, startIndex, since) {
  const { activities, now } = log;
  const start = activities[startIndex]?.start ?? now;
  const isOnDuty = activities.at(-1)?.status !== 'rest';
  const findEnd = (windowMs) =>
    findShiftEnd(
      { activities, ferrySpans, now, isOnDuty, windowEnd: start + windowMs },
      startIndex,
    );
  const singleDriverEnd = findEnd(WINDOW_MS);
  const isMultiManned = hasOverlap(log.multiMannedSpans, start, singleDriverEnd.rest?.start ?? now);
  const windowMs = isMultiManned ? MULTI_MANNING_WINDOW_MS : WINDOW_MS;
  const { rest, firstPart } = isMultiManned ? findEnd(windowMs) : singleDriverEnd;
  const end = rest?.start ?? now;

  // A rest that is under way can still turn out to be only a break, so it is included.
  let ownActivities = listOverlapping(activities, start, rest?.isOngoing ? now : end);
  if (firstPart?.interruptionCount > 0) ownActivities = omitInterruptions(ownActivities, firstPart);
  if (isMultiManned) ownActivities = convertCrewBreaks(ownActivities);
  const { driveMs, workMs } = sumActivities(ownActivities, start, end);
  return {
    start,
    end,
    since,
    windowEnd: start + windowMs,
    activities: ownActivities,
    driveMs,
    workMs,
    rest,
    firstPart,
    reducedRestsLeft: 0,
    requiredRestMs: 0,
  };
}

/** True if the rest after `nextShift` is the second part of a split rest in the window of `shift`. */
function completesSplitRest(shift, nextShift) {
  const rest = nextShift?.rest;
  if (!rest || rest.interruptionCount > 0) return false;
  return Math.min(rest.end, shift.windowEnd) - rest.start >= SPLIT_REST_SECOND_PART_MS;
}

function countReducedRestsLeftAfter(shift, nextShift) {
  const { rest, firstPart, reducedRestsLeft } = shift;
  if (rest.restMs >= REDUCED_WEEKLY_REST_MS) return MAX_REDUCED_REST_COUNT;
  const isRegular =
    Math.min(rest.insideMs, rest.restMs) >= getRegularRestMs(firstPart) ||
    completesSplitRest(shift, nextShift);
  return isRegular ? reducedRestsLeft : Math.max(0, reducedRestsLeft - 1);
}

function countOpeningReducedRestsLeft({ activities: [first], opening }) {
  const startsWithWeeklyRest =
    first?.status === 'rest' && getLength(first) >= REDUCED_WEEKLY_REST_MS;
  return MAX_REDUCED_REST_COUNT - (startsWithWeeklyRest ? 0 : opening.reducedRestCount);
}

/**
 * Returns at least one shift. The last is the one that driving now would belong to, so it is empty
 * once the current rest is long enough. `since` is the start of the rest before a shift.
 */
export function listShifts(log) {
  const { activities } = log;
  const ferrySpans = log.listQualifiedSpans('ferry');
  const shifts = [];
  let index = activities[0]?.status === 'rest' ? 1 : 0;
  for (;;) {
    const previous = shifts.at(-1);
    const shift = createShift(log, ferrySpans, index, previous?.rest.start ?? log.start);
    shift.reducedRestsLeft = previous
      ? countReducedRestsLeftAfter(previous, shift)
      : countOpeningReducedRestsLeft(log);
    const { rest } = shift;
    const mayReduce = shift.reducedRestsLeft > 0 && !rest?.interruptionCount;
    shift.requiredRestMs = mayReduce ? REDUCED_DAILY_REST_MS : getRegularRestMs(shift.firstPart);
    shifts.push(shift);

    if (!rest || (rest.isOngoing && rest.restMs < shift.requiredRestMs)) return shifts;
    while (activities[index]?.start < rest.end) index += 1;
  }
}
