import {
  planDeadlineDelete,
  planDeadlineSave,
  planSourcedDeadline,
  sortDeadlines,
} from '@haulworthy/domain';
import { useCallback, useMemo } from 'react';
import { useDatabase } from '../context/database.js';
import { useRecords } from './useRecords.js';

/** `deadlines` are sorted by due date. An edit also changes the expiry of a linked document. */
export function useDeadlines() {
  const { records } = useDatabase();
  const storedDeadlines = useRecords('deadlines');
  const deadlines = useMemo(() => sortDeadlines(storedDeadlines), [storedDeadlines]);

  /** Creates, updates or (without `fields`) removes the deadline of `sourceKey`. Idempotent. */
  const setSourcedDeadline = useCallback(
    (sourceKey, fields) =>
      records.transact(() =>
        planSourcedDeadline(records.list('deadlines'), sourceKey, fields).map((record) => ({
          collectionName: 'deadlines',
          record,
        })),
      ),
    [records],
  );

  return {
    deadlines,
    findDeadline: (id) => deadlines.find((deadline) => deadline.id === id),
    saveDeadline: (deadline) =>
      records.transact(() => planDeadlineSave(deadline, records.list('documents'))),
    deleteDeadline: (deadline) =>
      records.transact(() => planDeadlineDelete(deadline, records.list('documents'))),
    setSourcedDeadline,
  };
}
