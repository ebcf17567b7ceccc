// Prepares the argument of `checkHours` that a plan continues.
import { isEqual } from 'es-toolkit';
import { toHoursInput } from '../hours/log/summary.js';
import { DAY_MS, toInstant } from '../values/time.js';
import { ceilToMinute, createSchedule } from './schedule.js';

// A plan takes dozens of checks, and each is as slow as its log is long. The second length is for
// a driver who owes compensation for an older rest.
const RECENT_DAY_COUNTS = [15, 45];

/** Returns the schedule of `dutyLog`, with its open entry ended at the whole minute after `now`. */
export function createLoggedSchedule(dutyLog, now) {
  const end = toInstant(ceilToMinute(Date.parse(now)));
  const input = toHoursInput(dutyLog, end);
  const entries = input.entries.map((entry) => (entry.end <= end ? entry : { ...entry, end }));
  return createSchedule({ ...input, entries });
}

function trimHistory({ entries, openingBalance, ...history }, dayCount) {
  const start = toInstant(Date.parse(history.now) - dayCount * DAY_MS);
  return {
    ...history,
    entries: entries.filter(({ end }) => end > start),
    openingBalance: openingBalance?.logStart < start ? undefined : openingBalance,
  };
}

const getCompensation = (schedule) => schedule.getHours().remainingTimes.allowances.compensation;

/** Returns `loggedSchedule` with only its recent days. The whole log must still judge the plan. */
export function trimSchedule(loggedSchedule) {
  for (const dayCount of RECENT_DAY_COUNTS) {
    const schedule = createSchedule(trimHistory(loggedSchedule.history, dayCount));
    if (isEqual(getCompensation(schedule), getCompensation(loggedSchedule))) return schedule;
  }
  return loggedSchedule;
}
