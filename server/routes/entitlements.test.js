import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY_MS, toInstant } from '@haulworthy/domain';
import fc from 'fast-check';
import { createHttpClient, createUser, readBody } from '../../dev/backend/apiUser.js';
import { listenOnLoopback } from '../../dev/backend/listen.js';
import { createFakeReceipt } from '../../dev/fakes/billing.js';
import { setUpBackend } from '../../tests/support/serverBackend.js';
import { createApp } from '../app.js';

const backend = await setUpBackend();
const startTimestamp = Date.now();

const getInstantInDays = (dayCount) => toInstant(startTimestamp + dayCount * DAY_MS);

const createReceipt = (fields) =>
  createFakeReceipt({
    subscriptionId: randomUUID(),
    tier: 'pro',
    period: 'month',
    expiresAt: getInstantInDays(30),
    ...fields,
  });

const postReceipt = (user, receipt) => user.http.post('/entitlements', { receipt });

const getAccount = async (user) => readBody(await user.http.get('/account')).user;

test('the tier comes from the receipt, not from the request', async () => {
  const user = await createUser(backend);
  const body = { receipt: createReceipt(), tier: 'fleet', expiresAt: getInstantInDays(999) };
  const { entitlements } = readBody(await user.http.post('/entitlements', body)).user;
  assert.deepEqual(entitlements, [
    { tier: 'pro', period: 'month', expiresAt: getInstantInDays(30), source: 'fake_store' },
  ]);
});

test('a receipt that the verifier refuses grants nothing', async () => {
  const user = await createUser(backend);
  assert.equal((await postReceipt(user, 'paid in full')).status, 422);
  assert.equal((await getAccount(user)).tier, 'free');
});

test('a server without a verifier answers 503 and grants nothing', async (context) => {
  const app = createApp({ ...backend.dependencies, purchaseVerifier: undefined });
  const server = await listenOnLoopback(app);
  context.after(() => server.stop());
  const user = await createUser(backend);
  const http = createHttpClient(server.url, user.token);
  assert.equal((await postReceipt({ http }, createReceipt())).status, 503);
  assert.equal((await getAccount(user)).tier, 'free');
});

test('of two accounts that send one receipt at once, one gets it', async () => {
  const users = [await createUser(backend), await createUser(backend)];
  const receipt = createReceipt();
  const responses = await Promise.all(users.map((user) => postReceipt(user, receipt)));
  const accounts = await Promise.all(users.map(getAccount));
  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 409]);
  assert.deepEqual(accounts.map(({ tier }) => tier).sort(), ['free', 'pro']);
});

test('deleting an account frees its subscription for a new account', async () => {
  const [oldUser, newUser] = [await createUser(backend), await createUser(backend)];
  const receipt = createReceipt();
  await postReceipt(oldUser, receipt);
  await oldUser.http.delete('/account', { data: { password: oldUser.password } });
  assert.equal(readBody(await postReceipt(newUser, receipt)).user.tier, 'pro');
});

test('receipts in any order leave the latest expiry', async () => {
  const user = await createUser(backend);
  const dayCountsArbitrary = fc.array(fc.integer({ min: -60, max: 400 }), {
    minLength: 1,
    maxLength: 5,
  });
  const property = fc.asyncProperty(dayCountsArbitrary, async (dayCounts) => {
    await backend.query('delete from entitlements where user_id = $1', [user.id]);
    const subscriptionId = randomUUID();
    for (const expiresAt of dayCounts.map(getInstantInDays)) {
      readBody(await postReceipt(user, createReceipt({ subscriptionId, expiresAt })));
    }
    const [entitlement] = (await getAccount(user)).entitlements;
    assert.equal(entitlement.expiresAt, getInstantInDays(Math.max(...dayCounts)));
  });
  await fc.assert(property, { seed: 13, numRuns: 10 });
});

test('an upgrade from annual Pro to monthly Fleet is granted', async () => {
  const user = await createUser(backend);
  const subscriptionId = randomUUID();
  const expiresAt = getInstantInDays(365);
  await postReceipt(user, createReceipt({ subscriptionId, period: 'year', expiresAt }));
  await postReceipt(user, createReceipt({ subscriptionId, tier: 'fleet' }));
  assert.equal((await getAccount(user)).tier, 'fleet');
});

test('grant-tier grants through the last day, in any letter case of the email', async () => {
  const user = await createUser(backend);
  await backend.runAdmin('grant-tier', user.email.toUpperCase(), 'fleet', '--until', '2099-03-31');
  assert.deepEqual((await getAccount(user)).entitlements, [
    { tier: 'fleet', period: 'month', expiresAt: '2099-03-31T23:59:59.999Z', source: 'operator' },
  ]);
});

test('grant-tier does not shorten a paid period', async () => {
  const user = await createUser(backend);
  const expiresAt = getInstantInDays(200);
  await postReceipt(user, createReceipt({ expiresAt }));
  const output = await backend.runAdmin('grant-tier', user.email, 'pro');
  assert.equal(output, `${user.email} has pro until ${expiresAt}.\n`);
});

test('grant-tier names an unknown email', async () => {
  await assert.rejects(
    backend.runAdmin('grant-tier', 'nobody@example.com', 'pro'),
    /No account has the email nobody@example.com/,
  );
});

test('revoke-tier ends the tier and keeps its record', async () => {
  const user = await createUser(backend, { tier: 'pro' });
  await backend.runAdmin('revoke-tier', user.email, 'pro');
  const account = await getAccount(user);
  assert.equal(account.tier, 'free');
  assert.equal(account.entitlements.length, 1);
});

test('sending a receipt again does not undo a revocation', async () => {
  const user = await createUser(backend);
  const receipt = createReceipt();
  await postReceipt(user, receipt);
  await backend.runAdmin('revoke-tier', user.email, 'pro');
  assert.equal(readBody(await postReceipt(user, receipt)).user.tier, 'free');
});

test('a paid record that was made while entitled syncs after expiry', async () => {
  const user = await createUser(backend);
  await backend.grantTier(user.id, 'pro', getInstantInDays(-1));
  const snapshot = { vehicleId: randomUUID(), at: getInstantInDays(-2), rpm: 1200 };
  const pushedSnapshots = await user.pushRecords('obdSnapshots', [snapshot]);
  assert.deepEqual(await user.pullRecords('obdSnapshots'), pushedSnapshots);
});
