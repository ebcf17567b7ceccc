// docs/rules/load-evaluation.md describes the method, and what it leaves unused.
import { differenceBy, minBy, once } from 'es-toolkit';
import { toInstant } from '../values/time.js';
import { planCandidate, searchCandidates } from './candidates.js';
import { createLoggedSchedule, trimSchedule } from './history.js';
import { completeRest } from './rests.js';
import { ceilToMinute, createSchedule, toStepEntry } from './schedule.js';
import { appendStatusUntil } from './tasks.js';

/** Adds the longest rest that any rule asks for. Some rules judge a shift or a week as it ends. */
const restFully = (schedule) => completeRest(schedule, 'weeklyRest', 2);

const omitInfringementsOf = (schedule, infringements) =>
  differenceBy(infringements, schedule.getHours().infringements, ({ id }) => id);

/** Returns the best candidate, with the `infringements` that the whole log then finds new. */
function* searchLegalCandidate(logged, trip, { freeTime, isDraft }) {
  const search = isDraft ? planCandidate : searchCandidates;
  const reachFreeTime = (schedule) => appendStatusUntil(schedule, trip.statusUntilFree, freeTime);
  const getFree = once(() => reachFreeTime(logged));
  const rested = restFully(logged);
  // The later departures are slower to plan, and serve only where old weeks still bind.
  const departureFactories = [
    () => reachFreeTime(trimSchedule(logged)),
    getFree,
    () => restFully(getFree()),
  ];
  const candidates = [];
  for (const createDeparture of departureFactories) {
    const candidate = yield* search(createDeparture(), trip);
    const judged = createSchedule(logged.history, restFully(candidate.schedule).steps);
    const infringements = omitInfringementsOf(logged, judged.getHours().infringements);
    candidates.push({ ...candidate, infringements });
    if (infringements.length === 0 || omitInfringementsOf(rested, infringements).length === 0)
      break;
  }
  return minBy(candidates, ({ infringements }) => infringements.length);
}

/**
 * Plans `trip` after `dutyLog`. `trip` has whole `deadheadMinutes`, `dockWaitMinutes`,
 * `loadingMinutes` and `loadedMinutes`, a `statusUntilFree`, and optional instants `freeAt` and
 * `pickupAt`. `infringements` in the result are those that the log has made unavoidable. The
 * generator yields often, so that a caller can spread the work over several frames. With `isDraft`,
 * the plan leaves at once and tries no variation.
 */
export function* searchTripPlan(dutyLog, trip, now, { isDraft } = {}) {
  const logged = createLoggedSchedule(dutyLog, now);
  const freeTime = Math.max(logged.now, ceilToMinute(Date.parse(trip.freeAt ?? now)));
  const { schedule, pickupTime, infringements } = yield* searchLegalCandidate(logged, trip, {
    freeTime,
    isDraft,
  });
  return {
    freeAt: toInstant(freeTime),
    pickupArrivalAt: toInstant(pickupTime),
    arrivalAt: toInstant(schedule.now),
    steps: schedule.steps.map(toStepEntry),
    infringements,
    isUnconfirmed: logged.getHours().remainingTimes.isUnconfirmed,
  };
}

/** Runs `searchTripPlan` to its end. */
export function planTrip(dutyLog, trip, now) {
  const search = searchTripPlan(dutyLog, trip, now);
  let result = search.next();
  while (!result.done) result = search.next();
  return result.value;
}

/** Returns the steps of `plan` from when the driver is free. */
export const listTripSteps = ({ steps, freeAt }) =>
  steps
    .filter(({ end }) => end > freeAt)
    .map((step) => (step.start < freeAt ? { ...step, start: freeAt } : step));
