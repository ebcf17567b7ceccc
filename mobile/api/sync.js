export const postSync = async (api, body) => (await api.post('/sync', body)).data;
