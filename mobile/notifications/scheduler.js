import { DAY_MS } from '@haulworthy/domain';
import { isEqual, Mutex, pickBy } from 'es-toolkit';
import { planNotifications } from './plan.js';

const URGENT_SOURCE_NAME = 'hours';
// The local value `{ [id]: instant }` of the requests that were handed to the system.
const TRIGGER_TIMES_NAME = 'notificationTriggerTimes';
const DELIVERY_RETENTION_MS = 2 * DAY_MS;

const toRequest = ({ id, at, isUrgent, title, body, route, params = {} }) => ({
  id,
  at,
  channelId: isUrgent ? 'driving-limits' : 'reminders',
  title,
  body,
  data: { route, params },
});

/** Keeps the system's pending notifications equal to what the sources of one session declare. */
export function createNotificationScheduler({ notifications, clock, localValues }) {
  const sources = new Map();
  const scheduledRequests = new Map();
  const mutex = new Mutex();
  let isStopped = false;

  const listDeclared = () =>
    [...sources].flatMap(([sourceName, sourceNotifications]) =>
      sourceNotifications.map((notification) => ({
        ...notification,
        id: `${sourceName}/${notification.id}`,
        isUrgent: sourceName === URGENT_SOURCE_NAME,
      })),
    );

  const getTriggerTimes = () => localValues.getValue(TRIGGER_TIMES_NAME) ?? {};

  // The system keeps no history: a request that it was given and no longer holds was delivered.
  const getDeliveryTimes = (pendingIds, now) =>
    pickBy(getTriggerTimes(), (at, id) => {
      const ageMs = Date.parse(now) - Date.parse(at);
      return ageMs < DELIVERY_RETENTION_MS && !pendingIds.includes(id);
    });

  async function applyPlan() {
    const isPermitted = (await notifications.getPermission()) === 'granted';
    const pendingIds = await notifications.listPendingIds();
    const now = clock.getNow();
    const triggerTimes = getDeliveryTimes(pendingIds, now);
    const { upcoming, due, obsoleteIds } = planNotifications({
      declared: isStopped ? [] : listDeclared(),
      pendingIds,
      deliveredIds: Object.keys(triggerTimes),
      now,
    });

    // Cancelling comes first, so that the pending count never exceeds the limit.
    for (const id of obsoleteIds) await notifications.cancel(id);
    for (const request of upcoming.map(toRequest)) {
      const { id, at } = request;
      triggerTimes[id] = at;
      if (pendingIds.includes(id) && isEqual(scheduledRequests.get(id), request)) continue;
      await notifications.schedule(request);
      scheduledRequests.set(id, request);
    }

    // Without the permission a due notification waits, because the system would discard it.
    const dueRequests = isPermitted ? due.map(toRequest) : [];
    for (const { id } of dueRequests) triggerTimes[id] = now;
    if (!isEqual(triggerTimes, getTriggerTimes())) {
      await localValues.setValue(TRIGGER_TIMES_NAME, triggerTimes);
    }
    for (const { at, ...request } of dueRequests) await notifications.schedule(request);
  }

  /** Never rejects: after a failure, the next run starts again from the system's pending list. */
  async function reconcile() {
    await mutex.acquire();
    await applyPlan().catch(console.error);
    mutex.release();
  }

  return {
    async setSource(sourceName, sourceNotifications) {
      if (isStopped || isEqual(sources.get(sourceName), sourceNotifications)) return;
      sources.set(sourceName, sourceNotifications);
      await reconcile();
    },

    // Android still lists the alarms that a force-stop has cleared, and an alarm becomes exact only
    // when it is set after the grant.
    async rescheduleAll() {
      if (isStopped) return;
      scheduledRequests.clear();
      await reconcile();
    },

    /** Cancels and dismisses every notification, and ignores later calls. */
    async stop() {
      isStopped = true;
      await reconcile();
      await notifications.dismissAll();
    },
  };
}
