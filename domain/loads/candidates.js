// A candidate is one way to make the trip: `{ departure, atPickup, schedule, pickupTime, earlyMs }`.
import { sortBy, sumBy, uniq } from 'es-toolkit';
import { MINUTE_MS } from '../values/time.js';
import {
  appendWait,
  listEarlyDepartures,
  listNewDayDepartures,
  listRestedDepartures,
} from './departures.js';
import { getWorkableMinutes } from './rests.js';
import { ceilToMinute } from './schedule.js';
import { appendTasks } from './tasks.js';

const DEFAULT_POLICY = { advancesWeeklyRest: true, takesShortRests: true };

const listOtherPolicies = ({ schedule }) => [
  { ...DEFAULT_POLICY, advancesWeeklyRest: false },
  { ...DEFAULT_POLICY, takesShortRests: false },
  // No break is taken for one more hour of work.
  { ...DEFAULT_POLICY, shortPeriodMinutes: 60, deferrableMinutes: Infinity },
  // No break is taken for driving that fits into the last day.
  { ...DEFAULT_POLICY, deferrableMinutes: getWorkableMinutes(schedule, 'drive') },
];

const listLoadTasks = (trip) => [
  { kind: 'dockWait', status: 'available', minutes: trip.dockWaitMinutes },
  { kind: 'loading', status: 'other', minutes: trip.loadingMinutes },
  { kind: 'loaded', status: 'drive', minutes: trip.loadedMinutes },
];

const getAppointment = ({ pickupAt }, pickupTime) =>
  pickupAt ? ceilToMinute(Date.parse(pickupAt)) : pickupTime;

export function* planCandidate(departure, trip, policy = DEFAULT_POLICY) {
  const deadhead = { kind: 'deadhead', status: 'drive', minutes: trip.deadheadMinutes };
  const atPickup = yield* appendTasks(departure, [deadhead], policy);
  const appointment = getAppointment(trip, atPickup.now);
  return {
    departure,
    atPickup,
    schedule: yield* appendTasks(appendWait(atPickup, appointment), listLoadTasks(trip), policy),
    pickupTime: atPickup.now,
    earlyMs: appointment - atPickup.now,
  };
}

const getLateMs = ({ earlyMs }) => Math.max(0, -earlyMs);

/** Keeping the pickup appointment comes before an earlier arrival. */
const sortCandidates = (candidates) =>
  sortBy(candidates, [getLateMs, ({ schedule }) => schedule.now]);

/** True if `departure` would be better than `best` on a trip that needed no rest. */
function canImprove(best, departure, trip) {
  const pickupTime = departure.now + trip.deadheadMinutes * MINUTE_MS;
  const appointment = getAppointment(trip, pickupTime);
  const loadMs = sumBy(listLoadTasks(trip), ({ minutes }) => minutes) * MINUTE_MS;
  const bound = {
    earlyMs: appointment - pickupTime,
    schedule: { now: Math.max(pickupTime, appointment) + loadMs },
  };
  return sortCandidates([best, bound])[0] === bound;
}

/** Returns the best candidate that leaves after the schedule `free`. */
export function* searchCandidates(free, trip) {
  const direct = yield* planCandidate(free, trip);
  const candidates = [direct];
  const getBest = () => sortCandidates(candidates)[0];

  function* addCandidate(departure, policy) {
    if (!canImprove(getBest(), departure, trip)) return;
    candidates.push(yield* planCandidate(departure, trip, policy));
  }

  function* addDepartures(departures) {
    for (const departure of departures) {
      const isNew = candidates.every((candidate) => candidate.departure.now !== departure.now);
      if (isNew) yield* addCandidate(departure, DEFAULT_POLICY);
    }
  }

  if (trip.pickupAt) {
    const latestTime = getAppointment(trip) - trip.deadheadMinutes * MINUTE_MS;
    yield* addDepartures([appendWait(free, latestTime)]);
    yield* addDepartures(listEarlyDepartures(free, candidates.at(-1)));
    yield* addDepartures(listNewDayDepartures(free, trip));
  }
  yield* addDepartures(listRestedDepartures(free, direct));
  for (const candidate of uniq([getBest(), direct])) {
    for (const policy of listOtherPolicies(candidate)) {
      yield* addCandidate(candidate.departure, policy);
    }
  }
  return getBest();
}
