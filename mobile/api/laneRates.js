export const getLaneRates = async (api, params) => (await api.get('/lane-rates', { params })).data;

export const getRateSharing = async (api) => (await api.get('/lane-rates/sharing')).data.isShared;

export const putRateSharing = (api) => api.put('/lane-rates/sharing');

export const deleteRateSharing = (api) => api.delete('/lane-rates/sharing');
