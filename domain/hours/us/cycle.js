// 395.3(b) and (c): all on-duty time in whole home-terminal days, since the last restart.
import { HOUR_MS, toInstant } from '../../values/time.js';
import { formatWorked } from '../findings.js';
import { extendPastReset, getCurrentRestMs, toWholeMinutes } from '../remainingTimes.js';
import { getLength, listOverlapping } from '../spans.js';

const RULE = 'us_cycle';
const CYCLES = {
  us_70_8: { limitMs: 70 * HOUR_MS, dayCount: 8 },
  us_60_7: { limitMs: 60 * HOUR_MS, dayCount: 7 },
};
export const RESTART_MS = 34 * HOUR_MS;

const getCycleAt = (log, timestamp) => CYCLES[log.getRulesAt(timestamp).ruleSet] ?? CYCLES.us_70_8;

/** Returns the declared on-duty time by day index, from the day of the declared restart. */
function getOpeningTotals({ opening, calendar }) {
  const { weeklyRestEnd, days } = opening;
  const firstIndex = weeklyRestEnd === undefined ? -Infinity : calendar.getDayIndex(weeklyRestEnd);
  return new Map(
    days.filter(({ index }) => index >= firstIndex).map((day) => [day.index, day.workMs]),
  );
}

function sumCycle(totals, dayIndex, { dayCount }) {
  let totalMs = 0;
  for (let index = dayIndex - dayCount + 1; index <= dayIndex; index += 1) {
    totalMs += totals.get(index) ?? 0;
  }
  return totalMs;
}

const getCycleStart = (log, dayIndex, { dayCount }) =>
  log.calendar.getDay(dayIndex - dayCount + 1).start;

/** Adds `day` to `state`, and returns a finding if any of its driving was beyond the limit. */
function addDay(log, state, day) {
  let finding;
  for (const activity of listOverlapping(log.activities, day.start, day.end)) {
    if (activity.status === 'rest') {
      if (getLength(activity) < RESTART_MS) continue;
      state.totals.clear();
      state.restart = activity;
      continue;
    }
    const start = Math.max(activity.start, day.start);
    const end = Math.min(activity.end, day.end);
    state.totals.set(day.index, (state.totals.get(day.index) ?? 0) + end - start);
    if (activity.status !== 'drive') continue;

    const cycle = getCycleAt(log, start);
    const excessMs = sumCycle(state.totals, day.index, cycle) - cycle.limitMs;
    if (excessMs <= 0) continue;
    finding = {
      rule: RULE,
      at: finding?.at ?? Math.max(start, end - excessMs),
      start: Math.max(getCycleStart(log, day.index, cycle), state.restart?.end ?? -Infinity),
      end,
      excessMs,
      explanation: `You drove with ${formatWorked(cycle.limitMs + excessMs)} on duty in ${cycle.dayCount} days. Driving must stop at ${formatWorked(cycle.limitMs)}.`,
    };
  }
  return finding;
}

export function checkCycle(log) {
  const state = { totals: getOpeningTotals(log), restart: undefined };
  const days = log.calendar.listDays(log.start, log.now);
  const findings = days.map((day) => addDay(log, state, day)).filter(Boolean);

  const today = days.at(-1);
  const cycle = getCycleAt(log, log.now);
  const remainingMs = cycle.limitMs - sumCycle(state.totals, today.index, cycle);
  const recapMs = state.totals.get(today.index - cycle.dayCount + 1) ?? 0;
  const untilRecapMs = today.end - log.now;
  const limit = {
    rule: RULE,
    counts: 'duty',
    limitMs: cycle.limitMs,
    remainingMs,
    driveMs: extendPastReset(remainingMs, untilRecapMs, remainingMs - untilRecapMs + recapMs),
    since: Math.max(getCycleStart(log, today.index, cycle), state.restart?.start ?? -Infinity),
    renewsAt: today.end,
  };
  const restOption = {
    kind: 'weeklyRest',
    label: '34-hour restart',
    requiredMs: RESTART_MS,
    outstandingMs: RESTART_MS - getCurrentRestMs(log),
    restores: [RULE, 'us_driving_11h', 'us_window_14h', 'us_break_30m'],
    benefit: `Gives a new cycle of ${formatWorked(cycle.limitMs)}`,
  };
  const recap = { minutes: toWholeMinutes(recapMs), at: toInstant(today.end) };
  return { findings, limits: [limit], restOptions: [restOption], allowances: { recap } };
}
