// Article 8(6): any two weeks in a row hold a regular weekly rest and one more weekly rest.
import { minBy } from 'es-toolkit';
import { MINUTE_MS } from '../../values/time.js';
import { UTC_CALENDAR } from '../calendar.js';
import { formatRested, getShortfallBand } from '../findings.js';
import { getLength, listOverlapping } from '../spans.js';
import { listRestPeriods } from './restPeriods.js';
import { REDUCED_WEEKLY_REST_MS, REGULAR_WEEKLY_REST_MS } from './restLengths.js';

const REGULAR_BANDS = { SI: 42, VSI: 36 };
const REDUCED_BANDS = { SI: 22, VSI: 20 };
const DOUBLE_REST_MS = REGULAR_WEEKLY_REST_MS + REDUCED_WEEKLY_REST_MS;
const REST_LENGTHS_MS = [REDUCED_WEEKLY_REST_MS, REGULAR_WEEKLY_REST_MS, DOUBLE_REST_MS];

const isRegular = (period) => period.isRegular;

export const satisfiesWeekPair = (periods) => periods.length >= 2 && periods.some(isRegular);

// An assignment is `{ weekIndex, counted, carried, previous, isFailure, failureCount }`: the
// periods counted in one week, those left for the next, and the assignment of the week before.
const listCounted = (assignment, weekCount) =>
  assignment && weekCount > 0
    ? assignment.counted.concat(listCounted(assignment.previous, weekCount - 1))
    : [];

/** Abroad, both may be reduced, if any four weeks in a row hold four rests, two of them regular. */
function satisfiesInternationalRule(counted, previous) {
  if (counted.length + previous.counted.length < 2) return false;
  if (!previous.previous?.previous) return true;
  const periods = counted.concat(listCounted(previous, 3));
  return periods.length >= 4 && periods.filter(isRegular).length >= 2;
}

function extendAssignment(previous, { weekIndex, kept, carried, isInScope, isInternational }) {
  const counted = previous ? previous.carried.concat(kept) : kept;
  const isSatisfied = () =>
    isInternational
      ? satisfiesInternationalRule(counted, previous)
      : satisfiesWeekPair(counted.concat(previous.counted));
  const isFailure = Boolean(previous) && isInScope && !isSatisfied();
  const failureCount = (previous?.failureCount ?? 0) + Number(isFailure);
  return { weekIndex, counted, carried, previous, isFailure, failureCount };
}

const listSubsets = (items) =>
  items.reduce((subsets, item) => subsets.concat(subsets.map((subset) => [...subset, item])), [[]]);

const getFailureCount = (assignment) => assignment?.failureCount ?? 0;

/**
 * Extends `firstAssignments` over the weeks between the two indexes. Returns the best assignment
 * for each choice of the periods that are carried out of the last week.
 */
function assignPeriods(log, periods, { fromWeek, toWeek }, firstAssignments = [undefined]) {
  const firstWeek = Math.max(fromWeek, UTC_CALENDAR.getWeekIndex(log.start));
  let assignments = firstAssignments;
  for (let weekIndex = firstWeek; weekIndex <= toWeek; weekIndex += 1) {
    const { start, end } = UTC_CALENDAR.getWeek(weekIndex);
    const earlierAssignments = assignments;
    const isFirstWeek = earlierAssignments[0] === undefined;
    const available = listOverlapping(periods, start, end).filter(
      (period) => period.firstWeek === weekIndex || isFirstWeek,
    );
    const isInScope = log.getFamilyAt(start - 1) === 'eu';
    const { isInternational } = log.getRulesAt(end - 1);
    assignments = listSubsets(available.filter((period) => period.lastWeek > weekIndex)).map(
      (carried) => {
        const kept = available.filter((period) => !carried.includes(period));
        const week = { weekIndex, kept, carried, isInScope, isInternational };
        return minBy(
          earlierAssignments.map((previous) => extendAssignment(previous, week)),
          getFailureCount,
        );
      },
    );
  }
  return assignments;
}

/** Counts the failed pairs among the completed weeks between the two indexes. */
export function countFailedPairs(log, periods, fromWeek, toWeek) {
  const weeks = { fromWeek, toWeek: Math.min(toWeek, UTC_CALENDAR.getWeekIndex(log.now) - 1) };
  return Math.min(...assignPeriods(log, periods, weeks).map(getFailureCount));
}

function describeShortfall(log, assignment, start, end) {
  const periods = listCounted(assignment, 2);
  const otherRestLengths = listOverlapping(log.activities, start, end)
    .filter(
      (activity) => activity.status === 'rest' && getLength(activity) < REDUCED_WEEKLY_REST_MS,
    )
    .map(getLength);
  if (periods.length < 2 && periods.some(isRegular)) {
    const restMs = Math.max(0, ...otherRestLengths);
    return {
      excessMs: REDUCED_WEEKLY_REST_MS - restMs,
      officialBand: getShortfallBand(restMs, REDUCED_BANDS),
      explanation: `Any two weeks in a row need two weekly rests. Only one counts for these two; the next longest rest was ${formatRested(restMs)}, not 24 h.`,
    };
  }
  const spansFourWeeks = periods.some(isRegular);
  const reducedPeriods = listCounted(assignment, spansFourWeeks ? 4 : 2).filter(
    (period) => !period.isRegular,
  );
  const restMs = Math.max(0, ...otherRestLengths, ...reducedPeriods.map((period) => period.restMs));
  const requirement = spansFourWeeks
    ? 'Any four weeks in a row need two weekly rests of 45 h.'
    : 'Any two weeks in a row need a weekly rest of 45 h.';
  return {
    excessMs: Math.max(0, REGULAR_WEEKLY_REST_MS - restMs),
    officialBand: getShortfallBand(restMs, REGULAR_BANDS),
    explanation: `${requirement} The nearest you came was ${formatRested(restMs)}.`,
  };
}

function listFindings(log, lastAssignment) {
  const findings = [];
  for (let assignment = lastAssignment; assignment; assignment = assignment.previous) {
    if (!assignment.isFailure) continue;
    const { start } = UTC_CALENDAR.getWeek(assignment.weekIndex - 1);
    const { end } = UTC_CALENDAR.getWeek(assignment.weekIndex);
    findings.push({
      rule: 'eu_weekly_rest',
      at: end,
      start,
      end,
      ...describeShortfall(log, assignment, start, end),
    });
  }
  return findings;
}

/** Returns `periods` as they would be if `ongoingRest`, or else a rest from now, lasted `restMs`. */
function includeFutureRest(log, periods, ongoingRest, restMs) {
  if (ongoingRest?.restMs >= restMs) return periods;
  const start = ongoingRest?.start ?? log.now;
  return [
    ...periods.filter((period) => period.rest !== ongoingRest),
    ...listRestPeriods({
      start,
      end: start + restMs,
      restMs,
      isRegularWeekly: restMs >= REGULAR_WEEKLY_REST_MS,
    }),
  ];
}

/**
 * Checks the completed weeks, in which `ongoingRest` can still become two weekly rests. To avoid
 * another finding, a rest of `requiredMs` must be under way at `deadline`, which can be Infinity.
 */
export function checkWeekPairs(log, periods, ongoingRest) {
  const week = UTC_CALENDAR.getWeek(UTC_CALENDAR.getWeekIndex(log.now));
  const previousWeek = week.index - 1;
  const olderAssignments = assignPeriods(log, periods, {
    fromWeek: -Infinity,
    toWeek: previousWeek - 1,
  });
  const assignUntil = (toWeek, candidates) =>
    minBy(
      assignPeriods(log, candidates, { fromWeek: previousWeek, toWeek }, olderAssignments),
      getFailureCount,
    );
  const countFailures = (toWeek, candidates) => getFailureCount(assignUntil(toWeek, candidates));
  const includeRest = (restMs) => includeFutureRest(log, periods, ongoingRest, restMs);

  const bestCase = includeRest(DOUBLE_REST_MS);
  const findings = listFindings(log, assignUntil(previousWeek, bestCase));
  // A rest that began last week leaves time for another rest in this one.
  const restWeek = ongoingRest?.start < week.start ? previousWeek : week.index;
  const minFailureCount = countFailures(restWeek, bestCase);
  const requiredMs = REST_LENGTHS_MS.find(
    (restMs) => countFailures(restWeek, includeRest(restMs)) <= minFailureCount,
  );
  let deadline = Infinity;
  if (countFailures(previousWeek, periods) > findings.length) deadline = log.now;
  else if (countFailures(week.index, periods) > findings.length) deadline = week.end - MINUTE_MS;
  return { findings, requiredMs, deadline };
}
