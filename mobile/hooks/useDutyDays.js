import {
  attachDayRecords,
  getHoursLookbackStart,
  listDutyCorrections,
  summarizeDays,
} from '@haulworthy/domain';
import { identity } from 'es-toolkit';
import { useCallback, useMemo } from 'react';
import { useClockResult } from './useClockSelector.js';
import { useDutyLog } from './useHours.js';
import { useRecordRange, useRecords } from './useRecords.js';

/**
 * Returns the `days` between the plain dates `from` and `to`, with their `totals`. Both are absent
 * until every month that bears on them is loaded, and `query` is then the one to wait for.
 * A tick renders the caller only if it changes the fields that `selectFields` takes from them.
 */
export function useDutyDays({ from, to }, selectFields = identity) {
  const lookbackStart = getHoursLookbackStart(from);
  const queries = [
    useRecordRange('dutyEntries', { from: lookbackStart }),
    useRecordRange('dutyRevisions', { from: lookbackStart }),
    useRecordRange('dutyLocations', { from }),
    useRecordRange('dailySheets', { from }),
  ];
  const query = queries.find(({ isSuccess }) => !isSuccess) ?? queries[0];
  const dutyLog = useDutyLog();
  const storedEntries = useRecords('dutyEntries');
  const revisions = useRecords('dutyRevisions');
  const dutyLocations = useRecords('dutyLocations');
  const dailySheets = useRecords('dailySheets');

  const corrections = useMemo(
    () => listDutyCorrections(storedEntries, revisions),
    [storedEntries, revisions],
  );
  const summarizeRange = useCallback(
    (now) => {
      if (!query.isSuccess) return undefined;
      const { days, totals } = summarizeDays(dutyLog, { from, to, now });
      const dayRecords = { corrections, dutyLocations, dailySheets };
      return selectFields({ days: attachDayRecords(days, dayRecords), totals });
    },
    [query.isSuccess, dutyLog, from, to, corrections, dutyLocations, dailySheets, selectFields],
  );
  return { ...useClockResult(summarizeRange), query };
}
