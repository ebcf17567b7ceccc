import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { mapValues } from 'es-toolkit';
import { createUser, readBody } from '../../dev/backend/apiUser.js';
import { startScratchBackend } from '../../dev/backend/index.js';
import { createDotNumber, createWatcher, expireSnapshot } from '../../tests/support/carriers.js';
import { registerPushToken } from '../../tests/support/push.js';
import { setUpBackend } from '../../tests/support/serverBackend.js';
import { waitUntil } from '../../tests/support/waitUntil.js';
import { DATASET_IDS } from '../clients/fmcsa/datasets.js';
import { refreshSnapshots } from '../services/carrierSnapshots.js';

const backend = await setUpBackend();
const { fmcsaServer, pushServer } = backend;

const getWatch = async (user) => readBody(await user.http.get('/carrier-watch')).watch;
const runWorker = () => backend.runTask('checkWatchedCarriers');

async function watchNewCarrier(options) {
  const { dotNumber } = fmcsaServer.putFirm({ dotNumber: createDotNumber() });
  const user = await createWatcher(backend, dotNumber, options);
  return { dotNumber, user, token: await registerPushToken(user) };
}

const countQueuedPushes = async (token) =>
  (await backend.query('select from push_messages where token = $1', [token])).length;

afterEach(() => fmcsaServer.setFault());

for (const number of ['9900100', 'USDOT 9900100', 'MC#0900100']) {
  test(`"${number}" finds the carrier`, async () => {
    assert.equal((await getWatch(await createWatcher(backend, number))).dotNumber, '9900100');
  });
}

test('an unlisted number gets a field error and keeps the watched one', async () => {
  const { user, dotNumber } = await watchNewCarrier();
  const response = await user.http.put('/carrier-watch', { number: '42', alertsOn: true });
  assert.match(response.data.fieldErrors.number, /lists no firm/);
  assert.equal((await getWatch(user)).dotNumber, dotNumber);
});

test('changes found together give one push, and no later check repeats it', async () => {
  const { dotNumber, token } = await watchNewCarrier();
  fmcsaServer.putFirm({ dotNumber, isAuthorized: false, coverageDollars: 0 });
  await runWorker();
  await runWorker();
  const { body } = await waitUntil(() => pushServer.listMessages(token)[0]);
  assert.deepEqual(body.split('\n'), [
    'Carrier authority changed from “Active” to “Inactive”.',
    'Liability insurance changed from “$1,000,000 on file” to “None on file”.',
  ]);
  assert.equal(await countQueuedPushes(token), 1);
});

test('a number with two watchers is fetched once and alerts both', async () => {
  const { dotNumber, user } = await watchNewCarrier();
  const otherUser = await createWatcher(backend, dotNumber);
  fmcsaServer.putFirm({ dotNumber, safetyRating: 'C' });
  fmcsaServer.takeRequests();
  await runWorker();
  const requestedNumbers = fmcsaServer
    .takeRequests()
    .filter(({ path }) => path.includes(DATASET_IDS.census))
    .flatMap(({ query }) => query.$where.match(/\d+/g));
  assert.deepEqual(
    requestedNumbers.filter((number) => number === dotNumber),
    [dotNumber],
  );
  for (const watcher of [user, otherUser]) assert.equal((await getWatch(watcher)).alerts.length, 1);
});

test('with alerts turned off, a change goes into the history without a push', async () => {
  const { dotNumber, user, token } = await watchNewCarrier();
  await user.http.patch('/carrier-watch', { alertsOn: false });
  fmcsaServer.putFirm({ dotNumber, isAuthorized: false });
  await expireSnapshot(backend, dotNumber);
  assert.deepEqual([(await getWatch(user)).alerts.length, await countQueuedPushes(token)], [1, 0]);
});

test('a new watcher is not alerted to an earlier change', async () => {
  const { dotNumber } = await watchNewCarrier();
  fmcsaServer.putFirm({ dotNumber, isAuthorized: false });
  assert.deepEqual((await getWatch(await createWatcher(backend, dotNumber))).alerts, []);
});

test('a slow fetch cannot undo a change that a later fetch has stored', async () => {
  const { dotNumber, user } = await watchNewCarrier();
  async function fetchSnapshots(...fetchArguments) {
    const snapshots = await backend.dependencies.fmcsaClient.fetchSnapshots(...fetchArguments);
    fmcsaServer.putFirm({ dotNumber, isAuthorized: false });
    await runWorker();
    return snapshots;
  }
  await refreshSnapshots({ ...backend.dependencies, fmcsaClient: { fetchSnapshots } }, [dotNumber]);
  const { snapshot, alerts } = await getWatch(user);
  assert.deepEqual([snapshot.authorities[0].status, alerts.length], ['inactive', 1]);
});

for (const [fault, pathPart] of [
  ['maintenancePage', '/'],
  ['badKey', '/'],
  ['throttled', '/'],
  ['droppedConnection', '/'],
  ['serverError', DATASET_IDS.motusInsurance],
  ['missingRows', '/'],
  ['missingRows', '/resource'],
  ['missingRows', DATASET_IDS.census],
  ['missingRows', DATASET_IDS.motusCarriers],
  ['missingRows', DATASET_IDS.motusInsurance],
]) {
  test(`the fault ${fault} at ${pathPart} keeps the authority and gives no alert`, async () => {
    const { user } = await watchNewCarrier();
    fmcsaServer.setFault(fault, { pathPart });
    await runWorker();
    const [{ source, status }] = (await getWatch(user)).snapshot.authorities;
    fmcsaServer.setFault();
    await runWorker();
    assert.deepEqual([source, status, (await getWatch(user)).alerts], ['motus', 'active', []]);
  });
}

test('in an outage, an old record is marked stale', async () => {
  const { dotNumber, user } = await watchNewCarrier();
  await expireSnapshot(backend, dotNumber);
  fmcsaServer.setFault('maintenancePage');
  assert.equal((await getWatch(user)).isStale, true);
});

test('removing the number ends its alerts', async () => {
  const { dotNumber, user, token } = await watchNewCarrier();
  await user.http.delete('/carrier-watch');
  fmcsaServer.putFirm({ dotNumber, isAuthorized: false });
  await runWorker();
  assert.deepEqual([await getWatch(user), await countQueuedPushes(token)], [null, 0]);
});

test('without FMCSA and push configured, their routes answer 503', async (context) => {
  const unsetVariables = mapValues(
    { ...fmcsaServer.environment, ...pushServer.environment },
    () => '',
  );
  const bareBackend = await startScratchBackend(unsetVariables);
  context.after(bareBackend.stop);
  const { http } = await createUser(bareBackend, { tier: 'pro' });
  const responses = await Promise.all([
    http.get('/carrier-watch'),
    http.get('/brokers/1'),
    http.put('/account/push-token'),
  ]);
  for (const { status, data } of responses)
    assert.match(`${status} ${data.message}`, /^503 .* is not configured/);
});
