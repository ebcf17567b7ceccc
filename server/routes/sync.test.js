import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createDefaultSettings, SINGLETON_ID } from '@haulworthy/domain';
import { range } from 'es-toolkit';
import { createChange, createUser } from '../../dev/backend/apiUser.js';
import { setUpBackend } from '../../tests/support/serverBackend.js';

const backend = await setUpBackend();

const getTime = (hour) => new Date(Date.UTC(2027, 0, 4, hour)).toISOString();
const createVehicleChange = (fields) =>
  createChange('vehicles', {
    type: 'rigid',
    reg: 'AB12 CDE',
    odometerUnit: 'km',
    updatedAt: getTime(8),
    ...fields,
  });
const createSettingsChange = (fields) =>
  createChange('settings', { id: SINGLETON_ID, ...createDefaultSettings('US'), ...fields });
const createDriveChange = (fields) =>
  createChange('dutyEntries', {
    status: 'drive',
    start: getTime(6),
    end: getTime(8),
    updatedAt: getTime(8),
    ...fields,
  });
const toDeletion = ({ collection, id }) => ({
  collection,
  id,
  updatedAt: getTime(1),
  deleted: true,
});
const listStatuses = ({ results }) => results.map((result) => result.status);

test('a pushed record comes back unchanged on another phone', async () => {
  const user = await createUser(backend);
  const change = createVehicleChange({ heightM: 4.1148, retiredAt: getTime(7) });
  await user.sync([change]);
  assert.deepEqual((await user.sync([])).changes, [change]);
});

test('a client does not get back what it pushed', async () => {
  const user = await createUser(backend);
  const { changes, cursor } = await user.sync([createVehicleChange()]);
  assert.deepEqual([...changes, ...(await user.sync([], cursor)).changes], []);
});

test('a retry gets the same response', async () => {
  const user = await createUser(backend);
  const change = createDriveChange();
  assert.deepEqual(await user.sync([change]), await user.sync([change]));
});

for (const [description, hour] of [
  ['an older', 7],
  ['an equally old', 8],
]) {
  test(`${description} write gets back the record that won`, async () => {
    const user = await createUser(backend);
    const winner = createVehicleChange();
    const { cursor } = await user.sync([winner]);
    const response = await user.sync(
      [createVehicleChange({ id: winner.id, reg: 'OTHER', updatedAt: getTime(hour) })],
      cursor,
    );
    assert.deepEqual([listStatuses(response), response.changes], [['applied'], [winner]]);
  });
}

test('a delete wins over a later edit and leaves an empty tombstone', async () => {
  const user = await createUser(backend);
  const change = createSettingsChange({ updatedAt: getTime(8) });
  await user.sync([change]);
  await user.sync([toDeletion(change)]);
  assert.deepEqual((await user.sync([{ ...change, updatedAt: getTime(9) }])).changes, [
    toDeletion(change),
  ]);
  assert.deepEqual(await backend.query('select * from settings where user_id = $1', [user.id]), []);
});

test('two versions of one record in a batch apply in order', async () => {
  const user = await createUser(backend);
  const openChange = createDriveChange({ end: null, updatedAt: getTime(6) });
  const closedChange = createDriveChange({ id: openChange.id });
  await user.sync([openChange, closedChange]);
  assert.deepEqual((await user.sync([])).changes, [closedChange]);
});

test('the end of a duty entry is set once', async () => {
  const user = await createUser(backend);
  const change = createDriveChange();
  await user.sync([change]);
  const response = await user.sync([
    createDriveChange({ id: change.id, end: getTime(7), updatedAt: getTime(9) }),
  ]);
  assert.deepEqual([listStatuses(response), response.changes], [['rejected'], [change]]);
});

test('a duty entry cannot be deleted', async () => {
  const user = await createUser(backend);
  const change = createDriveChange();
  assert.deepEqual(listStatuses(await user.sync([change, toDeletion(change)])), [
    'applied',
    'rejected',
  ]);
});

const INVALID_CHANGES = [
  ['an unknown collection', createChange('constructor', {}), /known collection/],
  ['a malformed id', createVehicleChange({ id: '1; drop table users' }), /UUID/],
  ['an impossible date', createDriveChange({ start: '2026-02-30T06:00:00Z' }), /Start must be/],
  ['a wrong type', createVehicleChange({ odometer: '12' }), /Odometer must be of type number/],
  ['a NUL character', createVehicleChange({ reg: 'AB\0' }), /NUL/],
  ['an unknown field', createVehicleChange({ userId: SINGLETON_ID }), /Unknown field: userId/],
  ['a broken table constraint', createSettingsChange({ id: undefined }), /settings_id_check/],
];

for (const [description, change, expectedMessage] of INVALID_CHANGES) {
  test(`a change with ${description} is rejected alone`, async () => {
    const user = await createUser(backend);
    const response = await user.sync([createVehicleChange(), change, createVehicleChange()]);
    assert.deepEqual(listStatuses(response), ['applied', 'rejected', 'applied']);
    assert.match(response.results[1].message, expectedMessage);
    assert.equal((await user.sync([])).changes.length, 2);
  });
}

test('a pull comes in pages of 500', async () => {
  const user = await createUser(backend);
  await user.sync(range(500).map(() => createDriveChange()));
  await user.sync([createDriveChange()]);
  const firstPage = await user.sync([]);
  const lastPage = await user.sync([], firstPage.cursor);
  assert.deepEqual(
    [firstPage, lastPage].map((page) => [page.changes.length, page.hasMore]),
    [
      [500, true],
      [1, false],
    ],
  );
});

test('a cursor skips nothing while other phones push', async () => {
  const user = await createUser(backend);
  const responses = await Promise.all(range(20).map(() => user.sync([createDriveChange()])));
  for (const { changes, cursor } of responses) {
    assert.equal(changes.length + (await user.sync([], cursor)).changes.length, 19);
  }
});

test("another user's record id reads nothing and changes nothing", async () => {
  const [owner, stranger] = [await createUser(backend), await createUser(backend)];
  const change = createVehicleChange();
  await owner.sync([change]);
  const olderChange = createVehicleChange({ id: change.id, reg: 'OLDER', updatedAt: getTime(7) });
  const newerChange = createVehicleChange({ id: change.id, reg: 'NEWER', updatedAt: getTime(9) });
  assert.deepEqual((await stranger.sync([olderChange, newerChange])).changes, []);
  assert.deepEqual((await owner.sync([])).changes, [change]);
});

test('requests beyond the concurrency limit are answered, also when they fail', async () => {
  const { http } = await createUser(backend);
  const responses = await Promise.all(
    range(20).map(() => http.post('/sync', { cursor: 'invalid', changes: [] })),
  );
  assert.deepEqual(new Set(responses.map(({ status }) => status)), new Set([422]));
});
