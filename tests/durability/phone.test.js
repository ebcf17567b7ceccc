import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { afterEach, test } from 'node:test';
import { createDefaultSettings } from '@haulworthy/domain';
import { createUser } from '../../dev/backend/apiUser.js';
import { createHeadlessPhone } from '../support/headlessPhone.js';
import { setUpBackend } from '../support/serverBackend.js';
import { createDocument, createJob, createVehicle } from './fixtures.js';

const YEARS_AGO = '2021-03-10T08:00:00.000Z';
const backend = await setUpBackend();
const phones = [];
afterEach(() => Promise.all(phones.splice(0).map((phone) => phone.stop())));

async function addPhone(user) {
  phones.push(await createHeadlessPhone(backend, user));
  return phones.at(-1);
}

async function createDriver() {
  const user = await createUser(backend);
  return { user, phone: await addPhone(user), otherPhone: await addPhone(user) };
}

async function syncInTurn(...syncingPhones) {
  for (const phone of syncingPhones) await phone.sync.run();
}

const listRegs = (vehicles) => vehicles.map((vehicle) => vehicle.reg);
const getOnlyRecord = (phone, collectionName) => phone.records.list(collectionName)[0];

test('a record survives the app being killed after the save', async () => {
  const { user, phone } = await createDriver();
  await phone.records.save('vehicles', createVehicle('A'));
  await phone.restart();
  await phone.sync.run();
  assert.deepEqual(listRegs(await user.pullRecords('vehicles')), ['A']);
});

test('a record whose response is lost is stored once', async () => {
  const { user, phone } = await createDriver();
  await phone.records.save('vehicles', createVehicle('A'));
  phone.proxy.getFault = () => 'dropResponse';
  await phone.sync.run();
  assert.equal(getOnlyRecord(phone, 'vehicles').syncState, 'local');

  phone.proxy.getFault = () => undefined;
  await phone.sync.run();
  assert.equal(getOnlyRecord(phone, 'vehicles').syncState, 'synced');
  assert.deepEqual(listRegs(await user.pullRecords('vehicles')), ['A']);
});

test('a record is not synced until its cut upload has been repeated', async () => {
  const { user, phone } = await createDriver();
  const { pages } = await phone.records.save(
    'documents',
    await createDocument(phone, 'a whole photo'),
  );
  phone.proxy.getFault = ({ method }) => (method === 'PUT' ? 'cutUpload' : undefined);
  await phone.sync.run();
  assert.equal(getOnlyRecord(phone, 'documents').syncState, 'uploading');

  phone.proxy.getFault = () => undefined;
  await phone.sync.run();
  assert.equal(getOnlyRecord(phone, 'documents').syncState, 'synced');
  assert.equal((await user.http.get(`/files/${pages[0].fileId}`)).data, 'a whole photo');
});

test('a save on a full phone fails and changes nothing', async () => {
  const { phone } = await createDriver();
  await phone.records.save('vehicles', createVehicle('A'));
  phone.adapters.storage.isFull = true;
  await assert.rejects(phone.records.save('vehicles', createVehicle('B')), /may be full/);
  assert.deepEqual(listRegs(phone.records.list('vehicles')), ['A']);
});

test('a pull that a full phone could not store comes again', async () => {
  const { user, phone } = await createDriver();
  await user.pushRecords('vehicles', [createVehicle('A')]);
  phone.adapters.storage.isFull = true;
  await phone.sync.run();
  phone.adapters.storage.isFull = false;
  await phone.sync.run();
  assert.deepEqual(listRegs(phone.records.list('vehicles')), ['A']);
});

test('records pending at a 401 sync after the next sign-in', async () => {
  const { user, phone } = await createDriver();
  await phone.restart({ ...user, token: 'revoked' });
  await phone.records.save('vehicles', createVehicle('A'));
  await phone.sync.run();
  await phone.restart(user);
  await phone.sync.run();
  assert.deepEqual(listRegs(await user.pullRecords('vehicles')), ['A']);
});

test('a Wi-Fi sign-in page that answers 401 counts as no signal', async () => {
  const { phone } = await createDriver();
  phone.proxy.getFault = () => 'signInPage';
  await phone.sync.run();
  assert.equal(phone.store.getState().sync.records.isNoSignal, true);
});

test('another account on the same phone neither sees nor uploads the records', async () => {
  const { user, phone } = await createDriver();
  const otherUser = await createUser(backend);
  await phone.records.save('vehicles', createVehicle('A'));
  await phone.restart(otherUser);
  await phone.sync.run();
  assert.deepEqual(
    [phone.records.list('vehicles'), await otherUser.pullRecords('vehicles')],
    [[], []],
  );

  await phone.restart(user);
  assert.deepEqual(listRegs(phone.records.list('vehicles')), ['A']);
});

test('two phones that edit one record agree on the later edit', async () => {
  const { phone, otherPhone } = await createDriver();
  const vehicle = await phone.records.save('vehicles', createVehicle('A'));
  await syncInTurn(phone, otherPhone);
  otherPhone.adapters.clock.setNow('2099-01-01T00:00:00Z');
  await otherPhone.records.save('vehicles', { ...vehicle, reg: 'LATER' });
  await phone.records.save('vehicles', { ...vehicle, reg: 'EARLIER' });
  await syncInTurn(otherPhone, phone);
  assert.deepEqual(listRegs(phone.records.list('vehicles')), ['LATER']);
});

test('two phones that end one drive at different times keep the longer driving time', async () => {
  const { user, phone, otherPhone } = await createDriver();
  const [start, earlyEnd, lateEnd] = ['06', '07', '09'].map(
    (hour) => `2027-01-04T${hour}:00:00.000Z`,
  );
  const entry = await phone.records.save('dutyEntries', { status: 'drive', start });
  await syncInTurn(phone, otherPhone);
  await phone.records.save('dutyEntries', { ...entry, end: earlyEnd });
  await otherPhone.records.save('dutyEntries', { ...entry, end: lateEnd });
  await syncInTurn(phone, otherPhone);
  const spans = (await user.pullRecords('dutyEntries')).map((drive) => [drive.start, drive.end]);
  assert.deepEqual(spans, [
    [start, earlyEnd],
    [earlyEnd, lateEnd],
  ]);
});

test('an edit made while the earlier version is in flight is pushed too', async () => {
  const { user, phone } = await createDriver();
  const vehicle = await phone.records.save('vehicles', createVehicle('A'));
  phone.proxy.getFault = async () => {
    phone.proxy.getFault = () => undefined;
    await phone.records.save('vehicles', { ...vehicle, reg: 'EDITED' });
  };
  await phone.sync.run();
  assert.deepEqual(listRegs(await user.pullRecords('vehicles')), ['EDITED']);
});

test('a rejected record stays with its message and holds up no other', async () => {
  const { phone } = await createDriver();
  await phone.records.save('settings', { id: randomUUID(), ...createDefaultSettings('US') });
  await phone.records.save('vehicles', createVehicle('A'));
  await phone.sync.run();
  assert.match(getOnlyRecord(phone, 'settings').syncMessage, /Invalid value/);
  assert.equal(getOnlyRecord(phone, 'vehicles').syncState, 'synced');
});

test('a new phone restores old records and vault files', async () => {
  const { phone, otherPhone } = await createDriver();
  await phone.records.save('jobs', createJob(YEARS_AGO));
  const { pages } = await phone.records.save('documents', await createDocument(phone, 'licence'));
  await syncInTurn(phone, otherPhone);
  assert.deepEqual(otherPhone.records.list('jobs'), phone.records.list('jobs'));
  assert.equal(await otherPhone.files.isOnPhone(pages[0].fileId), true);
});

test('an old month loads at start only while it has an unsynced record', async () => {
  const { phone } = await createDriver();
  await phone.records.save('jobs', createJob(YEARS_AGO));
  await phone.restart();
  assert.equal(phone.records.list('jobs').length, 1);

  await phone.sync.run();
  await phone.restart();
  assert.equal(phone.records.list('jobs').length, 0);
});

test('a write to a month that is not loaded keeps its other records', async () => {
  const { phone } = await createDriver();
  await phone.records.save('jobs', createJob(YEARS_AGO));
  await phone.sync.run();
  await phone.restart();
  await phone.records.save('jobs', createJob(YEARS_AGO));
  assert.equal((await phone.records.loadRange('jobs')).length, 2);
});

test('an unreadable value is reported, set aside and pulled again', async () => {
  const { phone } = await createDriver();
  await phone.records.save('vehicles', createVehicle('A'));
  await phone.sync.run();
  const { values } = phone.adapters.storage;
  values.set(
    [...values.keys()].find((key) => key.endsWith('records/vehicles/all')),
    '[{"id',
  );
  await phone.restart();
  await phone.sync.run();
  assert.equal(phone.localValues.getValue('unreadableValueCount'), 1);
  assert.ok([...values.values()].includes('[{"id'));
  assert.deepEqual(listRegs(phone.records.list('vehicles')), ['A']);
});

test("a replaced photo still uploads when another phone's edit keeps it", async () => {
  const { user, phone, otherPhone } = await createDriver();
  phone.proxy.getFault = ({ method }) => (method === 'PUT' ? 'dropRequest' : undefined);
  const document = await phone.records.save('documents', await createDocument(phone, 'first'));
  await syncInTurn(phone, otherPhone);
  await phone.records.save('documents', {
    ...document,
    ...(await createDocument(phone, 'second')),
  });
  otherPhone.adapters.clock.setNow('2099-01-01T00:00:00Z');
  await otherPhone.records.save('documents', { ...document, title: 'Later edit' });

  phone.proxy.getFault = () => undefined;
  await syncInTurn(otherPhone, phone);
  assert.equal((await user.http.get(`/files/${document.pages[0].fileId}`)).data, 'first');
});

test("a deleted document's file leaves every phone", async () => {
  const { phone, otherPhone } = await createDriver();
  const { id } = await phone.records.save('documents', await createDocument(phone, 'licence'));
  await syncInTurn(phone, otherPhone);
  await phone.records.remove('documents', id);
  await syncInTurn(phone, otherPhone);
  assert.deepEqual(
    phones.map(({ adapters }) => adapters.fileSystem.files.size),
    [0, 0],
  );
});

test('a restart removes the photo of a discarded form and keeps a saved one', async () => {
  const { phone } = await createDriver();
  const discardedDocument = await createDocument(phone, 'discarded');
  const savedDocument = await phone.records.save('documents', await createDocument(phone, 'saved'));
  await phone.restart();
  assert.equal(await phone.files.isOnPhone(discardedDocument.pages[0].fileId), false);
  assert.equal(await phone.files.isOnPhone(savedDocument.pages[0].fileId), true);
});
