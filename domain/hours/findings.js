// A rule reports findings: `{ rule, at, start, end, excessMs, officialBand, explanation }`.
// `at` is the first instant in excess; `start` and `end` bound the entries behind it.
import { formatDuration, HOUR_MS, MINUTE_MS, toInstant } from '../values/time.js';
import { RULES } from './catalogue.js';
import { hasOverlap } from './spans.js';

// Directive 2006/22/EC, Annex III.
const BANDS_BY_SEVERITY = ['MSI', 'VSI', 'SI'];

/** Returns the most severe band whose threshold satisfies `isReached`. */
export const findBand = (thresholds, isReached) =>
  BANDS_BY_SEVERITY.find((band) => band in thresholds && isReached(thresholds[band])) ?? 'MI';

export const getExcessBand = (totalMs, thresholdHours) =>
  findBand(thresholdHours, (hours) => totalMs >= hours * HOUR_MS);

export const getShortfallBand = (restMs, thresholdHours) =>
  findBand(thresholdHours, (hours) => restMs < hours * HOUR_MS);

// Time worked is rounded up and rest down, so that the figures never look legal when they are not.
export const formatWorked = (durationMs) => formatDuration(Math.ceil(durationMs / MINUTE_MS));
export const formatRested = (durationMs) => formatDuration(durationMs / MINUTE_MS);

function getUsBand(excessMs) {
  if (excessMs < 15 * MINUTE_MS) return 'nominal';
  return excessMs > 3 * HOUR_MS ? 'egregious' : null;
}

function gradeFinding({ rule, excessMs, officialBand = null }) {
  if (rule.startsWith('us_')) {
    const usBand = getUsBand(excessMs);
    return { officialBand: usBand, isSerious: usBand !== 'nominal' };
  }
  const isSerious = officialBand ? officialBand !== 'MI' : excessMs >= HOUR_MS;
  return { officialBand, isSerious: isSerious || rule === 'eu_break' };
}

export function toInfringement(log, finding) {
  const { rule, at, start, end, excessMs, explanation, isProvisional = false } = finding;
  const { officialBand, isSerious } = gradeFinding(finding);
  return {
    id: `${rule}/${at}`,
    rule,
    title: RULES[rule].title,
    citation: RULES[rule].citation,
    at: toInstant(at),
    date: log.calendar.getDate(at),
    from: toInstant(start),
    to: toInstant(end),
    excessMinutes: Math.ceil(excessMs / MINUTE_MS),
    severity: isSerious ? 'serious' : 'minor',
    officialBand,
    explanation,
    isProvisional,
    isUnconfirmed: hasOverlap(log.gaps, start, end),
  };
}
