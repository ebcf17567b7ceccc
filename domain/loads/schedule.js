// A schedule is a duty log followed by planned steps. A step is `{ kind, status, start, end }` in
// epoch milliseconds. Schedules never change, so alternatives share a beginning and its checks.
import { once } from 'es-toolkit';
import { checkHours } from '../hours/checkHours.js';
import { MINUTE_MS, toInstant } from '../values/time.js';

export const ceilToMinute = (timestamp) => Math.ceil(timestamp / MINUTE_MS) * MINUTE_MS;

export const toStepEntry = (step) => ({
  ...step,
  start: toInstant(step.start),
  end: toInstant(step.end),
});

/** `history` is an argument of `checkHours`, without open entries. `steps` start at its `now`. */
export function createSchedule(history, steps = []) {
  const now = steps.at(-1)?.end ?? Date.parse(history.now);
  const getHours = once(() =>
    checkHours({ ...history, entries: history.entries.concat(steps.map(toStepEntry)), now }),
  );
  return { history, steps, now, getHours };
}

/** Adds `step` until the timestamp `end`. A step of the same kind as the last one extends it. */
export function appendStep(schedule, step, end) {
  const { history, steps, now } = schedule;
  if (end <= now) return schedule;
  const lastStep = steps.at(-1);
  return lastStep?.kind === step.kind
    ? createSchedule(history, [...steps.slice(0, -1), { ...step, start: lastStep.start, end }])
    : createSchedule(history, [...steps, { ...step, start: now, end }]);
}

/** Removes what is planned after the timestamp `end`. */
export const truncateSchedule = ({ history, steps }, end) =>
  createSchedule(
    history,
    steps
      .filter((step) => step.start < end)
      .map((step) => ({ ...step, end: Math.min(step.end, end) })),
  );
