// Directive 2002/15/EC, Article 7(1): with any work at night, 10 h of work in the 24 h from the
// start of a shift. In the UK, night for goods vehicles is 00:00 to 04:00 local time.
import { minBy } from 'es-toolkit';
import { DAY_MS, HOUR_MS } from '../../values/time.js';
import { formatWorked, getExcessBand } from '../findings.js';
import { findExcessStart, sumActivities } from '../spans.js';

const RULE = 'wt_night_work';
const LIMIT_MS = 10 * HOUR_MS;
const NIGHT_MS = 4 * HOUR_MS;
const BANDS = { SI: 11, VSI: 13 };

const listNights = (log, start, end) =>
  log.calendar
    .listDays(start, end)
    .map((day) => ({ start: Math.max(start, day.start), end: Math.min(end, day.start + NIGHT_MS) }))
    .filter((night) => night.start < night.end);

function findNightWorkStart(log, start) {
  const night = listNights(log, start, start + DAY_MS).find(
    (span) => sumActivities(log.activities, span.start, span.end).workMs > 0,
  );
  return night && findExcessStart(log.activities, 'work', night.start, 0);
}

const sumWindowWork = (log, start) => sumActivities(log.activities, start, start + DAY_MS).workMs;

function findExcess(log, { start }) {
  const workMs = sumWindowWork(log, start);
  const nightWorkStart = workMs > LIMIT_MS ? findNightWorkStart(log, start) : undefined;
  if (nightWorkStart === undefined) return undefined;
  return {
    rule: RULE,
    at: Math.max(nightWorkStart, findExcessStart(log.activities, 'work', start, LIMIT_MS)),
    start,
    end: start + DAY_MS,
    excessMs: workMs - LIMIT_MS,
    officialBand: getExcessBand(workMs, BANDS),
    explanation: `You worked ${formatWorked(workMs)} in 24 h, some of it between midnight and 04:00. The limit is then 10 h, unless a workforce agreement lifts it.`,
  };
}

/** Returns the limit if work from now would break it within the 24 h from the start of `shift`. */
function findLimit(log, { start, since }) {
  const end = start + DAY_MS;
  const nightWorkStart = findNightWorkStart(log, start);
  const [comingNight] = nightWorkStart ? [] : listNights(log, log.now, end);
  const nightStart = nightWorkStart ?? comingNight?.start ?? end;
  const reachedAt = Math.max(nightStart, log.now + LIMIT_MS - sumWindowWork(log, start));
  if (reachedAt >= end) return undefined;
  return {
    rule: RULE,
    counts: 'work',
    limitMs: LIMIT_MS,
    remainingMs: reachedAt - log.now,
    since,
    renewsAt: comingNight?.end ?? end,
  };
}

export function checkNightWork(log, shifts) {
  const limitedShifts = shifts.filter(({ start }) => !log.getRulesAt(start).hasNightWorkAgreement);
  const limits = limitedShifts
    .filter(({ start }) => start + DAY_MS > log.now)
    .map((shift) => findLimit(log, shift))
    .filter(Boolean);
  return {
    findings: limitedShifts.map((shift) => findExcess(log, shift)).filter(Boolean),
    limits: limits.length > 0 ? [minBy(limits, (limit) => limit.remainingMs)] : [],
  };
}
