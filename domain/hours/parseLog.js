import { MINUTE_MS } from '../values/time.js';
import { createLocalCalendar, toDayIndex } from './calendar.js';
import { findPeriodAt, listRulePeriods } from './rulePeriods.js';
import { listActivities, listGaps, listMatchingSpans, listSegments } from './timeline.js';
import { RULE_SETS } from './vocabulary.js';

// The first entry may follow the set-up by this long without leaving a gap.
const SETUP_TOLERANCE_MS = 15 * MINUTE_MS;

const parseInstant = (instant) => (instant ? Date.parse(instant) : undefined);

function parseOpeningBalance({ days = [], ...balance } = {}) {
  return {
    logStart: parseInstant(balance.logStart),
    dailyRestEnd: parseInstant(balance.dailyRestEnd),
    weeklyRestEnd: parseInstant(balance.weeklyRestEnd),
    weeklyRestMs: balance.weeklyRestMinutes && balance.weeklyRestMinutes * MINUTE_MS,
    reducedRestCount: balance.reducedRestCount ?? 0,
    days: days.map(({ date, driveMinutes, otherMinutes }) => ({
      index: toDayIndex(date),
      driveMs: driveMinutes * MINUTE_MS,
      workMs: (driveMinutes + otherMinutes) * MINUTE_MS,
    })),
  };
}

function getLogStart({ dailyRestEnd, logStart }, firstEntryStart) {
  if (dailyRestEnd !== undefined) return Math.min(dailyRestEnd, firstEntryStart);
  return firstEntryStart - logStart > SETUP_TOLERANCE_MS ? logStart : firstEntryStart;
}

/** Computes once what every rule reads. `input` is the argument of `checkHours`. */
export function parseLog({ timeZone = 'UTC', multiManning = false, ...input }) {
  const now = new Date(input.now).getTime();
  if (Number.isNaN(now)) throw new RangeError(`now must be an instant, got ${input.now}.`);
  const segments = listSegments(input.entries, now);
  const rulePeriods = listRulePeriods({ ...input, timeZone }, segments);
  const invalidRules = rulePeriods.find(({ ruleSet }) => !Object.hasOwn(RULE_SETS, ruleSet));
  if (invalidRules) throw new RangeError(`Unknown ruleSet: ${invalidRules.ruleSet}.`);

  const opening = parseOpeningBalance(input.openingBalance);
  const firstEntryStart = segments[0]?.start ?? now;
  const start = getLogStart(opening, firstEntryStart);
  const activities = listActivities(segments, start, now);
  // The driver declared that a shift began before the first entry.
  if (opening.dailyRestEnd < firstEntryStart) {
    activities.unshift({ status: 'other', start, end: start });
  }

  const markedSegments = segments.filter(
    ({ entry }) => multiManning || entry.statusQualifier || entry.details || entry.multiManning,
  );
  const listSpans = (isMatch) => listMatchingSpans(markedSegments, isMatch);
  const getRulesAt = (timestamp) => findPeriodAt(rulePeriods, timestamp);
  return {
    start,
    now,
    segments,
    activities,
    gaps: listGaps(segments, start, now),
    opening,
    hasOpeningBalance: Boolean(input.openingBalance),
    rulePeriods,
    getRulesAt,
    getFamilyAt: (timestamp) => RULE_SETS[getRulesAt(timestamp).ruleSet].family,
    calendar: createLocalCalendar(getRulesAt),
    listSpans,
    listQualifiedSpans: (qualifier) => listSpans((entry) => entry.statusQualifier === qualifier),
    multiMannedSpans: listSpans(
      (entry) => entry.multiManning ?? entry.details?.multiManning ?? multiManning,
    ),
  };
}
