import {
  defineLatitude,
  defineLongitude,
  MAX_STOP_REPORT_RADIUS_KM,
  stopReportSchema,
  stopReportVoteSchema,
} from '@haulworthy/domain';
import { Router } from 'express';
import { number, object } from 'yup';
import { parseIdParameter, parseInput } from '../middleware/input.js';
import { listStopReports } from '../repositories/stopReports.js';
import { createStopReport, removeStopReport, voteOnStopReport } from '../services/stopReports.js';

const REPORT_LIMIT = { name: 'stopReports', maxCount: 20, windowSeconds: 60 * 60 };
const VOTE_LIMIT = { name: 'stopReportVotes', maxCount: 60, windowSeconds: 60 * 60 };

const areaSchema = object({
  lat: defineLatitude().required(),
  lng: defineLongitude().required(),
  radiusKm: number().positive().max(MAX_STOP_REPORT_RADIUS_KM).default(100),
});

export function createStopReportsRouter({ pool, rateLimiter }) {
  const router = Router();

  router.get('/stop-reports', async (request, response) => {
    const area = parseInput(areaSchema, request.query);
    const { userId } = request;
    response.json({ reports: await listStopReports(pool, { ...area, userId, now: new Date() }) });
  });

  router.post('/stop-reports', async (request, response) => {
    const fields = parseInput(stopReportSchema, request.body);
    await rateLimiter.consume(REPORT_LIMIT, request.userId);
    response.status(201).json({ report: await createStopReport(pool, request.userId, fields) });
  });

  router.put('/stop-reports/:id/vote', async (request, response) => {
    const id = parseIdParameter(request);
    const { vote } = parseInput(stopReportVoteSchema, request.body);
    await rateLimiter.consume(VOTE_LIMIT, request.userId);
    await voteOnStopReport(pool, { userId: request.userId, id, vote });
    response.status(204).end();
  });

  router.delete('/stop-reports/:id', async (request, response) => {
    await removeStopReport(pool, { userId: request.userId, id: parseIdParameter(request) });
    response.status(204).end();
  });

  return router;
}
