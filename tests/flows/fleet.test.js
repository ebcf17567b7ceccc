import { screen, waitFor } from '@testing-library/react-native';
import { createUser, readBody } from '../../dev/backend/apiUser.js';
import { buildJob } from '../../dev/seed/jobRecords.js';
import { fill, goBack, press } from '../support/actions.js';
import {
  addDriver,
  createFleet,
  getBody,
  getDriverPath,
  pushRepair,
  pushReport,
  readInvitationCode,
  subtractHours,
} from '../support/fleet.js';
import { setUpFlowBackend } from '../support/flowBackend.js';
import { TRACTOR } from '../support/inspectionFixtures.js';
import { passAllItems, signForm } from '../support/inspections.js';
import { launchSignedIn } from '../support/phone.js';
import { waitUntil } from '../support/waitUntil.js';

const backend = setUpFlowBackend();

const listMessages = (email) => backend.call('mailServer.listMessages', email);
const expectText = async (text) => expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
const expectNoText = (text) => waitFor(() => expect(screen.queryAllByText(text)).toHaveLength(0));

async function closeAfterSync(phone) {
  await phone.waitUntilSynced();
  await phone.killApp();
}

async function reportUnsafeBrakes() {
  await expectText(TRACTOR.reg);
  await press('Start DVIR');
  await passAllItems();
  await press('Service brakes: Defect');
  await fill('What is wrong?', 'Air leak at the left rear chamber');
  await press('Take photo');
  await screen.findByLabelText('View photo 1');
  await press('Not safe to drive');
  await fill('Odometer', '120000');
  await fill('Defects reported to', 'Workshop');
  await signForm();
  await expectText('Share PDF');
}

test('unsafe brakes reach the next driver, and the owner’s repair puts the truck back', async () => {
  const { owner, driver } = await createFleet(backend, { region: 'US' });
  const nextDriver = await addDriver(backend, owner, 'Vic Marsh');

  const firstPhone = await launchSignedIn(backend, driver);
  await reportUnsafeBrakes();
  await closeAfterSync(firstPhone);

  const nextPhone = await launchSignedIn(backend, nextDriver);
  await press('Off the road');
  await expectText('AB12 CDE is off the road');
  await expectText('Air leak at the left rear chamber');
  await closeAfterSync(nextPhone);

  const ownerPhone = await launchSignedIn(backend, owner);
  await press('Fleet Dashboard');
  await press(/1 vehicle off the road/);
  await press(/Service brakes/);
  await press('Record repair');
  await fill('What was done?', 'Replaced the brake chamber');
  await fill('Who did it?', 'Lee Mason');
  await signForm();
  await expectText('Repair certificate');
  await closeAfterSync(ownerPhone);

  await nextPhone.launchApp();
  await press('Repair to review');
  await expectNoText('AB12 CDE is off the road');
  await press(/Service brakes/);
  await expectText('Replaced the brake chamber');
  await signForm();
  const review = await waitUntil(
    async () => (await getBody(owner, '/shared-vehicles')).repairReviews[0],
  );
  expect(review.driverName).toBe('Vic Marsh');
});

test('a fleet truck stays off the road after a restart without signal', async () => {
  const { owner, driver } = await createFleet(backend);
  await pushReport(await addDriver(backend, owner, 'Vic Marsh'), { defect: {} });
  const phone = await launchSignedIn(backend, driver);
  await expectText('Off the road');
  await phone.waitUntilSynced();

  phone.goOffline();
  await phone.restartApp();

  await press('Off the road');
  await expectText(/Defects and deadlines as of/);
  expect(screen.queryByText('Retire')).not.toBeOnTheScreen();
});

test('an owner creates a fleet and invites a pasted list', async () => {
  await launchSignedIn(backend, await createUser(backend, { tier: 'fleet' }));
  await press('Fleet Dashboard');
  await press('Create your fleet');
  await fill('Fleet name', 'Eastway');
  await press('Save');
  await press('Invite drivers');
  await fill('Email addresses', 'Ann <Ann@example.com>; bo@example.com');
  await press('Send 2 invitations');

  await expectText('ann@example.com');
  await expectText('bo@example.com');
});

test('a driver enters the code, reads the terms, joins and merges their truck', async () => {
  const { owner, driver } = await createFleet(backend);
  await pushReport(driver, { defect: {} });
  const vehicle = { ...TRACTOR, id: '11111111-1111-4111-8111-111111111111', reg: 'AB12CDE' };
  const user = await createUser(backend, { settings: { currentTruckId: vehicle.id } });
  await user.pushRecords('vehicles', [vehicle]);
  readBody(await owner.http.post('/fleet/invitations', { emails: user.email }));
  const code = await readInvitationCode(listMessages, user.email);
  await launchSignedIn(backend, user);

  await press(/Northway Haulage invites you/);
  await fill('Code', code);
  await press('See what is shared');
  await expectText('Jobs you mark private, and your vault.');
  await press('Accept and join');
  await press('Merge AB12 CDE');
  await expectNoText('Same vehicle?');
  await goBack();

  await expectText('Off the road');
});

test('leaving takes the fleet’s vehicles off the phone', async () => {
  const { driver } = await createFleet(backend);
  await launchSignedIn(backend, driver);
  await expectText(TRACTOR.reg);
  await press('Settings tab');
  await press(/My fleet/);
  await press('Leave fleet');
  await expectText(/stay available to the fleet for the legal retention period/);
  await press('Leave');
  await expectText('You do not drive for a fleet');
  await goBack();
  await press('Home tab');

  await expectNoText(TRACTOR.reg);
});

test('deleting a member’s report says that the fleet keeps it', async () => {
  const { driver } = await createFleet(backend);
  await pushReport(driver);
  await launchSignedIn(backend, driver);
  await expectText(TRACTOR.reg);
  await press('Reports tab');
  await press(/No defects/);
  await press('Delete report');

  await expectText(/It stays available to Northway Haulage until that date/);
});

test('the owner’s repair stays on the driver’s phone after the owner deletes their account', async () => {
  const { owner, driver } = await createFleet(backend);
  await pushRepair(owner, (await pushReport(driver, { defect: {} })).defect);
  const phone = await launchSignedIn(backend, driver);
  await expectText(TRACTOR.reg);
  readBody(await owner.http.delete('/account', { data: { password: owner.password } }));
  await phone.restartApp();
  await expectNoText(TRACTOR.reg);
  await press('Reports tab');

  await expectText('1 defect rectified');
});

test('a job marked private does not reach the owner', async () => {
  const { owner, driver } = await createFleet(backend);
  await launchSignedIn(backend, driver);
  await press('Jobs tab');
  await press('Start a job');
  await fill('Pickup', 'Rugby');
  await fill('Drop', 'Leeds');
  await press('Private job');
  await press('Start job');

  await waitUntil(async () => (await driver.pullRecords('jobs'))[0]);
  expect((await getBody(owner, getDriverPath(driver, '/jobs'))).items).toEqual([]);
});

test('the owner prices a driver’s job and sees its profit', async () => {
  const { owner, driver } = await createFleet(backend);
  await driver.pushRecords('jobs', [
    buildJob({ closedAt: subtractHours(2), vehicleId: TRACTOR.id }),
  ]);
  await launchSignedIn(backend, owner);
  await press('Fleet Dashboard');
  await press(/Dara Flynn/);
  await press('Jobs');
  await press(/Dallas, TX to Tulsa, OK/);
  await fill('Rate', '1,200');
  await fill('Total costs', '450');
  await press('Save');
  await expectNoText('Rate and costs');
  await goBack();
  await goBack();
  await press('Money');

  expect(await screen.findByLabelText('AB12 CDE: $750.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Dara Flynn: $750.00')).toBeOnTheScreen();
});

test('an expired owner still exports inspections for an audit', async () => {
  const { owner, driver } = await createFleet(backend);
  await pushReport(driver);
  await backend.grantTier(owner.id, 'fleet', subtractHours(1));
  const { sharedItems } = (await launchSignedIn(backend, owner)).adapters.sharing;
  await press('Fleet Dashboard');
  await press('Manage fleet');
  await press(/Export for an audit/);
  await press('Share CSV');

  await waitFor(() => expect(sharedItems).toHaveLength(1));
  expect(sharedItems[0].content).toMatch(/Dara Flynn.*AB12 CDE.*No defects/);
});
