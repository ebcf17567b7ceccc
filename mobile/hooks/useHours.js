import { useSelector } from 'react-redux';
import { useAdapters } from '../context/adapters.js';
import { getHoursSummary, selectDutyLog, SUMMARY_MAX_AGE_MS } from '../database/dutyLog.js';
import { useClockSelector } from './useClockSelector.js';
import { useNow } from './useNow.js';
import { useSettings } from './useSettings.js';

export function useDutyLog() {
  const { region, timeZone } = useSettings().settings;
  return useSelector((state) => selectDutyLog(state, region, timeZone));
}

/**
 * Returns the result of `summarizeHours`, which all callers share. It renders the caller as time
 * passes, so call it in the smallest component that shows the hours.
 */
export function useHours() {
  const { clock } = useAdapters();
  // The latest tick can be older than the open entry, so it only triggers the render.
  useNow(SUMMARY_MAX_AGE_MS);
  return getHoursSummary(useDutyLog(), clock.getNow());
}

/** Returns the primitive `selectValue(hours)`, and renders the caller only at a tick that changes it. */
export function useHoursSelector(selectValue) {
  const dutyLog = useDutyLog();
  return useClockSelector((now) => selectValue(getHoursSummary(dutyLog, now)));
}
