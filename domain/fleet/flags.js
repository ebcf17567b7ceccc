// A flag is the `{ tone, label }` of a badge. Each list has the gravest flag first.
import { REGION_TERMS } from '../accounts/regions.js';
import { countDueDeadlines } from '../deadlines/status.js';
import { formatCount } from '../values/text.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../values/time.js';

const createFlag = (tone, label, condition) => (condition ? [{ tone, label }] : []);

const createCountFlag = (tone, count, ...nouns) =>
  count > 0 ? [{ tone, label: formatCount(count, ...nouns) }] : [];

/** `row` is a driver's or a vehicle's row of the dashboard. A row without flags is compliant. */
export const listFleetFlags = (row, terms = REGION_TERMS.UK_EU) => [
  ...createFlag('danger', row.name ? 'Vehicle off the road' : 'Off the road', row.isOffRoad),
  ...createFlag('danger', 'Drove with no inspection', row.uninspectedDayCount > 0),
  ...createCountFlag('danger', row.overdueCount, 'overdue deadline'),
  ...createCountFlag('danger', row.seriousInfringementCount, `serious ${terms.infringement}`),
  ...createFlag('warning', 'Out of drive time', row.isOutOfHours),
  ...createFlag('warning', 'Not synced lately', row.isStale),
  ...createCountFlag('warning', row.minorInfringementCount, `minor ${terms.infringement}`),
  ...createCountFlag('warning', row.openDefectCount, 'open defect'),
  ...createCountFlag('warning', row.dueSoonCount, 'deadline due soon', 'deadlines due soon'),
  ...createFlag('warning', 'Hours log incomplete', row.isUnconfirmed),
  ...createFlag('muted', 'Being checked', row.isPending),
];

/** Returns the figures of a vehicle's row, from its own `openDefects` and `deadlines`. */
export function summarizeFleetVehicle({ openDefects = [], deadlines = [], today }) {
  return {
    isOffRoad: openDefects.some((defect) => !defect.isSafeToDrive),
    openDefectCount: openDefects.length,
    ...countDueDeadlines(deadlines, today),
  };
}

export function formatSyncAge(syncedAt, now) {
  if (!syncedAt) return 'Never synced';
  const ageMs = Date.parse(now) - Date.parse(syncedAt);
  if (ageMs < MINUTE_MS) return 'Synced just now';
  if (ageMs < HOUR_MS) return `Synced ${Math.floor(ageMs / MINUTE_MS)} min ago`;
  if (ageMs < DAY_MS) return `Synced ${Math.floor(ageMs / HOUR_MS)} h ago`;
  return `Synced ${formatCount(Math.floor(ageMs / DAY_MS), 'day')} ago`;
}
