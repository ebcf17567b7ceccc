export const getStopReports = async (api, area) =>
  (await api.get('/stop-reports', { params: area })).data.reports;

export const postStopReport = (api, report) => api.post('/stop-reports', report);

export const putStopReportVote = (api, id, vote) => api.put(`/stop-reports/${id}/vote`, { vote });

export const deleteStopReport = (api, id) => api.delete(`/stop-reports/${id}`);
