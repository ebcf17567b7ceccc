import {
  buildInvoice,
  createDraftInvoice,
  createSentInvoice,
} from '../../../dev/seed/invoiceRecords.js';
import { getDateFromToday } from '../../support/fleet.js';
import { POSITION } from '../sampleRecords.js';
import { allowOwners, allowOwnFleet, requireSubscription } from './statuses.js';

const buildDraftRequest = async ({ owner }) => ({
  params: { id: (await createDraftInvoice(owner)).id },
});
const buildSentRequest = async ({ owner }) => ({
  params: { id: (await createSentInvoice(owner)).id },
});

function buildClaimInvoiceRequest({ member }) {
  const source = {
    kind: 'claim',
    driverId: member.id,
    recordId: member.records.detentionSessions.id,
  };
  return { body: buildInvoice({ lines: [{ desc: 'Detention', qty: 1, unit: '50.00', source }] }) };
}

export const PRO_HUB_ROWS = [
  {
    route: 'GET /invoices',
    statuses: allowOwners(200),
    build: () => ({ query: { status: 'sent' } }),
  },
  { route: 'GET /invoices/unpaid-totals', statuses: allowOwners(200) },
  { route: 'GET /invoices/export', statuses: allowOwners(200) },
  { route: 'GET /invoices/jobs', statuses: allowOwners(200) },
  {
    route: 'GET /invoices/template',
    statuses: allowOwnFleet(200),
    build: ({ member }) => ({ query: { driverId: member.id, jobId: member.records.jobs.id } }),
  },
  {
    route: 'GET /invoices/:id',
    statuses: allowOwnFleet(200),
    build: ({ member }) => ({ params: { id: member.invoice.id } }),
  },
  {
    route: 'POST /invoices',
    statuses: requireSubscription(allowOwners(200)),
    build: () => ({ body: buildInvoice() }),
  },
  {
    route: 'POST /invoices',
    label: "with the member's claim",
    statuses: requireSubscription(allowOwnFleet(200)),
    build: buildClaimInvoiceRequest,
  },
  // Deleting is idempotent, so an id that the caller's fleet lacks also gives 204.
  {
    route: 'DELETE /invoices/:id',
    statuses: requireSubscription(allowOwners(204)),
    build: buildDraftRequest,
  },
  {
    route: 'POST /invoices/:id/send',
    statuses: requireSubscription(allowOwnFleet(200)),
    build: buildDraftRequest,
  },
  {
    route: 'POST /invoices/:id/pay',
    statuses: requireSubscription(allowOwnFleet(200)),
    build: async (scenario) => ({
      ...(await buildSentRequest(scenario)),
      body: { paidOn: getDateFromToday(0) },
    }),
  },
  {
    route: 'POST /invoices/:id/void',
    statuses: requireSubscription(allowOwnFleet(200)),
    build: buildSentRequest,
  },
  {
    route: 'GET /lane-rates',
    statuses: allowOwners(200),
    build: () => ({ query: { distanceUnit: 'km' } }),
  },
  { route: 'GET /lane-rates/sharing', statuses: allowOwners(200) },
  { route: 'PUT /lane-rates/sharing', statuses: requireSubscription(allowOwners(204)) },
  { route: 'DELETE /lane-rates/sharing', statuses: allowOwners(204) },
  { route: 'GET /pay-scores', statuses: requireSubscription(allowOwners(200)) },
  {
    route: 'GET /fuel-prices',
    statuses: requireSubscription(allowOwners(200)),
    build: () => ({ query: POSITION }),
  },
  {
    route: 'POST /fuel-prices',
    statuses: { others: 204 },
    build: ({ backend }) => ({ body: backend.pumpPrices[0] }),
  },
];
