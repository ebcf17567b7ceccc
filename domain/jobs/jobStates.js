import { sortBy } from 'es-toolkit';

/**
 * Two offline phones can each start a job. Of one driver's `jobs`, the one started last is active;
 * this returns the others that are stored as active, changed back to planned.
 */
export function listSupersededJobs(jobs) {
  const startedJobs = jobs.filter((job) => job.state === 'active');
  return sortBy(startedJobs, [(job) => Date.parse(job.startedAt), 'id'])
    .slice(0, -1)
    .map(({ startedAt, ...job }) => ({ ...job, state: 'planned' }));
}

/**
 * Returns one driver's stored `jobs` with at most one active. It applies on reading, because an
 * automatic write could replace an edit that the other phone has not sent yet.
 */
export function resolveJobStates(jobs) {
  const supersededJobs = listSupersededJobs(jobs);
  return jobs.map((job) => supersededJobs.find(({ id }) => id === job.id) ?? job);
}

/** Returns the planned `jobs`, the next pickup first. */
export const listPlannedJobs = (jobs) =>
  sortBy(
    jobs.filter((job) => job.state === 'planned'),
    [(job) => Date.parse(job.pickupAt ?? job.createdAt)],
  );
