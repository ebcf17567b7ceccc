import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listFleetFlags, SINGLETON_ID } from '@haulworthy/domain';
import { range } from 'es-toolkit';
import { createUser } from '../../dev/backend/apiUser.js';
import {
  addDriver,
  createFleet,
  getBody,
  getDateFromToday,
  getDriverPath,
  pushRepair,
  pushReport,
  subtractHours,
  waitForDashboard,
} from '../../tests/support/fleet.js';
import { RIGID, TRACTOR, TRAILER } from '../../tests/support/inspectionFixtures.js';
import { setUpBackend } from '../../tests/support/serverBackend.js';

const backend = await setUpBackend();

const listLabels = (row) => listFleetFlags(row).map(({ label }) => label);

/** Stores a complete log: a long rest, and then driving for `driveHours` up to now. */
async function pushDriving(driver, driveHours) {
  const [logStart, start] = [subtractHours(60), subtractHours(driveHours)];
  await driver.pushRecords('openingBalances', [{ id: SINGLETON_ID, logStart, days: [] }]);
  await driver.pushRecords('dutyEntries', [
    { status: 'rest', start: logStart, end: start },
    { status: 'drive', start },
  ]);
}

async function createCompliantFleet() {
  const { owner, driver } = await createFleet(backend);
  await pushReport(driver, { at: subtractHours(1.1) });
  await pushDriving(driver, 1);
  return { owner, driver, page: await waitForDashboard(owner) };
}

const buildDeadline = (type, dayCount, vehicleId) => {
  return { type, dueDate: getDateFromToday(dayCount), remindDays: [], vehicleId };
};

test('a compliant driver’s row has the duty status, drive time, truck and no flag', async () => {
  const { items, totals } = (await createCompliantFleet()).page;
  const [row] = items;
  assert.deepEqual([row.name, row.dutyStatus, row.truckReg], ['Dara Flynn', 'drive', TRACTOR.reg]);
  assert.ok(row.driveMinutes > 180 && row.driveMinutes <= 210, `${row.driveMinutes} min`);
  assert.deepEqual(listLabels(row), []);
  assert.equal(totals.compliantCount, 1);
});

test('a phone that has not synced for hours does not look compliant', async () => {
  const { owner, driver } = await createCompliantFleet();
  const sql = 'update users set last_synced_at = $2 where id = $1';
  await backend.query(sql, [driver.id, subtractHours(7)]);
  const { items, totals } = await getBody(owner, '/fleet/drivers');
  assert.deepEqual(listLabels(items[0]), ['Not synced lately']);
  assert.equal(totals.compliantCount, 0);
});

for (const assignment of ['sync_version = 0', 'expires_at = now()']) {
  test(`a summary with ${assignment} is not compliant until it is recomputed`, async () => {
    const { owner, driver } = await createCompliantFleet();
    const updateSummary = (fields) =>
      backend.query(`update fleet_driver_summaries set ${fields} where membership_id = $1`, [
        driver.membershipId,
      ]);
    // A future `computed_at` keeps the scheduled task from replacing the row meanwhile.
    await updateSummary(`${assignment}, computed_at = now() + interval '1 hour'`);
    const { items, totals } = await getBody(owner, '/fleet/drivers');
    assert.deepEqual(listLabels(items[0]), ['Being checked']);
    assert.equal(totals.compliantCount, 0);

    await updateSummary(`computed_at = now() - interval '1 hour'`);
    await backend.runTask('refreshOutdatedSummaries');
    assert.equal((await getBody(owner, '/fleet/drivers')).totals.compliantCount, 1);
  });
}

test('the worst driver comes first, with a flag for each problem', async () => {
  const { owner } = await createCompliantFleet();
  const driver = await addDriver(backend, owner, 'Vic');
  await pushDriving(driver, 5);
  await driver.pushRecords('deadlines', [
    buildDeadline('licence', -2),
    buildDeadline('medical', 9),
  ]);
  const { items, totals } = await waitForDashboard(owner);
  assert.deepEqual(listLabels(items[0]), [
    'Drove with no inspection',
    '1 overdue deadline',
    '1 serious infringement',
    'Out of drive time',
    '1 deadline due soon',
  ]);
  assert.deepEqual([totals.urgentCount, totals.compliantCount], [1, 1]);
});

test('a defect that a colleague reports flags the driver of that truck at once', async () => {
  const { owner } = await createCompliantFleet();
  await pushReport(await addDriver(backend, owner, 'Vic'), { defect: {} });
  const { items } = await getBody(owner, '/fleet/drivers', { search: 'dara' });
  assert.deepEqual(listLabels(items[0]), ['Vehicle off the road', '1 open defect']);
});

test('pages list every driver once, and totals cover them all', async () => {
  const { owner } = await createFleet(backend);
  await Promise.all(range(22).map((index) => addDriver(backend, owner, `Driver ${index}`)));
  const firstPage = await waitForDashboard(owner);
  const lastPage = await getBody(owner, '/fleet/drivers', { cursor: firstPage.nextCursor });
  assert.equal(firstPage.totals.driverCount, 23);
  assert.equal(new Set([...firstPage.items, ...lastPage.items].map(({ name }) => name)).size, 23);
  assert.equal(lastPage.nextCursor, undefined);
});

test('search matches a name or a registration as typed, and treats % as text', async () => {
  const { owner } = await createCompliantFleet();
  const expectedCounts = { ' FLYNN ': 1, 'ab12-cde': 1, '%': 0, '#': 0 };
  for (const [search, expectedCount] of Object.entries(expectedCounts)) {
    const { items, totals } = await getBody(owner, '/fleet/drivers', { search });
    assert.deepEqual([items.length, totals.driverCount], [expectedCount, 1], search);
  }
});

test('vehicles are listed worst first', async () => {
  const { owner, driver } = await createFleet(backend);
  await owner.pushRecords('vehicles', [RIGID, TRAILER]);
  await owner.pushRecords('deadlines', [buildDeadline('MOT', -3, TRAILER.id)]);
  await pushReport(driver, { vehicle: RIGID, defect: {} });
  const { items } = await getBody(owner, '/fleet/vehicles');
  assert.deepEqual(
    items.map((row) => [row.reg, ...listLabels(row)]),
    [
      [RIGID.reg, 'Off the road', '1 open defect'],
      [TRAILER.reg, '1 overdue deadline'],
      [TRACTOR.reg],
    ],
  );
});

test('hours are paged back to the first day of the membership', async () => {
  const { owner } = await createFleet(backend);
  const startedAt = `${getDateFromToday(-20)}T12:00:00.000Z`;
  const path = getDriverPath(await addDriver(backend, owner, 'Vic', { startedAt }), '/hours');
  const firstPage = await getBody(owner, path);
  const lastPage = await getBody(owner, path, { cursor: firstPage.nextCursor });
  assert.equal(firstPage.items.length, 14);
  assert.equal(lastPage.items.at(-1).date, startedAt.slice(0, 10));
  assert.equal(lastPage.nextCursor, undefined);
});

test('an audit exports the records of its dates, with formulas as text', async () => {
  const { owner, driver } = await createFleet(backend);
  await pushReport(driver, { at: subtractHours(99), operator: 'Too early' });
  const { defect } = await pushReport(driver, { defect: { note: '=SUM(A1)' } });
  await pushRepair(owner, defect);
  await pushDriving(driver, 5);
  const range = { from: getDateFromToday(-2), to: getDateFromToday(0) };
  const listRows = async (kind) =>
    (await getBody(owner, '/fleet/audit', { kind, ...range })).csv.split('\r\n').slice(1);

  assert.equal((await listRows('inspections')).length, 1);
  assert.match((await listRows('repairs'))[0], /"'=SUM\(A1\)",.*Repaired,Fitted a new one/);
  assert.match((await listRows('infringements'))[0], /Dara Flynn,Break after 4.5 h/);
});

test('an audit refuses dates in the wrong order', async () => {
  const { owner } = await createFleet(backend);
  const params = { kind: 'repairs', from: '2027-02-01', to: '2027-01-01' };
  assert.equal((await owner.http.get('/fleet/audit', { params })).status, 422);
});

test('a sync outside any fleet runs only the two queries of the feed', async (context) => {
  const user = await createUser(backend);
  const { mock } = context.mock.method(backend.dependencies.pool, 'query');
  await user.pushRecords('dutyEntries', [{ status: 'rest', start: subtractHours(1) }]);
  assert.equal(mock.calls.filter((call) => call.arguments[1]?.includes(user.id)).length, 2);
});
