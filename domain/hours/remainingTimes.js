// A rule reports limits: `{ rule, counts, limitMs, remainingMs, driveMs, since }`. `counts` is a
// key of COUNTED_STATUSES. `driveMs`, where it differs from `remainingMs`, is how long driving
// from now stays within the rule. The result rests on the log from `since`. A limit that returns
// with time, whatever the driver does, has `renewsAt`. `pairedMs` is what remains for a driver who
// goes on to complete a sleeper pair.
import { sortBy } from 'es-toolkit';
import { MINUTE_MS, toInstant } from '../values/time.js';
import { RULES } from './catalogue.js';
import { hasOverlap } from './spans.js';

// The opening balance covers two weeks, so it cannot confirm this rule's period of months.
const AVERAGE_RULE = 'wt_weekly_average';

export const toWholeMinutes = (durationMs) => Math.max(0, Math.floor(durationMs / MINUTE_MS));

/** Returns how long a total can grow when it has `remainingMs` now and `renewedMs` after a reset. */
export const extendPastReset = (remainingMs, untilResetMs, renewedMs) =>
  remainingMs >= untilResetMs ? untilResetMs + Math.max(0, renewedMs) : remainingMs;

/** Returns the length of the rest that is under way, or 0. */
export function getCurrentRestMs({ activities }) {
  const activity = activities.at(-1);
  return activity?.status === 'rest' ? activity.end - activity.start : 0;
}

function toLimit(log, limit) {
  const { rule, counts, limitMs, remainingMs, driveMs = remainingMs, since, renewsAt } = limit;
  const isDeclared = log.hasOpeningBalance && rule !== AVERAGE_RULE;
  return {
    rule,
    label: RULES[rule].limitLabel,
    counts,
    limitMinutes: toWholeMinutes(limitMs),
    remainingMinutes: toWholeMinutes(remainingMs),
    driveMinutes: toWholeMinutes(driveMs),
    reachedAt: toInstant(log.now + Math.max(0, driveMs)),
    ...(limit.pairedMs > Math.max(0, driveMs) && {
      paired: {
        driveMinutes: toWholeMinutes(limit.pairedMs),
        reachedAt: toInstant(log.now + limit.pairedMs),
      },
    }),
    renewsAt: renewsAt && toInstant(renewsAt),
    isUnconfirmed: hasOverlap(log.gaps, since, log.now) || (since < log.start && !isDeclared),
  };
}

const toRestOption = (log, { requiredMs, outstandingMs, ...option }) => ({
  ...option,
  minutes: Math.ceil(requiredMs / MINUTE_MS),
  completesAt: toInstant(log.now + outstandingMs),
  isComplete: outstandingMs <= 0,
});

/** docs/rules/hours.md describes the result. */
export function toRemainingTimes(log, report) {
  const limits = sortBy(
    report.limits.map((limit) => toLimit(log, limit)),
    ['reachedAt'],
  );
  const [bindingLimit] = limits;
  return {
    driveMinutes: bindingLimit.driveMinutes,
    pairedDriveMinutes: toWholeMinutes(
      Math.min(
        ...report.limits.map((limit) => limit.pairedMs ?? limit.driveMs ?? limit.remainingMs),
      ),
    ),
    isUnconfirmed: limits.some(
      (limit) => limit.isUnconfirmed && (limit === bindingLimit || limit.rule !== AVERAGE_RULE),
    ),
    shiftStart: toInstant(report.shiftStart),
    limits,
    restOptions: sortBy(report.restOptions, ['outstandingMs']).map((option) =>
      toRestOption(log, option),
    ),
    allowances: report.allowances,
  };
}

/** Joins the reports of single rules. Each may have findings, limits, restOptions and allowances. */
export const mergeReports = (reports, shiftStart) => ({
  shiftStart,
  findings: reports.flatMap((report) => report.findings),
  limits: reports.flatMap((report) => report.limits ?? []),
  restOptions: reports.flatMap((report) => report.restOptions ?? []),
  allowances: Object.assign({}, ...reports.map((report) => report.allowances)),
});
