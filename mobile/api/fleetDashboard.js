// An export checks the hours of every driver, so like a file it gets more time than other requests.
const AUDIT_TIMEOUT_MS = 2 * 60_000;

/** `path` is below /fleet, such as "drivers". */
export const getFleetResource = async (api, path, params) =>
  (await api.get(`/fleet/${path}`, { params })).data;

export const getAuditCsv = async (api, params) =>
  (await api.get('/fleet/audit', { params, timeout: AUDIT_TIMEOUT_MS })).data.csv;

export const postInvitations = async (api, emails) =>
  (await api.post('/fleet/invitations', { emails })).data;

export const deleteInvitation = (api, invitationId) =>
  api.delete(`/fleet/invitations/${invitationId}`);

export const deleteDriver = (api, driverId) => api.delete(`/fleet/drivers/${driverId}`);

export const deleteNotice = (api) => api.delete('/fleet/notice');

export const putJobCorrection = (api, driverId, jobId, correction) =>
  api.put(`/fleet/drivers/${driverId}/jobs/${jobId}/correction`, correction);

export const getReportFilePath = (driverId, reportId, fileId) =>
  `/fleet/drivers/${driverId}/reports/${reportId}/files/${fileId}`;
