// `driver` is `{ startedAt, endedAt, region, timeZone }`: a membership and the driver's settings.
import { countBy, omit, pick, uniq } from 'es-toolkit';
import { countDueDeadlines } from '../deadlines/status.js';
import { overlapsSpan } from '../hours/log/entries.js';
import { summarizeDays, summarizeHours } from '../hours/log/summary.js';
import { addMinutes, DAY_MS, HOUR_MS, toPlainDate } from '../values/time.js';

export const UNINSPECTED_DRIVING_DAY_COUNT = 7;

// The longest shift, with two drivers, so that a pre-trip covers driving after midnight.
const MAX_SHIFT_MS = 21 * HOUR_MS;
const MIN_DAILY_REST_MS = 9 * HOUR_MS;
const SUMMARY_LIFETIME_MINUTES = 10;

const getDurationMs = ({ start, end }) => Date.parse(end) - Date.parse(start);

/** A pre-trip covers the later driving of its day, and of its shift. */
function coversDrive(inspection, drive, { dailyRests, timeZone }) {
  const ageMs = getDurationMs({ start: inspection.at, end: drive.start });
  if (inspection.kind !== 'pre' || ageMs < 0 || ageMs > MAX_SHIFT_MS) return false;
  if (toPlainDate(inspection.at, timeZone) === toPlainDate(drive.start, timeZone)) return true;
  return !dailyRests.some(
    ({ start }) =>
      Date.parse(start) >= Date.parse(inspection.at) && Date.parse(start) < Date.parse(drive.start),
  );
}

/** Returns the recent dates on which `driver` began to drive, as a member, without a pre-trip. */
export function listUninspectedDates({ driver, entries, inspections, now }) {
  const { timeZone } = driver;
  const recentStart = Date.parse(now) - UNINSPECTED_DRIVING_DAY_COUNT * DAY_MS;
  const minStart = Math.max(recentStart, Date.parse(driver.startedAt));
  const dailyRests = entries.filter(
    (entry) => entry.status === 'rest' && getDurationMs(entry) >= MIN_DAILY_REST_MS,
  );
  const drives = entries
    .filter(({ status, start }) => status === 'drive' && Date.parse(start) >= minStart)
    .filter(
      (drive) =>
        !inspections.some((inspection) => coversDrive(inspection, drive, { dailyRests, timeZone })),
    );
  return uniq(drives.map(({ start }) => toPlainDate(start, timeZone)));
}

/** Leaves out `from`, the start of the entries behind an infringement, which can be earlier. */
export const listSharedInfringements = (infringements, driver) =>
  infringements
    .filter(({ at }) => at >= driver.startedAt)
    .map((infringement) => omit(infringement, ['from']));

/** While the driver is on duty, a summary expires no later than their next limit. */
function getSummaryExpiry({ currentEntry, remainingTimes, now }) {
  const isOnDuty = currentEntry && currentEntry.status !== 'rest';
  const limitMinutes = isOnDuty ? remainingTimes.limits.map((limit) => limit.remainingMinutes) : [];
  const minutes = Math.min(SUMMARY_LIFETIME_MINUTES, ...limitMinutes.filter(Boolean));
  return addMinutes(now, minutes);
}

/** Returns the figures of one row of the dashboard. */
export function summarizeDriver({ driver, dutyLog, inspections, deadlines, now }) {
  const hours = summarizeHours(dutyLog, now);
  const today = toPlainDate(now, driver.timeZone);
  const { serious = 0, minor = 0 } = countBy(
    listSharedInfringements(hours.infringements, driver),
    ({ severity }) => severity,
  );
  const { entries } = dutyLog;
  return {
    computedAt: now,
    expiresAt: getSummaryExpiry(hours),
    dutyStatus: hours.currentEntry?.status,
    driveMinutes: hours.currentEntry && hours.remainingTimes.driveMinutes,
    isUnconfirmed: !hours.currentEntry || hours.remainingTimes.isUnconfirmed,
    uninspectedDayCount: listUninspectedDates({ driver, entries, inspections, now }).length,
    seriousInfringementCount: serious,
    minorInfringementCount: minor,
    ...countDueDeadlines(deadlines, today),
  };
}

/** Returns the days from `from` to `to`, with no entry or infringement outside the membership. */
export function listMembershipDays({ driver, dutyLog, from, to, now }) {
  const { startedAt, endedAt, timeZone } = driver;
  const firstDate = toPlainDate(startedAt, timeZone);
  const range = { from: from < firstDate ? firstDate : from, to, now: endedAt ?? now };
  const clipEntry = (entry) => ({
    ...entry,
    start: Date.parse(entry.start) < Date.parse(startedAt) ? startedAt : entry.start,
    end: entry.end ?? endedAt ?? undefined,
  });
  return summarizeDays(dutyLog, range).days.map((day) => ({
    ...pick(day, ['date', 'start', 'end', 'timeZone', 'totals', 'unloggedMinutes']),
    entries: day.entries
      .filter((entry) => overlapsSpan(entry, { start: startedAt }))
      .map(clipEntry),
    infringements: listSharedInfringements(day.infringements, driver),
  }));
}
