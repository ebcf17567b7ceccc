import { useRecordRange } from './useRecords.js';

/** Loads every job and detention session. A total is incomplete until the query has succeeded. */
export function useJobHistoryQuery() {
  const jobsQuery = useRecordRange('jobs');
  const sessionsQuery = useRecordRange('detentionSessions');
  return jobsQuery.isSuccess ? sessionsQuery : jobsQuery;
}
