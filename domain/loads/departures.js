// Lists the later departures that can save a rest on the way. A departure is a schedule.
import { REDUCED_WEEKLY_REST_MS, REGULAR_WEEKLY_REST_MS } from '../hours/eu/restLengths.js';
import { MINUTE_MS } from '../values/time.js';
import { completeRest, findRestOption, getRemainingTimes } from './rests.js';
import { appendStep } from './schedule.js';

const SHORT_REST_KINDS = ['workBreak', 'break'];
const WEEKLY_REST_KINDS = ['reducedWeeklyRest', 'weeklyRest'];
const WEEKLY_REST_LENGTHS_MS = [
  REDUCED_WEEKLY_REST_MS,
  REGULAR_WEEKLY_REST_MS,
  REGULAR_WEEKLY_REST_MS + REDUCED_WEEKLY_REST_MS,
];

export const appendWait = (schedule, end) =>
  appendStep(schedule, { kind: 'wait', status: 'rest' }, end);

/** Returns the rests that `schedule` plans after the timestamp `start`. */
const listRestSteps = ({ steps }, start) =>
  steps.filter(({ end, restKind }) => end > start && restKind);

function getRestRank(kind) {
  if (SHORT_REST_KINDS.includes(kind)) return 1;
  // A weekly rest can also replace a wait for the recap or for a new week.
  return WEEKLY_REST_KINDS.includes(kind) || kind === 'renewal' ? 3 : 2;
}

/** A rest can only replace one of `restSteps` of its own rank or a higher one. */
function listUsefulOptions(schedule, restSteps) {
  const maxRank = Math.max(...restSteps.map(({ restKind }) => getRestRank(restKind)));
  return getRemainingTimes(schedule).restOptions.filter(({ kind }) => getRestRank(kind) <= maxRank);
}

/** The weekly rest on offer settles the whole week. A shorter one can do, with another after the trip. */
function listUnofferedRestEnds(free) {
  const { nextWeeklyRestMinutes } = getRemainingTimes(free).allowances;
  if (!nextWeeklyRestMinutes) return [];
  const { completesAt, minutes } = findRestOption(free, 'weeklyRest');
  const restStart = Date.parse(completesAt) - minutes * MINUTE_MS;
  return WEEKLY_REST_LENGTHS_MS.filter(
    (lengthMs) => lengthMs < nextWeeklyRestMinutes * MINUTE_MS,
  ).map((lengthMs) => restStart + lengthMs);
}

/** Leaves as each rest completes, and as each limit renews. `direct` is the candidate that leaves at once. */
export function listRestedDepartures(free, direct) {
  const options = listUsefulOptions(free, listRestSteps(direct.schedule, free.now));
  const renewalTimes = getRemainingTimes(free)
    .limits.filter(({ renewsAt }) => renewsAt)
    .map(({ renewsAt }) => Date.parse(renewsAt));
  return [
    ...options.map(({ kind }) => completeRest(free, kind)),
    ...[...renewalTimes, ...listUnofferedRestEnds(free)].map((end) => appendWait(free, end)),
  ];
}

/** Leaves earlier than the candidate `punctual`, so that a rest fits before the pickup appointment. */
export function listEarlyDepartures(free, punctual) {
  const restSteps = listRestSteps(punctual.schedule, punctual.pickupTime);
  const firstLongRest = restSteps.find(({ restKind }) => !SHORT_REST_KINDS.includes(restKind));
  const restLengths = [
    ...listUsefulOptions(punctual.atPickup, restSteps).map(({ minutes }) => minutes * MINUTE_MS),
    firstLongRest ? firstLongRest.end - firstLongRest.start : 0,
    0,
  ];
  const latestTime = punctual.departure.now + punctual.earlyMs;
  return restLengths.map((lengthMs) => appendWait(free, latestTime - lengthMs));
}

/** A GB day starts with its first duty. A deadhead that ends in the new day starts it before the pickup does. */
export function listNewDayDepartures(free, { deadheadMinutes }) {
  if (!getRemainingTimes(free).limits[0].rule.startsWith('gb_')) return [];
  const dayEnd = Date.parse(findRestOption(free, 'dailyRest').completesAt);
  return [appendWait(free, dayEnd - (deadheadMinutes - 1) * MINUTE_MS)];
}
