import { difference, partition, sortBy } from 'es-toolkit';

// iOS holds 64 pending requests.
export const MAX_PENDING_COUNT = 60;
// iOS rejects, and Android drops, a trigger that has passed by the time that it arrives.
const MIN_LEAD_MS = 2000;

/**
 * Decides which of the `declared` notifications to schedule and to show now, and which of the
 * system's `pendingIds` to cancel. `deliveredIds` have been shown already.
 */
export function planNotifications({ declared, pendingIds, deliveredIds, now }) {
  const timestamp = Date.parse(now);
  const [future, past] = partition(declared, ({ at }) => Date.parse(at) >= timestamp + MIN_LEAD_MS);
  const [unexpired, expired] = partition(
    past,
    ({ at, expiresAt = at }) => Date.parse(expiresAt) >= timestamp,
  );
  const upcoming = sortBy(future, [
    ({ isUrgent }) => (isUrgent ? 0 : 1),
    ({ at }) => Date.parse(at),
  ]).slice(0, MAX_PENDING_COUNT);
  // An expired request that is still pending is an inexact Android alarm that is about to fire.
  const keptIds = [...upcoming, ...expired].map(({ id }) => id);
  return {
    upcoming,
    due: unexpired.filter(({ id }) => !deliveredIds.includes(id)),
    obsoleteIds: difference(pendingIds, keptIds),
  };
}
