import { useEffect } from 'react';
import { useAdapters } from '../context/adapters.js';
import { useDatabase } from '../context/database.js';
import { createNotificationScheduler } from '../notifications/scheduler.js';

const schedulersByDatabase = new WeakMap();

function getScheduler(database, { notifications, clock }) {
  if (!schedulersByDatabase.has(database)) {
    const { localValues } = database;
    const scheduler = createNotificationScheduler({ notifications, clock, localValues });
    schedulersByDatabase.set(database, scheduler);
  }
  return schedulersByDatabase.get(database);
}

/** Returns the one scheduler of the signed-in session. */
export const useSessionScheduler = () => getScheduler(useDatabase(), useAdapters());

/**
 * Declares, from a background task, every local notification of `sourceName`, each
 * `{ id, at, title, body, route, params, expiresAt }`. One that leaves the list is cancelled. One
 * whose `at` has passed is dropped, or is shown at once, and only once, until its `expiresAt`.
 */
export function useScheduledNotifications(sourceName, notifications) {
  const scheduler = useSessionScheduler();
  useEffect(() => {
    scheduler.setSource(sourceName, notifications);
  }, [scheduler, sourceName, notifications]);
}
