/** Set `token` to undefined for a build with no Expo project, or `error` to make the call fail. */
export function createFakePushTokens() {
  const pushTokens = {
    token: `ExponentPushToken[${Math.random().toString(36).slice(2)}]`,
    error: undefined,
    async getToken() {
      if (pushTokens.error) throw pushTokens.error;
      return pushTokens.token;
    },
  };
  return pushTokens;
}
