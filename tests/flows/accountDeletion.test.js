import { screen, waitFor } from '@testing-library/react-native';
import { pickBy } from 'es-toolkit';
import { addDriver, createFleet, getDateFromToday, pushReport } from '../support/fleet.js';
import { pushSampleRecords } from '../access/sampleRecords.js';
import { fill, goBack, press } from '../support/actions.js';
import { setUpFlowBackend } from '../support/flowBackend.js';
import { TRACTOR } from '../support/inspectionFixtures.js';
import { launchSignedIn } from '../support/phone.js';

const backend = setUpFlowBackend();

function listFilledStores({ adapters }) {
  const itemCounts = {
    storage: adapters.storage.values.size,
    files: adapters.fileSystem.files.size,
    secureStore: adapters.secureStore.values.size,
    pendingNotifications: adapters.notifications.listPending().length,
    deliveredNotifications: adapters.notifications.listDelivered().length,
    sharedFiles: adapters.sharing.sharedItems.length,
  };
  return Object.keys(pickBy(itemCounts, Boolean));
}

/** Signs in a fleet's `role`, driver or owner, who has a record of every collection. */
async function launchWithRecords(role = 'driver') {
  const { [role]: user } = await createFleet(backend);
  const texts = { personal: 'Personal', work: 'Leeds', defect: 'Air leak' };
  await pushSampleRecords(user, { texts, vehicle: TRACTOR, ageHours: 20 });
  await user.pushRecords('deadlines', [
    { type: 'licence', dueDate: getDateFromToday(20), remindDays: [7] },
  ]);
  const phone = await launchSignedIn(backend, user, { now: new Date().toISOString() });
  await phone.waitUntilSynced();
  await press('Settings tab');
  return { phone, user };
}

async function submitDeletion(password) {
  await press('Delete account');
  await fill('Password', password);
  await press('Delete everything');
}

async function submitWithFault({ phone, user }, fault) {
  phone.proxy.getFault = () => fault;
  await submitDeletion(user.password);
  await screen.findByText('No signal — try again');
  phone.proxy.getFault = () => undefined;
}

async function expectEmptyPhone(phone) {
  await screen.findByText('Create account');
  await waitFor(() => expect(listFilledStores(phone)).toEqual([]));
}

async function expectRecordsToOutlastToken({ phone, user }) {
  await backend.query('delete from auth_tokens where user_id = $1', [user.id]);
  await phone.returnToForeground();
  await screen.findByText(/Please sign in again/);
  expect(listFilledStores(phone)).toContain('storage');
}

test.each(['driver', 'owner'])("deleting a fleet %s's account empties the phone", async (role) => {
  const { phone, user } = await launchWithRecords(role);
  await press('Export my data');
  await press('Create export');
  await press('Share ZIP');
  await goBack();
  await phone.adapters.notifications.schedule({ id: 'push', title: 'New message request' });
  await waitFor(() => expect(listFilledStores(phone)).toHaveLength(6));
  await submitDeletion(user.password);
  await expectEmptyPhone(phone);
});

test('after a lost response, a second attempt empties the phone', async () => {
  const session = await launchWithRecords();
  await submitWithFault(session, 'dropResponse');
  await press('Delete everything');
  await expectEmptyPhone(session.phone);
});

test('after a lost response, the next launch empties the phone', async () => {
  const session = await launchWithRecords();
  await submitWithFault(session, 'dropResponse');
  await session.phone.restartApp();
  await expectEmptyPhone(session.phone);
});

test('a refused deletion erases nothing when the token is later revoked', async () => {
  const session = await launchWithRecords();
  await submitDeletion('not-the-password');
  await screen.findByText('Wrong password.');
  await expectRecordsToOutlastToken(session);
});

test('a deletion that never arrived erases nothing when the token is later revoked', async () => {
  const session = await launchWithRecords();
  await submitWithFault(session, 'dropRequest');
  await expectRecordsToOutlastToken(session);
});

test("a driver's deletion removes their defect photo from a colleague's phone", async () => {
  const { owner, driver } = await createFleet(backend);
  await pushReport(driver, { defect: {} });
  const phone = await launchSignedIn(backend, await addDriver(backend, owner, 'Vic Marsh'));
  await waitFor(() => expect(listFilledStores(phone)).toContain('files'));
  await driver.http.delete('/account', { data: { password: driver.password } });
  await phone.restartApp();
  await waitFor(() => expect(listFilledStores(phone)).not.toContain('files'));
});
