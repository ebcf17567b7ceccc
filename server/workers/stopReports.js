export const stopReportTasks = [];
