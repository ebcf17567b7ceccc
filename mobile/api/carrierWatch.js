const PATH = '/carrier-watch';

export const getCarrierWatch = async (api) => (await api.get(PATH)).data.watch;

export const putCarrierWatch = async (api, body) => (await api.put(PATH, body)).data.watch;

export const patchCarrierWatch = async (api, body) => (await api.patch(PATH, body)).data.watch;

export const deleteCarrierWatch = (api) => api.delete(PATH);
