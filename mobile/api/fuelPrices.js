export const getFuelPrices = async (api, position) =>
  (await api.get('/fuel-prices', { params: position })).data;

export const postFuelPrice = (api, report) => api.post('/fuel-prices', report);
