import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createUser, readBody } from '../../dev/backend/apiUser.js';
import { buildJob } from '../../dev/seed/jobRecords.js';
import {
  createFleet,
  getBody,
  getDriverPath,
  pushRepair,
  pushReport,
  readInvitationCode,
  subtractHours,
  waitForDashboard,
} from '../../tests/support/fleet.js';
import { TRACTOR } from '../../tests/support/inspectionFixtures.js';
import { registerPushToken } from '../../tests/support/push.js';
import { setUpBackend } from '../../tests/support/serverBackend.js';
import { waitUntil } from '../../tests/support/waitUntil.js';

const backend = await setUpBackend();
const FAST_CLOCK_NOW = subtractHours(-2);

async function joinFleet(owner, user) {
  readBody(await owner.http.post('/fleet/invitations', { emails: user.email }));
  const code = await readInvitationCode(backend.mailServer.listMessages, user.email);
  const [{ id }] = (await getBody(user, '/fleets')).invitations;
  readBody(await user.http.post(`/invitations/${id}/accept`, { code }));
  return { ...user, membershipId: (await getBody(user, '/fleets')).memberships[0].id };
}

const listItems = async (owner, driver, suffix) =>
  (await getBody(owner, getDriverPath(driver, suffix))).items;
const listDefects = async (user) => (await getBody(user, '/shared-vehicles')).defects;
const countOffRoad = async (owner) => (await getBody(owner, '/fleet/drivers')).totals.offRoadCount;

/** A user who reported a defect of their own TRACTOR joins a fleet and merges the two vehicles. */
async function mergeDefectiveVehicle({ isSafeToDrive = false, isRepaired } = {}) {
  const { owner, driver: colleague } = await createFleet(backend);
  const pushToken = await registerPushToken(owner);
  const user = await createUser(backend);
  const [vehicle] = await user.pushRecords('vehicles', [{ ...TRACTOR, id: randomUUID() }]);
  const report = await pushReport(user, { vehicle, defect: { isSafeToDrive } });
  if (isRepaired) await pushRepair(user, report.defect);
  await joinFleet(owner, user);
  const link = { vehicleId: vehicle.id, fleetVehicleId: TRACTOR.id };
  readBody(await user.http.post('/membership/vehicle-links', link));
  return { owner, colleague, pushToken, ...report };
}

test('an earlier job that a fast clock dated after joining stays hidden', async () => {
  const { owner } = await createFleet(backend);
  const user = await createUser(backend);
  await user.pushRecords('jobs', [buildJob({ createdAt: FAST_CLOCK_NOW })]);
  assert.deepEqual(await listItems(owner, await joinFleet(owner, user), '/jobs'), []);
});

test('an earlier report that a fast clock dated after joining stays hidden, with its defect', async () => {
  const { owner } = await createFleet(backend);
  const user = await createUser(backend);
  await pushReport(user, { at: FAST_CLOCK_NOW, defect: {} });
  assert.deepEqual(await listItems(owner, await joinFleet(owner, user), '/reports'), []);
  assert.deepEqual(await listDefects(owner), []);
});

test('deleting an earlier report that a fast clock dated after joining does not share it', async () => {
  const { owner } = await createFleet(backend);
  const user = await createUser(backend);
  const { id } = (await pushReport(user, { at: FAST_CLOCK_NOW })).inspection;
  const driver = await joinFleet(owner, user);
  await user.sync([{ collection: 'inspections', id, updatedAt: FAST_CLOCK_NOW, deleted: true }]);
  assert.deepEqual(await listItems(owner, driver, '/reports'), []);
});

test('a merged vehicle that was off the road stays so until a repair', async () => {
  const { owner, defect } = await mergeDefectiveVehicle();
  assert.equal(await countOffRoad(owner), 1);
  await pushRepair(owner, defect);
  assert.equal(await countOffRoad(owner), 0);
});

test('the next driver gets the defect of a merged vehicle without its note or photo', async () => {
  const { colleague, photoFileId } = await mergeDefectiveVehicle();
  const [{ vehicleId, note, photos }] = await listDefects(colleague);
  assert.deepEqual([vehicleId, photos], [TRACTOR.id, []]);
  assert.match(note, /not shared/);
  assert.equal((await colleague.http.get(`/files/${photoFileId}`)).status, 404);
});

test('the push service gets the owner’s alert for a vehicle off the road', async () => {
  const { pushToken } = await mergeDefectiveVehicle();
  const { title, data } = await waitUntil(() => backend.pushServer.listMessages(pushToken)[0]);
  assert.deepEqual([title, data.route], ['AB12 CDE is off the road', 'FleetDefects']);
});

test('merging shares no earlier defect that was repaired', async () => {
  const { owner } = await mergeDefectiveVehicle({ isRepaired: true });
  assert.deepEqual(await listDefects(owner), []);
});

test('merging shares no earlier defect that is safe to drive with', async () => {
  const { owner } = await mergeDefectiveVehicle({ isSafeToDrive: true });
  assert.deepEqual(await listDefects(owner), []);
});

test('an owner who joins their own fleet is on the dashboard', async () => {
  const { owner } = await createFleet(backend);
  await joinFleet(owner, owner);
  const { items } = await waitForDashboard(owner);
  assert.deepEqual(items.map(({ name }) => name).sort(), ['Dara Flynn', 'Olga Owner']);
});

test('the job of an owner who drives counts once, also after they leave', async () => {
  const { owner } = await createFleet(backend);
  await joinFleet(owner, owner);
  await owner.pushRecords('jobs', [
    buildJob({ closedAt: new Date().toISOString(), rate: '500.00' }),
  ]);
  const getRevenue = async () =>
    (await getBody(owner, '/fleet/money', { monthCount: 2 })).currencies[0].revenue;
  assert.equal(await getRevenue(), '500.00');
  readBody(await owner.http.delete('/membership'));
  assert.equal(await getRevenue(), '500.00');
});

test('an owner who drives can delete their account', async () => {
  const { owner } = await createFleet(backend);
  await pushReport(await joinFleet(owner, owner), { at: FAST_CLOCK_NOW, defect: {} });
  const { status } = await owner.http.delete('/account', { data: { password: owner.password } });
  assert.equal(status, 204);
});
