import { Router } from 'express';
import { requireTier } from '../middleware/authentication.js';
import { requireFleetOwner } from '../middleware/fleet.js';
import { parsePageCursor } from '../middleware/paging.js';
import { queryFleetBrokerPage } from '../repositories/fleetBrokers.js';
import { listPayScores } from '../services/brokers.js';

export function createPayScoresRouter(dependencies) {
  const { pool } = dependencies;
  const router = Router();
  const guards = [requireFleetOwner(dependencies), requireTier(dependencies, 'fleet')];

  router.get('/pay-scores', guards, async (request, response) => {
    const page = await queryFleetBrokerPage(pool, request.fleet.id, parsePageCursor(request));
    const mcNumbers = page.items.map(({ mc }) => mc);
    const payScores = await listPayScores(pool, mcNumbers);
    const items = page.items.map((broker, index) => ({ ...broker, payScore: payScores[index] }));
    response.json({ ...page, items });
  });

  return router;
}
