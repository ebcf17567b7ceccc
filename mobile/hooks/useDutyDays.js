import {
  attachDayRecords,
  getHoursLookbackStart,
  listDutyCorrections,
  summarizeDays,
} from '@haulworthy/domain';
import { useMemo } from 'react';
import { useHours, useDutyLog } from './useHours.js';
import { useRecordRange, useRecords } from './useRecords.js';

/**
 * Returns the `days` between the plain dates `from` and `to`, with their `totals`. Both are absent
 * until every month that bears on them is loaded, and `query` is then the one to wait for.
 */
export function useDutyDays({ from, to }) {
  const lookbackStart = getHoursLookbackStart(from);
  const queries = [
    useRecordRange('dutyEntries', { from: lookbackStart }),
    useRecordRange('dutyRevisions', { from: lookbackStart }),
    useRecordRange('dutyLocations', { from }),
    useRecordRange('dailySheets', { from }),
  ];
  const query = queries.find(({ isSuccess }) => !isSuccess) ?? queries[0];
  const { now } = useHours();
  const dutyLog = useDutyLog();
  const storedEntries = useRecords('dutyEntries');
  const revisions = useRecords('dutyRevisions');
  const dutyLocations = useRecords('dutyLocations');
  const dailySheets = useRecords('dailySheets');

  const corrections = useMemo(
    () => listDutyCorrections(storedEntries, revisions),
    [storedEntries, revisions],
  );
  const summary = useMemo(() => {
    if (!query.isSuccess) return undefined;
    const { days, totals } = summarizeDays(dutyLog, { from, to, now });
    return { days: attachDayRecords(days, { corrections, dutyLocations, dailySheets }), totals };
  }, [query.isSuccess, dutyLog, from, to, now, corrections, dutyLocations, dailySheets]);
  return { ...summary, query, now };
}
