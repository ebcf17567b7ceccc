// Adds work to a schedule, with the rests that it needs. A task is `{ kind, status, minutes }`.
import { minBy, sumBy } from 'es-toolkit';
import { MINUTE_MS } from '../values/time.js';
import {
  completeRest,
  findRestOption,
  getWorkableMinutes,
  PARTIAL_REST_KINDS,
  restUntilWorkable,
} from './rests.js';
import { appendStep, truncateSchedule } from './schedule.js';

// Some rules have no countdown: the breaks that a shift owes in total, and the weekly rests that
// two weeks must hold. These rests are tried, shortest first, before work that would break one.
const PREVENTIVE_RESTS = [
  { kind: 'break' },
  { kind: 'dailyRest' },
  { kind: 'weeklyRest' },
  { kind: 'weeklyRest', count: 2 },
];

// A last period of work this short may not be worth the break before it.
const SHORT_PERIOD_MINUTES = 60;

// The next reset completes the sleeper pair that a provisional infringement waits for.
const countFinalInfringements = (schedule) =>
  schedule.getHours().infringements.filter(({ isProvisional }) => !isProvisional).length;

function addsInfringement(schedule, nextSchedule) {
  return (
    countFinalInfringements(nextSchedule) > countFinalInfringements(schedule) ||
    nextSchedule.getHours().remainingTimes.allowances.breakOwedMinutes > 0
  );
}

function workUntilLimit(schedule, { minutes, ...step }) {
  const rested = restUntilWorkable(schedule, step.status);
  const workedMinutes = Math.min(minutes, getWorkableMinutes(rested, step.status));
  const end = rested.now + workedMinutes * MINUTE_MS;
  return { schedule: appendStep(rested, step, end), workedMinutes };
}

/** Adds one unbroken period of `task`, and returns `{ schedule, workedMinutes }`. */
function appendWorkPeriod(schedule, task) {
  const period = workUntilLimit(schedule, task);
  if (!addsInfringement(schedule, period.schedule)) return period;
  for (const { kind, count } of PREVENTIVE_RESTS) {
    const laterPeriod = workUntilLimit(completeRest(schedule, kind, count), task);
    if (!addsInfringement(schedule, laterPeriod.schedule)) return laterPeriod;
  }
  // No rest prevents it, so the log has caused it already.
  return period;
}

/** True if a limit that only a weekly rest restores would cut short both the task and a shift. */
function isWeeklyRestNear(schedule, taskMinutes) {
  const { limits } = schedule.getHours().remainingTimes;
  const listLimitsNeeding = (kind, shorterKind) => {
    const isRestored = (rule, restKind) =>
      findRestOption(schedule, restKind)?.restores.includes(rule);
    return limits.filter(({ rule }) => isRestored(rule, kind) && !isRestored(rule, shorterKind));
  };
  const dailyLimits = listLimitsNeeding('dailyRest', 'break');
  const neededMinutes = Math.min(taskMinutes, ...dailyLimits.map((limit) => limit.limitMinutes));
  return listLimitsNeeding('weeklyRest', 'dailyRest').some(
    ({ remainingMinutes }) => remainingMinutes < neededMinutes,
  );
}

/** Completes a weekly rest, reduced where the rules offer that. */
function completeWeeklyRest(schedule) {
  const mayReduce = Boolean(findRestOption(schedule, 'reducedWeeklyRest'));
  return completeRest(schedule, mayReduce ? 'reducedWeeklyRest' : 'weeklyRest');
}

/** Makes a weekly rest of the daily rest that is due, if little work would fit between the two. */
function advanceWeeklyRest(schedule, { status, minutes }) {
  const rested = restUntilWorkable(schedule, status);
  const endsShift = rested !== schedule && rested.steps.at(-1).restKind !== 'break';
  return endsShift && isWeeklyRestNear(rested, minutes) ? completeWeeklyRest(rested) : rested;
}

/** Takes a working time break, or finishes a sleeper pair off duty, if that lets work go on. */
function takeShortRest(schedule, { status }) {
  if (getWorkableMinutes(schedule, status) > 0) return schedule;
  const restedSchedules = PARTIAL_REST_KINDS.filter(
    (kind) => !findRestOption(schedule, kind)?.needsSleeper,
  ).map((kind) => completeRest(schedule, kind));
  return restedSchedules.find((rested) => getWorkableMinutes(rested, status) > 0) ?? schedule;
}

/** Makes a daily rest of the break that is due, if little work would fit between the two. */
function advanceDailyRest(schedule, { status, minutes }) {
  const rested = restUntilWorkable(schedule, status);
  const workableMinutes = getWorkableMinutes(rested, status);
  if (rested === schedule || workableMinutes >= minutes || workableMinutes > SHORT_PERIOD_MINUTES) {
    return rested;
  }
  const restedSchedules = ['reducedDailyRest', 'dailyRest']
    .filter((kind) => findRestOption(rested, kind))
    .map((kind) => completeRest(rested, kind));
  return minBy(restedSchedules, ({ now }) => now);
}

/** Adds the rest that `policy` chooses before `work`, which has the minutes of all tasks left. */
function applyPolicy(firstSchedule, work, policy) {
  let schedule = firstSchedule;
  if (policy.takesShortRests) schedule = takeShortRest(schedule, work);
  if (policy.advancesDailyRest) schedule = advanceDailyRest(schedule, work);
  return policy.advancesWeeklyRest ? advanceWeeklyRest(schedule, work) : schedule;
}

/** Adds each of `tasks` in turn. Yields after each period of work. */
export function* appendTasks(firstSchedule, tasks, policy) {
  let schedule = firstSchedule;
  let totalMinutes = sumBy(tasks, ({ minutes }) => minutes);
  for (const task of tasks) {
    let { minutes } = task;
    while (minutes > 0) {
      schedule = applyPolicy(schedule, { ...task, minutes: totalMinutes }, policy);
      const period = appendWorkPeriod(schedule, { ...task, minutes });
      schedule = period.schedule;
      minutes -= period.workedMinutes;
      totalMinutes -= period.workedMinutes;
      yield;
    }
  }
  return schedule;
}

/** Fills the time until the timestamp `end` with as much of `status` as is legal. */
export function appendStatusUntil(firstSchedule, status, end) {
  if (status === 'rest') return appendStep(firstSchedule, { kind: status, status }, end);
  let schedule = firstSchedule;
  while (schedule.now < end) {
    const minutes = (end - schedule.now) / MINUTE_MS;
    ({ schedule } = appendWorkPeriod(schedule, { kind: status, status, minutes }));
  }
  return truncateSchedule(schedule, end);
}
