import { randomUUID } from 'node:crypto';
import { createUser, TEST_PASSWORD } from '../../../dev/backend/apiUser.js';
import { buildReceipt } from '../scenario.js';

const allowAnyone = (status) => ({ signedOut: status, others: status });
const getVaultFileId = (user) => user.records.documents.pages[0].fileId;

async function buildResetConfirmation({ backend }) {
  const { id, email } = await createUser(backend);
  await backend.runTask('sendResetCode', { userId: id });
  const [code] = /\d{8}/.exec(backend.mailServer.listMessages(email)[0].text);
  return { body: { email, code, password: TEST_PASSWORD } };
}

export const ACCOUNT_ROWS = [
  { route: 'GET /health', statuses: allowAnyone(200) },
  {
    route: 'POST /auth/register',
    statuses: allowAnyone(200),
    build: () => ({
      body: { email: `${randomUUID()}@example.com`, password: TEST_PASSWORD, region: 'US' },
    }),
  },
  {
    route: 'POST /auth/login',
    statuses: allowAnyone(200),
    build: async ({ backend }, caller) => ({
      body: { email: (caller ?? (await createUser(backend))).email, password: TEST_PASSWORD },
    }),
  },
  {
    route: 'POST /auth/reset',
    statuses: allowAnyone(204),
    build: ({ member }) => ({ body: { email: member.email } }),
  },
  { route: 'POST /auth/reset/confirm', statuses: allowAnyone(200), build: buildResetConfirmation },
  {
    route: 'GET /auth/accounts/:id',
    statuses: allowAnyone(200),
    build: ({ member }) => ({ params: { id: member.id } }),
  },
  { route: 'GET /account', statuses: { others: 200 } },
  { route: 'GET /account/export', statuses: { others: 200 } },
  {
    route: 'PUT /account/push-token',
    statuses: { others: 204 },
    build: () => ({ body: { token: `ExponentPushToken[${randomUUID()}]` } }),
  },
  {
    route: 'POST /sync',
    statuses: { others: 200 },
    build: () => ({ body: { cursor: 0, changes: [] } }),
  },
  {
    route: 'POST /files/missing',
    statuses: { others: 200 },
    build: ({ member }) => ({ body: { ids: [getVaultFileId(member)] } }),
  },
  {
    route: 'PUT /files/:id',
    statuses: { others: 204 },
    build: () => ({
      params: { id: randomUUID() },
      body: 'photo',
      headers: { 'Content-Type': 'application/octet-stream' },
    }),
  },
  {
    route: 'GET /files/:id',
    label: 'a vault file',
    statuses: { member: 200, others: 404 },
    build: ({ member }) => ({ params: { id: getVaultFileId(member) } }),
  },
  {
    route: 'GET /files/:id',
    label: 'the photo of a defect of a fleet vehicle',
    statuses: { member: 200, expiredOwner: 200, owner: 200, others: 404 },
    build: ({ owner }) => ({ params: { id: owner.records.defects.photos[0].fileId } }),
  },
  {
    route: 'POST /entitlements',
    statuses: { others: 200 },
    build: () => ({ body: { receipt: buildReceipt() } }),
    endsScenario: true,
  },
  // In these two, the call as the expired owner has already revoked the owner's token.
  { route: 'DELETE /account/token', statuses: { owner: 401, others: 204 }, endsScenario: true },
  {
    route: 'DELETE /account',
    statuses: { owner: 401, others: 204 },
    build: () => ({ body: { password: TEST_PASSWORD } }),
    endsScenario: true,
  },
];
