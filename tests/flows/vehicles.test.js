import { DISTANCE_UNIT_LABELS } from '@haulworthy/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { fill, goBack, press, selectOption } from '../support/actions.js';
import { setUpFlowBackend } from '../support/flowBackend.js';
import { NOW, RIGID, TRACTOR } from '../support/inspectionFixtures.js';
import { completeInspection, createDriver, pushInspection } from '../support/inspections.js';
import { launchSignedIn } from '../support/phone.js';

const backend = setUpFlowBackend();
let driver;

beforeEach(async () => {
  driver = await createDriver(backend);
});

const openHome = () => launchSignedIn(backend, driver, { now: NOW });

async function openVehicleForm() {
  await openHome();
  await press('Vehicles');
  await press('Add vehicle');
}

async function swapTrailer(reg, height) {
  await press('Swap');
  await fill('Trailer number', reg);
  await fill('Travelling height', height);
  await press('Swap');
}

test('Home stops showing a pre-trip when the home-base day ends', async () => {
  await pushInspection(driver);
  const phone = await openHome();
  expect(await screen.findAllByText('Checked 09:00')).toHaveLength(2);
  await phone.advanceMinutes(15 * 60);
  expect(await screen.findAllByText('No pre-trip today')).toHaveLength(2);
});

test('after the pre-trip, Home offers the post-trip', async () => {
  await pushInspection(driver);
  await openHome();
  await press('Post-trip walkaround');
  expect(await screen.findByLabelText('Post-trip')).toBeChecked();
});

test('a swap takes a number and a height, and offers a trailer-only check', async () => {
  await pushInspection(driver);
  await openHome();
  await swapTrailer('dd 77', `15'10"`);
  await press('Check trailer');
  await screen.findByText('0 of 12 checked');
  await completeInspection({ odometer: null });
  await goBack();
  expect(await screen.findByText('DD 77')).toBeOnTheScreen();
  expect(screen.getByText(`Trailer · 4.83 m (15'10")`)).toBeOnTheScreen();
  expect(screen.getAllByText('Checked 09:00')).toHaveLength(2);
});

test('a swap to a known number, however it is spelt, adds no vehicle', async () => {
  await driver.pushRecords('vehicles', [
    { type: 'trailer', reg: 'DD 77', heightM: 4.8, odometerUnit: 'km', retiredAt: NOW },
  ]);
  const phone = await openHome();
  await swapTrailer('dd-77', '');
  await press('Later');
  expect(await screen.findByText(`Trailer · 4.8 m (15'9")`)).toBeOnTheScreen();
  await phone.waitUntilSynced();
  expect(await driver.pullRecords('vehicles')).toHaveLength(3);
});

test("a swap to a rigid leaves the tractor's trailer out of the check", async () => {
  await openHome();
  await press('Swap');
  await press('Rigid');
  await fill('Registration', 'rg70 xyz');
  await fill('Travelling height', '3.6');
  await press('Swap');
  await screen.findByText('Swapped to RG70 XYZ');
  await press('Start walkaround');
  await screen.findByText('0 of 27 checked');
  expect(screen.getByText('RG70 XYZ')).toBeOnTheScreen();
});

test("using a rigid from its own screen hands back the tractor's trailer", async () => {
  await driver.pushRecords('vehicles', [RIGID]);
  await openHome();
  await press('Vehicles');
  await press(/RG70 XYZ/);
  await press('Use now');
  await screen.findByText('Hand back');
  await goBack();
  await goBack();
  await screen.findByText(/^Rigid · /);
  expect(screen.queryByText('T900')).not.toBeOnTheScreen();
});

test("picking a rigid in a draft takes the tractor's trailer out of it", async () => {
  await driver.pushRecords('vehicles', [RIGID]);
  await openHome();
  await press('Start walkaround');
  await press('Change');
  await selectOption('Truck', 'RG70 XYZ');
  await screen.findByText('Swapped to RG70 XYZ');
  expect(screen.getByRole('combobox', { name: 'Trailer' })).toHaveAccessibilityValue({
    text: 'None',
  });
});

test("a UK driver's first truck has an odometer in kilometres", async () => {
  driver = await createDriver(backend, { vehicles: [] });
  await openVehicleForm();
  expect(await screen.findByLabelText(DISTANCE_UNIT_LABELS.km)).toBeChecked();
});

test('the vehicle added after a tractor starts as a trailer', async () => {
  driver = await createDriver(backend, { vehicles: [TRACTOR] });
  await openVehicleForm();
  expect(await screen.findByRole('radio', { name: 'Trailer' })).toBeChecked();
});

test.each([
  ['NEW 1', '', 'Enter the height.'],
  ['ab12cde', '4.2', 'AB12 CDE is a truck.'],
])('a trailer swap to %s with height "%s" is refused', async (reg, height, expectedMessage) => {
  await openHome();
  await swapTrailer(reg, height);
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('handing a vehicle back takes its defect off Home and leaves it open', async () => {
  await pushInspection(driver, { defects: { uk_horn: {} } });
  await openHome();
  await screen.findByText('Off the road');
  await press('Hand back');
  await press('Hand back AB12 CDE');
  await waitFor(() => expect(screen.queryByText('Off the road')).not.toBeOnTheScreen());
  await press('Reports tab');
  await press('AB12 CDE');
  expect(await screen.findByText('Open, not safe to drive')).toBeOnTheScreen();
});

test('editing a vehicle does not change its signed report', async () => {
  await pushInspection(driver);
  await openHome();
  await press('AB12 CDE');
  await press('Edit');
  await fill('Registration', 'sam 1');
  await press('Save');
  await screen.findByText('SAM 1');
  await press('Today’s report');
  expect(await screen.findByLabelText('Tractor unit: AB12 CDE')).toBeOnTheScreen();
});

test('an odometer entered on the vehicle replaces a mistyped one', async () => {
  await pushInspection(driver, { at: '2027-01-11T09:00:00.000Z', odometerText: '920000' });
  await openHome();
  await press('AB12 CDE');
  await press('Edit');
  await fill('Odometer now (optional)', '120 300');
  await press('Save');
  expect(await screen.findByLabelText('Odometer: 120,300 km')).toBeOnTheScreen();
});

test('a second vehicle with the same registration is refused', async () => {
  await openVehicleForm();
  await fill('Registration', 'ab12-cde');
  await fill('Travelling height', '4');
  await press('Save');
  expect(await screen.findByText('You already have AB12 CDE.')).toBeOnTheScreen();
});

test('a retired vehicle leaves Home and is listed as retired', async () => {
  await openHome();
  await press('T900');
  await press('Retire');
  await press('Retire vehicle');
  await screen.findByText('Bring back into use');
  await goBack();
  expect(screen.queryByText('T900')).not.toBeOnTheScreen();
  await press('Vehicles');
  expect(await screen.findByText('Retired')).toBeOnTheScreen();
});
