import { SINGLETON_ID } from '@haulworthy/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { createUser } from '../../dev/backend/apiUser.js';
import { goBack, press } from '../support/actions.js';
import { setUpFlowBackend } from '../support/flowBackend.js';
import { launchSignedIn } from '../support/phone.js';
import { encodeTestPlaceFile } from '../support/places.js';

const backend = setUpFlowBackend();

const NOX_FAULT = 'NOx after the catalyst: reading is erratic or wrong';
const OIL_FAULT = 'Engine oil pressure: far too low';

async function signInProDriver({ regs = ['T-100'], snapshots = [] } = {}) {
  const user = await createUser(backend, { region: 'US', tier: 'pro' });
  const [truck] = await user.pushRecords(
    'vehicles',
    regs.map((reg) => ({ type: 'tractor', reg, odometerUnit: 'mi' })),
  );
  await user.pushRecords(
    'obdSnapshots',
    snapshots.map((snapshot) => ({ ...snapshot, vehicleId: truck.id })),
  );
  await user.pushRecords('settings', [
    { ...user.settings, id: SINGLETON_ID, currentTruckId: truck.id },
  ]);
  const phone = await launchSignedIn(backend, user);
  const { bluetooth } = phone.adapters;
  return { user, truck, phone, bluetooth, dongle: bluetooth.dongles.truck };
}

async function pairDongle(name = 'Demo truck OBD') {
  await press('Vehicle Health');
  await press('Pair a dongle');
  await press(name);
}

test('a driver pairs, reads a truck fault, loses the connection, recovers and saves a snapshot', async () => {
  const { user, truck, phone, dongle } = await signInProDriver();
  await pairDongle();
  await screen.findByText(NOX_FAULT);
  await screen.findByLabelText('Coolant: 190°F');
  // The automatic snapshot must be done, or its toast could replace that of the manual one.
  await screen.findByText(/^Last saved/);

  dongle.isInRange = false;
  dongle.faults.push('disconnect');
  await screen.findByText(/Connection lost|Dongle not found/);
  expect(screen.getByLabelText('RPM: 650, Out of date')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save snapshot' })).toBeDisabled();

  dongle.vehicle.rpm = 1200;
  dongle.isInRange = true;
  await screen.findByLabelText('RPM: 1,200');
  await press('Save snapshot');
  await screen.findByText('Snapshot saved');
  await phone.waitUntilSynced();
  expect(await user.pullRecords('obdSnapshots')).toContainEqual({
    id: expect.any(String),
    vehicleId: truck.id,
    at: expect.any(String),
    trigger: 'manual',
    rpm: 1200,
    coolantC: 88,
    fuelPct: 64,
    defPct: 42,
    batteryV: 13.9,
    odometer: 782_640,
    odometerUnit: 'km',
    codes: ['SPN 3226 FMI 2'],
    lamps: ['amber_warning'],
  });
});

test('the verdict names the most urgent fault', async () => {
  const { dongle } = await signInProDriver();
  dongle.vehicle.ecus[0].codes.push({ spn: 100, fmi: 1 });
  await pairDongle();
  expect(
    await screen.findByLabelText(new RegExp(`^Stop now. ${OIL_FAULT}, and 1 more`)),
  ).toBeOnTheScreen();
});

test('a new fault saves one snapshot without signal, which syncs later', async () => {
  const { user, phone, dongle } = await signInProDriver();
  Object.assign(dongle.vehicle.ecus[0], { codes: [{ spn: 100, fmi: 1 }], lamps: ['red_stop'] });
  phone.goOffline();
  await pairDongle();
  await screen.findByText('Stop engine lamp');
  await screen.findByText(/^Last saved/);
  await press(/History and trends/);
  await screen.findByText('Saved on phone');
  await phone.goOnline();
  await phone.waitUntilSynced();
  expect(await user.pullRecords('obdSnapshots')).toMatchObject([
    { trigger: 'new_code', codes: ['SPN 100 FMI 1'] },
  ]);
});

test('a value that a van does not give is shown as missing', async () => {
  const { bluetooth } = await signInProDriver();
  bluetooth.dongles.van.vehicle.fuelPct = undefined;
  await pairDongle('Demo van OBD');
  expect(await screen.findByLabelText('Fuel: Not reported')).toBeOnTheScreen();
});

test('polling stops when the screen is left', async () => {
  const { dongle } = await signInProDriver();
  await pairDongle();
  await screen.findByLabelText('RPM: 650');
  await press(/History and trends/);
  await waitFor(() => expect(dongle.isConnected).toBe(false));
});

test('the dongle is remembered after a restart', async () => {
  const { phone } = await signInProDriver();
  await pairDongle();
  await screen.findByText('J1939, 500 kbit/s');
  await phone.restartApp();
  await press('Vehicle Health');
  expect(await screen.findByLabelText('RPM: 650')).toBeOnTheScreen();
});

test('pairing a dongle with a second truck takes it from the first', async () => {
  await signInProDriver({ regs: ['T-100', 'T-200'] });
  await pairDongle();
  await press('T-200');
  await press('Pair a dongle');
  await press(/Paired with T-100/);
  await press('T-100');
  expect(await screen.findByRole('button', { name: 'Pair a dongle' })).toBeOnTheScreen();
});

test('a truck that is not the current one connects only on request', async () => {
  const { dongle } = await signInProDriver({ regs: ['T-100', 'T-200'] });
  await press('Vehicle Health');
  await press('T-200');
  await press('Pair a dongle');
  await press('Demo truck OBD');
  await screen.findByLabelText('RPM: 650');
  await goBack();

  await press('Vehicle Health');
  await press('T-200');
  await screen.findByText('This is not your current truck');
  expect(dongle.isConnected).toBe(false);
  await press('Connect');
  expect(await screen.findByLabelText('RPM: 650')).toBeOnTheScreen();
});

test('a fault opens the parts finder with its part', async () => {
  const { phone } = await signInProDriver();
  phone.adapters.bundledPlaces.files.US = {
    builtAt: '2027-01-01T00:00:00.000Z',
    bytes: encodeTestPlaceFile({}),
  };
  await pairDongle();
  await press('Find parts for SPN 3226 FMI 2');
  expect(await screen.findByDisplayValue('outlet NOx sensor')).toBeOnTheScreen();
});

test('each obstacle to pairing has its own message', async () => {
  const { bluetooth, dongle, phone } = await signInProDriver();
  bluetooth.status = 'permission_denied';
  await press('Vehicle Health');
  await press('Pair a dongle');
  await press(/Bluetooth is not allowed/);
  expect(phone.adapters.links.openedUrls).toEqual(['app-settings:']);

  bluetooth.status = 'bluetooth_off';
  await screen.findByText('Bluetooth is off');

  bluetooth.status = 'ready';
  await press('Demo OBD without J1939');
  await screen.findByText('This dongle cannot read heavy trucks');

  dongle.vehicle.isIgnitionOn = false;
  await press('Pair another dongle');
  await press('Demo truck OBD');
  expect(await screen.findByText('Turn the ignition on')).toBeOnTheScreen();
});

test('in Expo Go the screen asks for a development build', async () => {
  const { bluetooth } = await signInProDriver();
  bluetooth.status = 'needs_development_build';
  await press('Vehicle Health');
  expect(await screen.findByText('This needs a development build')).toBeOnTheScreen();
});

describe('the history', () => {
  const snapshots = [
    { at: '2024-03-01T15:00:00.000Z', coolantC: 100, codes: ['SPN 100 FMI 1'] },
    { at: '2024-05-01T15:00:00.000Z', coolantC: -5, codes: [] },
  ];

  async function openOldSnapshot() {
    await press('Vehicle Health');
    await press(/History and trends/);
    await press(/Mar 1, 2024/);
  }

  test('charts old snapshots', async () => {
    await signInProDriver({ snapshots });
    await press('Vehicle Health');
    await press(/History and trends/);
    expect(
      await screen.findByLabelText('Coolant trend: lowest 23°F, highest 212°F, latest 23°F'),
    ).toBeOnTheScreen();
  });

  test('stays readable after Pro expires, while pairing does not', async () => {
    const { phone } = await signInProDriver({ snapshots });
    await phone.advanceMinutes(2 * 366 * 24 * 60);
    await openOldSnapshot();
    await screen.findByText(OIL_FAULT);
    await goBack();
    await goBack();
    await screen.findByText('Pro is not active');
    expect(screen.queryByRole('button', { name: 'Pair a dongle' })).toBeNull();
  });

  test('loses a deleted snapshot on the server too', async () => {
    const { user, phone } = await signInProDriver({ snapshots });
    await openOldSnapshot();
    await press('Delete snapshot');
    await press('Delete');
    await screen.findByText('Trend for T-100');
    await phone.waitUntilSynced();
    expect(await user.pullRecords('obdSnapshots')).toMatchObject([snapshots[1]]);
  });
});
