import { screen } from '@testing-library/react-native';
import { readBody } from '../../dev/backend/apiUser.js';
import { addFleetMember } from '../../dev/backend/fleets.js';
import { fill, goBack, press } from '../support/actions.js';
import {
  addDriver,
  createFleet,
  getBody,
  getDriverPath,
  pushRepair,
  pushReport,
  subtractHours,
} from '../support/fleet.js';
import { setUpFlowBackend } from '../support/flowBackend.js';
import { TRACTOR } from '../support/inspectionFixtures.js';
import { createDriver, passAllItems, signForm } from '../support/inspections.js';
import { launchSignedIn } from '../support/phone.js';
import { waitUntil } from '../support/waitUntil.js';

const backend = setUpFlowBackend();

/** Signs in a new member of the fleet, and returns a function that ends their membership. */
async function launchMember(owner) {
  const member = await addDriver(backend, owner, 'Vic Marsh', { tier: 'pro' });
  const phone = await launchSignedIn(backend, member);
  await screen.findAllByText(TRACTOR.reg);
  return async () => {
    readBody(await owner.http.delete(getDriverPath(member)));
    await phone.returnToForeground();
  };
}

test('the repair form says when its defect is no longer shared', async () => {
  const { owner, driver } = await createFleet(backend, { region: 'US' });
  await pushReport(driver, { defect: {} });
  const endMembership = await launchMember(owner);
  await press('Off the road');
  await press(/Service brakes/);
  await press('Record repair');
  await fill('What was done?', 'Replaced the brake chamber');

  await endMembership();

  expect(await screen.findByText('This defect is no longer shared with you')).toBeOnTheScreen();
});

test('the review form says when its defect is no longer shared', async () => {
  const { owner, driver } = await createFleet(backend, { region: 'US' });
  await pushRepair(owner, (await pushReport(driver, { defect: {} })).defect);
  const endMembership = await launchMember(owner);
  await press('Repair to review');
  await press(/Service brakes/);
  await screen.findByText('The next person to drive it signs.');

  await endMembership();

  expect(await screen.findByText('This defect is no longer shared with you')).toBeOnTheScreen();
});

test('the pairing screen says when its vehicle has left the phone', async () => {
  const endMembership = await launchMember((await createFleet(backend)).owner);
  await press('Vehicle Health');
  await press('Pair a dongle');
  await screen.findByText('Which dongle?');

  await endMembership();

  expect(await screen.findByText('This vehicle is not on this phone')).toBeOnTheScreen();
});

test('a slow clock does not share a report that is signed after leaving', async () => {
  const { owner } = await createFleet(backend, { region: 'US' });
  const user = await createDriver(backend, { region: 'US' });
  const driver = await addFleetMember(backend, owner, user, subtractHours(5));
  await launchSignedIn(backend, driver, { now: subtractHours(1) });
  await press('Settings tab');
  await press(/My fleet/);
  await press('Leave fleet');
  await press('Leave');
  await screen.findByText('You do not drive for a fleet');
  await goBack();
  await press('Home tab');

  await press('Start DVIR');
  await passAllItems();
  await fill('Odometer', '120000');
  await signForm();

  await waitUntil(async () => (await driver.pullRecords('inspections'))[0]);
  expect((await getBody(owner, getDriverPath(driver, '/reports'))).items).toEqual([]);
});
