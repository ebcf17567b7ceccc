import {
  defineChoice,
  defineId,
  INVOICE_STATUS_LABELS,
  invoicePaymentSchema,
  invoiceSchema,
  parseInvoiceNumber,
} from '@haulworthy/domain';
import { Router } from 'express';
import { object } from 'yup';
import { requireTier } from '../middleware/authentication.js';
import { requireFleetOwner } from '../middleware/fleet.js';
import { parseIdParameter, parseInput } from '../middleware/input.js';
import { parseSearchQuery } from '../middleware/paging.js';
import {
  listNumberedInvoices,
  listUnpaidTotals,
  queryInvoicePage,
} from '../repositories/invoices.js';
import { getFleetToday } from '../services/fleet/today.js';
import {
  deleteDraft,
  getInvoice,
  recordInvoicePayment,
  saveDraft,
  sendInvoice,
  voidInvoice,
} from '../services/invoices.js';
import { getInvoiceableJobPage, getInvoiceTemplate } from '../services/invoiceTemplates.js';

const SAVE_LIMIT = { name: 'invoiceSaves', maxCount: 600, windowSeconds: 60 * 60 };

const draftSchema = invoiceSchema.shape({ id: defineId('id').required() });
const filterSchema = object({ status: defineChoice('Status', Object.keys(INVOICE_STATUS_LABELS)) });
const templateQuerySchema = object({
  jobId: defineId('jobId'),
  driverId: defineId('driverId').when('jobId', { is: Boolean, then: (field) => field.required() }),
});

export function createInvoicesRouter(dependencies) {
  const { pool, rateLimiter } = dependencies;
  const router = Router();
  const requireOwner = requireFleetOwner(dependencies);
  const requireSubscribedOwner = [requireOwner, requireTier(dependencies, 'fleet')];

  router.get('/invoices', requireOwner, async (request, response) => {
    const { status } = parseInput(filterSchema, request.query);
    const { search, cursor } = parseSearchQuery(request);
    const filter = { status, search, number: parseInvoiceNumber(search), cursor };
    response.json(await queryInvoicePage(pool, request.fleet.id, filter));
  });

  router.get('/invoices/unpaid-totals', requireOwner, async ({ fleet }, response) => {
    response.json({ totals: await listUnpaidTotals(pool, fleet.id, getFleetToday(fleet)) });
  });

  router.get('/invoices/export', requireOwner, async ({ fleet }, response) => {
    response.json({ invoices: await listNumberedInvoices(pool, fleet.id) });
  });

  router.get('/invoices/jobs', requireOwner, async (request, response) => {
    response.json(await getInvoiceableJobPage(pool, request.fleet.id, parseSearchQuery(request)));
  });

  router.get('/invoices/template', requireOwner, async ({ fleet, query }, response) => {
    response.json(await getInvoiceTemplate(pool, fleet.id, parseInput(templateQuerySchema, query)));
  });

  router.get('/invoices/:id', requireOwner, async (request, response) => {
    response.json({ invoice: await getInvoice(pool, request.fleet, parseIdParameter(request)) });
  });

  router.post('/invoices', requireSubscribedOwner, async ({ fleet, userId, body }, response) => {
    await rateLimiter.consume(SAVE_LIMIT, userId);
    response.json({ invoice: await saveDraft(pool, fleet, parseInput(draftSchema, body)) });
  });

  router.delete('/invoices/:id', requireSubscribedOwner, async (request, response) => {
    await deleteDraft(pool, request.fleet, parseIdParameter(request));
    response.status(204).end();
  });

  router.post('/invoices/:id/send', requireSubscribedOwner, async (request, response) => {
    response.json({ invoice: await sendInvoice(pool, request.fleet, parseIdParameter(request)) });
  });

  router.post('/invoices/:id/pay', requireSubscribedOwner, async (request, response) => {
    const id = parseIdParameter(request);
    const { paidOn } = parseInput(invoicePaymentSchema, request.body);
    response.json({ invoice: await recordInvoicePayment(pool, request.fleet, { id, paidOn }) });
  });

  router.post('/invoices/:id/void', requireSubscribedOwner, async (request, response) => {
    response.json({ invoice: await voidInvoice(pool, request.fleet, parseIdParameter(request)) });
  });

  return router;
}
