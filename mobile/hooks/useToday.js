import { toPlainDate } from '@haulworthy/domain';
import { useClockSelector } from './useClockSelector.js';
import { useSettings } from './useSettings.js';

/** Returns the plain date in the home-base time zone. */
export function useToday() {
  const { timeZone } = useSettings().settings;
  return useClockSelector((now) => toPlainDate(now, timeZone));
}
