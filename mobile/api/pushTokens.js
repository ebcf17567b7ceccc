export const putPushToken = (api, token) => api.put('/account/push-token', { token });
