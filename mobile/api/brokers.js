export const getBroker = async (api, number) =>
  (await api.get(`/brokers/${encodeURIComponent(number)}`)).data.broker;
