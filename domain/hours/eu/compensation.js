// Article 8(6b) and 8(7): what a reduced weekly rest lacks of 45 h is added, in one block, to a
// rest of at least 9 h, before the end of the third week after it. That shortfall is a
// reduction. A surplus period is one that no pair of weeks needs, and it has no reduction.
import { sortBy } from 'es-toolkit';
import { MINUTE_MS, toInstant } from '../../values/time.js';
import { UTC_CALENDAR } from '../calendar.js';
import { formatRested, formatWorked } from '../findings.js';
import { listOverlapping } from '../spans.js';
import {
  REDUCED_DAILY_REST_MS,
  REDUCED_WEEKLY_REST_MS,
  REGULAR_WEEKLY_REST_MS,
} from './restLengths.js';
import { countFailedPairs, satisfiesWeekPair } from './weekPairs.js';

export const COMPENSATION_RULE = 'eu_weekly_rest_compensation';
const DUE_WEEK_COUNT = 3;
// How many weeks on each side of a rest decide where it is counted.
const CONTEXT_WEEK_COUNT = 2;

function listNearbyPeriods({ periods, surplusPeriods }, period) {
  const { start } = UTC_CALENDAR.getWeek(period.firstWeek - CONTEXT_WEEK_COUNT);
  const { end } = UTC_CALENDAR.getWeek(period.lastWeek + CONTEXT_WEEK_COUNT);
  return listOverlapping(periods, start, end).filter((other) => !surplusPeriods.has(other));
}

/** True if more pairs of weeks fail when `replacements` stand in for `period`. */
function addsFailure(context, period, replacements) {
  const periods = listNearbyPeriods(context, period);
  const countFailures = (candidates) =>
    countFailedPairs(
      context.log,
      candidates,
      period.firstWeek - CONTEXT_WEEK_COUNT,
      period.lastWeek + CONTEXT_WEEK_COUNT,
    );
  const failureCount = countFailures(
    periods.flatMap((other) => (other === period ? replacements : other)),
  );
  return failureCount > 0 && failureCount > countFailures(periods);
}

/**
 * True if the weeks around `period` pass without it, with every rest counted where it starts, or
 * every rest where it ends. Mixing the two would make each weekend across Sunday a surplus.
 */
function isSurplus(context, period) {
  const others = listNearbyPeriods(context, period).filter((other) => other !== period);
  return ['firstWeek', 'lastWeek'].some((side) =>
    [period[side] - 1, period[side]].every((week) =>
      satisfiesWeekPair(others.filter((other) => other[side] === week || other[side] === week + 1)),
    ),
  );
}

const getDue = (weekIndex) => UTC_CALENDAR.getWeek(weekIndex + DUE_WEEK_COUNT).end;

/** `latestDue` is later than `due` for a rest that could be counted in the later of two weeks. */
const createReduction = (period) => ({
  period,
  due: getDue(period.firstWeek),
  latestDue: getDue(period.lastWeek),
  owedMs: REGULAR_WEEKLY_REST_MS - period.restMs,
  isConsecutive: false,
});

/** After reduced rests in two weeks in a row, abroad, both are due with the next weekly rest. */
function markConsecutiveReductions({ log, periods, surplusPeriods }, reductions) {
  for (const [index, second] of reductions.slice(1).entries()) {
    const first = reductions[index];
    const between = listOverlapping(periods, first.period.start, second.period.end);
    if (between.some((period) => period.isRegular)) continue;
    const next = listOverlapping(periods, second.period.end, second.due).find(
      (period) => !surplusPeriods.has(period) && !period.rest.isOngoing,
    );
    for (const reduction of [first, second]) {
      reduction.isConsecutive = true;
      if (!next || !log.getRulesAt(second.period.end).isInternational) continue;
      reduction.due = Math.min(reduction.due, next.rest.end);
      reduction.latestDue = Math.min(reduction.latestDue, next.rest.end);
    }
  }
}

function listReductions(context) {
  const { log, periods, surplusPeriods } = context;
  const reducedPeriods = periods.filter(
    ({ restMs, rest }) =>
      restMs < REGULAR_WEEKLY_REST_MS && !rest.isOngoing && log.getFamilyAt(rest.end) === 'eu',
  );
  for (const period of sortBy(reducedPeriods, [
    ({ rest }) => Number(!rest.isRegularWeekly),
    'restMs',
  ])) {
    // The time beyond 45 h is a second weekly rest only where a pair of weeks needs one.
    const isUnneeded =
      isSurplus(context, period) ||
      (period.rest.isRegularWeekly && !addsFailure(context, period, []));
    if (isUnneeded) surplusPeriods.add(period);
  }
  const reductions = reducedPeriods
    .filter((period) => !surplusPeriods.has(period))
    .map(createReduction);
  markConsecutiveReductions(context, reductions);
  return reductions;
}

const getAttachedMs = (context, rest) => context.attachedMsByRest.get(rest) ?? 0;

/** Returns how much of `rest` is not needed as a daily or weekly rest, or for an earlier reduction. */
function getSurplusMs(context, rest) {
  const periods = listOverlapping(context.periods, rest.start, rest.end).filter(
    (period) => !context.surplusPeriods.has(period),
  );
  const isCountedAsReduced = periods.some((period) => !period.isRegular);
  if (isCountedAsReduced && !(rest.isOngoing && rest.isRegularWeekly)) return 0;
  const neededMs = periods.length > 0 ? REGULAR_WEEKLY_REST_MS : REDUCED_DAILY_REST_MS;
  return rest.restMs - neededMs - getAttachedMs(context, rest);
}

/** A regular rest that no pair of weeks needs is a daily rest of 9 h, and the remainder surplus. */
function markSurplusRegularPeriod(context, start, end) {
  const period = listOverlapping(context.periods, start, end).find(
    (other) => other.isRegular && !context.surplusPeriods.has(other) && isSurplus(context, other),
  );
  if (period) context.surplusPeriods.add(period);
}

/** Attaches `owedMs` to the first later rest that is long enough. Returns false if there is none. */
function attachToRest(context, { period, due, owedMs }) {
  const latestStart = due - owedMs;
  const rests = listOverlapping(context.rests, period.end, latestStart + 1);
  const findLongEnoughRest = () => rests.find((rest) => getSurplusMs(context, rest) >= owedMs);

  if (!findLongEnoughRest()) markSurplusRegularPeriod(context, period.end, latestStart + 1);
  const rest = findLongEnoughRest();
  if (!rest) return false;
  context.attachedMsByRest.set(rest, getAttachedMs(context, rest) + owedMs);
  return true;
}

/** The time beyond 24 h of a later reduced rest can be compensation, which adds to its reduction. */
function findLaterReduction(reductions, { period, due, owedMs }) {
  const maxOwedMs = REGULAR_WEEKLY_REST_MS - REDUCED_WEEKLY_REST_MS;
  return reductions.find(
    (other) =>
      other.period.start >= period.end &&
      other.period.start + owedMs <= due &&
      other.owedMs + owedMs <= maxOwedMs,
  );
}

function moveToLaterReduction(reductions, reduction) {
  const laterReduction = findLaterReduction(reductions, reduction);
  if (laterReduction) laterReduction.owedMs += reduction.owedMs;
  return Boolean(laterReduction);
}

function compensateReduction(context, reductions, reduction) {
  if (attachToRest(context, reduction)) return true;
  const { period, latestDue } = reduction;
  const laterPeriod = { ...period, firstWeek: period.lastWeek };
  if (latestDue > reduction.due && !addsFailure(context, period, [laterPeriod])) {
    reduction.due = latestDue;
    if (attachToRest(context, reduction)) return true;
  }
  return reduction.due <= context.log.now && moveToLaterReduction(reductions, reduction);
}

const createFinding = ({ period, due, owedMs, isConsecutive }) => ({
  rule: COMPENSATION_RULE,
  at: due,
  start: period.start,
  end: due,
  excessMs: owedMs,
  officialBand: isConsecutive ? 'VSI' : null,
  explanation: `A weekly rest that counted as ${formatRested(REGULAR_WEEKLY_REST_MS - owedMs)} left ${formatWorked(owedMs)} to pay back. It had to be added in time, in one block, to a rest of at least 9 h.`,
});

/** Counts down to the last start of a rest that compensates in time, and after that to `due`. */
function createLimit({ now }, { period, due, owedMs }, isUnderWay) {
  const latestStart = due - owedMs;
  const deadline = isUnderWay || now <= latestStart ? latestStart : due - MINUTE_MS;
  return {
    rule: COMPENSATION_RULE,
    counts: 'elapsed',
    limitMs: deadline - period.end,
    remainingMs: deadline - now,
    since: now,
  };
}

/** `overdueMs` is the compensation past its due time that the ongoing rest can still provide. */
export function checkCompensation(log, rests, periods) {
  const context = { log, rests, periods, surplusPeriods: new Set(), attachedMsByRest: new Map() };
  const reductions = listReductions(context);
  const lastRest = rests.at(-1);
  const findings = [];
  const compensation = [];
  const limits = [];
  let overdueMs = 0;
  for (const reduction of reductions) {
    if (compensateReduction(context, reductions, reduction)) continue;
    const { due, owedMs } = reduction;
    const isUnderWay = lastRest.isOngoing && lastRest.start + owedMs <= due;
    if (due <= log.now && !isUnderWay) {
      findings.push(createFinding(reduction));
      continue;
    }
    compensation.push({ minutes: Math.ceil(owedMs / MINUTE_MS), dueAt: toInstant(due) });
    if (due <= log.now) overdueMs += owedMs;
    else if (!findLaterReduction(reductions, reduction)) {
      limits.push(createLimit(log, reduction, isUnderWay));
    }
  }
  if (overdueMs > 0) overdueMs += getAttachedMs(context, lastRest);
  return {
    findings,
    limits: sortBy(limits, ['remainingMs']).slice(0, 1),
    overdueMs,
    allowances: { compensation },
  };
}
