import { deleteExpiredPumpPriceReports } from '../repositories/fuelPrices.js';
import { listContributors } from '../repositories/laneRates.js';
import { refreshContributions } from '../services/laneRates.js';

async function refreshCommunityRates({ pool }) {
  for (const { fleetId } of await listContributors(pool)) await refreshContributions(pool, fleetId);
}

export const proHubTasks = [
  {
    name: 'refreshContributions',
    run: ({ pool }, { fleetId }) => refreshContributions(pool, fleetId),
  },
  { name: 'refreshCommunityRates', run: refreshCommunityRates, schedule: '20 3 * * *' },
  {
    name: 'deleteExpiredPumpPriceReports',
    run: ({ pool }) => deleteExpiredPumpPriceReports(pool),
    schedule: '40 3 * * *',
  },
];
