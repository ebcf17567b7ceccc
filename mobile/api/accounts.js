const EXPORT_TIMEOUT_MS = 60_000;

export const postRegistration = async (api, body) => (await api.post('/auth/register', body)).data;

export const postLogin = async (api, body) => (await api.post('/auth/login', body)).data;

export const postResetRequest = (api, body) => api.post('/auth/reset', body);

export const postResetConfirmation = async (api, body) =>
  (await api.post('/auth/reset/confirm', body)).data;

export const getAccount = async (api) => (await api.get('/account')).data.user;

export const checkAccountExists = async (api, userId) =>
  (await api.get(`/auth/accounts/${userId}`)).data.exists;

export const getAccountExport = async (api) =>
  (await api.get('/account/export', { timeout: EXPORT_TIMEOUT_MS })).data.records;

export const deleteToken = (api) => api.delete('/account/token');

export const deleteAccount = (api, body) => api.delete('/account', { data: body });
