import { uniqBy } from 'es-toolkit';
import { HOUR_MS, MINUTE_MS, toInstant } from '../../values/time.js';
import { RULES } from '../catalogue.js';
import { COUNTED_STATUSES } from '../spans.js';

const WARNING_MINUTES = [30, 5];
// After resting this long the driver is probably asleep, and the end of the shift no longer matters.
const MAX_BREAK_MS = 2 * HOUR_MS;

function listWarnings({ remainingTimes, currentEntry }) {
  const { status, start } = currentEntry;
  const latest = status === 'rest' ? Date.parse(start) + MAX_BREAK_MS : Infinity;
  const limits = remainingTimes.limits.filter(
    ({ counts, reachedAt }) =>
      COUNTED_STATUSES[counts].includes(status) && Date.parse(reachedAt) < latest,
  );
  // Limits more than a day away are scheduled at a later status change.
  const nearLimits = limits.filter(({ driveMinutes }) => driveMinutes <= 24 * 60);
  return uniqBy(nearLimits, (limit) => limit.reachedAt).flatMap(({ rule, label, reachedAt }) =>
    WARNING_MINUTES.map((minutes) => ({
      id: `${rule}/${minutes}`,
      at: toInstant(Date.parse(reachedAt) - minutes * MINUTE_MS),
      title: `${label}: ${minutes} minutes left`,
      body: `${RULES[rule].title}. ${status === 'drive' ? 'Find a safe place to stop.' : 'Check your hours before you drive.'}`,
    })),
  );
}

/** Returns the rest options that the current status, if it goes on, completes. */
export function listRestProgress({ remainingTimes, currentEntry, rules }) {
  if (!currentEntry || currentEntry.status === 'drive') return [];
  if (currentEntry.status === 'rest') return remainingTimes.restOptions;
  // In the US, any time without driving counts towards the break.
  return remainingTimes.restOptions.filter(
    ({ kind }) => kind === 'break' && rules.ruleSet.startsWith('us_'),
  );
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
  hours.currentEntry ? [...listWarnings(hours), ...listCompletions(hours)] : [];
