import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import { compact, difference } from 'es-toolkit';
import { readBody } from '../../dev/backend/apiUser.js';
import { waitUntil } from '../support/waitUntil.js';
import { createMarkedUser, createScenario, setUpScenarioBackend } from './scenario.js';

// The tables that keep rows when no account exists. createScenario must fill every other table.
const NON_USER_TABLES = [
  'graphile_worker._private_job_queues',
  'graphile_worker._private_jobs',
  'graphile_worker._private_known_crontabs',
  'graphile_worker._private_tasks',
  'graphile_worker.migrations',
  'public.brokers',
  'public.carrier_snapshots',
  'public.fuel_averages',
  'public.fuel_finder_prices',
  'public.fuel_finder_stations',
  'public.migrations',
  'public.place_files',
  'public.poi_sources',
  'public.pois',
  'public.rate_limits',
];

const backend = await setUpScenarioBackend();

/** Returns `{ name, text }` for each table of each schema, and for the files directory. */
async function readStores() {
  const tables = await backend.query(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema') order by name`,
  );
  const paths = await readdir(backend.environment.FILES_DIRECTORY, { recursive: true });
  const stores = [{ name: 'files directory', text: paths.join() }];
  for (const { name } of tables) {
    const rows = await backend.query(`select stored::text from ${name} as stored`);
    stores.push({ name, text: rows.map(({ stored }) => stored).join() });
  }
  return stores;
}

const listStoreNames = async (isMatch) =>
  (await readStores()).filter(({ text }) => isMatch(text)).map(({ name }) => name);

function listStoresWithUser({ id, email, fleet, marker, membershipId, pushToken }) {
  const values = compact([id, email, fleet?.id, marker, membershipId, pushToken]);
  const traces = [...values, ...values.map((value) => hash('sha256', value))];
  return listStoreNames((text) => traces.some((trace) => text.includes(trace)));
}

const waitForTasks = () =>
  waitUntil(async () => {
    const tasks = await backend.query('select from graphile_worker.jobs where last_error is null');
    return tasks.length === 0;
  });

async function deleteAccount({ http, password }) {
  await waitForTasks();
  readBody(await http.delete('/account', { data: { password } }));
  await waitForTasks();
}

// This test is first, because it needs a database without other accounts.
test('deleting every account empties each table that the scenario fills', async (testContext) => {
  const { users, member, owner } = await createScenario(backend);
  const filledNames = await listStoreNames(Boolean);
  // A driver's deletion fills the tables of anonymous records.
  for (const user of new Set([
    member,
    member.blockedUser,
    owner.blockedUser,
    ...Object.values(users),
  ])) {
    await deleteAccount(user);
    filledNames.push(...(await listStoreNames(Boolean)));
  }

  await testContext.test('the scenario fills every table of user data', async () => {
    const allNames = await listStoreNames(() => true);
    assert.deepEqual(difference(allNames, [...filledNames, ...NON_USER_TABLES]), []);
  });
  assert.deepEqual(difference(await listStoreNames(Boolean), NON_USER_TABLES), []);
});

for (const role of ['member', 'formerMember', 'invited', 'owner']) {
  test(`no table or file has anything of a deleted ${role}`, async () => {
    const { [role]: user } = await createScenario(backend);
    assert.notDeepEqual(await listStoresWithUser(user), []);
    await deleteAccount(user);
    assert.deepEqual(await listStoresWithUser(user), []);
  });
}

test("an owner's deletion leaves the member's records as they were", async () => {
  const { owner, member } = await createScenario(backend);
  const expected = await member.sync([]);
  await deleteAccount(owner);
  assert.deepEqual(await member.sync([]), expected);
});

test('a reset mail that could not be sent leaves the queue with the account', async (testContext) => {
  const user = await createMarkedUser(backend);
  const { mailer, logger } = backend.dependencies;
  testContext.mock.method(mailer, 'sendMail', () => Promise.reject(new Error('SMTP is down.')));
  testContext.mock.method(logger, 'error', () => {});
  readBody(await user.http.post('/auth/reset', { email: user.email }));
  await deleteAccount(user);
  assert.deepEqual(await listStoresWithUser(user), []);
});
