import Constants from 'expo-constants';
import { getExpoPushTokenAsync } from 'expo-notifications';
import { pushTokens } from './pushTokens.js';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: {} } }));
jest.mock('expo-notifications', () => ({
  getExpoPushTokenAsync: jest.fn(async () => ({ type: 'expo', data: 'ExponentPushToken[a]' })),
}));

afterEach(() => jest.clearAllMocks());

test("the token is requested for the build's Expo project", async () => {
  Constants.expoConfig.extra = { expoProjectId: 'project-id' };
  expect(await pushTokens.getToken()).toBe('ExponentPushToken[a]');
  expect(getExpoPushTokenAsync).toHaveBeenCalledWith({ projectId: 'project-id' });
});

test('a build with no Expo project does not contact Expo', async () => {
  Constants.expoConfig.extra = undefined;
  expect(await pushTokens.getToken()).toBeUndefined();
  expect(getExpoPushTokenAsync).not.toHaveBeenCalled();
});
