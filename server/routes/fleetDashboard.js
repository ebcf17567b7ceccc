import { auditRequestSchema, jobCorrectionSchema, resolveJobStates } from '@haulworthy/domain';
import { Router } from 'express';
import { number, object } from 'yup';
import { HttpError } from '../httpError.js';
import { requireTier } from '../middleware/authentication.js';
import { requireFleetDriver, requireFleetOwner } from '../middleware/fleet.js';
import { parseIdParameter, parseInput } from '../middleware/input.js';
import { parsePageCursor, parseSearchQuery } from '../middleware/paging.js';
import { endMembership, listFormerDrivers } from '../repositories/fleetMemberships.js';
import {
  listDriverJobs,
  listDriverReports,
  upsertJobCorrection,
} from '../repositories/fleetRecords.js';
import { sendStoredFile, sendVisibleFile } from '../services/files.js';
import { createAuditCsv } from '../services/fleet/audit.js';
import {
  getDriverDetails,
  getDriverPage,
  getDriverReport,
  getVehiclePage,
  listReportFileIds,
} from '../services/fleet/dashboard.js';
import { listDriverDayPage } from '../services/fleet/hours.js';
import { getFleetMoney } from '../services/fleet/money.js';

const AUDIT_LIMIT = { name: 'fleetAudit', maxCount: 60, windowSeconds: 60 * 60 };

const moneySchema = object({ monthCount: number().integer().min(1).max(12).required() });

/** The `:id` of a driver is the id of their membership. */
export function createFleetDashboardRouter(dependencies) {
  const { pool, rateLimiter } = dependencies;
  const requireOwner = requireFleetOwner(dependencies);
  const requireDriver = [requireOwner, requireFleetDriver(dependencies)];
  const router = Router();

  router.get('/fleet/drivers', requireOwner, async (request, response) => {
    response.json(await getDriverPage(dependencies, request.fleet, parseSearchQuery(request)));
  });

  router.get('/fleet/vehicles', requireOwner, async (request, response) => {
    response.json(await getVehiclePage(dependencies, request.fleet, parseSearchQuery(request)));
  });

  router.get('/fleet/former-drivers', requireOwner, async (request, response) => {
    response.json(await listFormerDrivers(pool, request.fleet.id, parsePageCursor(request)));
  });

  router.get('/fleet/money', requireOwner, async (request, response) => {
    const { monthCount } = parseInput(moneySchema, request.query);
    response.json({ currencies: await getFleetMoney(dependencies, request.fleet, monthCount) });
  });

  router.get('/fleet/audit', requireOwner, async (request, response) => {
    const auditRequest = parseInput(auditRequestSchema, request.query);
    await rateLimiter.consume(AUDIT_LIMIT, request.userId);
    response.json({ csv: await createAuditCsv(dependencies, request.fleet, auditRequest) });
  });

  router.get('/fleet/drivers/:id', requireDriver, async (request, response) => {
    response.json({ driver: await getDriverDetails(dependencies, request.driver) });
  });

  router.delete('/fleet/drivers/:id', requireDriver, async (request, response) => {
    await endMembership(pool, request.driver.id);
    response.status(204).end();
  });

  router.get('/fleet/drivers/:id/hours', requireDriver, async (request, response) => {
    response.json(await listDriverDayPage(pool, request.driver, parsePageCursor(request)));
  });

  router.get('/fleet/drivers/:id/reports', requireDriver, async (request, response) => {
    response.json(await listDriverReports(pool, request.driver, parsePageCursor(request)));
  });

  router.get('/fleet/drivers/:id/reports/:reportId', requireDriver, async (request, response) => {
    const reportId = parseIdParameter(request, 'reportId');
    response.json(await getDriverReport(dependencies, request.driver, reportId));
  });

  router.get(
    '/fleet/drivers/:id/reports/:reportId/files/:fileId',
    requireDriver,
    async (request, response) => {
      const { driver, userId } = request;
      const reportId = parseIdParameter(request, 'reportId');
      const id = parseIdParameter(request, 'fileId');
      const fileIds = await listReportFileIds(dependencies, driver, reportId);
      // The signature of a repair or a review can belong to another user.
      if (fileIds.includes(id))
        sendStoredFile(dependencies, response, { userId: driver.userId, id });
      else await sendVisibleFile(dependencies, response, userId, id);
    },
  );

  router.get('/fleet/drivers/:id/jobs', requireDriver, async (request, response) => {
    const page = await listDriverJobs(pool, request.driver, parsePageCursor(request));
    response.json({ ...page, items: resolveJobStates(page.items) });
  });

  router.put(
    '/fleet/drivers/:id/jobs/:jobId/correction',
    requireTier(dependencies, 'fleet'),
    requireDriver,
    async (request, response) => {
      const jobId = parseIdParameter(request, 'jobId');
      const correction = parseInput(jobCorrectionSchema, request.body);
      const isStored = await upsertJobCorrection(pool, request.driver, jobId, correction);
      if (!isStored) throw new HttpError(404, 'This job is not available.');
      response.status(204).end();
    },
  );

  return router;
}
