import { fleetInvitationsSchema, fleetSchema, invitationCodeSchema } from '@haulworthy/domain';
import { pick } from 'es-toolkit';
import { Router } from 'express';
import { requireTier } from '../middleware/authentication.js';
import { requireFleetOwner } from '../middleware/fleet.js';
import { parseIdParameter, parseInput } from '../middleware/input.js';
import { parsePageCursor } from '../middleware/paging.js';
import {
  deleteInvitation,
  listReceivedInvitations,
  listSentInvitations,
} from '../repositories/fleetInvitations.js';
import { endMembership, listUserMemberships } from '../repositories/fleetMemberships.js';
import { findOwnedFleet, resetDeletedDriverCount, upsertFleet } from '../repositories/fleets.js';
import {
  acceptInvitation,
  createInvitationNotFoundError,
  declineInvitation,
  inviteDrivers,
  resendInvitationCode,
  verifyInvitation,
} from '../services/fleet/invitations.js';
import { getCurrentMembership } from '../services/fleet/sharedVehicles.js';
import { refreshOpenDefects } from '../services/fleet/updates.js';

export function createFleetsRouter(dependencies) {
  const { pool } = dependencies;
  const requireOwner = requireFleetOwner(dependencies);
  const requireFleetTier = requireTier(dependencies, 'fleet');
  const router = Router();

  router.get('/fleets', async ({ userId }, response) => {
    response.json({
      fleet: await findOwnedFleet(pool, userId),
      memberships: await listUserMemberships(pool, userId),
      invitations: await listReceivedInvitations(pool, userId),
    });
  });

  router.post('/fleets', requireFleetTier, async (request, response) => {
    const { name } = parseInput(fleetSchema, request.body);
    const fleet = await upsertFleet(pool, request.userId, name);
    await refreshOpenDefects(pool, fleet.id);
    response.json({ fleet });
  });

  router.delete('/fleet/notice', requireOwner, async (request, response) => {
    await resetDeletedDriverCount(pool, request.fleet.id);
    response.status(204).end();
  });

  router.get('/fleet/invitations', requireOwner, async (request, response) => {
    response.json(await listSentInvitations(pool, request.fleet.id, parsePageCursor(request)));
  });

  router.post('/fleet/invitations', requireFleetTier, requireOwner, async (request, response) => {
    const { emails } = parseInput(fleetInvitationsSchema, request.body);
    response.json(await inviteDrivers(dependencies, request.fleet.id, emails));
  });

  router.delete('/fleet/invitations/:id', requireOwner, async (request, response) => {
    const isDeleted = await deleteInvitation(pool, request.fleet.id, parseIdParameter(request));
    if (!isDeleted) throw createInvitationNotFoundError();
    response.status(204).end();
  });

  router.post('/invitations/:id/code', async (request, response) => {
    await resendInvitationCode(dependencies, request.userId, parseIdParameter(request));
    response.status(204).end();
  });

  router.post('/invitations/:id/verify', async (request, response) => {
    const id = parseIdParameter(request);
    const { code } = parseInput(invitationCodeSchema, request.body);
    const invitation = await verifyInvitation(dependencies, request.userId, id, code);
    response.json(pick(invitation, ['fleetName', 'ownerEmail']));
  });

  router.post('/invitations/:id/accept', async (request, response) => {
    const id = parseIdParameter(request);
    const { code } = parseInput(invitationCodeSchema, request.body);
    await acceptInvitation(dependencies, request.userId, id, code);
    response.status(204).end();
  });

  router.post('/invitations/:id/decline', async (request, response) => {
    await declineInvitation(dependencies, request.userId, parseIdParameter(request));
    response.status(204).end();
  });

  router.delete('/membership', async (request, response) => {
    const membership = await getCurrentMembership(pool, request.userId);
    await endMembership(pool, membership.id);
    response.status(204).end();
  });

  return router;
}
