import { randomUUID } from 'node:crypto';
import {
  createListingBody,
  createRequestBody,
  publishListing,
} from '../../../dev/backend/leases.js';
import { POSITION } from '../sampleRecords.js';
import { CARRIER_WATCH, postStopReport, STOP_REPORT } from '../scenario.js';

const allowParticipants = (status) => ({ member: status, invited: status, others: 404 });
const buildRegionRequest = () => ({ params: { region: 'UK_EU' } });
const buildPhotoRequest = ({ id, photoIds }) => ({ params: { id, photoId: photoIds[0] } });
const buildConversationRequest = ({ member }, body) => ({
  params: { id: member.conversationId },
  body,
});

const CARRIER_ROWS = [
  {
    route: 'GET /brokers/:number',
    statuses: { member: 200, otherOwner: 200, owner: 200, others: 403 },
    build: () => ({ params: { number: '900101' } }),
  },
  { route: 'GET /carrier-watch', statuses: { others: 200 } },
  {
    route: 'PUT /carrier-watch',
    statuses: { others: 200 },
    build: () => ({ body: CARRIER_WATCH }),
  },
  {
    route: 'PATCH /carrier-watch',
    statuses: { others: 200 },
    build: () => ({ body: { alertsOn: false } }),
  },
  { route: 'DELETE /carrier-watch', statuses: { others: 204 } },
];

const PLACE_ROWS = [
  {
    route: 'GET /pois',
    statuses: { others: 200 },
    build: () => ({ query: { category: 'fuel', limit: 5, ...POSITION } }),
  },
  { route: 'GET /place-files/:region', statuses: { others: 200 }, build: buildRegionRequest },
  {
    route: 'GET /place-files/:region/content',
    statuses: { others: 200 },
    build: buildRegionRequest,
  },
  {
    route: 'GET /stop-reports',
    statuses: { others: 200 },
    build: () => ({ query: { radiusKm: 50, ...POSITION } }),
  },
  { route: 'POST /stop-reports', statuses: { others: 201 }, build: () => ({ body: STOP_REPORT }) },
  {
    route: 'PUT /stop-reports/:id/vote',
    statuses: { member: 403, others: 204 },
    build: async ({ member }) => ({
      params: { id: (await postStopReport(member)).id },
      body: { vote: 'confirm' },
    }),
  },
  {
    route: 'DELETE /stop-reports/:id',
    statuses: { member: 204, others: 404 },
    build: async ({ member }) => ({ params: { id: (await postStopReport(member)).id } }),
  },
];

const LISTING_ROWS = [
  {
    route: 'GET /leases',
    statuses: { others: 200 },
    build: () => ({
      query: {
        region: 'UK_EU',
        kind: 'tractor',
        maxPricePerWeek: '900',
        currency: 'GBP',
        verifiedOnly: false,
      },
    }),
  },
  {
    route: 'POST /leases',
    statuses: { others: 200 },
    build: () => ({ body: createListingBody({ description: 'Serviced', photoIds: [] }) }),
  },
  {
    route: 'POST /leases',
    label: 'an edit',
    statuses: { member: 200, others: 403 },
    build: async ({ backend, member }) => ({
      body: createListingBody({ id: (await publishListing(backend, member)).id, town: 'Leeds' }),
    }),
  },
  { route: 'GET /leases/own', statuses: { others: 200 } },
  {
    route: 'GET /leases/:id',
    statuses: { others: 200 },
    build: ({ member }) => ({ params: { id: member.listing.id } }),
  },
  {
    route: 'GET /leases/:id',
    label: 'not approved',
    statuses: { member: 200, others: 404 },
    build: ({ member }) => ({ params: { id: member.pendingListing.id } }),
  },
  {
    route: 'GET /leases/:id/photos/:photoId',
    statuses: { others: 200 },
    build: ({ member }) => buildPhotoRequest(member.listing),
  },
  {
    route: 'GET /leases/:id/photos/:photoId',
    label: 'not approved',
    statuses: { member: 200, others: 404 },
    build: ({ member }) => buildPhotoRequest(member.pendingListing),
  },
  {
    route: 'GET /leases/:id/photos/:photoId',
    label: 'a file that is not on the listing',
    statuses: { others: 404 },
    build: ({ member }) => buildPhotoRequest({ ...member.pendingListing, id: member.listing.id }),
  },
  {
    route: 'POST /leases/:id/close',
    statuses: { member: 200, others: 403 },
    build: async ({ backend, member }) => ({
      params: { id: (await publishListing(backend, member)).id },
    }),
  },
  {
    route: 'POST /leases/:id/reports',
    statuses: { member: 403, others: 204 },
    build: ({ member }) => ({
      params: { id: member.listing.id },
      body: { reason: 'scam', note: 'Asks for a deposit' },
    }),
  },
];

const CONVERSATION_ROWS = [
  { route: 'GET /conversations', statuses: { others: 200 } },
  { route: 'GET /conversations/unread', statuses: { others: 200 } },
  {
    route: 'POST /conversations',
    statuses: { member: 403, others: 204 },
    build: async ({ backend, member }) => ({
      body: createRequestBody(await publishListing(backend, member)),
    }),
  },
  {
    route: 'GET /conversations/:id',
    statuses: allowParticipants(200),
    build: (scenario) => buildConversationRequest(scenario),
  },
  {
    route: 'POST /conversations/:id/messages',
    statuses: allowParticipants(204),
    build: (scenario) => buildConversationRequest(scenario, { id: randomUUID(), body: 'Hello' }),
  },
  {
    route: 'PUT /conversations/:id/state',
    statuses: { member: 204, invited: 403, others: 404 },
    build: (scenario) => buildConversationRequest(scenario, { state: 'accepted' }),
  },
  {
    route: 'PUT /conversations/:id/read',
    statuses: allowParticipants(204),
    build: (scenario) =>
      buildConversationRequest(scenario, { messageId: scenario.member.conversationId }),
  },
  {
    route: 'PUT /conversations/:id/block',
    statuses: allowParticipants(204),
    build: (scenario) => buildConversationRequest(scenario, { isBlocked: false }),
  },
];

export const COMMUNITY_ROWS = [
  ...CARRIER_ROWS,
  ...PLACE_ROWS,
  ...LISTING_ROWS,
  ...CONVERSATION_ROWS,
];
