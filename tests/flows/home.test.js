import { screen } from '@testing-library/react-native';
import { createUser } from '../../dev/backend/apiUser.js';
import { buildJob } from '../../dev/seed/jobRecords.js';
import { findControl, goBack, press } from '../support/actions.js';
import { setUpFlowBackend } from '../support/flowBackend.js';
import { NOW } from '../support/inspectionFixtures.js';
import { completeInspection, createDriver } from '../support/inspections.js';
import { launchSignedIn } from '../support/phone.js';
import { createLegalDriver } from '../support/roadside.js';

const backend = setUpFlowBackend();

const launchDriver = async (options) =>
  launchSignedIn(backend, await createLegalDriver(backend, options), { now: NOW });

const findAnswer = (answer) => screen.findByLabelText(`Am I legal to drive today? ${answer}`);

describe('the legal answer', () => {
  test('is yes when every record is in order', async () => {
    await launchDriver();
    expect(await findAnswer('Yes, by your records')).toBeOnTheScreen();
  });

  test('turns to no when the driving time runs out, and leads to the hours', async () => {
    const phone = await launchDriver({ dutySteps: 'drive 4' });
    await findAnswer('Yes, by your records');
    await phone.advanceMinutes(30);
    await findAnswer('No: 1 to fix');
    await press(/No driving time left/);
    expect(screen.getByLabelText('Hours tab')).toBeSelected();
  });

  test('leads from a missing inspection through the walkaround to yes', async () => {
    await launchDriver({ report: null });
    await press(/AB12 CDE not checked today/);
    await completeInspection();
    await goBack();
    expect(await findAnswer('Yes, by your records')).toBeOnTheScreen();
  });

  test('leads from an unsafe defect to its repair', async () => {
    await launchDriver({ report: { defects: { uk_tyres_wheel_fixing: {} } } });
    await press(/AB12 CDE is not safe to drive/);
    expect(await findControl('Record repair')).toBeOnTheScreen();
  });

  test('leads from an expired document to its replacement', async () => {
    await launchDriver({ documentChanges: { cpc_card: { expiry: '2027-01-11' } } });
    await press(/Driver CPC card. Ran out on 11 Jan 2027/);
    expect(await findControl('Replace with a new copy')).toBeOnTheScreen();
  });

  test('stops asking an employed driver for the operator’s insurance', async () => {
    const phone = await launchDriver({ documentChanges: { motor_insurance: null } });
    await press(/Unconfirmed: 1 to check/);
    await press('I drive for an employer');
    expect(await findAnswer('Yes, by your records')).toBeOnTheScreen();
    await phone.waitUntilSynced();
  });

  test('keeps the remaining first steps after a vehicle is added', async () => {
    await launchSignedIn(backend, await createDriver(backend));
    await press('Photograph your licence');
    expect(await screen.findByText('Driving licence')).toBeOnTheScreen();
  });

  test('invites a new account to add a vehicle', async () => {
    await launchSignedIn(backend, await createUser(backend));
    await findAnswer('Let’s find out');
    await press('Tell us what you drive');
    expect(await screen.findByLabelText('Registration')).toBeOnTheScreen();
  });
});

test.each([
  ['Drive', () => screen.findByRole('radio', { name: 'Drive', checked: true })],
  ['Start walkaround', () => screen.findByLabelText('Odometer')],
  ['Start detention', () => findControl('Stop detention')],
  ['Roadside mode', () => findControl('Share PDF')],
])('"%s" takes one tap from launch', async (name, findResult) => {
  const driver = await createLegalDriver(backend, { report: null });
  await backend.grantTier(driver.id, 'pro');
  await driver.pushRecords('jobs', [buildJob({ startedAt: NOW })]);
  const phone = await launchSignedIn(backend, driver, { now: NOW });
  await phone.restartApp();
  await press(name);
  expect(await findResult()).toBeOnTheScreen();
});
