import Constants from 'expo-constants';
import { getExpoPushTokenAsync } from 'expo-notifications';

export const pushTokens = {
  /** Resolves to the phone's Expo push token, or to undefined in a build with no Expo project. */
  async getToken() {
    const projectId = Constants.expoConfig.extra?.expoProjectId;
    if (!projectId) return undefined;
    return (await getExpoPushTokenAsync({ projectId })).data;
  },
};
