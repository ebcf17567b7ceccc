import {
  defineId,
  listingFilterSchema,
  listingReportSchema,
  listingSchema,
} from '@haulworthy/domain';
import { Router } from 'express';
import { parseIdParameter, parseInput } from '../middleware/input.js';
import { parsePageCursor } from '../middleware/paging.js';
import {
  closeListing,
  findListingPhoto,
  listLiveListings,
  listOwnListings,
} from '../repositories/leaseListings.js';
import { sendStoredFile } from '../services/files.js';
import {
  createListingNotFoundError,
  getListing,
  getOwnListing,
  reportListing,
  saveListing,
} from '../services/leases.js';

const LISTING_LIMIT = { name: 'leaseListings', maxCount: 20, windowSeconds: 24 * 60 * 60 };
const REPORT_LIMIT = { name: 'leaseReports', maxCount: 20, windowSeconds: 24 * 60 * 60 };

const listingBodySchema = listingSchema.shape({ id: defineId('id').required() });

export function createLeasesRouter(dependencies) {
  const { pool, rateLimiter } = dependencies;
  const router = Router();

  router.get('/leases', async (request, response) => {
    const filter = parseInput(listingFilterSchema, request.query);
    response.json(await listLiveListings(pool, request.userId, filter, parsePageCursor(request)));
  });

  router.post('/leases', async (request, response) => {
    const { id, ...listing } = parseInput(listingBodySchema, request.body);
    await rateLimiter.consume(LISTING_LIMIT, request.userId);
    response.json({ listing: await saveListing(dependencies, request.userId, id, listing) });
  });

  router.get('/leases/own', async (request, response) => {
    response.json(await listOwnListings(pool, request.userId, parsePageCursor(request)));
  });

  router.get('/leases/:id', async (request, response) => {
    response.json({ listing: await getListing(pool, request.userId, parseIdParameter(request)) });
  });

  router.get('/leases/:id/photos/:photoId', async (request, response) => {
    const listingId = parseIdParameter(request);
    const photoId = parseIdParameter(request, 'photoId');
    const file = await findListingPhoto(pool, request.userId, listingId, photoId);
    if (!file) throw createListingNotFoundError();
    sendStoredFile(dependencies, response, file);
  });

  router.post('/leases/:id/close', async (request, response) => {
    const listingId = parseIdParameter(request);
    await closeListing(pool, request.userId, listingId);
    response.json({ listing: await getOwnListing(pool, request.userId, listingId) });
  });

  router.post('/leases/:id/reports', async (request, response) => {
    const listingId = parseIdParameter(request);
    const report = parseInput(listingReportSchema, request.body);
    await rateLimiter.consume(REPORT_LIMIT, request.userId);
    await reportListing(pool, request.userId, listingId, report);
    response.status(204).end();
  });

  return router;
}
