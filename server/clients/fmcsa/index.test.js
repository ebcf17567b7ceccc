import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { range } from 'es-toolkit';
import { runQuery } from '../../../dev/backend/fmcsa/datasets.js';
import { startFmcsaServer } from '../../../dev/backend/fmcsaServer.js';
import { listenOnLoopback } from '../../../dev/backend/listen.js';
import { readConfig } from '../../config.js';
import { createLogger } from '../../logger.js';
import { DATASET_IDS } from './datasets.js';
import { createFmcsaClient, FmcsaError } from './index.js';

const TODAY = '2027-03-10';
const fmcsaServer = await startFmcsaServer();
const { fmcsa: config } = readConfig({ DATABASE_URL: 'unused', ...fmcsaServer.environment });
const createClient = (overrides) =>
  createFmcsaClient({ ...config, ...overrides }, createLogger('silent'));

const motusFirm = fmcsaServer.putFirm({ dotNumber: '9910001', mc: '4321' });
const legacyFirm = fmcsaServer.putFirm({ dotNumber: '991002', mc: '1234', system: 'legacy' });

async function fetchAuthority({ dotNumber }, overrides) {
  const [snapshot] = await createClient(overrides).fetchSnapshots([dotNumber], TODAY);
  return snapshot.authorities[0];
}

beforeEach(() => {
  fmcsaServer.setFault();
  fmcsaServer.takeRequests();
});
after(fmcsaServer.stop);

for (const firm of [motusFirm, legacyFirm]) {
  test(`a short MC number resolves in the ${firm.system} spelling`, async () => {
    assert.equal(
      await createClient({ qcMobileUrl: undefined }).findDotNumber(firm.mc),
      firm.dotNumber,
    );
  });
}

test('QCMobile resolves an MC number that the datasets lack', async () => {
  fmcsaServer.setFault('missingRows', { pathPart: '/resource' });
  assert.equal(await createClient().findDotNumber(motusFirm.mc), motusFirm.dotNumber);
});

test('without a key, a firm that Motus lacks has the date of the frozen datasets', async () => {
  const { status, asOf } = await fetchAuthority(legacyFirm, { qcMobileUrl: undefined });
  assert.deepEqual([status, asOf], ['active', '2026-05-14']);
});

test('with a key, a firm that Motus lacks comes from QCMobile', async () => {
  const { source, coverages } = await fetchAuthority(legacyFirm);
  assert.deepEqual([source, coverages[0].amount], ['qcMobile', '1000000.00']);
});

test('a bad key leaves the legacy record', async () => {
  const { source, status } = await fetchAuthority(legacyFirm, { webKey: 'wrong-key' });
  assert.deepEqual([source, status], ['legacy', 'active']);
});

test('a bad key is an error that omits the key, not "no such firm"', async () => {
  await assert.rejects(createClient({ webKey: 'wrong-key' }).fetchSnapshots(['1'], TODAY), {
    message: 'QCMobile answered HTTP 404.',
  });
});

for (const fault of ['throttled', 'queryRunning', 'serverError', 'droppedConnection']) {
  test(`a request is retried after the fault ${fault}`, async () => {
    fmcsaServer.setFault(fault, { pathPart: DATASET_IDS.motusCarriers, requestCount: 2 });
    assert.equal((await fetchAuthority(motusFirm)).source, 'motus');
  });
}

test('a request that is never answered times out', async () => {
  fmcsaServer.setFault('noResponse');
  await assert.rejects(createClient({ timeoutMs: 20 }).findDotNumber('1'), /timeout/);
});

test("a lookup's own timeout ends its requests", async () => {
  fmcsaServer.setFault('noResponse');
  await assert.rejects(
    createClient({ timeoutMs: 3_600_000 }).withTimeout(20).findDotNumber('1'),
    FmcsaError,
  );
});

test('a batch takes one request for each dataset', async () => {
  const dotNumbers = range(9920000, 9920100).map(String);
  dotNumbers.forEach((dotNumber) => fmcsaServer.putFirm({ dotNumber }));
  const snapshots = await createClient().fetchSnapshots(dotNumbers, TODAY);
  const requests = fmcsaServer
    .takeRequests()
    .filter(({ query }) => query.$where.includes('9920000'));
  assert.deepEqual([snapshots.length, requests.length], [100, 9]);
});

test('an address with an apostrophe finds the firm that shares it', async () => {
  const street = "1 O'HARE AND (MAIN) ST";
  fmcsaServer.putFirm({ dotNumber: '9937001', street });
  fmcsaServer.putFirm({ dotNumber: '9937002', street, name: 'OTHER LLC' });
  assert.deepEqual(await createClient().listSharedContacts('9937001'), [
    { field: 'address', firms: [{ dotNumber: '9937002', name: 'OTHER LLC' }] },
  ]);
});

test('a row beyond the first page is read', async (context) => {
  const row = { usdot_number: '1', docket_number: 'MC1', op_auth_status: 'Withdrawn' };
  const rows = [...Array(1000).fill(row), { ...row, op_auth_status: 'Active' }];
  const server = await listenOnLoopback((request, response) => {
    const { pathname, searchParams } = new URL(request.url, server.url);
    const datasetId = DATASET_IDS.motusCarriers;
    const page = pathname.includes(datasetId)
      ? runQuery(datasetId, rows, Object.fromEntries(searchParams))
      : [];
    response.end(JSON.stringify(page));
  });
  context.after(server.stop);
  assert.equal(
    (await fetchAuthority({ dotNumber: '1' }, { datasetsUrl: server.url })).status,
    'active',
  );
});
