// Builds duty logs from a short notation: "drive 4:30, rest 0:45, rest:sleeper 8, gap 2".
import { addMinutes, checkHours } from '@haulworthy/domain';

export const MONDAY_MORNING = '2027-01-04T06:00:00.000Z';

export function toMinutes(duration) {
  const [hours, minutes = 0] = duration.split(':').map(Number);
  return hours * 60 + minutes;
}

/** Returns the instant `duration`, such as "4:30", into a log that starts on MONDAY_MORNING. */
export const getInstantAfter = (duration) => addMinutes(MONDAY_MORNING, toMinutes(duration));

export const repeatSteps = (count, steps) => Array(count).fill(steps).join(', ');

export function buildLog(steps, firstStart = MONDAY_MORNING) {
  const entries = [];
  let now = firstStart;
  for (const [index, step] of steps.split(', ').entries()) {
    const [kind, duration] = step.split(' ');
    const [status, statusQualifier] = kind.split(':');
    const start = now;
    now = addMinutes(start, toMinutes(duration));
    if (status === 'gap') continue;
    entries.push({
      id: `entry-${index}`,
      status,
      start,
      end: now,
      ...(statusQualifier && { statusQualifier }),
    });
  }
  return { entries, now };
}

/** Returns functions that check steps under `ruleSet`. `details` go on the first entry. */
export function createChecker(ruleSet) {
  function checkSteps(steps, { start, details, ...options } = {}) {
    const { entries, now } = buildLog(steps, start);
    if (details) entries[0].details = details;
    return checkHours({ ruleSet, timeZone: 'UTC', entries, now, ...options });
  }
  const listInfringements = (rule, steps, options) =>
    checkSteps(steps, options).infringements.filter((infringement) => infringement.rule === rule);
  return {
    checkSteps,
    listInfringements,
    listExcessMinutes: (...parameters) =>
      listInfringements(...parameters).map(({ excessMinutes }) => excessMinutes),
    getLimit: (rule, steps, options) =>
      checkSteps(steps, options).remainingTimes.limits.find((limit) => limit.rule === rule),
    getRestOption: (kind, steps) =>
      checkSteps(steps).remainingTimes.restOptions.find((option) => option.kind === kind),
    getAllowances: (steps, options) => checkSteps(steps, options).remainingTimes.allowances,
  };
}
