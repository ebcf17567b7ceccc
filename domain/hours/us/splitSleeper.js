// 395.1(g)(1)(ii): 7 h in the sleeper berth and another rest of 2 h, together at least 10 h.
import { HOUR_MS } from '../../values/time.js';
import { getLength } from '../spans.js';
import { MIN_PAIRED_REST_MS, RESET_MS } from './shifts.js';
import { measureInterval } from './intervals.js';

export const MIN_SLEEPER_MS = 7 * HOUR_MS;

// These bounds keep the search linear. A longer pair, or one further back, leaves more than a
// whole window between two calculation points, so it helps no driving.
const MAX_PAIR_DISTANCE_MS = 24 * HOUR_MS;
const MAX_PREDECESSOR_COUNT = 12;

const isPair = (first, second) =>
  Math.max(first.sleeperMs, second.sleeperMs) >= MIN_SLEEPER_MS &&
  getLength(first) + getLength(second) >= RESET_MS;

/** Returns the shortest rest that pairs with `first`. */
export function getSecondPeriod(first) {
  const needsSleeper = first.sleeperMs < MIN_SLEEPER_MS;
  const minimumMs = needsSleeper ? MIN_SLEEPER_MS : MIN_PAIRED_REST_MS;
  return { needsSleeper, requiredMs: Math.max(minimumMs, RESET_MS - getLength(first)) };
}

/** A reset can close a pair. It can also open one if it holds the time in the sleeper berth. */
function listPairs({ openingReset, rests }, closingReset) {
  const periods = [
    openingReset?.sleeperMs >= MIN_SLEEPER_MS && openingReset,
    ...rests,
    closingReset,
  ].filter(Boolean);
  const pairs = [];
  let firstIndex = 0;
  for (const [index, second] of periods.entries()) {
    while (second.start - periods[firstIndex].end > MAX_PAIR_DISTANCE_MS) firstIndex += 1;
    for (const first of periods.slice(firstIndex, index)) {
      if (isPair(first, second)) pairs.push({ first, second });
    }
  }
  return pairs;
}

const getTimeLeft = ({ driving, window }) =>
  Math.min(driving.limitMs - driving.totalMs, window.limitMs - window.totalMs);

/** FMCSA's order: the fewest and least severe violations, and then the most time left. */
const compareIntervals = (first, second) =>
  first.violationCount - second.violationCount ||
  first.excessMs - second.excessMs ||
  getTimeLeft(second) - getTimeLeft(first) ||
  first.window.totalMs - second.window.totalMs;

const findBest = (intervals) =>
  intervals.reduce((best, interval) => (compareIntervals(interval, best) < 0 ? interval : best));

/** Returns the best interval that ends with `pair`, or with the shift, after one of `intervals`. */
function findBestInterval(context, intervals, pair) {
  const candidates = [];
  // No pair that ends by this calculation point can do better, as it was reached without violation.
  let legalPoint = -Infinity;
  let index = intervals.length - 1;
  for (; index >= 0 && candidates.length < MAX_PREDECESSOR_COUNT; index -= 1) {
    const previous = intervals[index];
    const { first, second } = previous.pair;
    if (second.end <= legalPoint) break;
    // A period pairs at most once in each direction.
    if (pair && second.start > pair.first.start) continue;
    candidates.push(measureInterval(context, previous, pair));
    if (previous.violationCount === 0) legalPoint = Math.max(legalPoint, first.end);
  }
  if (index < 0) candidates.push(measureInterval(context, undefined, pair));
  return findBest(candidates);
}

/** Returns the intervals of the best pairing for `context.shift`, oldest first. */
export function choosePairing(context, closingReset) {
  if (context.shift.rests.length === 0) return [measureInterval(context)];
  const innerIntervals = [];
  const finalIntervals = [];
  for (const pair of listPairs(context.shift, closingReset)) {
    const interval = findBestInterval(context, innerIntervals, pair);
    (pair.second === closingReset ? finalIntervals : innerIntervals).push(interval);
  }
  const intervals = [];
  let interval = findBest([findBestInterval(context, innerIntervals), ...finalIntervals]);
  for (; interval; interval = interval.previous) intervals.push(interval);
  return intervals.reverse();
}
