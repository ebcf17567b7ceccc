import { defineChoice, DISTANCE_UNITS, getActiveTier } from '@haulworthy/domain';
import { Router } from 'express';
import { object } from 'yup';
import { requireTier } from '../middleware/authentication.js';
import { requireFleetOwner } from '../middleware/fleet.js';
import { parseInput } from '../middleware/input.js';
import { parseSearchQuery } from '../middleware/paging.js';
import { listEntitlements } from '../repositories/entitlements.js';
import {
  deleteContributor,
  findContributor,
  insertContributor,
} from '../repositories/laneRates.js';
import { addCommunityRates, getLanePage, refreshContributions } from '../services/laneRates.js';

const filterSchema = object({
  distanceUnit: defineChoice('Distance unit', DISTANCE_UNITS).default('mi'),
});

export function createLaneRatesRouter(dependencies) {
  const { pool } = dependencies;
  const router = Router();
  const requireOwner = requireFleetOwner(dependencies);
  const requireFleetTier = requireTier(dependencies, 'fleet');

  router.get('/lane-rates', requireOwner, async (request, response) => {
    const filter = { ...parseInput(filterSchema, request.query), ...parseSearchQuery(request) };
    const page = await getLanePage(pool, request.fleet.id, filter);
    // The fleet's history stays readable after expiry; the community figure is a live lookup.
    const entitlements = await listEntitlements(pool, request.userId);
    if (getActiveTier(entitlements, new Date().toISOString()) === 'fleet') {
      page.items = await addCommunityRates(pool, page.items);
    }
    response.json(page);
  });

  router.get('/lane-rates/sharing', requireOwner, async ({ fleet }, response) => {
    response.json({ isShared: Boolean(await findContributor(pool, fleet.id)) });
  });

  router.put('/lane-rates/sharing', requireOwner, requireFleetTier, async ({ fleet }, response) => {
    await insertContributor(pool, fleet.id);
    await refreshContributions(pool, fleet.id);
    response.status(204).end();
  });

  // Withdrawing consent needs no subscription.
  router.delete('/lane-rates/sharing', requireOwner, async ({ fleet }, response) => {
    await deleteContributor(pool, fleet.id);
    response.status(204).end();
  });

  return router;
}
