import { randomUUID } from 'node:crypto';
import { AUDIT_KIND_LABELS } from '@haulworthy/domain';
import { getDateFromToday } from '../../support/fleet.js';
import { CORRECTED_RATE, sendInvitation } from '../scenario.js';
import { allowOwners, allowOwnFleet, requireSubscription } from './statuses.js';

const allowRecipient = (status) => ({ invited: status, others: 404 });
const buildInvitationRequest = ({ invitation }) => ({ params: { id: invitation.id } });
const buildCodeRequest = ({ invitation: { id, code } }) => ({ params: { id }, body: { code } });

const buildReportRequest = (driver, { inspections }, otherParams) => ({
  params: { id: driver.membershipId, reportId: inspections.id, ...otherParams },
});

const buildCorrectionRequest = (driver, job) => ({
  params: { id: driver.membershipId, jobId: job.id },
  body: { rate: CORRECTED_RATE, costs: '100.00' },
});

const listDriverRows = (role) => [
  ...['', '/hours', '/reports', '/jobs'].map((suffix) => ({
    route: `GET /fleet/drivers/:id${suffix}`,
    label: role,
    statuses: allowOwnFleet(200),
    build: ({ [role]: driver }) => ({ params: { id: driver.membershipId } }),
  })),
  {
    route: 'GET /fleet/drivers/:id/reports/:reportId',
    label: role,
    statuses: allowOwnFleet(200),
    build: ({ [role]: driver }) => buildReportRequest(driver, driver.records),
  },
  {
    route: 'GET /fleet/drivers/:id/reports/:reportId/files/:fileId',
    label: role,
    statuses: allowOwnFleet(200),
    build: ({ [role]: driver }) =>
      buildReportRequest(driver, driver.records, {
        fileId: driver.records.inspections.signatureFileId,
      }),
  },
];

const DASHBOARD_ROWS = [
  { route: 'GET /fleet/drivers', statuses: allowOwners(200) },
  { route: 'GET /fleet/vehicles', statuses: allowOwners(200) },
  { route: 'GET /fleet/former-drivers', statuses: allowOwners(200) },
  {
    route: 'GET /fleet/money',
    statuses: allowOwners(200),
    build: () => ({ query: { monthCount: 3 } }),
  },
  ...Object.keys(AUDIT_KIND_LABELS).map((kind) => ({
    route: 'GET /fleet/audit',
    label: kind,
    statuses: allowOwners(200),
    build: () => ({ query: { kind, from: getDateFromToday(-10), to: getDateFromToday(2) } }),
  })),
  ...['member', 'formerMember'].flatMap(listDriverRows),
  {
    route: 'GET /fleet/drivers/:id/reports/:reportId',
    label: 'signed before the membership',
    statuses: allowOwners(404),
    build: ({ member }) => buildReportRequest(member, member.earlierRecords),
  },
  {
    route: 'GET /fleet/drivers/:id/reports/:reportId',
    label: 'signed after the membership',
    statuses: allowOwners(404),
    build: ({ formerMember }) => buildReportRequest(formerMember, formerMember.laterRecords),
  },
  {
    route: 'GET /fleet/drivers/:id/reports/:reportId/files/:fileId',
    label: 'a vault file',
    statuses: allowOwners(404),
    build: ({ member }) =>
      buildReportRequest(member, member.records, {
        fileId: member.records.documents.pages[0].fileId,
      }),
  },
  {
    route: 'PUT /fleet/drivers/:id/jobs/:jobId/correction',
    statuses: requireSubscription(allowOwnFleet(204)),
    build: ({ member }) => buildCorrectionRequest(member, member.records.jobs),
  },
  {
    route: 'PUT /fleet/drivers/:id/jobs/:jobId/correction',
    label: 'a private job',
    statuses: requireSubscription(allowOwners(404)),
    build: ({ member }) => buildCorrectionRequest(member, member.privateJob),
  },
];

const MEMBERSHIP_ROWS = [
  { route: 'GET /fleets', statuses: { others: 200 } },
  {
    route: 'POST /fleets',
    statuses: requireSubscription(allowOwners(200)),
    build: () => ({ body: { name: 'Northway Haulage' } }),
  },
  { route: 'DELETE /fleet/notice', statuses: allowOwners(204) },
  { route: 'GET /shared-vehicles', statuses: { others: 200 } },
  {
    route: 'POST /membership/vehicle-links',
    statuses: { member: 204, others: 403 },
    build: ({ member }) => ({ body: member.vehicleLink }),
  },
  { route: 'GET /fleet/invitations', statuses: allowOwners(200) },
  {
    route: 'POST /fleet/invitations',
    statuses: requireSubscription(allowOwners(200)),
    build: () => ({ body: { emails: `${randomUUID()}@example.com` } }),
  },
  {
    route: 'DELETE /fleet/invitations/:id',
    statuses: allowOwnFleet(204),
    build: async ({ backend, owner }) => ({
      params: { id: (await sendInvitation(backend, owner, `${randomUUID()}@example.com`)).id },
    }),
  },
  { route: 'POST /invitations/:id/verify', statuses: allowRecipient(200), build: buildCodeRequest },
  {
    route: 'POST /invitations/:id/accept',
    statuses: allowRecipient(204),
    build: buildCodeRequest,
    endsScenario: true,
  },
  {
    route: 'POST /invitations/:id/code',
    statuses: allowRecipient(204),
    build: buildInvitationRequest,
  },
  {
    route: 'POST /invitations/:id/decline',
    statuses: allowRecipient(204),
    build: buildInvitationRequest,
    endsScenario: true,
  },
  { route: 'DELETE /membership', statuses: { member: 204, others: 403 }, endsScenario: true },
  {
    route: 'DELETE /fleet/drivers/:id',
    statuses: allowOwnFleet(204),
    build: ({ member }) => ({ params: { id: member.membershipId } }),
    endsScenario: true,
  },
];

export const FLEET_ROWS = [...DASHBOARD_ROWS, ...MEMBERSHIP_ROWS];
