import { fleetSchema } from '@haulworthy/domain';
import { Router } from 'express';
import { requireTier } from '../middleware/authentication.js';
import { parseInput } from '../middleware/input.js';
import { findOwnedFleet, upsertFleet } from '../repositories/fleets.js';

export function createFleetsRouter(dependencies) {
  const { pool } = dependencies;
  const router = Router();

  router.get('/fleets', async (request, response) => {
    response.json({ fleet: await findOwnedFleet(pool, request.userId) });
  });

  router.post('/fleets', requireTier(dependencies, 'fleet'), async (request, response) => {
    const { name } = parseInput(fleetSchema, request.body);
    response.json({ fleet: await upsertFleet(pool, request.userId, name) });
  });

  return router;
}
