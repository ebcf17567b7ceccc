import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { getVehicleCondition, joinDefectRecords } from '@haulworthy/domain';
import { createUser, readBody } from '../../dev/backend/apiUser.js';
import { buildJob } from '../../dev/seed/jobRecords.js';
import {
  addDriver,
  createFleet,
  getBody,
  getDriverPath,
  pushRepair,
  pushReport,
  subtractHours,
  waitForDashboard,
} from '../../tests/support/fleet.js';
import { RIGID, TRACTOR } from '../../tests/support/inspectionFixtures.js';
import { registerPushToken } from '../../tests/support/push.js';
import { setUpBackend } from '../../tests/support/serverBackend.js';

const backend = await setUpBackend();

const getShared = (user) => getBody(user, '/shared-vehicles');

const getCondition = async (user, vehicleId = TRACTOR.id) =>
  getVehicleCondition(joinDefectRecords(await getShared(user)), vehicleId);

async function countOffRoad(owner) {
  await backend.runTask('refreshOpenDefects', { fleetId: owner.fleet.id });
  return (await getBody(owner, '/fleet/drivers')).totals.offRoadCount;
}

const listPushTitles = async (token) =>
  (await backend.query('select title from push_messages where token = $1', [token])).map(
    ({ title }) => title,
  );

const deleteAccount = async (user) =>
  readBody(await user.http.delete('/account', { data: { password: user.password } }));

async function createFleetWithDefect() {
  const { owner, driver } = await createFleet(backend);
  return { owner, driver, ...(await pushReport(driver, { defect: {} })) };
}

test('a member gets the fleet’s vehicles with their deadlines and latest odometer', async () => {
  const { owner, driver } = await createFleet(backend);
  const colleague = await addDriver(backend, owner, 'Vic');
  const deadline = { dueDate: '2031-01-01', remindDays: [] };
  await owner.pushRecords('deadlines', [
    { ...deadline, type: 'MOT', vehicleId: TRACTOR.id },
    { ...deadline, type: 'medical' },
  ]);
  await pushReport(driver, { odometerText: '150250' });
  await waitForDashboard(owner);

  const { vehicles, deadlines } = await getShared(colleague);
  assert.deepEqual([vehicles[0].reg, vehicles[0].odometer], [TRACTOR.reg, 150_250]);
  assert.deepEqual(
    deadlines.map(({ type }) => type),
    ['MOT'],
  );
});

test('the next driver gets a defect and its photo, but not where it was taken', async () => {
  const { owner, photoFileId } = await createFleetWithDefect();
  const colleague = await addDriver(backend, owner, 'Vic');
  const { isOffRoad, openDefects } = await getCondition(colleague);
  assert.equal(isOffRoad, true);
  assert.equal(openDefects[0].photos[0].lat, undefined);
  assert.equal((await colleague.http.get(`/files/${photoFileId}`)).status, 200);
});

test('a defect of a driver’s own vehicle reaches the owner but no other driver', async () => {
  const { owner, driver } = await createFleet(backend);
  const colleague = await addDriver(backend, owner, 'Vic');
  const { photoFileId } = await pushReport(driver, { vehicle: RIGID, defect: {} });
  assert.equal((await getShared(owner)).defects.length, 1);
  assert.deepEqual((await getShared(colleague)).defects, []);
  assert.equal((await colleague.http.get(`/files/${photoFileId}`)).status, 404);
});

test('the owner gets one push for an unsafe defect, and none for a safe one', async () => {
  const { owner, driver } = await createFleet(backend);
  const token = await registerPushToken(owner);
  await pushReport(driver, { defect: {} });
  await pushReport(driver, { defect: { isSafeToDrive: true } });
  assert.deepEqual(await listPushTitles(token), ['AB12 CDE is off the road']);
});

test('the owner’s repair puts the truck back on the road and shows on the report', async () => {
  const { owner, driver, defect, inspection } = await createFleetWithDefect();
  const repair = await pushRepair(owner, defect);
  const report = await getBody(owner, getDriverPath(driver, `/reports/${inspection.id}`));
  assert.equal((await getCondition(driver)).isOffRoad, false);
  assert.equal((await getBody(owner, '/fleet/drivers')).totals.offRoadCount, 0);
  assert.equal(report.defects[0].repair.id, repair.id);
  assert.equal((await driver.http.get(`/files/${repair.signatureFileId}`)).status, 200);
});

test('an old repaired defect reaches other drivers only while it needs a review', async () => {
  for (const [region, expectedCount] of Object.entries({ UK_EU: 0, US: 1 })) {
    const { owner, driver } = await createFleet(backend, { region });
    const at = subtractHours(30 * 24);
    await pushRepair(owner, (await pushReport(owner, { at, defect: {} })).defect, { at });
    assert.equal((await getShared(driver)).defects.length, expectedCount, region);
  }
});

test('a stranger who reuses the id of a fleet vehicle affects and sees nothing', async () => {
  const { owner, driver } = await createFleet(backend);
  const { photoFileId } = await pushReport(driver, { defect: { isSafeToDrive: true } });
  const stranger = await createUser(backend);
  await stranger.pushRecords('vehicles', [TRACTOR]);
  await pushReport(stranger, { defect: {} });
  assert.equal(await countOffRoad(owner), 0);
  assert.deepEqual((await getShared(stranger)).defects, []);
  assert.equal((await stranger.http.get(`/files/${photoFileId}`)).status, 404);
});

test('another fleet’s repair with the id of a defect clears nothing', async () => {
  const { owner, defect } = await createFleetWithDefect();
  await pushRepair((await createFleet(backend)).owner, defect);
  assert.equal(await countOffRoad(owner), 1);
});

test('a former member’s backdated repair clears nothing', async () => {
  const { owner, driver, defect } = await createFleetWithDefect();
  readBody(await driver.http.delete('/membership'));
  await pushRepair(driver, defect);
  assert.equal(await countOffRoad(owner), 1);
});

test('a repair still counts after its author has left', async () => {
  const { owner, driver, defect } = await createFleetWithDefect();
  await pushRepair(driver, defect);
  readBody(await driver.http.delete('/membership'));
  assert.equal(await countOffRoad(owner), 0);
});

test('a former member gets no vehicles, and no defects or photos of others', async () => {
  const { owner, photoFileId } = await createFleetWithDefect();
  const colleague = await addDriver(backend, owner, 'Vic');
  readBody(await colleague.http.delete('/membership'));
  const { vehicles, defects } = await getShared(colleague);
  assert.deepEqual([vehicles, defects], [[], []]);
  assert.equal((await colleague.http.get(`/files/${photoFileId}`)).status, 404);
});

test('a merged vehicle shares its defects, under each user’s own id', async () => {
  const { owner, driver } = await createFleet(backend);
  const vehicle = { ...TRACTOR, id: randomUUID(), reg: 'AB12-CDE' };
  await driver.pushRecords('vehicles', [vehicle]);
  await pushReport(driver, { vehicle, defect: {} });
  const link = { vehicleId: vehicle.id, fleetVehicleId: TRACTOR.id };
  readBody(await driver.http.post('/membership/vehicle-links', link));

  assert.equal((await getShared(driver)).vehicles[0].id, vehicle.id);
  assert.equal((await getCondition(driver, vehicle.id)).isOffRoad, true);
  assert.equal((await getBody(owner, '/fleet/vehicles')).items[0].isOffRoad, true);
});

test('vehicles with different registrations cannot be merged', async () => {
  const { driver } = await createFleet(backend);
  await driver.pushRecords('vehicles', [RIGID]);
  const link = { vehicleId: RIGID.id, fleetVehicleId: TRACTOR.id };
  assert.equal((await driver.http.post('/membership/vehicle-links', link)).status, 422);
});

test('a driver’s deletion keeps the truck off the road', async () => {
  const { owner, driver } = await createFleetWithDefect();
  await deleteAccount(driver);
  assert.equal(await countOffRoad(owner), 1);
  assert.equal((await getCondition(owner)).isOffRoad, true);
});

test('a repair clears the defect of a deleted driver', async () => {
  const { owner, driver, defect } = await createFleetWithDefect();
  await deleteAccount(driver);
  await pushRepair(owner, defect);
  assert.equal(await countOffRoad(owner), 0);
});

test('the owner is told of a driver’s deletion', async () => {
  const { owner, driver } = await createFleet(backend);
  const token = await registerPushToken(owner);
  await deleteAccount(driver);
  assert.deepEqual(await listPushTitles(token), ['A driver deleted their account']);
  assert.equal((await getBody(owner, '/fleets')).fleet.deletedDriverCount, 1);
});

test('a driver’s deletion does not reopen a defect that they repaired', async () => {
  const { owner, defect } = await createFleetWithDefect();
  const colleague = await addDriver(backend, owner, 'Vic');
  await pushRepair(colleague, defect);
  await deleteAccount(colleague);
  assert.equal(await countOffRoad(owner), 0);
});

test('after a driver’s deletion no table holds their id, email or name', async () => {
  const { owner, defect } = await createFleetWithDefect();
  const driver = await addDriver(backend, owner, 'Zebulon Quist');
  await registerPushToken(owner);
  await pushRepair(driver, defect, { repairerName: 'Zebulon Quist' });
  const { inspection } = await pushReport(driver, { defect: { note: 'Zebulon heard a leak' } });
  const updatedAt = subtractHours(0);
  await driver.sync([{ collection: 'inspections', id: inspection.id, updatedAt, deleted: true }]);
  const [job] = await driver.pushRecords('jobs', [buildJob({ createdAt: updatedAt })]);
  await owner.http.put(getDriverPath(driver, `/jobs/${job.id}/correction`), { rate: '9' });
  readBody(await driver.http.delete('/membership'));
  readBody(await owner.http.post('/fleet/invitations', { emails: driver.email }));
  await deleteAccount(driver);

  const pattern = [driver.id, driver.email, 'Zebulon'].join('|');
  const tables = await backend.query(`select tablename from pg_tables where schemaname = 'public'`);
  for (const { tablename } of tables) {
    const sql = `select * from ${tablename} as item where item::text ~ $1`;
    assert.deepEqual(await backend.query(sql, [pattern]), [], tablename);
  }
});

test('an owner’s deletion leaves the driver’s own records whole', async () => {
  const { owner, driver, inspection, defect, photoFileId } = await createFleetWithDefect();
  await deleteAccount(owner);
  assert.equal((await driver.pullRecords('inspections'))[0].id, inspection.id);
  assert.deepEqual(await driver.pullRecords('defects'), [defect]);
  assert.equal((await driver.http.get(`/files/${photoFileId}`)).status, 200);
  assert.deepEqual((await getBody(driver, '/fleets')).memberships, []);
});
