import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createUser } from '../../dev/backend/apiUser.js';
import { createHeadlessPhone } from '../support/headlessPhone.js';
import { setUpBackend } from '../support/serverBackend.js';

const backend = await setUpBackend();

test('the last duty entry before the start-up months loads at start', async (context) => {
  const phone = await createHeadlessPhone(backend, await createUser(backend));
  context.after(() => phone.stop());
  const entries = [
    { status: 'drive', start: '2021-02-28T22:00:00.000Z', end: '2021-03-01T01:00:00.000Z' },
    { status: 'rest', start: '2021-03-01T01:00:00.000Z', end: '2022-03-01T01:00:00.000Z' },
  ];
  for (const entry of entries) await phone.records.save('dutyEntries', entry);
  await phone.sync.run();
  await phone.restart();
  assert.deepEqual(
    phone.records.list('dutyEntries').map(({ status }) => status),
    ['rest'],
  );
});
