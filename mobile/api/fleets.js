export const getFleets = async (api) => (await api.get('/fleets')).data;

export const postFleet = (api, fleet) => api.post('/fleets', fleet);

export const postInvitationAction = async (api, invitationId, action, body) =>
  (await api.post(`/invitations/${invitationId}/${action}`, body)).data;

export const deleteMembership = (api) => api.delete('/membership');

export const postVehicleLink = (api, link) => api.post('/membership/vehicle-links', link);

export const getSharedVehicles = async (api) => (await api.get('/shared-vehicles')).data;
