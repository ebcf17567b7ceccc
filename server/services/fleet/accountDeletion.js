import { uniq } from 'es-toolkit';
import { lockFeed } from '../../repositories/feed.js';
import { insertAnonymousRecords } from '../../repositories/fleetDefects.js';
import { deleteInvitationsByEmail } from '../../repositories/fleetInvitations.js';
import { listCurrentFleets, listUserMemberships } from '../../repositories/fleetMemberships.js';
import { incrementDeletedDriverCount, lockFleet } from '../../repositories/fleets.js';
import { enqueueTask } from '../../repositories/tasks.js';
import { enqueuePush } from '../push.js';

/** Runs in the transaction that deletes `user`, before the delete. */
export async function detachUserFromFleets(client, user) {
  await lockFeed(client, user.id);
  await deleteInvitationsByEmail(client, user.email);
  const memberships = await listUserMemberships(client, user.id);
  const currentFleets = await listCurrentFleets(client, user.id);
  const fleetIds = uniq([...memberships, ...currentFleets].map(({ fleetId }) => fleetId));
  // The user's own fleet is locked too, and all in one order, so that the cascade cannot deadlock.
  for (const fleetId of fleetIds.sort()) {
    const fleet = await lockFleet(client, fleetId);
    if (!fleet || fleet.ownerId === user.id) continue;
    await insertAnonymousRecords(client, fleetId, user.id);
    await incrementDeletedDriverCount(client, fleetId);
    await enqueueTask(client, 'refreshOpenDefects', { fleetId });
    await enqueueTask(client, 'refreshContributions', { fleetId });
    await enqueuePush(client, {
      userId: fleet.ownerId,
      title: 'A driver deleted their account',
      body: 'Their reports, hours and jobs are gone. A vehicle that was off the road stays so.',
      route: 'FleetDashboard',
    });
  }
}
