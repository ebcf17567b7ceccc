// 395.1(g)(1)(ii): 7 h in the sleeper berth and another rest of 2 h, together at least 10 h.
import { HOUR_MS } from '../../values/time.js';
import { getLength } from '../spans.js';
import { MIN_PAIRED_REST_MS, RESET_MS } from './shifts.js';
import { measureStretch } from './stretches.js';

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
const compareStretches = (first, second) =>
  first.violationCount - second.violationCount ||
  first.excessMs - second.excessMs ||
  getTimeLeft(second) - getTimeLeft(first) ||
  first.window.totalMs - second.window.totalMs;

const findBest = (stretches) =>
  stretches.reduce((best, stretch) => (compareStretches(stretch, best) < 0 ? stretch : best));

/** Returns the best stretch that ends with `pair`, or with the shift, after one of `stretches`. */
function findBestStretch(context, stretches, pair) {
  const candidates = [];
  // No pair that ends by this calculation point can do better, as it was reached without violation.
  let legalPoint = -Infinity;
  let index = stretches.length - 1;
  for (; index >= 0 && candidates.length < MAX_PREDECESSOR_COUNT; index -= 1) {
    const previous = stretches[index];
    const { first, second } = previous.pair;
    if (second.end <= legalPoint) break;
    // A period pairs at most once in each direction.
    if (pair && second.start > pair.first.start) continue;
    candidates.push(measureStretch(context, previous, pair));
    if (previous.violationCount === 0) legalPoint = Math.max(legalPoint, first.end);
  }
  if (index < 0) candidates.push(measureStretch(context, undefined, pair));
  return findBest(candidates);
}

/** Returns the stretches of the best pairing for `context.shift`, oldest first. */
export function choosePairing(context, closingReset) {
  if (context.shift.rests.length === 0) return [measureStretch(context)];
  const innerStretches = [];
  const finalStretches = [];
  for (const pair of listPairs(context.shift, closingReset)) {
    const stretch = findBestStretch(context, innerStretches, pair);
    (pair.second === closingReset ? finalStretches : innerStretches).push(stretch);
  }
  const stretches = [];
  let stretch = findBest([findBestStretch(context, innerStretches), ...finalStretches]);
  for (; stretch; stretch = stretch.previous) stretches.push(stretch);
  return stretches.reverse();
}
