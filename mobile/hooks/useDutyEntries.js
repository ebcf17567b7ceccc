import { useSelector } from 'react-redux';
import { selectCurrentEntry, selectDutyEntries } from '../database/dutyLog.js';

/** `entries` are the loaded entries as they stand after corrections, oldest first. */
export function useDutyEntries() {
  return { entries: useSelector(selectDutyEntries), currentEntry: useSelector(selectCurrentEntry) };
}
