// Reads from the hours check how long work may go on, and which rest lets it continue.
// A rest is `{ restKind, label, end }`, with `requiredMinutes` if a rule sets its length.
import { maxBy, minBy, sumBy } from 'es-toolkit';
import { COMPENSATION_RULE } from '../hours/eu/compensation.js';
import { COUNTED_STATUSES } from '../hours/spans.js';
import { QUALIFIERS } from '../hours/vocabulary.js';
import { MINUTE_MS } from '../values/time.js';
import { appendStep, ceilToMinute } from './schedule.js';

// A full break also settles the breaks that a shift owes in total, which a short break may not.
// A sleeper pair gives back only part of a shift, so both are taken only by a policy.
export const PARTIAL_REST_KINDS = ['workBreak', 'sleeperPair'];

export const getRemainingTimes = (schedule) => schedule.getHours().remainingTimes;

const toRest = ({ kind, label, minutes, completesAt, needsSleeper }) => ({
  restKind: kind,
  requiredMinutes: minutes,
  label,
  ...(needsSleeper && { label: QUALIFIERS.sleeper.label, statusQualifier: 'sleeper' }),
  end: Date.parse(completesAt),
});

export const findRestOption = (schedule, kind) =>
  getRemainingTimes(schedule).restOptions.find((option) => option.kind === kind);

const appendRest = (schedule, { end, ...rest }) =>
  appendStep(schedule, { ...rest, kind: 'rest', status: 'rest' }, ceilToMinute(end));

/** Completes `count` rests of `kind` in a row. Adds nothing if the rule set has no such rest. */
export function completeRest(schedule, kind, count = 1) {
  const option = findRestOption(schedule, kind);
  if (!option) return schedule;
  const rest = toRest(option);
  return appendRest(schedule, {
    ...rest,
    end: rest.end + (count - 1) * option.minutes * MINUTE_MS,
  });
}

function listRestoringRests(schedule, { rule, label, renewsAt }) {
  const rests = getRemainingTimes(schedule)
    .restOptions.filter(({ kind }) => !PARTIAL_REST_KINDS.includes(kind))
    .filter(({ restores }) => restores.includes(rule))
    .map(toRest);
  if (!renewsAt) return rests;
  const renewalLabel = `Rest for the ${label.toLowerCase()} limit`;
  return [...rests, { restKind: 'renewal', label: renewalLabel, end: Date.parse(renewsAt) }];
}

function getAllowedMinutes({ rule, counts, remainingMinutes, driveMinutes, paired }, status) {
  if (status === 'drive') return paired?.driveMinutes ?? Math.min(remainingMinutes, driveMinutes);
  // The US limits forbid only driving.
  const isLimited = !rule.startsWith('us_') && COUNTED_STATUSES[counts].includes(status);
  return isLimited ? remainingMinutes : Infinity;
}

/** Compensation for a reduced weekly rest stops work at the last moment at which it still fits. */
function listCompensationConstraints(schedule) {
  const { compensation: reductions = [] } = getRemainingTimes(schedule).allowances;
  if (reductions.length === 0) return [];
  const options = ['dailyRest', 'weeklyRest'].map((kind) => findRestOption(schedule, kind));
  const restStart = Date.parse(options[1].completesAt) - options[1].minutes * MINUTE_MS;
  const owedMs = sumBy(reductions, ({ minutes }) => minutes) * MINUTE_MS;
  const rests = options.map(toRest).map(({ restKind, label, end }) => {
    return { restKind, label: `${label} with compensation`, end: end + owedMs };
  });
  return reductions
    .map(({ dueAt, minutes }) => Date.parse(dueAt) - minutes * MINUTE_MS)
    .filter((latestStart) => latestStart >= restStart && rests.at(-1).end > schedule.now)
    .map((latestStart) => ({
      minutes: Math.max(0, (latestStart - schedule.now) / MINUTE_MS),
      listRests: () => rests,
    }));
}

/** A constraint allows `minutes` more of `status`, and then needs one of `listRests()`. */
const listConstraints = (schedule, status) => [
  ...getRemainingTimes(schedule)
    .limits.filter(({ rule }) => rule !== COMPENSATION_RULE)
    .map((limit) => ({
      minutes: getAllowedMinutes(limit, status),
      listRests: () => listRestoringRests(schedule, limit),
    })),
  ...listCompensationConstraints(schedule),
];

/** Returns how long the duty status `status` stays legal after `schedule`. */
export const getWorkableMinutes = (schedule, status) =>
  Math.min(...listConstraints(schedule, status).map(({ minutes }) => minutes));

/** Adds the shortest rest after which `status` is legal, if it is not legal already. */
export function restUntilWorkable(schedule, status) {
  const getEnd = ({ end }) => end;
  const requiredRests = listConstraints(schedule, status)
    .filter(({ minutes }) => minutes === 0)
    .map(({ listRests }) => listRests().filter(({ end }) => end > schedule.now))
    .map((rests) => minBy(rests, getEnd));
  if (requiredRests.length === 0) return schedule;
  return restUntilWorkable(appendRest(schedule, maxBy(requiredRests, getEnd)), status);
}
