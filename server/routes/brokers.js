import { brokerLookupSchema, parseFmcsaNumber } from '@haulworthy/domain';
import { Router } from 'express';
import { requireTier } from '../middleware/authentication.js';
import { requireFmcsa } from '../middleware/fmcsa.js';
import { parseInput } from '../middleware/input.js';
import { lookUpBroker } from '../services/brokers.js';

export function createBrokersRouter(dependencies) {
  const router = Router();
  const guards = [requireFmcsa(dependencies), requireTier(dependencies, 'pro')];

  router.get('/brokers/:number', guards, async ({ userId, params }, response) => {
    const number = parseFmcsaNumber(parseInput(brokerLookupSchema, params).number, 'mc');
    response.json({ broker: await lookUpBroker(dependencies, userId, number) });
  });

  return router;
}
