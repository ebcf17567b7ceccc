import { createGunzip } from 'node:zlib';
import {
  defineChoice,
  defineLatitude,
  defineLongitude,
  PLACE_CATEGORIES,
  REGIONS,
} from '@haulworthy/domain';
import { Router } from 'express';
import { number, object } from 'yup';
import { parseInput } from '../middleware/input.js';
import { findPlaceFileSummary } from '../repositories/placeFiles.js';
import { findNearestPois } from '../repositories/pois.js';
import { createPlaceFileCache } from '../services/pois/placeFileCache.js';

const nearestQuerySchema = object({
  category: defineChoice('Category', PLACE_CATEGORIES).required(),
  lat: defineLatitude().required(),
  lng: defineLongitude().required(),
  limit: number().integer().min(1).max(100).default(20),
});

const regionSchema = object({ region: defineChoice('Region', REGIONS).required() });

export function createPoisRouter({ pool }) {
  const router = Router();
  const placeFileCache = createPlaceFileCache(pool);

  router.get('/pois', async (request, response) => {
    const query = parseInput(nearestQuerySchema, request.query);
    response.json({ places: await findNearestPois(pool, query) });
  });

  router.get('/place-files/:region', async (request, response) => {
    const { region } = parseInput(regionSchema, request.params);
    response.json({ file: (await findPlaceFileSummary(pool, region)) ?? null });
  });

  router.get('/place-files/:region/content', async (request, response) => {
    const { region } = parseInput(regionSchema, request.params);
    const gzipContent = await placeFileCache.getGzipContent(region);
    response.type('application/octet-stream').vary('Accept-Encoding');
    if (request.acceptsEncodings('gzip'))
      response.set('Content-Encoding', 'gzip').send(gzipContent);
    else createGunzip().end(gzipContent).pipe(response);
  });

  return router;
}
