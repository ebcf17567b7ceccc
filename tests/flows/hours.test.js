import { screen, waitFor } from '@testing-library/react-native';
import { createUser } from '../../dev/backend/apiUser.js';
import { fill, goBack, pickDate, press } from '../support/actions.js';
import { setUpFlowBackend } from '../support/flowBackend.js';
import { buildLog, getInstantAfter } from '../support/hours.js';
import { tapStatus } from '../support/hoursActions.js';
import { launchSignedIn } from '../support/phone.js';
import { encodeTestPlaceFile } from '../support/places.js';

const backend = setUpFlowBackend();

/** Opens the Hours tab of a driver who has logged `steps`, the last of which is still open. */
async function openHours(steps, region = 'UK_EU') {
  const user = await createUser(backend, {
    region,
    settings: { name: 'Ana Ruiz', company: 'Ruiz <Freight>' },
  });
  const { entries, now } = buildLog(steps);
  delete entries.at(-1).end;
  await user.pushRecords(
    'dutyEntries',
    entries.map(({ id, ...entry }) => ({ ...entry, updatedAt: entry.start })),
  );
  const phone = await launchSignedIn(backend, user, { now });
  await press('Hours tab');
  return { user, phone };
}

async function expectLabel(label) {
  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
}

async function shareLog(phone, buttonName) {
  await press('Share log');
  await press(buttonName);
  const { sharedItems } = phone.adapters.sharing;
  await waitFor(() => expect(sharedItems).toHaveLength(1));
  return sharedItems[0];
}

test('a status tapped without signal survives a restart and then syncs', async () => {
  const { user, phone } = await openHours('drive 2');
  phone.goOffline();
  await tapStatus('Rest');
  await phone.restartApp();
  await screen.findByRole('radio', { name: 'Rest', checked: true });
  await phone.goOnline();
  await phone.waitUntilSynced();
  expect(await user.pullRecords('dutyEntries')).toMatchObject([
    { status: 'drive', end: getInstantAfter('2') },
    { status: 'rest' },
  ]);
});

test('a mistaken tap is undone', async () => {
  const { phone } = await openHours('drive 2');
  await tapStatus('Rest');
  await phone.advanceMinutes(2);
  await press('Undo');
  await expectLabel('Driving today: 2 h 2 min');
});

test('a status change replaces the limit warnings with the end of the break', async () => {
  const { phone } = await openHours('drive 2');
  const getNext = () => phone.adapters.notifications.listPending()[0];
  await waitFor(() =>
    expect(getNext()).toMatchObject({
      at: getInstantAfter('4'),
      title: 'Next break: 30 minutes left',
    }),
  );
  await tapStatus('Rest');
  await waitFor(() =>
    expect(getNext()).toMatchObject({ at: getInstantAfter('2:45'), title: 'Break complete' }),
  );
  expect(phone.adapters.notifications.listPending().map(({ id }) => id)).not.toContain(
    'hours/eu_break/30',
  );
});

test('set-up confirms the fortnight with the declared days', async () => {
  await openHours('drive 2');
  await expectLabel('Two-week driving: 88 h left, unconfirmed');
  await press(/Set up your hours/);
  await fill('Driving, Thu 31 Dec', '8h30');
  await press('Save');
  await expectLabel('Two-week driving: 79 h 30 min left');
});

test('filling a gap in one tap confirms the break', async () => {
  await openHours('drive 2, gap 1, drive 1');
  await expectLabel('Next break: 3 h 30 min left, unconfirmed');
  await press('It was rest');
  await expectLabel('Next break: 3 h 30 min left');
});

test('an implausibly long drive is questioned and backdated', async () => {
  await openHours('drive 9');
  await press('Yes, fix it');
  await pickDate('Changed at time', '10:00');
  await press('Save');
  await expectLabel('Driving today: 4 h');
});

test('a correction needs a reason, and the history shows both versions', async () => {
  await openHours('drive 2, rest 1');
  await press(/Today’s log/);
  await press(/Drive, 2 h/);
  await pickDate('End time', '08:30');
  await press('Save');
  await screen.findByText('Reason is required.');
  await press('Forgot to tap');
  await press('Save');
  expect(await screen.findByText('Was: Drive, 06:00 – 08:00')).toBeOnTheScreen();
  expect(screen.getByText('Now: Drive, 06:00 – 08:30')).toBeOnTheScreen();
});

test('an added entry asks before it replaces driving', async () => {
  await openHours('drive 4');
  await press(/Today’s log/);
  await press('Add entry');
  await press('Rest');
  await pickDate('Start time', '07:00');
  await pickDate('End time', '07:45');
  await press('Forgot to tap');
  await press('Save');
  await screen.findByText(/45 min that you logged as driving/);
  await press('Replace');
  await expectLabel('Driving this day: 3 h 15 min');
});

test('a removed entry leaves unlogged time and stays on record', async () => {
  await openHours('other 1, drive 2, rest 1');
  await press(/Today’s log/);
  await press(/Drive, 2 h/);
  await press('Remove entry');
  await fill('Reason', 'My co-driver drove');
  await press('Remove');
  expect(await screen.findByText('Now: removed')).toBeOnTheScreen();
  expect(screen.getByText('2 h not logged')).toBeOnTheScreen();
});

test('multi-manning lengthens the shift', async () => {
  await openHours('drive 2');
  await press('Multi-manning');
  await expectLabel('End of shift: 19 h left, unconfirmed');
});

test('new rules leave a past infringement', async () => {
  await openHours('drive 5, rest 30');
  await press(/^Rules/);
  await press('GB domestic rules');
  await press('Save');
  await expectLabel('Daily duty: 11 h left');
  expect(screen.getByText('Serious: break after 4.5 h')).toBeOnTheScreen();
});

test('the log is shared as CSV', async () => {
  const { phone } = await openHours('drive 2, rest 1');
  const { content } = await shareLog(phone, 'Share CSV');
  expect(content).toContain('Entry,Drive,2027-01-04 06:00,2027-01-04 08:00,Europe/London,120');
});

async function completeDailySheet() {
  const { phone } = await openHours('drive 2', 'US');
  await press(/Today’s log/);
  await press(/Sign this log/);
  await fill('Miles driven', '118');
  await fill('Truck and trailer numbers', 'T12, 53118');
  await fill('Drive at 12:00 AM', 'Waco, TX');
  await fill('Main office address', '12 Elm St, Waco');
  await press('Continue to sign');
  await press('Draw signature');
  return phone;
}

test('a daily sheet that cannot be saved leaves no signature file', async () => {
  const { storage, fileSystem } = (await completeDailySheet()).adapters;
  const expectedFileCount = fileSystem.files.size;
  storage.isFull = true;
  await press('Sign and save');
  await screen.findByText(/Your phone may be full/);
  expect(fileSystem.files.size).toBe(expectedFileCount);
});

test('a signed US day is shared as a certified daily sheet', async () => {
  const phone = await completeDailySheet();
  await press('Sign and save');
  await screen.findByText('Signed');
  await goBack();

  const { document } = await shareLog(phone, 'Share PDF');
  const text = await backend.readPdfText(document);
  for (const expected of [
    '118',
    'T12, 53118',
    'Ruiz <Freight>',
    'Waco, TX',
    'Sleeper Berth',
    'Noon',
    'true and correct',
    'Ana Ruiz, signed Jan 4, 2027',
  ]) {
    expect(text).toContain(expected);
  }
});

test('a US status change records the nearest town', async () => {
  const { phone } = await openHours('drive 2', 'US');
  const position = { lat: 31.55, lng: -97.15 };
  const towns = [{ name: 'Waco', area: { name: 'Texas', code: 'TX' }, population: 1, ...position }];
  phone.adapters.bundledPlaces.files.US = {
    builtAt: '2027-01-01T00:00:00.000Z',
    bytes: encodeTestPlaceFile({ towns }),
  };
  phone.adapters.location.result = { position };
  await tapStatus('Rest');
  await phone.advanceMinutes(5);
  await press(/Today’s log/);
  expect(await screen.findByText('Waco, TX')).toBeOnTheScreen();
});
