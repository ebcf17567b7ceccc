// Finds the rest that ends a shift.
import { maxBy } from 'es-toolkit';
import { HOUR_MS } from '../../values/time.js';
import { getLength } from '../spans.js';
import {
  REDUCED_DAILY_REST_MS,
  REDUCED_WEEKLY_REST_MS,
  REGULAR_DAILY_REST_MS,
  SPLIT_REST_FIRST_PART_MS,
  SPLIT_REST_SECOND_PART_MS,
} from './restLengths.js';
import { createRest, listFerryRests } from './rests.js';

// Commission Decision of 7 June 2011: where the daily rest is missed, 7 h still end the day.
const SHORT_REST_MS = 7 * HOUR_MS;

export const getRegularRestMs = (firstPart) =>
  firstPart ? SPLIT_REST_SECOND_PART_MS : REGULAR_DAILY_REST_MS;

/** Ranks what `rest` counts as. 0 is no daily rest. Article 9: a reduced one has no interruption. */
function rankRest(rest, firstPart) {
  if (rest.isRegularWeekly) return 4;
  if (rest.restMs >= REDUCED_WEEKLY_REST_MS) return 3;
  if (rest.insideMs >= getRegularRestMs(firstPart)) return 2;
  if (rest.interruptionCount > 0) return Number(rest.restMs >= REGULAR_DAILY_REST_MS);
  return Number(rest.restMs >= REDUCED_DAILY_REST_MS || rest.isOngoing);
}

const isDailyRestCandidate = (activity, { now, ferrySpans }) =>
  getLength(activity) >= SPLIT_REST_FIRST_PART_MS || activity.end === now || ferrySpans.length > 0;

/** Returns the first daily rest from `startIndex`, and the first rest of 7 h before it. */
function findDailyRest(context, startIndex) {
  const { activities } = context;
  let shortEnd;
  let firstPart;
  for (let index = startIndex; index < activities.length; index += 1) {
    const activity = activities[index];
    if (activity.status !== 'rest' || !isDailyRestCandidate(activity, context)) continue;

    const earlierPart = firstPart?.end <= activity.start ? firstPart : undefined;
    const plainRest = createRest([activity], context);
    const rests = [plainRest, ...listFerryRests(context, index, earlierPart)];
    const rest = maxBy(rests, (candidate) => rankRest(candidate, earlierPart));
    if (rankRest(rest, earlierPart) > 0) return { rest, firstPart: earlierPart, shortEnd };

    if (plainRest.restMs >= SHORT_REST_MS) shortEnd ??= { rest: plainRest, firstPart: earlierPart };
    const part = rests.find(({ restMs }) => restMs >= SPLIT_REST_FIRST_PART_MS);
    if (part && !(firstPart?.interruptionCount <= part.interruptionCount)) firstPart = part;
  }
  return { firstPart, shortEnd };
}

/** Returns `{ rest, firstPart }`. `rest` is absent while the shift goes on. */
export function findShiftEnd(context, startIndex) {
  const { rest, firstPart, shortEnd } = findDailyRest(context, startIndex);
  const insideMs = rest ? rest.insideMs : context.windowEnd - context.now;
  return shortEnd && insideMs < REDUCED_DAILY_REST_MS ? shortEnd : { rest, firstPart };
}
