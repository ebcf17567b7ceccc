import { maxBy } from 'es-toolkit';
import { HOUR_MS } from '../values/time.js';

const DEFAULT_FREE_HOURS = 2;
// Stands in for the time between pickup and drop when the drop has no appointment.
const DEFAULT_TRIP_DURATION_MS = 4 * HOUR_MS;

/** Returns the fields of a session that follow from waiting at the pickup or the drop of `job`. */
export const getDetentionSiteFields = (job, site, defaultTimeZone) => ({
  site,
  facility: job[site],
  appointmentAt: job[`${site}At`],
  timeZone: job[`${site}TimeZone`] ?? defaultTimeZone,
});

function estimateSite(job, jobSessions, now) {
  if (jobSessions.length > 0) return 'drop';
  const pickupTime = Date.parse(job.pickupAt ?? job.startedAt);
  const dropTime = job.dropAt ? Date.parse(job.dropAt) : pickupTime + DEFAULT_TRIP_DURATION_MS;
  return Date.parse(now) < (pickupTime + dropTime) / 2 ? 'pickup' : 'drop';
}

/**
 * Returns the session that one tap starts. The free hours and the rate are those of the latest of
 * `sessions` in the job's currency; a cap carries over only within the job.
 */
export function createDetentionSession({ job, sessions, now, phoneTimeZone }) {
  const jobSessions = sessions.filter((session) => session.jobId === job.id);
  const previousSession = maxBy(
    sessions.filter((session) => session.currency === job.currency),
    (session) => Date.parse(session.arriveAt),
  );
  return {
    jobId: job.id,
    ...getDetentionSiteFields(job, estimateSite(job, jobSessions, now), phoneTimeZone),
    arriveAt: now,
    freeHours: previousSession?.freeHours ?? DEFAULT_FREE_HOURS,
    ratePerHour: previousSession?.ratePerHour,
    maxClaimAmount: previousSession?.jobId === job.id ? previousSession.maxClaimAmount : undefined,
    currency: job.currency,
    photos: [],
    notes: [],
    claimStatus: 'draft',
  };
}
