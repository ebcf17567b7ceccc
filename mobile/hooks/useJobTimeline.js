import { findJobInspection, sumDutyMinutes } from '@haulworthy/domain';
import { sortBy } from 'es-toolkit';
import { useCallback } from 'react';
import { useClockResult } from './useClockSelector.js';
import { useDetentionSessions } from './useDetentionSessions.js';
import { useDutyEntries } from './useDutyEntries.js';
import { useInspections } from './useInspections.js';
import { useRecordRange } from './useRecords.js';

/** Returns the records that `job` links, and loads the older months that hold them. */
export function useJobTimeline(job) {
  const { inspections } = useInspections();
  const { entries } = useDutyEntries();
  const { sessions } = useDetentionSessions();
  const range = { from: job.startedAt, to: job.closedAt, enabled: Boolean(job.startedAt) };
  const queries = [
    useRecordRange('inspections', range),
    useRecordRange('dutyEntries', range),
    // A correction is stored under the month in which it was made.
    useRecordRange('dutyRevisions', { ...range, to: undefined }),
    useRecordRange('detentionSessions', range),
  ];
  const sumJobMinutes = useCallback(
    (now) => {
      const to = job.closedAt ?? now;
      return sumDutyMinutes(entries, { from: job.startedAt ?? to, to });
    },
    [entries, job.startedAt, job.closedAt],
  );
  return {
    inspection: findJobInspection(job, inspections),
    minutes: useClockResult(sumJobMinutes),
    sessions: sortBy(
      sessions.filter((session) => session.jobId === job.id),
      ['arriveAt'],
    ),
    failedQuery: queries.find((query) => query.isError),
  };
}
