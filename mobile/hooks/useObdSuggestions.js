import { getObdSuggestions } from '@haulworthy/domain';
import { useClockResult } from './useClockSelector.js';
import { useObdSnapshots } from './useObdSnapshots.js';
import { useSettings } from './useSettings.js';

/** Returns the recent fault codes and odometer of a vehicle: see `getObdSuggestions`. */
export function useObdSuggestions(vehicleId) {
  const { snapshots } = useObdSnapshots(vehicleId);
  const { region } = useSettings().settings;
  return useClockResult((now) => getObdSuggestions(snapshots, { now, region }));
}
