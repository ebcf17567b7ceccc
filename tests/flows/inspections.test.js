import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { fill, findControl, goBack, press, selectOption } from '../support/actions.js';
import { setUpFlowBackend } from '../support/flowBackend.js';
import { NOW, RIGID, TRACTOR, TRAILER } from '../support/inspectionFixtures.js';
import {
  createDriver,
  passAllItems,
  pushDraft,
  pushInspection,
  signForm,
} from '../support/inspections.js';
import { launchSignedIn } from '../support/phone.js';

const YESTERDAY = '2027-01-11T09:00:00.000Z';
const backend = setUpFlowBackend();
let driver;

beforeEach(async () => {
  driver = await createDriver(backend, { vehicles: [TRACTOR, TRAILER, RIGID] });
});

async function openChecklist() {
  const phone = await launchSignedIn(backend, driver, { now: NOW });
  await press(/^(Start|Continue) walkaround$/);
  return phone;
}

async function openCompleteDraft(options) {
  await pushDraft(driver, options);
  return openChecklist();
}

test('no item is ticked in advance', async () => {
  await openChecklist();
  expect(await screen.findByText('0 of 27 checked')).toBeOnTheScreen();
  for (const button of screen.getAllByLabelText(/: (OK|Defect|N\/A)$/))
    expect(button).not.toBeChecked();
});

test('taps in quick succession all survive the app being killed', async () => {
  const phone = await openChecklist();
  phone.goOffline();
  await passAllItems();
  await screen.findByText('Enter the odometer');
  await phone.restartApp();
  await press('Continue walkaround');
  expect(await screen.findAllByRole('radio', { name: /: OK$/, checked: true })).toHaveLength(27);
});

test('a photo taken while Android killed the app joins its defect', async () => {
  const phone = await openChecklist();
  await press('Horn: Defect');
  await fill('What is wrong?', 'No sound');
  phone.adapters.camera.takePhoto = () => new Promise(() => {});
  await press('Take photo');
  phone.adapters.camera.hasPendingPhoto = true;
  await phone.restartApp();
  await press('Continue walkaround');
  expect(await screen.findByLabelText('View photo 1')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('No sound')).toBeOnTheScreen();
});

test('with the camera denied, the photo comes from the library', async () => {
  const phone = await openCompleteDraft({ defects: { uk_horn: { photos: [] } } });
  phone.adapters.camera.isDenied = true;
  await press('Take photo');
  await screen.findByText('Camera access is off');
  await press('Library');
  await signForm();
  expect(await screen.findByText(/^Added from library/)).toBeOnTheScreen();
});

test('the message beside Sign scrolls to its item', async () => {
  await openCompleteDraft({ defects: { uk_horn: { note: '' } } });
  fireEvent(await screen.findByText('Horn'), 'layout', { nativeEvent: { layout: { y: 912 } } });
  await press('Horn: describe the defect');
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 900 });
});

test('an unsafe defect signed without signal reaches the server with its photo', async () => {
  const phone = await openCompleteDraft();
  phone.goOffline();
  await press('Tyres and wheel fixing: Defect');
  await press('T900');
  await fill('What is wrong?', ' Cord showing ');
  await press('Take photo');
  await press('Not safe to drive');
  await signForm();
  await screen.findByText('Open, not safe to drive');
  await phone.goOnline();
  await phone.waitUntilSynced();
  const defects = await driver.pullRecords('defects');
  expect(defects).toMatchObject([
    { vehicleId: TRAILER.id, note: 'Cord showing', isSafeToDrive: false, reportedTo: 'Workshop' },
  ]);
  expect((await driver.http.get(`/files/${defects[0].photos[0].fileId}`)).status).toBe(200);
});

test.each([
  ['119000', '119,000 km is lower than the last reading, 120,000 km.'],
  ['1200500', '1,200,500 km is far above the last reading, 120,000 km.'],
])(
  'an odometer of %s is signed only after a confirmation',
  async (odometerText, expectedMessage) => {
    await pushInspection(driver, { at: YESTERDAY });
    await openCompleteDraft({ odometerText });
    await press('Sign');
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    await press('Keep this reading');
    expect(await screen.findByText('Sam Okafor, sign below')).toBeOnTheScreen();
  },
);

test('a position request that never ends does not block the signature', async () => {
  await pushDraft(driver);
  const phone = await launchSignedIn(backend, driver, { now: NOW });
  phone.adapters.location.getPosition = () => new Promise(() => {});
  await press('Continue walkaround');
  await signForm();
  expect(await screen.findByLabelText('Position: Location unavailable')).toBeOnTheScreen();
});

test('an agency driver picks an earlier operator with one tap', async () => {
  await pushInspection(driver, { at: YESTERDAY, vehicles: [RIGID], operator: 'Fenland Freight' });
  await openCompleteDraft();
  await press('Fenland Freight');
  await signForm();
  expect(await screen.findByLabelText('Operator: Fenland Freight')).toBeOnTheScreen();
});

test('picking a vehicle shows its open defects and that it is off the road', async () => {
  await pushInspection(driver, {
    at: YESTERDAY,
    vehicles: [RIGID],
    defects: { uk_steering: { note: 'Heavy play' } },
  });
  await openChecklist();
  await press('Change');
  await selectOption('Truck', 'RG70 XYZ');
  expect(await screen.findByText('RG70 XYZ is off the road')).toBeOnTheScreen();
  expect(screen.getByText('Heavy play')).toBeOnTheScreen();
});

test('a vehicle picked for a pre-trip becomes the current one', async () => {
  await openChecklist();
  await press('Change');
  await selectOption('Truck', 'RG70 XYZ');
  await screen.findByText('Swapped to RG70 XYZ');
  await goBack();
  expect(await screen.findByText(/^Rigid · /)).toBeOnTheScreen();
});

test('changing a vehicle asks before it clears answers', async () => {
  await openCompleteDraft();
  await press('Change');
  await selectOption('Trailer', 'None');
  await screen.findByText(/^This clears 12 answers/);
  await press('Cancel');
  expect(await findControl('Sign')).toBeEnabled();
});

test('a draft that another phone discards during the signature is still signed', async () => {
  const phone = await openCompleteDraft();
  await press('Sign');
  await press('Draw signature');
  await phone.waitUntilSynced();
  const [{ id }] = await driver.pullRecords('inspectionDrafts');
  await driver.sync([{ collection: 'inspectionDrafts', id, updatedAt: NOW, deleted: true }]);
  await phone.returnToForeground();
  await screen.findByText('Start walkaround', { includeHiddenElements: true });
  await press('Sign and save');
  expect(await screen.findByText('No defects')).toBeOnTheScreen();
});

test('a cleared signature cannot be saved', async () => {
  await openCompleteDraft();
  await press('Sign');
  await press('Draw signature');
  await press('Clear');
  expect(screen.getByLabelText('Sign and save')).toBeDisabled();
});

test('the back button returns from the signature to the checklist', async () => {
  await openCompleteDraft();
  await press('Sign');
  await screen.findByText('Sam Okafor, sign below');
  await goBack();
  expect(await screen.findByLabelText('Horn: OK')).toBeChecked();
});

test('a double tap signs one report and leaves no draft', async () => {
  const phone = await openCompleteDraft();
  await press('Sign');
  await press('Draw signature');
  const button = await findControl('Sign and save');
  await act(async () => [button, button].forEach((element) => fireEvent.press(element)));
  await screen.findByText('Synced');
  await phone.waitUntilSynced();
  expect(await driver.pullRecords('inspections')).toHaveLength(1);
  expect(await driver.pullRecords('inspectionDrafts')).toEqual([]);
});

test('signing on a full phone says so and can be repeated', async () => {
  const phone = await openCompleteDraft();
  await press('Sign');
  await press('Draw signature');
  phone.adapters.storage.isFull = true;
  await press('Sign and save');
  await screen.findByText(/Your phone may be full/);
  phone.adapters.storage.isFull = false;
  await press('Sign and save');
  expect(await screen.findByText('No defects')).toBeOnTheScreen();
});

test('a draft from yesterday starts again with only its defect', async () => {
  await openCompleteDraft({ startedAt: YESTERDAY, defects: { uk_horn: {} } });
  await press('Start again');
  expect(await screen.findByText('1 of 27 checked')).toBeOnTheScreen();
});

test("yesterday's unfinished post-trip starts again as today's pre-trip", async () => {
  await openCompleteDraft({ startedAt: YESTERDAY, kind: 'post' });
  await press('Start again');
  expect(await screen.findByLabelText('Pre-trip')).toBeChecked();
});

test('a discarded draft is not offered again', async () => {
  await openCompleteDraft();
  await press('Discard draft');
  await press('Discard');
  expect(await screen.findByText('Start walkaround')).toBeOnTheScreen();
});

test('a US driver reports a defect that no item of the DVIR covers', async () => {
  const usDriver = await createDriver(backend, { region: 'US' });
  await pushDraft(usDriver);
  await launchSignedIn(backend, usDriver, { now: NOW });
  await press('Continue DVIR');
  await press('Report something else');
  await press('AB12 CDE');
  await fill('What is wrong?', 'Coolant leak');
  await press('Take photo');
  await press('Not safe to drive');
  await signForm();
  expect(await screen.findByText('Other defect · AB12 CDE')).toBeOnTheScreen();
  expect(await screen.findByText('Synced')).toBeOnTheScreen();
});

describe('with a snapshot from the dongle', () => {
  beforeEach(() =>
    driver.pushRecords('obdSnapshots', [
      {
        vehicleId: TRACTOR.id,
        at: YESTERDAY,
        codes: ['SPN 100 FMI 1'],
        odometer: 100000,
        odometerUnit: 'mi',
      },
    ]),
  );

  test('its odometer is offered in the unit of the truck', async () => {
    await openChecklist();
    await press('Use dongle reading');
    expect(await screen.findByDisplayValue('160934')).toBeOnTheScreen();
  });

  test('its fault code becomes the note of a defect', async () => {
    await openChecklist();
    await press('Add SPN 100 FMI 1 as a defect');
    expect(await screen.findByDisplayValue(/\(SPN 100 FMI 1\)$/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Dashboard warnings: Defect')).toBeChecked();
  });
});
