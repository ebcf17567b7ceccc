import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { noop } from 'es-toolkit';
import pino from 'pino';
import { TEST_PASSWORD } from '../../dev/backend/apiUser.js';
import { buildRequest, findPermittedRole, sendRequest } from './requests.js';
import { ROUTE_TABLE } from './routeTable.js';
import { POSITION } from './sampleRecords.js';
import { createScenario, setUpScenarioBackend } from './scenario.js';

const backend = await setUpScenarioBackend();
const { logger } = backend.dependencies;
const writeLog = mock.method(logger[pino.symbols.streamSym], 'write', noop);
logger.level = 'debug';

/** Makes searches by position fail, and writes too, with errors that quote the refused row. */
async function breakDatabase() {
  await backend.query('drop function get_distance_km');
  const tables = await backend.query(
    "select tablename from pg_tables where schemaname = 'public' and tablename <> 'rate_limits'",
  );
  for (const { tablename } of tables) {
    await backend.query(`alter table ${tablename} add check (false) not valid`);
  }
}

test('the log has no token, password, code or position, even when requests fail', async () => {
  const scenario = await createScenario(backend);
  const calls = [];
  for (const row of ROUTE_TABLE) {
    const role = findPermittedRole(row);
    calls.push([role, row.route, await buildRequest(row, scenario, role)]);
  }
  await breakDatabase();
  const revokesToken = ([, route]) => route.startsWith('DELETE /account');
  for (const call of calls.toSorted((a, b) => revokesToken(a) - revokesToken(b))) {
    await sendRequest(scenario, ...call);
  }

  const log = writeLog.mock.calls.map((call) => call.arguments[0]).join('');
  const userSecrets = Object.values(scenario.users).flatMap(({ token, pushToken, email }) => [
    token,
    pushToken,
    email,
    ...backend.mailServer.listMessages(email).map(({ text }) => /\d{8}/.exec(text)[0]),
  ]);
  const secrets = [TEST_PASSWORD, '$argon2', ...Object.values(POSITION), ...userSecrets];
  assert.match(log, /"route":"\/stop-reports"/);
  assert.deepEqual(
    secrets.filter((secret) => log.includes(secret)),
    [],
  );
});
