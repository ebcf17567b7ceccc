import { defineLatitude, defineLongitude, defineText, pumpPriceSchema } from '@haulworthy/domain';
import { Router } from 'express';
import { object } from 'yup';
import { requireTier } from '../middleware/authentication.js';
import { parseInput } from '../middleware/input.js';
import { listFuelAverages } from '../repositories/fuelPrices.js';
import { listCheapestStations, reportPumpPrice } from '../services/fuelPrices.js';

const REPORT_LIMIT = { name: 'pumpPriceReports', maxCount: 10, windowSeconds: 60 * 60 };

const positionSchema = object({
  lat: defineLatitude().required(),
  lng: defineLongitude().required(),
});
const reportSchema = pumpPriceSchema.shape({ placeId: defineText('Station').required() });

export function createFuelPricesRouter(dependencies) {
  const { pool, rateLimiter } = dependencies;
  const router = Router();

  router.get('/fuel-prices', requireTier(dependencies, 'fleet'), async (request, response) => {
    const position = parseInput(positionSchema, request.query);
    const [stations, averages] = await Promise.all([
      listCheapestStations(pool, position),
      listFuelAverages(pool),
    ]);
    response.json({ stations, averages });
  });

  router.post('/fuel-prices', async ({ userId, body }, response) => {
    const report = parseInput(reportSchema, body);
    await rateLimiter.consume(REPORT_LIMIT, userId);
    await reportPumpPrice(pool, { ...report, userId });
    response.status(204).end();
  });

  return router;
}
