import {
  findRunningSession,
  formatJobRoute,
  listSupersededJobs,
  resolveJobStates,
  UserError,
} from '@haulworthy/domain';
import { useMemo } from 'react';
import { useAdapters } from '../context/adapters.js';
import { useDatabase } from '../context/database.js';
import { useRecordRange, useRecords } from './useRecords.js';

const toJobEntry = (record) => ({ collectionName: 'jobs', record });

/** `jobs` are the loaded jobs, in no particular order: recent ones, and all open ones. */
export function useJobs() {
  const { clock } = useAdapters();
  const { records } = useDatabase();
  const storedJobs = useRecords('jobs');
  const jobs = useMemo(() => resolveJobStates(storedJobs), [storedJobs]);

  /** Merges `getFields(storedJob)` into the job. */
  const updateJob = ({ id }, getFields) => records.update('jobs', id, getFields);

  function getStartFields() {
    const activeJob = resolveJobStates(records.list('jobs')).find((job) => job.state === 'active');
    if (activeJob)
      throw new UserError(`Close your active job first: ${formatJobRoute(activeJob)}.`);
    return { state: 'active', startedAt: clock.getNow() };
  }

  async function createJob(fields, { startsNow } = {}) {
    const plannedJob = { ...fields, state: 'planned', createdAt: clock.getNow() };
    const [job] = await records.transact(() => [
      toJobEntry({ ...plannedJob, ...(startsNow && getStartFields()) }),
    ]);
    return job;
  }

  // A superseded job is stored as planned here, or it would become active as this one closes.
  async function closeJob({ id }, fields) {
    const [closedJob] = await records.transact(() => {
      if (findRunningSession(records.list('detentionSessions'), { id })) {
        throw new UserError('Stop the detention clock first.');
      }
      const currentJobs = records.list('jobs');
      const job = currentJobs.find((candidate) => candidate.id === id);
      return [
        { ...job, ...fields, id, state: 'closed', closedAt: clock.getNow() },
        ...listSupersededJobs(currentJobs).filter((candidate) => candidate.id !== id),
      ].map(toJobEntry);
    });
    return closedJob;
  }

  // Without a fee, a priced job earned nothing, and an unpriced job stays unpriced.
  const cancelJob = (job, { cancellationFee, cancellationCosts }) =>
    closeJob(job, {
      isCancelled: true,
      cancellationFee: cancellationFee ?? (job.rate && '0.00'),
      cancellationCosts,
    });

  /** Deletes the job with its detention sessions. */
  async function deleteJob({ id, createdAt }) {
    const sessions = await records.loadRange('detentionSessions', { from: createdAt });
    await records.transact(() => [
      toJobEntry({ id, deleted: true }),
      ...sessions
        .filter((session) => session.jobId === id)
        .map((session) => ({
          collectionName: 'detentionSessions',
          record: { id: session.id, deleted: true },
        })),
    ]);
  }

  return {
    jobs,
    activeJob: jobs.find((job) => job.state === 'active'),
    createJob,
    updateJob,
    startJob: (job) => updateJob(job, getStartFields),
    closeJob,
    cancelJob,
    deleteJob,
  };
}

/** Returns the job `jobId`, and the query that loads older months when it is not in memory. */
export function useJob(jobId) {
  const job = useJobs().jobs.find(({ id }) => id === jobId);
  const query = useRecordRange('jobs', { enabled: Boolean(jobId) && !job });
  return { job, query };
}
