import { deleteExpiredStopReports } from '../repositories/stopReports.js';

// Queries hide an expired report at once. Deleting it ends the record of where its author was.
export const stopReportTasks = [
  {
    name: 'deleteExpiredStopReports',
    run: ({ pool }) => deleteExpiredStopReports(pool),
    schedule: '10 * * * *',
  },
];
