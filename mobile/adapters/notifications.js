import { once } from 'es-toolkit';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

const { HIGH, MAX } = Notifications.AndroidImportance;
const CHANNELS = {
  'driving-limits': { name: 'Driving limits', importance: MAX },
  reminders: { name: 'Reminders', importance: HIGH },
  alerts: { name: 'Alerts and messages', importance: HIGH },
};
const ANDROID_14_API_LEVEL = 34;

// Without a handler, nothing is shown while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

const createChannels = once(async () => {
  if (Platform.OS !== 'android') return;
  for (const [channelId, channel] of Object.entries(CHANNELS)) {
    await Notifications.setNotificationChannelAsync(channelId, channel);
  }
});

// Android 13 shows the permission prompt only after a channel exists.
async function readPermission(getResponse) {
  await createChannels();
  const { granted, canAskAgain } = await getResponse();
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export const notifications = {
  /** Both resolve to granted, undetermined (the system can still ask) or denied. */
  getPermission: () => readPermission(Notifications.getPermissionsAsync),
  requestPermission: () => readPermission(Notifications.requestPermissionsAsync),

  // Android 14 denies exact alarms by default, and expo-notifications 57 cannot read the grant.
  restrictsExactAlarms: Platform.OS === 'android' && Platform.Version >= ANDROID_14_API_LEVEL,
  openExactAlarmSettings: () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM'),

  /** Replaces the pending request with the same `id`. Without `at`, it is shown at once. */
  async schedule({ id, at, channelId, title, body, data }) {
    await createChannels();
    const dateTrigger = at && {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: Date.parse(at),
    };
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data, sound: true },
      trigger: { channelId, ...dateTrigger },
    });
  },

  async listPendingIds() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map((request) => request.identifier);
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  dismissAll: () => Notifications.dismissAllNotificationsAsync(),

  /** Calls `listener` with the data of each tapped notification, and of one that launched the app. */
  subscribeToTaps(listener) {
    function handleResponse(response) {
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data ?? {});
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },
};
