import { DAY_MS } from '../values/time.js';
import { describeFaults } from './faults/describeFault.js';

const MAX_SUGGESTION_AGE_MS = 7 * DAY_MS;

/**
 * Returns what one vehicle's `snapshots` (newest first) offer to an inspection at `now`:
 * `{ faults, faultsAt, odometer: { value, unit, at } }`. Only `faults` is always defined.
 */
export function getObdSuggestions(snapshots, { now, region }) {
  const recentSnapshots = snapshots.filter(
    ({ at }) => Date.parse(now) - Date.parse(at) <= MAX_SUGGESTION_AGE_MS,
  );
  const codeSnapshot = recentSnapshots.find(({ codes }) => codes);
  const odometerSnapshot = recentSnapshots.find(({ odometer }) => odometer !== undefined);
  return {
    faults: describeFaults(codeSnapshot?.codes ?? [], region),
    faultsAt: codeSnapshot?.at,
    odometer: odometerSnapshot && {
      value: odometerSnapshot.odometer,
      unit: odometerSnapshot.odometerUnit,
      at: odometerSnapshot.at,
    },
  };
}
