import { findJobInspection, sumDutyMinutes } from '@haulworthy/domain';
import { sortBy } from 'es-toolkit';
import { useMemo } from 'react';
import { useDetentionSessions } from './useDetentionSessions.js';
import { useDutyEntries } from './useDutyEntries.js';
import { useInspections } from './useInspections.js';
import { useNow } from './useNow.js';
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
  const now = useNow();
  const to = job.closedAt ?? now;
  const from = job.startedAt ?? to;
  return {
    inspection: findJobInspection(job, inspections),
    minutes: useMemo(() => sumDutyMinutes(entries, { from, to }), [entries, from, to]),
    sessions: sortBy(
      sessions.filter((session) => session.jobId === job.id),
      ['arriveAt'],
    ),
    failedQuery: queries.find((query) => query.isError),
  };
}
