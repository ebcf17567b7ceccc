import { deleteOldInvitations } from '../repositories/fleetInvitations.js';
import { deleteExpiredInspections } from '../repositories/fleetRecords.js';
import { sendInvitation } from '../services/fleet/invitations.js';
import { refreshDriverSummary, refreshOutdatedSummaries } from '../services/fleet/summaries.js';
import { refreshAllOpenDefects, refreshOpenDefects } from '../services/fleet/updates.js';

export const fleetTasks = [
  { name: 'sendInvitation', run: sendInvitation },
  { name: 'refreshDriverSummary', run: refreshDriverSummary },
  { name: 'refreshOutdatedSummaries', run: refreshOutdatedSummaries, schedule: '* * * * *' },
  { name: 'refreshOpenDefects', run: ({ pool }, { fleetId }) => refreshOpenDefects(pool, fleetId) },
  { name: 'refreshAllOpenDefects', run: refreshAllOpenDefects, schedule: '*/10 * * * *' },
  {
    name: 'deleteExpiredInspections',
    run: ({ pool }) => deleteExpiredInspections(pool),
    schedule: '20 3 * * *',
  },
  {
    name: 'deleteOldInvitations',
    run: ({ pool }) => deleteOldInvitations(pool),
    schedule: '25 3 * * *',
  },
];
