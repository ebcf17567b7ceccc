// docs/rules/load-evaluation.md describes the method, and what it leaves unused.
import { differenceBy, minBy, once, sortBy, uniqBy } from 'es-toolkit';
import { toInstant } from '../values/time.js';
import { createLoggedSchedule, trimSchedule } from './history.js';
import { completeRest } from './rests.js';
import { appendStep, ceilToMinute, createSchedule, toStepEntry } from './schedule.js';
import { appendStatusUntil, appendTasks, completeWeeklyRest } from './tasks.js';

const WAIT_STEP = { kind: 'wait', status: 'rest' };
const DAILY_REST_KINDS = ['dailyRest', 'reducedDailyRest', 'sleeperPair'];

/** Returns a candidate: `{ departure, schedule, pickupTime, earlyMs }`. */
function planFromDeparture(departure, trip, policy) {
  const deadhead = { kind: 'deadhead', status: 'drive', minutes: trip.deadheadMinutes };
  const atPickup = appendTasks(departure, [deadhead], policy);
  const appointment = trip.pickupAt ? ceilToMinute(Date.parse(trip.pickupAt)) : atPickup.now;
  const checkedIn = appendStep(atPickup, WAIT_STEP, appointment);
  const tasks = [
    { kind: 'dockWait', status: 'available', minutes: trip.dockWaitMinutes },
    { kind: 'loading', status: 'other', minutes: trip.loadingMinutes },
    { kind: 'loaded', status: 'drive', minutes: trip.loadedMinutes },
  ];
  return {
    departure,
    schedule: appendTasks(checkedIn, tasks, policy),
    pickupTime: atPickup.now,
    earlyMs: appointment - atPickup.now,
  };
}

/** Plans the trip at once, and then each variation that could save one of that plan's rests. */
function listCandidates(free, trip) {
  const planFrom = (departure) => planFromDeparture(departure, trip, { advancesWeeklyRest: true });
  const direct = planFrom(free);
  const restKinds = direct.schedule.steps
    .filter(({ end, restKind }) => end > free.now && restKind)
    .map(({ restKind }) => restKind);
  const hasLongRest = restKinds.some((kind) => kind !== 'break');
  const hasWeeklyRest = restKinds.includes('weeklyRest') || restKinds.includes('reducedWeeklyRest');
  const laterDepartures = [
    appendStep(free, WAIT_STEP, free.now + direct.earlyMs),
    ...(hasLongRest ? DAILY_REST_KINDS.map((kind) => completeRest(free, kind)) : []),
    hasWeeklyRest && completeWeeklyRest(free),
  ].filter((departure) => departure && departure !== free);
  return [
    direct,
    ...uniqBy(laterDepartures, ({ now }) => now).map(planFrom),
    ...(hasWeeklyRest ? [planFromDeparture(free, trip, { advancesWeeklyRest: false })] : []),
  ];
}

/** Keeping the pickup appointment comes before an earlier arrival. */
function findBestCandidate(free, trip) {
  return sortBy(listCandidates(free, trip), [
    ({ earlyMs }) => Math.max(0, -earlyMs),
    ({ schedule }) => schedule.now,
  ])[0];
}

/** Adds the longest rest that any rule asks for. Some rules judge a shift or a week as it ends. */
const restFully = (schedule) => completeRest(schedule, 'weeklyRest', 2);

const omitInfringementsOf = (schedule, infringements) =>
  differenceBy(infringements, schedule.getHours().infringements, ({ id }) => id);

/** Returns the best candidate, with the `infringements` that the whole log then finds new. */
function findLegalCandidate(logged, trip, freeTime) {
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
    const candidate = findBestCandidate(createDeparture(), trip);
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
 * `pickupAt`. `infringements` in the result are those that the log has made unavoidable.
 */
export function planTrip(dutyLog, trip, now) {
  const logged = createLoggedSchedule(dutyLog, now);
  const freeTime = Math.max(logged.now, ceilToMinute(Date.parse(trip.freeAt ?? now)));
  const { schedule, pickupTime, infringements } = findLegalCandidate(logged, trip, freeTime);
  return {
    freeAt: toInstant(freeTime),
    pickupArrivalAt: toInstant(pickupTime),
    arrivalAt: toInstant(schedule.now),
    steps: schedule.steps.map(toStepEntry),
    infringements,
    isUnconfirmed: logged.getHours().remainingTimes.isUnconfirmed,
  };
}

/** Returns the steps of `plan` from when the driver is free. */
export const listTripSteps = ({ steps, freeAt }) =>
  steps
    .filter(({ end }) => end > freeAt)
    .map((step) => (step.start < freeAt ? { ...step, start: freeAt } : step));
