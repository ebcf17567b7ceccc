import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { afterEach, test } from 'node:test';
import { assessBroker } from '@haulworthy/domain';
import { createUser, readBody } from '../../dev/backend/apiUser.js';
import { rateBrokers } from '../../dev/seed/brokerRatings.js';
import { createDotNumber, expireSnapshot } from '../../tests/support/carriers.js';
import { setUpBackend } from '../../tests/support/serverBackend.js';

const backend = await setUpBackend();
const { fmcsaServer } = backend;
const proUser = await createUser(backend, { region: 'US', tier: 'pro' });
const freeUser = await createUser(backend, { region: 'US' });

const createBroker = () => fmcsaServer.putFirm({ dotNumber: createDotNumber(), type: 'broker' });
const requestBroker = (number, user = proUser) =>
  user.http.get(`/brokers/${encodeURIComponent(number)}`);
const getBroker = async (number) => readBody(await requestBroker(number)).broker;
const getRatingCount = async (mc) => (await getBroker(mc)).payScore.ratingCount;
const getCurrentAssessment = (broker) => assessBroker(broker, { now: new Date().toISOString() });

afterEach(() => fmcsaServer.setFault());

test('a free user gets 403', async () => {
  assert.equal((await requestBroker('900101', freeUser)).status, 403);
});

for (const number of ['MC-900101', 'mc 900101', 'MC#0900101', 'USDOT 9900101']) {
  test(`"${number}" finds the broker`, async () => {
    const { mc, snapshot } = await getBroker(number);
    assert.deepEqual([mc, snapshot.registration.name], ['900101', 'REDBUD LOGISTICS INC']);
  });
}

test('text that is no number gets 422', async () => {
  assert.equal((await requestBroker("1') or ('1")).status, 422);
});

test("FMCSA's rows become the broker's signals", async () => {
  const { signals } = getCurrentAssessment(await getBroker('900105'));
  assert.deepEqual(
    signals.map(({ code }) => code),
    ['newAuthority', 'priorRevocation', 'sharedContact'],
  );
});

test('a phone number that changed since the last lookup is a signal', async () => {
  const { dotNumber, mc } = createBroker();
  await getBroker(mc);
  fmcsaServer.putFirm({ dotNumber, phone: '4695550199' });
  await expireSnapshot(backend, dotNumber);
  assert.equal(
    getCurrentAssessment(await getBroker(mc)).signals[0].title,
    'Registered phone changed',
  );
});

test('an unlisted MC number is unknown', async () => {
  assert.equal(getCurrentAssessment(await getBroker('42')).verdict, 'unknown');
});

test('a fresh record is served without asking FMCSA', async () => {
  await getBroker('900102');
  fmcsaServer.takeRequests();
  await getBroker('900102');
  assert.deepEqual(fmcsaServer.takeRequests(), []);
});

test('an outage serves the stored record as stale', async () => {
  const { dotNumber, mc } = createBroker();
  const { snapshot } = await getBroker(mc);
  await expireSnapshot(backend, dotNumber);
  fmcsaServer.setFault('maintenancePage');
  const broker = await getBroker(mc);
  assert.deepEqual([broker.isStale, broker.snapshot], [true, snapshot]);
});

test('an outage with no stored record gets 503', async () => {
  fmcsaServer.setFault('throttled');
  assert.equal((await requestBroker(createBroker().mc)).status, 503);
});

test('three free users give a pay score that names none of them', async () => {
  const { mc } = createBroker();
  for (const daysToPay of [20, 40, null])
    await rateBrokers(await createUser(backend), [{ mc, daysToPay }]);
  assert.deepEqual((await getBroker(mc)).payScore, {
    ratingCount: 3,
    raterCount: 3,
    score: 60,
    paidPercent: 67,
    averageDaysToPay: 30,
  });
});

for (const [description, jobFields] of [
  ['is not closed', { state: 'planned' }],
  ['names another broker', { brokerMc: '7' }],
  ['was paid after all', { paidOn: '2027-01-05' }],
]) {
  test(`"not paid" does not count when its job ${description}`, async () => {
    const { mc } = createBroker();
    const [job] = await rateBrokers(freeUser, [{ mc, daysToPay: null }]);
    await freeUser.pushRecords('jobs', [{ ...job, ...jobFields }]);
    assert.equal(await getRatingCount(mc), 0);
  });
}

test('a job counts once, and a rating without a job not at all', async () => {
  const { mc } = createBroker();
  const user = await createUser(backend);
  await rateBrokers(user, [{ mc, daysToPay: 20 }]);
  const [rating] = await user.pullRecords('brokerRatings');
  await user.pushRecords('brokerRatings', [
    { ...rating, daysToPay: 25 },
    { ...rating, id: randomUUID() },
  ]);
  assert.equal(await getRatingCount(mc), 1);
});

test('a rating round-trips through sync', async () => {
  const user = await createUser(backend);
  const at = '2026-12-01T10:00:00.000Z';
  const ratings = await user.pushRecords('brokerRatings', [
    { mc: '7', jobCreatedAt: at, paid: true, daysToPay: 0, at },
  ]);
  assert.deepEqual(await user.pullRecords('brokerRatings'), ratings);
});
