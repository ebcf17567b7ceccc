import { sortBy } from 'es-toolkit';

const IOS_PENDING_LIMIT = 64;

/**
 * A notification centre that follows `clock` and refuses what iOS would lose. Set `permission` to
 * granted, undetermined or denied, and `promptAnswer` to what the user answers when asked.
 */
export function createFakeNotifications(clock) {
  const pendingRequests = new Map();
  const deliveredRequests = [];
  const tapListeners = new Set();
  let launchData;

  const isPast = (instant) => Date.parse(instant) <= Date.parse(clock.getNow());

  function deliverRequest(request) {
    if (notifications.permission === 'granted') deliveredRequests.push(request);
  }

  function listPending() {
    const requests = sortBy([...pendingRequests.values()], [({ at }) => Date.parse(at)]);
    for (const request of requests.filter(({ at }) => isPast(at))) {
      pendingRequests.delete(request.id);
      deliverRequest(request);
    }
    return requests.filter(({ id }) => pendingRequests.has(id));
  }

  const notifications = {
    permission: 'granted',
    promptAnswer: 'granted',
    restrictsExactAlarms: false,
    hasOpenedExactAlarmSettings: false,
    listPending,

    listDelivered() {
      listPending();
      return [...deliveredRequests];
    },

    /** Taps a local or push notification. While no app runs, the next launch receives the tap. */
    tap({ data }) {
      if (tapListeners.size === 0) launchData = data;
      tapListeners.forEach((listener) => listener(data));
    },

    getPermission: async () => notifications.permission,

    async requestPermission() {
      if (notifications.permission === 'undetermined') {
        notifications.permission = notifications.promptAnswer;
      }
      return notifications.permission;
    },

    async openExactAlarmSettings() {
      notifications.hasOpenedExactAlarmSettings = true;
    },

    async schedule(request) {
      if (!request.at) {
        deliverRequest({ ...request, at: clock.getNow() });
        return;
      }
      if (isPast(request.at)) throw new Error(`at must be in the future, got ${request.at}.`);
      if (listPending().filter(({ id }) => id !== request.id).length >= IOS_PENDING_LIMIT) {
        throw new Error(`iOS holds at most ${IOS_PENDING_LIMIT} pending requests.`);
      }
      pendingRequests.set(request.id, request);
    },

    listPendingIds: async () => listPending().map(({ id }) => id),
    cancel: async (id) => pendingRequests.delete(id),
    dismissAll: async () => deliveredRequests.splice(0),

    subscribeToTaps(listener) {
      tapListeners.add(listener);
      if (launchData) listener(launchData);
      launchData = undefined;
      return () => tapListeners.delete(listener);
    },
  };
  return notifications;
}
