import { sortBy, uniq } from 'es-toolkit';
import { toInstant } from '../values/time.js';
import { checkEuRules } from './eu/index.js';
import { toInfringement } from './findings.js';
import { checkGbRules } from './gb/index.js';
import { parseLog } from './parseLog.js';
import { toRemainingTimes } from './remainingTimes.js';
import { checkUsRules } from './us/index.js';

const FAMILY_CHECKERS = { eu: checkEuRules, gb: checkGbRules, us: checkUsRules };

const toInstantSpan = ({ start, end }) => ({ start: toInstant(start), end: toInstant(end) });

export function checkLog(log) {
  const families = uniq(log.rulePeriods.map(({ start }) => log.getFamilyAt(start)));
  // Each family reads the whole log, and judges only the time in which it was in force.
  const reports = new Map(families.map((family) => [family, FAMILY_CHECKERS[family](log)]));
  const findings = families.flatMap((family) =>
    reports.get(family).findings.filter(({ at }) => log.getFamilyAt(at) === family),
  );
  return {
    infringements: sortBy(findings, ['at']).map((finding) => toInfringement(log, finding)),
    remainingTimes: toRemainingTimes(log, reports.get(log.getFamilyAt(log.now))),
    gaps: log.gaps.map(toInstantSpan),
    conflicts: log.segments
      .filter(({ isConflict }) => isConflict)
      .map((segment) => ({ ...toInstantSpan(segment), date: log.calendar.getDate(segment.start) })),
  };
}

/**
 * Checks `{ ruleSet, timeZone, multiManning, entries, now }`, with optional `ruleChanges` and
 * `openingBalance` records. docs/rules/hours.md describes the rules and the result.
 */
export const checkHours = (input) => checkLog(parseLog(input));
