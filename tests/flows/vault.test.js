import { screen, waitFor } from '@testing-library/react-native';
import { readAsset } from '../../dev/assets/index.js';
import { createUser } from '../../dev/backend/apiUser.js';
import { goBack, pickDate, press, selectOption } from '../support/actions.js';
import { setUpFlowBackend } from '../support/flowBackend.js';
import { launchSignedIn } from '../support/phone.js';

const backend = setUpFlowBackend();
const NOW = '2026-11-10T12:00:00.000Z';
const PDF_FILE = {
  uri: 'data:application/pdf;base64,JVBERi0x',
  name: 'card.pdf',
  mimeType: 'application/pdf',
  byteCount: 6,
};

async function openForm() {
  const user = await createUser(backend);
  const phone = await launchSignedIn(backend, user, { now: NOW });
  await press('Vault');
  await press('Add document');
  return { user, phone };
}

async function chooseFile(phone, file) {
  phone.adapters.documentPicker.result = file;
  await press(/^Choose a file/);
}

async function photographTwoPages() {
  await press('Take photo');
  await screen.findByLabelText('View photo 1');
  await press('Take photo');
  await screen.findByLabelText('View photo 2');
}

/** Adds a CPC card, as `file` or else as photos, and opens it. */
async function addCpcCard(file) {
  const context = await openForm();
  await (file ? chooseFile(context.phone, file) : photographTwoPages());
  await selectOption('Type', 'Driver CPC card');
  await pickDate('Expiry date', '2027-03-01');
  await press('Save');
  await press('Valid until 1 Mar 2027');
  return context;
}

const waitForRecords = (user, collectionName, expectedRecords) =>
  waitFor(
    async () => expect(await user.pullRecords(collectionName)).toMatchObject(expectedRecords),
    { interval: 250 },
  );

test('an expiry creates a deadline', async () => {
  const { user } = await addCpcCard();
  await waitForRecords(user, 'deadlines', [{ presetCode: 'driver_cpc', dueDate: '2027-03-01' }]);
});

test('an expiry whose deadline was lost in a sync conflict gets a new one', async () => {
  const user = await createUser(backend);
  const page = {
    fileId: await user.uploadFile(readAsset('paperwork.jpg')),
    source: 'camera',
    at: NOW,
  };
  await user.pushRecords('documents', [{ type: 'passport', expiry: '2026-11-20', pages: [page] }]);
  await launchSignedIn(backend, user, { now: NOW });
  expect(await screen.findByText('Due in 10 days')).toBeOnTheScreen();
});

test('renewing the deadline moves the expiry', async () => {
  await addCpcCard();
  await press('View deadline');
  await press('Renewed');
  await press('Save');
  await screen.findByText('Due in 5 years');
  await press('View document');
  expect(await screen.findByText('Valid until 1 Mar 2032')).toBeOnTheScreen();
});

test('a replacement swaps the copy and moves the deadline', async () => {
  const { user, phone } = await addCpcCard();
  await press('Replace with a new copy');
  await chooseFile(phone, PDF_FILE);
  await pickDate('Expiry date', '2032-02-01');
  await press('Save');
  await waitForRecords(user, 'documents', [{ pages: [], file: { name: 'card.pdf' } }]);
  await waitForRecords(user, 'deadlines', [{ dueDate: '2032-02-01' }]);
});

test('a delete removes the document, its files and its deadline', async () => {
  const { phone } = await addCpcCard();
  await press('Delete document');
  await press('Delete');
  await screen.findByText('Your vault is empty');
  await goBack();
  expect(await screen.findByText('Add your renewal dates')).toBeOnTheScreen();
  expect(phone.adapters.fileSystem.files.size).toBe(0);
});

test('photographed pages are shared as one PDF', async () => {
  const { sharedItems } = (await addCpcCard()).phone.adapters.sharing;
  await press('Share');
  await waitFor(() => expect(sharedItems).toMatchObject([{ fileName: 'Driver-CPC-card.pdf' }]));
  expect(sharedItems[0].document.html.match(/data:image\/jpeg;base64,\/9j/g)).toHaveLength(2);
});

test('a file is shared as it is, with an extension even if its name has none', async () => {
  const { sharedItems } = (await addCpcCard({ ...PDF_FILE, name: 'Scan 1.2.2026' })).phone.adapters
    .sharing;
  await press('Share');
  await waitFor(() =>
    expect(sharedItems).toMatchObject([
      { fileName: 'Driver-CPC-card.pdf', uri: expect.stringMatching(/,JVBERi0x$/) },
    ]),
  );
});

test('a file over 25 MB is refused with its size and the limit', async () => {
  const { phone } = await openForm();
  await chooseFile(phone, { ...PDF_FILE, byteCount: 31.5 * 1024 * 1024 });
  expect(await screen.findByText('This file is 31.5 MB. The limit is 25 MB.')).toBeOnTheScreen();
  expect(phone.adapters.fileSystem.files.size).toBe(0);
});

test('a document needs a photo or a file', async () => {
  await openForm();
  await selectOption('Type', 'Passport');
  await press('Save');
  expect(await screen.findByText('Add a photo or a file.')).toBeOnTheScreen();
});

test('after a restore to a new phone, a file opens without signal', async () => {
  const { user, phone } = await addCpcCard(PDF_FILE);
  await screen.findByText('Synced');
  await phone.killApp();
  const newPhone = await launchSignedIn(backend, user, { now: NOW });
  await waitFor(() => expect(newPhone.adapters.fileSystem.files.size).toBe(1));
  newPhone.goOffline();
  await newPhone.restartApp();
  await press('Vault');
  await press('Driver CPC card');
  await press('Open file');
  expect(await screen.findByText(/application\/pdf, 6 bytes/)).toBeOnTheScreen();
});
