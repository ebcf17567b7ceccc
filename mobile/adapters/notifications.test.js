import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { notifications } from './notifications.js';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6, MAX: 7 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const REQUEST = {
  id: 'deadlines/1',
  channelId: 'reminders',
  title: 'MOT',
  body: 'Due today',
  data: { route: 'Calendar' },
};
const RESPONSE = { notification: { request: { content: { data: REQUEST.data } } } };

const getLastTrigger = () => Notifications.scheduleNotificationAsync.mock.lastCall[0].trigger;

test('a request with a time gets a date trigger on its channel', async () => {
  await notifications.schedule({ ...REQUEST, at: '2027-01-08T08:00:00.000Z' });
  expect(getLastTrigger()).toEqual({
    type: 'date',
    date: Date.UTC(2027, 0, 8, 8),
    channelId: 'reminders',
  });
});

test('a request without a time is shown at once on its channel', async () => {
  await notifications.schedule(REQUEST);
  expect(getLastTrigger()).toEqual({ channelId: 'reminders' });
});

test('channels are created once, and only on Android', async () => {
  await notifications.schedule(REQUEST);
  await notifications.schedule(REQUEST);
  const channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  expect(channelIds).toEqual(
    Platform.OS === 'android' ? ['driving-limits', 'reminders', 'alerts'] : [],
  );
});

test('a notification is shown while the app is in the foreground', async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the permission response %j is %s', async (response, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);
  expect(await notifications.getPermission()).toBe(expectedPermission);
});

test('the tap that launched the app is reported and cleared', () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce(RESPONSE);
  notifications.subscribeToTaps(listener);
  expect(listener.mock.calls).toEqual([[REQUEST.data]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
