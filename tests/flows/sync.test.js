import { randomUUID } from 'node:crypto';
import { MAX_SYNC_PAGE_SIZE } from '@haulworthy/domain';
import { screen } from '@testing-library/react-native';
import { Mutex, range } from 'es-toolkit';
import { createUser } from '../../dev/backend/apiUser.js';
import { press } from '../support/actions.js';
import { setUpFlowBackend } from '../support/flowBackend.js';
import { NOW } from '../support/inspectionFixtures.js';
import { buildDocuments } from '../support/legalStatus.js';
import { createPhone, launchSignedIn } from '../support/phone.js';
import { createLegalDriver } from '../support/roadside.js';
import { waitUntil } from '../support/waitUntil.js';

const backend = setUpFlowBackend();

const isDownload = ({ method, url }) => method === 'GET' && url.includes('/files/');
const isSync = ({ url }) => url.endsWith('/sync');

/** Blocks the phone's requests that match `isMatch` until `unblock` is called. */
async function blockRequests(phone, isMatch) {
  const mutex = new Mutex();
  const requests = [];
  await mutex.acquire();
  phone.proxy.getFault = async (request) => {
    if (!isMatch(request)) return;
    requests.push(request);
    await mutex.acquire();
    mutex.release();
  };
  return { requests, unblock: () => mutex.release() };
}

/** Signs `user` in on a new phone that drops the requests that match `isDropped`. */
async function restorePartly(user, isDropped) {
  const phone = await createPhone(backend);
  phone.proxy.getFault = (request) => (isDropped(request) ? 'dropRequest' : undefined);
  await phone.launchApp();
  await phone.signIn(user);
  await screen.findByLabelText('Sync: No signal');
  return phone;
}

async function launchWithUnavailableFile() {
  const user = await createUser(backend);
  const pages = [{ fileId: randomUUID(), source: 'camera', at: NOW }];
  await user.pushRecords('documents', [{ ...buildDocuments()[0], pages }]);
  const phone = await launchSignedIn(backend, user);
  await phone.waitUntilSynced();
  return phone;
}

test('a restored phone is downloading until it has the vault’s files', async () => {
  const phone = await createPhone(backend);
  const { unblock } = await blockRequests(phone, isDownload);
  await phone.launchApp();
  await phone.signIn(await createLegalDriver(backend));
  await press('Sync: Downloading');
  expect(await screen.findByText(/Bringing 1 vault file to this phone/)).toBeOnTheScreen();

  unblock();

  expect(await screen.findByText('All your records are backed up.')).toBeOnTheScreen();
});

test('a phone that loses signal during the downloads says that files are missing', async () => {
  await restorePartly(await createLegalDriver(backend), isDownload);
  await press('Sync: No signal');
  expect(await screen.findByText(/not on this phone yet/)).toBeOnTheScreen();
});

test('unfinished downloads show after a restart, before the server has answered', async () => {
  const phone = await restorePartly(await createLegalDriver(backend), isDownload);
  const { unblock } = await blockRequests(
    phone,
    (request) => isSync(request) || isDownload(request),
  );
  await phone.restartApp();
  expect(await screen.findByLabelText('Sync: Downloading')).toBeOnTheScreen();
  unblock();
});

test('a phone that has only the first page of its records is downloading', async () => {
  const user = await createUser(backend);
  const entry = { status: 'rest', start: NOW, end: NOW };
  await user.pushRecords(
    'dutyEntries',
    range(MAX_SYNC_PAGE_SIZE + 1).map(() => entry),
  );
  let syncCount = 0;
  const phone = await restorePartly(user, (request) => isSync(request) && (syncCount += 1) > 1);
  await phone.killApp();
  const { unblock } = await blockRequests(phone, isSync);
  await phone.launchApp();
  expect(await screen.findByLabelText('Sync: Downloading')).toBeOnTheScreen();
  unblock();
});

test('a file that another phone has not uploaded is listed, and not waited for', async () => {
  await launchWithUnavailableFile();
  await press('Sync: Up to date');
  expect(await screen.findByText('Vault files still on another phone')).toBeOnTheScreen();
});

test('a later request for that file leaves the phone up to date', async () => {
  const phone = await launchWithUnavailableFile();
  const { requests, unblock } = await blockRequests(phone, isDownload);
  await phone.returnToForeground();
  await waitUntil(() => requests.length > 0);
  expect(screen.getByLabelText('Sync: Up to date')).toBeOnTheScreen();
  unblock();
});
