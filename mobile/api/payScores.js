export const getPayScores = async (api, cursor) =>
  (await api.get('/pay-scores', { params: { cursor } })).data;
