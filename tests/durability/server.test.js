import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { request as sendRequest } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { range } from 'es-toolkit';
import { createChange, createHttpClient, createUser } from '../../dev/backend/apiUser.js';
import { createScratchDatabase } from '../../dev/backend/databases.js';
import { listenOnLoopback } from '../../dev/backend/listen.js';
import { startProductionProcess } from '../../dev/backend/productionProcess.js';
import { createHeadlessPhone } from '../support/headlessPhone.js';
import { waitUntil } from '../support/waitUntil.js';
import { createDocument, createVehicle } from './fixtures.js';

const runCommand = async (command, ...commandArguments) =>
  (await promisify(execFile)(command, commandArguments)).stdout;
const runSql = async (url, sql) => (await runCommand('psql', url, '-Atc', sql)).trim().split('\n');

/** Returns a new database and files directory, with a function that starts a server on them. */
async function createInstallation(context) {
  const database = await createScratchDatabase();
  const directory = await mkdtemp(join(tmpdir(), 'haulworthy-files-'));
  const servers = [];
  context.after(async () => {
    await Promise.all(servers.map((server) => server.stop('SIGKILL')));
    await database.drop();
    await rm(directory, { recursive: true });
  });

  async function startServer() {
    servers.push(
      await startProductionProcess({ DATABASE_URL: database.url, FILES_DIRECTORY: directory }),
    );
    return servers.at(-1);
  }

  return { databaseUrl: database.url, directory, startServer };
}

/** Pushes from four users while `disrupt` runs, and returns the acknowledged ids. */
async function pushDuring(server, disrupt) {
  const acknowledgedIds = [];
  let isDone = false;

  async function pushUntilDone() {
    const user = await createUser(server);
    let cursor = 0;
    for (let requestCount = 0; !isDone && requestCount < 2000; requestCount += 1) {
      const change = createChange('vehicles', createVehicle('LOAD'));
      const response = await user.sync([change], cursor).catch(() => undefined);
      if (response) acknowledgedIds.push(change.id);
      cursor = response?.cursor ?? cursor;
    }
  }

  const pushes = Promise.allSettled(range(4).map(pushUntilDone));
  await waitUntil(() => acknowledgedIds.length >= 40);
  await disrupt();
  isDone = true;
  await pushes;
  return acknowledgedIds;
}

async function listLostIds(databaseUrl, acknowledgedIds) {
  const storedIds = new Set(
    await runSql(databaseUrl, 'select id from vehicles join feed_entries using (user_id, id)'),
  );
  return acknowledgedIds.filter((id) => !storedIds.has(id));
}

test('a server killed in mid-sync has stored every record that it acknowledged', async (context) => {
  const { databaseUrl, startServer } = await createInstallation(context);
  const server = await startServer();
  const acknowledgedIds = await pushDuring(server, () => server.stop('SIGKILL'));
  const laterIds = await pushDuring(await startServer(), () => {});
  assert.deepEqual(await listLostIds(databaseUrl, [...acknowledgedIds, ...laterIds]), []);
});

test('a server whose database connections are cut loses nothing and recovers', async (context) => {
  const { databaseUrl, startServer } = await createInstallation(context);
  const server = await startServer();
  const terminateSql = `select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`;
  const acknowledgedIds = await pushDuring(server, () => runSql(databaseUrl, terminateSql));
  const laterIds = await pushDuring(server, () => {});
  assert.deepEqual(await listLostIds(databaseUrl, [...acknowledgedIds, ...laterIds]), []);
});

test('SIGTERM finishes an open request', async (context) => {
  const server = await (await createInstallation(context)).startServer();
  const { token, http } = await createUser(server);
  const headers = {
    Authorization: `Bearer ${token}`,
    'Content-Type': 'application/octet-stream',
    'Content-Length': 4,
    Expect: '100-continue',
  };
  const request = sendRequest(`${server.url}/files/${randomUUID()}`, { method: 'PUT', headers });
  await once(request, 'continue');

  const exitCode = server.stop();
  await waitUntil(() =>
    http.get('/health').then(
      () => false,
      () => true,
    ),
  );
  const [response] = await once(request.end('data'), 'response');
  assert.deepEqual([response.statusCode, await exitCode], [204, 0]);
});

test('after a restore from backup, phones send again what the backup lacks', async (context) => {
  const [original, replacement] = [
    await createInstallation(context),
    await createInstallation(context),
  ];
  const server = await original.startServer();
  const user = await createUser(server);
  const phones = [await createHeadlessPhone(server, user), await createHeadlessPhone(server, user)];
  context.after(() => Promise.all(phones.map((phone) => phone.stop())));

  async function addVehicles(phone, ...regs) {
    for (const reg of regs) await phone.records.save('vehicles', createVehicle(reg));
    await phone.sync.run();
  }

  await addVehicles(phones[0], 'A');
  const dumpPath = join(original.directory, 'haulworthy.dump');
  await runCommand('pg_dump', '--format=custom', `--file=${dumpPath}`, original.databaseUrl);
  const document = await createDocument(phones[1], 'a photo after the backup');
  await phones[1].records.save('documents', document);
  await addVehicles(phones[1], 'B');

  await runCommand('pg_restore', '--no-owner', `--dbname=${replacement.databaseUrl}`, dumpPath);
  const { url } = await replacement.startServer();
  for (const phone of phones) phone.proxy.targetUrl = url;
  // The first phone moves the version counter past the second phone's cursor.
  await addVehicles(phones[0], 'C', 'D');
  await phones[1].sync.run();

  assert.deepEqual(await runSql(replacement.databaseUrl, 'select reg from vehicles order by reg'), [
    'A',
    'B',
    'C',
    'D',
  ]);
  assert.equal(phones[1].records.list('vehicles').length, 4);
  const { data } = await createHttpClient(url, user.token).get(
    `/files/${document.pages[0].fileId}`,
  );
  assert.equal(data, 'a photo after the backup');
});

test('the log of a failed request holds no token, password or position', async (context) => {
  const { databaseUrl, startServer } = await createInstallation(context);
  const server = await startServer();
  const { http, token, email, password } = await createUser(server);
  await runSql(databaseUrl, 'drop table auth_tokens cascade');
  await http.get('/stop-reports?lat=52.37021&lng=-1.26512');
  await http.post('/auth/login', { email, password });
  await server.stop();
  assert.equal(server.getOutput().match(/Request failed/g).length, 2);
  assert.deepEqual(
    [token, password, '52.37021'].filter((secret) => server.getOutput().includes(secret)),
    [],
  );
});

test('reset answers 503 when SMTP is not configured', async (context) => {
  const server = await (await createInstallation(context)).startServer();
  const { status, data } = await createHttpClient(server.url).post('/auth/reset', {
    email: 'a@example.com',
  });
  assert.equal(status, 503);
  assert.match(data.message, /not configured/);
});

test('without PostgreSQL, one line names the address and not the password', async (context) => {
  const otherServer = await listenOnLoopback(() => {});
  context.after(otherServer.stop);
  const { host } = new URL(otherServer.url);
  await assert.rejects(
    startProductionProcess({ DATABASE_URL: `postgres://app:secret@${host}/fleet` }),
    { message: new RegExp(`^PostgreSQL did not answer at postgres://app@${host}/fleet: .+\n$`) },
  );
});
