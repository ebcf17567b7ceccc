import { formatJobsCsv, listClosedJobs } from '@haulworthy/domain';
import { useDatabase } from '../context/database.js';
import { useSettings } from './useSettings.js';
import { useSharing } from './useSharing.js';
import { useVehicles } from './useVehicles.js';

/** Returns `exportJobs(name, period)`, which shares the jobs closed in `period`, or all, as CSV. */
export function useJobsExport() {
  const { records } = useDatabase();
  const { timeZone } = useSettings().settings;
  const { shareCsv } = useSharing();
  const vehicles = useVehicles().allVehicles;
  return async function exportJobs(name, period) {
    const jobs = listClosedJobs(await records.loadRange('jobs'), period).reverse();
    const sessions = await records.loadRange('detentionSessions');
    await shareCsv(name, formatJobsCsv({ jobs, sessions, vehicles, timeZone }));
  };
}
