import { carrierWatchSchema, parseFmcsaNumber } from '@haulworthy/domain';
import { Router } from 'express';
import { requireFmcsa } from '../middleware/fmcsa.js';
import { parseInput } from '../middleware/input.js';
import { deleteCarrierWatch, updateAlertsOn } from '../repositories/carrierWatches.js';
import { getCarrierWatch, refreshCarrierWatch, watchCarrier } from '../services/carrierWatches.js';

const alertsSchema = carrierWatchSchema.pick(['alertsOn']);

export function createCarriersRouter(dependencies) {
  const { pool } = dependencies;
  const router = Router();
  router.use('/carrier-watch', requireFmcsa(dependencies));

  router.get('/carrier-watch', async ({ userId }, response) => {
    await refreshCarrierWatch(dependencies, userId);
    response.json({ watch: await getCarrierWatch(pool, userId) });
  });

  router.put('/carrier-watch', async ({ userId, body }, response) => {
    const { number, alertsOn } = parseInput(carrierWatchSchema, body);
    await watchCarrier(dependencies, userId, { number: parseFmcsaNumber(number, 'dot'), alertsOn });
    response.json({ watch: await getCarrierWatch(pool, userId) });
  });

  router.patch('/carrier-watch', async ({ userId, body }, response) => {
    await updateAlertsOn(pool, userId, parseInput(alertsSchema, body).alertsOn);
    response.json({ watch: await getCarrierWatch(pool, userId) });
  });

  router.delete('/carrier-watch', async ({ userId }, response) => {
    await deleteCarrierWatch(pool, userId);
    response.status(204).end();
  });

  return router;
}
