// Three phones of one user edit at random over a faulty network.
// For a long run: SIMULATION_SEED_COUNT=1000 npm test -- tests/durability/simulation.test.js
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { groupBy, isEqual, maxBy, omit, range, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { createUser } from '../../dev/backend/apiUser.js';
import { createHeadlessPhone } from '../support/headlessPhone.js';
import { setUpBackend } from '../support/serverBackend.js';
import { STEPS } from './simulationSteps.js';

const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 8);
const STEP_COUNT = 60;
const COLLECTION_NAMES = ['documents', 'jobs', 'dutyEntries'];
const backend = await setUpBackend();

function createRandom(seed) {
  const numbers = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: STEP_COUNT * 5 });
  const pickInteger = (limit) => numbers.pop() % limit;
  return { pickInteger, pickItem: (items) => items[pickInteger(items.length)] };
}

const getContent = (record) => omit(record, ['updatedAt', 'syncState']);

async function runSteps(phones, random) {
  const saves = [];
  for (let index = 0; index < STEP_COUNT; index += 1) {
    const phone = random.pickItem(phones);
    await random.pickItem(STEPS)(phone, random, async (collectionName, fields) => {
      saves.push({ collectionName, record: await phone.records.save(collectionName, fields) });
    });
  }
  return saves;
}

async function assertConverged(phone, serverRecords) {
  await phone.restart();
  for (const name of COLLECTION_NAMES) {
    const records = await phone.records.loadRange(name);
    assert.deepEqual(sortBy(records.map(getContent), ['id']), sortBy(serverRecords[name], ['id']));
    assert.deepEqual(
      records.filter(({ syncState }) => syncState !== 'synced'),
      [],
    );
  }
}

/** A record that any phone deleted is gone; any other has the content of its latest save. */
function assertLatestSaveWon(versions, serverRecord) {
  if (versions.some((version) => version.deleted)) return assert.equal(serverRecord, undefined);
  const { updatedAt } = maxBy(versions, (version) => Date.parse(version.updatedAt));
  const latestVersions = versions.filter((version) => version.updatedAt === updatedAt);
  return assert.ok(latestVersions.some((version) => isEqual(getContent(version), serverRecord)));
}

function assertDriveCovered({ id, start, end }, serverEntries) {
  assert.ok(serverEntries.some((entry) => entry.id === id));
  let coveredUntil = start;
  for (const entry of sortBy(serverEntries, ['start'])) {
    if (entry.start <= coveredUntil && entry.end > coveredUntil) coveredUntil = entry.end;
  }
  assert.ok(!end || coveredUntil >= end, `Driving from ${coveredUntil} to ${end} was lost.`);
}

function assertNothingLost(saves, serverRecords) {
  for (const [id, recordSaves] of Object.entries(groupBy(saves, ({ record }) => record.id))) {
    const [{ collectionName }] = recordSaves;
    const versions = recordSaves.map(({ record }) => record);
    const records = serverRecords[collectionName];
    if (collectionName === 'dutyEntries')
      versions.forEach((drive) => assertDriveCovered(drive, records));
    else
      assertLatestSaveWon(
        versions,
        records.find((record) => record.id === id),
      );
  }
}

for (const seed of range(SEED_COUNT)) {
  test(`three phones converge and lose no confirmed save, seed ${seed}`, async (context) => {
    const user = await createUser(backend);
    const phones = await Promise.all(range(3).map(() => createHeadlessPhone(backend, user)));
    context.after(() => Promise.all(phones.map((phone) => phone.stop())));

    const saves = await runSteps(phones, createRandom(seed));
    for (const phone of [...phones, ...phones]) await phone.sync.run();

    const serverRecords = {};
    for (const name of COLLECTION_NAMES) serverRecords[name] = await user.pullRecords(name);
    for (const phone of phones) await assertConverged(phone, serverRecords);
    assertNothingLost(saves, serverRecords);
    const ids = serverRecords.documents.map(({ pages }) => pages[0].fileId);
    assert.deepEqual((await user.http.post('/files/missing', { ids })).data.ids, []);
  });
}
