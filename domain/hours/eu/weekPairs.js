// Article 8(6): any two weeks in a row hold a regular weekly rest and one more weekly rest.
import { minBy } from 'es-toolkit';
import { UTC_CALENDAR } from '../calendar.js';
import { formatRested, getShortfallBand } from '../findings.js';
import { getLength, listOverlapping } from '../spans.js';
import { listRestCredits } from './restCredits.js';
import { REDUCED_WEEKLY_REST_MS, REGULAR_WEEKLY_REST_MS } from './restLengths.js';

const REGULAR_BANDS = { SI: 42, VSI: 36 };
const REDUCED_BANDS = { SI: 22, VSI: 20 };

const isRegular = (credit) => credit.isRegular;

export const satisfiesWeekPair = (credits) => credits.length >= 2 && credits.some(isRegular);

// An assignment is `{ weekIndex, counted, carried, previous, isFailure, failureCount }`: the
// credits counted in one week, those left for the next, and the assignment of the week before.
const listCounted = (assignment, weekCount) =>
  assignment && weekCount > 0
    ? assignment.counted.concat(listCounted(assignment.previous, weekCount - 1))
    : [];

/** Abroad, both may be reduced, if any four weeks in a row hold four rests, two of them regular. */
function satisfiesInternationalRule(counted, previous) {
  if (counted.length + previous.counted.length < 2) return false;
  if (!previous.previous?.previous) return true;
  const credits = counted.concat(listCounted(previous, 3));
  return credits.length >= 4 && credits.filter(isRegular).length >= 2;
}

function extendAssignment(previous, { weekIndex, kept, carried, isJudged, isInternational }) {
  const counted = previous ? previous.carried.concat(kept) : kept;
  const isSatisfied = () =>
    isInternational
      ? satisfiesInternationalRule(counted, previous)
      : satisfiesWeekPair(counted.concat(previous.counted));
  const isFailure = Boolean(previous) && isJudged && !isSatisfied();
  const failureCount = (previous?.failureCount ?? 0) + Number(isFailure);
  return { weekIndex, counted, carried, previous, isFailure, failureCount };
}

const listSubsets = (items) =>
  items.reduce((subsets, item) => subsets.concat(subsets.map((subset) => [...subset, item])), [[]]);

const getFailureCount = (assignment) => assignment.failureCount;

/** Returns the best assignment of `credits` to the completed weeks between the two indexes. */
function assignCredits(log, credits, fromWeek = -Infinity, toWeek = Infinity) {
  const firstWeek = Math.max(fromWeek, UTC_CALENDAR.getWeekIndex(log.start));
  const lastWeek = Math.min(toWeek, UTC_CALENDAR.getWeekIndex(log.now) - 1);
  let assignments = [undefined];
  for (let weekIndex = firstWeek; weekIndex <= lastWeek; weekIndex += 1) {
    const { start, end } = UTC_CALENDAR.getWeek(weekIndex);
    const available = listOverlapping(credits, start, end).filter(
      (credit) => credit.firstWeek === weekIndex || weekIndex === firstWeek,
    );
    const isJudged = log.getFamilyAt(start - 1) === 'eu';
    const { isInternational } = log.getRulesAt(end - 1);
    const earlierAssignments = assignments;
    assignments = listSubsets(available.filter((credit) => credit.lastWeek > weekIndex)).map(
      (carried) => {
        const kept = available.filter((credit) => !carried.includes(credit));
        const week = { weekIndex, kept, carried, isJudged, isInternational };
        return minBy(
          earlierAssignments.map((previous) => extendAssignment(previous, week)),
          getFailureCount,
        );
      },
    );
  }
  return lastWeek < firstWeek ? undefined : minBy(assignments, getFailureCount);
}

export const countFailedPairs = (log, credits, fromWeek, toWeek) =>
  assignCredits(log, credits, fromWeek, toWeek)?.failureCount ?? 0;

function describeShortfall(log, assignment, start, end) {
  const credits = listCounted(assignment, 2);
  const otherRestLengths = listOverlapping(log.activities, start, end)
    .filter(
      (activity) => activity.status === 'rest' && getLength(activity) < REDUCED_WEEKLY_REST_MS,
    )
    .map(getLength);
  if (credits.length < 2 && credits.some(isRegular)) {
    const restMs = Math.max(0, ...otherRestLengths);
    return {
      excessMs: REDUCED_WEEKLY_REST_MS - restMs,
      officialBand: getShortfallBand(restMs, REDUCED_BANDS),
      explanation: `Any two weeks in a row need two weekly rests. Only one counts for these two; the next longest rest was ${formatRested(restMs)}, not 24 h.`,
    };
  }
  const spansFourWeeks = credits.some(isRegular);
  const reducedCredits = listCounted(assignment, spansFourWeeks ? 4 : 2).filter(
    (credit) => !credit.isRegular,
  );
  const restMs = Math.max(0, ...otherRestLengths, ...reducedCredits.map((credit) => credit.restMs));
  const requirement = spansFourWeeks
    ? 'Any four weeks in a row need two weekly rests of 45 h.'
    : 'Any two weeks in a row need a weekly rest of 45 h.';
  return {
    excessMs: Math.max(0, REGULAR_WEEKLY_REST_MS - restMs),
    officialBand: getShortfallBand(restMs, REGULAR_BANDS),
    explanation: `${requirement} The nearest you came was ${formatRested(restMs)}.`,
  };
}

/** A rest that is under way can still become two weekly rests, so it is judged as such. */
function includeOngoingRest(credits, ongoingRest) {
  const restMs = REGULAR_WEEKLY_REST_MS + REDUCED_WEEKLY_REST_MS;
  if (!ongoingRest || ongoingRest.restMs >= restMs) return credits;
  const { start } = ongoingRest;
  return [
    ...credits.filter((credit) => credit.rest !== ongoingRest),
    ...listRestCredits({ start, end: start + restMs, restMs, isRegularWeekly: true }),
  ];
}

export function listWeekPairFindings(log, credits, ongoingRest) {
  const findings = [];
  let assignment = assignCredits(log, includeOngoingRest(credits, ongoingRest));
  for (; assignment?.failureCount > 0; assignment = assignment.previous) {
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
