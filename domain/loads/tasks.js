// Adds work to a schedule, with the rests that it needs. A task is `{ kind, status, minutes }`.
import { sumBy } from 'es-toolkit';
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

// The next reset completes the sleeper pair that a provisional infringement waits for.
const countFinalInfringements = (schedule) =>
  schedule.getHours().infringements.filter(({ isProvisional }) => !isProvisional).length;

const owesBreak = (schedule) => schedule.getHours().remainingTimes.allowances.breakOwedMinutes > 0;

function isBreakDue(schedule, status) {
  const rested = restUntilWorkable(schedule, status);
  return rested !== schedule && rested.steps.at(-1).restKind === 'break';
}

/** A shift may owe break time only while `task` goes on after a break that is due. */
function addsInfringement(schedule, period, task) {
  if (countFinalInfringements(period.schedule) > countFinalInfringements(schedule)) return true;
  if (!owesBreak(period.schedule)) return false;
  return period.workedMinutes === task.minutes || !isBreakDue(period.schedule, task.status);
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
  if (!addsInfringement(schedule, period, task)) return period;
  for (const { kind, count } of PREVENTIVE_RESTS) {
    const laterPeriod = workUntilLimit(completeRest(schedule, kind, count), task);
    if (!addsInfringement(schedule, laterPeriod, task)) return laterPeriod;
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

/** Returns the work that fits between an optional break that is due and the next rest, or 0. */
function getMinutesAfterBreak(schedule, { status, minutes }) {
  if (owesBreak(schedule) || !isBreakDue(schedule, status)) return 0;
  const workableMinutes = getWorkableMinutes(completeRest(schedule, 'break'), status);
  return workableMinutes < minutes ? workableMinutes : 0;
}

/** Completes a daily rest, reduced where the rules offer that. */
function completeDailyRest(schedule) {
  const mayReduce = Boolean(findRestOption(schedule, 'reducedDailyRest'));
  return completeRest(schedule, mayReduce ? 'reducedDailyRest' : 'dailyRest');
}

/**
 * Adds each of `tasks` in turn, and yields after each period of work. A daily rest replaces a break
 * that gives at most `policy.shortPeriodMinutes`, until `policy.deferrableMinutes` are deferred.
 */
export function* appendTasks(firstSchedule, tasks, policy) {
  const { takesShortRests, advancesWeeklyRest, shortPeriodMinutes = Infinity } = policy;
  let { deferrableMinutes = 0 } = policy;
  let schedule = firstSchedule;
  let totalMinutes = sumBy(tasks, ({ minutes }) => minutes);

  function advanceDailyRest(work) {
    const minutes = getMinutesAfterBreak(schedule, work);
    if (minutes === 0 || minutes > Math.min(shortPeriodMinutes, deferrableMinutes)) return;
    deferrableMinutes -= minutes;
    schedule = completeDailyRest(schedule);
  }

  for (const task of tasks) {
    let { minutes } = task;
    while (minutes > 0) {
      const work = { ...task, minutes: totalMinutes };
      if (takesShortRests) schedule = takeShortRest(schedule, work);
      if (deferrableMinutes > 0) advanceDailyRest(work);
      if (advancesWeeklyRest) schedule = advanceWeeklyRest(schedule, work);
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
