import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readBody } from '../../dev/backend/apiUser.js';
import {
  createFleet,
  getBody,
  getDriverPath,
  pushReport,
  subtractHours,
} from '../../tests/support/fleet.js';
import { setUpBackend } from '../../tests/support/serverBackend.js';

const backend = await setUpBackend();

const subtractDays = (dayCount) => subtractHours(24 * dayCount);

/** A driver who left `dayCount` days ago syncs an unsafe report that is dated in the membership. */
async function syncReportAfterLeaving(dayCount) {
  const { owner, driver } = await createFleet(backend);
  readBody(await driver.http.delete('/membership'));
  await backend.query('update fleet_memberships set started_at = $2, ended_at = $3 where id = $1', [
    driver.membershipId,
    subtractDays(30),
    subtractDays(dayCount),
  ]);
  return { owner, driver, ...(await pushReport(driver, { at: subtractDays(20), defect: {} })) };
}

const countReports = async ({ owner, driver }) =>
  (await getBody(owner, getDriverPath(driver, '/reports'))).items.length;

async function countOffRoad({ owner }) {
  await backend.runTask('refreshOpenDefects', { fleetId: owner.fleet.id });
  return (await getBody(owner, '/fleet/drivers')).totals.offRoadCount;
}

const deleteReport = ({ driver, inspection: { id } }) =>
  driver.sync([{ collection: 'inspections', id, updatedAt: subtractDays(-1), deleted: true }]);

test('an offline report that arrives in the grace period is shared', async () => {
  assert.equal(await countReports(await syncReportAfterLeaving(6)), 1);
});

test('an offline defect that arrives in the grace period takes the truck off the road', async () => {
  assert.equal(await countOffRoad(await syncReportAfterLeaving(6)), 1);
});

test('a report that arrived in the grace period is retained when it is deleted', async () => {
  const fleet = await syncReportAfterLeaving(6);
  await deleteReport(fleet);
  assert.equal(await countReports(fleet), 1);
});

test('a report that arrives after the grace period stays hidden', async () => {
  assert.equal(await countReports(await syncReportAfterLeaving(8)), 0);
});

test('a defect that arrives after the grace period leaves the truck on the road', async () => {
  assert.equal(await countOffRoad(await syncReportAfterLeaving(8)), 0);
});

test('deleting a report that arrived after the grace period does not share it', async () => {
  const fleet = await syncReportAfterLeaving(8);
  await deleteReport(fleet);
  assert.equal(await countReports(fleet), 0);
});
