import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createHttpClient, readBody } from '../../dev/backend/apiUser.js';
import { startProductionProcess } from '../../dev/backend/productionProcess.js';
import { createDotNumber, createWatcher, expireSnapshot } from '../../tests/support/carriers.js';
import { registerPushToken } from '../../tests/support/push.js';
import { setUpBackend } from '../../tests/support/serverBackend.js';
import { waitUntil } from '../../tests/support/waitUntil.js';

const backend = await setUpBackend();

const isQueueEmpty = async () =>
  (await backend.query('select from graphile_worker.jobs')).length === 0;

test('a change that two server processes see at once gives one alert', async (context) => {
  const otherProcess = await startProductionProcess({ ...backend.environment, LOG_LEVEL: 'info' });
  context.after(() => otherProcess.stop());
  const { dotNumber } = backend.fmcsaServer.putFirm({ dotNumber: createDotNumber() });
  const user = await createWatcher(backend, dotNumber);
  const token = await registerPushToken(user);
  backend.fmcsaServer.putFirm({ dotNumber, isAuthorized: false });
  await expireSnapshot(backend, dotNumber);

  await Promise.all([
    backend.query(
      "select graphile_worker.add_job('checkWatchedCarriers') from generate_series(1, 6)",
    ),
    user.http.get('/carrier-watch').then(readBody),
    createHttpClient(otherProcess.url, user.token).get('/carrier-watch').then(readBody),
  ]);
  await waitUntil(isQueueEmpty);

  const { watch } = readBody(await user.http.get('/carrier-watch'));
  assert.deepEqual([watch.alerts.length, backend.pushServer.listMessages(token).length], [1, 1]);
});
