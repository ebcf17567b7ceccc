import { partition, uniqBy } from 'es-toolkit';
import { formatDuration, HOUR_MS, MINUTE_MS, toInstant } from '../../values/time.js';
import { RULES } from '../catalogue.js';
import { COMPENSATION_RULE } from '../eu/compensation.js';
import { COUNTED_STATUSES } from '../spans.js';

const WARNING_MINUTES = [30, 5];
// After resting this long the driver is probably asleep, and the end of the shift no longer matters.
const MAX_BREAK_MS = 2 * HOUR_MS;
// Limits further away are scheduled at a later status change.
const MAX_WARNING_DISTANCE_MINUTES = 24 * 60;

const createWarnings = (id, label, deadline, body) =>
  WARNING_MINUTES.map((minutes) => ({
    id: `${id}/${minutes}`,
    at: toInstant(deadline - minutes * MINUTE_MS),
    title: `${label}: ${minutes} minutes left`,
    body,
  }));

/** Returns `limit`, and the later one that applies to a driver who completes a sleeper pair. */
function listDeadlines({ paired, ...limit }) {
  if (!paired) return [limit];
  return [
    { ...limit, advice: 'Drive on only if you will finish your sleeper pair.' },
    { ...limit, ...paired, id: `${limit.rule}/paired` },
  ];
}

function listLimitWarnings({ remainingTimes, currentEntry: { status, start } }) {
  const latest = status === 'rest' ? Date.parse(start) + MAX_BREAK_MS : Infinity;
  const limits = remainingTimes.limits
    .flatMap(listDeadlines)
    .filter(
      ({ rule, counts, reachedAt, driveMinutes }) =>
        rule !== COMPENSATION_RULE &&
        COUNTED_STATUSES[counts].includes(status) &&
        Date.parse(reachedAt) < latest &&
        driveMinutes <= MAX_WARNING_DISTANCE_MINUTES,
    );
  const defaultAdvice =
    status === 'drive' ? 'Find a safe place to stop.' : 'Check your hours before you drive.';
  return uniqBy(limits, (limit) => limit.reachedAt).flatMap(
    ({ rule, id = rule, label, reachedAt, advice = defaultAdvice }) =>
      createWarnings(id, label, Date.parse(reachedAt), `${RULES[rule].title}. ${advice}`),
  );
}

/** Warns of the last instant at which each compensation still fits before it is due. */
function listCompensationWarnings({ remainingTimes, currentEntry }) {
  const { compensation = [] } = remainingTimes.allowances;
  if (currentEntry.status === 'rest') return [];
  return compensation.flatMap(({ minutes, dueAt }, index) =>
    createWarnings(
      `compensation/${index}`,
      'Start your rest',
      Date.parse(dueAt) - minutes * MINUTE_MS,
      `You owe ${formatDuration(minutes)} for a reduced weekly rest, by the end of this week.`,
    ),
  );
}

/** Returns a limit that stops the driver before the driving that `option` gives back is used. */
function findEarlierLimit(limits, { kind, restores, completesAt }) {
  const [restored, others] = partition(limits, ({ rule }) => restores.includes(rule));
  const restoredMinutes = Math.max(
    0,
    ...restored.filter(({ counts }) => counts === 'drive').map(({ limitMinutes }) => limitMinutes),
  );
  if (restoredMinutes === 0) return undefined;
  const getMinutesAfterRest = ({ counts, reachedAt, remainingMinutes }) =>
    counts === 'elapsed'
      ? (Date.parse(reachedAt) - Date.parse(completesAt)) / MINUTE_MS
      : remainingMinutes;
  // A recap renews only part of the cycle. A sleeper pair states what is left of the other limits.
  const appliesAfterRest = ({ rule, renewsAt }) =>
    rule === 'us_cycle' || (kind !== 'sleeperPair' && !(renewsAt <= completesAt));
  return others
    .filter(appliesAfterRest)
    .find(
      (limit) => Math.min(limit.remainingMinutes, getMinutesAfterRest(limit)) < restoredMinutes,
    );
}

function qualifyBenefit({ remainingTimes, gaps }, option) {
  const restStart = toInstant(Date.parse(option.completesAt) - option.minutes * MINUTE_MS);
  if (gaps.some(({ end }) => end > restStart)) {
    return 'Unconfirmed: this counts unlogged time as rest';
  }
  const limit = findEarlierLimit(remainingTimes.limits, option);
  return limit
    ? `${option.benefit}. Another limit may come first: ${limit.label.toLowerCase()}`
    : option.benefit;
}

/** Returns the rest options that the current status, if it goes on, completes. */
export function listRestProgress(hours) {
  const { remainingTimes, currentEntry, rules } = hours;
  if (!currentEntry || currentEntry.status === 'drive') return [];
  // In the US, any time without driving counts towards the break.
  const isUnderWay = ({ kind }) =>
    currentEntry.status === 'rest' || (kind === 'break' && rules.ruleSet.startsWith('us_'));
  return remainingTimes.restOptions
    .filter(isUnderWay)
    .map((option) => ({ ...option, benefit: qualifyBenefit(hours, option) }));
}

const listCompletions = (hours) =>
  listRestProgress(hours)
    .filter(
      ({ isComplete, kind }) => !isComplete && kind !== 'workBreak' && kind !== 'splitRestPart',
    )
    .filter(({ needsSleeper }) => !needsSleeper || hours.currentEntry.statusQualifier === 'sleeper')
    .map(({ kind, label, completesAt, benefit }) => {
      return { id: kind, at: completesAt, title: `${label} complete`, body: `${benefit}.` };
    });

/** Lists `{ id, at, title, body }` for `hours`, a result of `summarizeHours`. */
export const listHoursNotifications = (hours) =>
  hours.currentEntry
    ? [...listLimitWarnings(hours), ...listCompensationWarnings(hours), ...listCompletions(hours)]
    : [];
