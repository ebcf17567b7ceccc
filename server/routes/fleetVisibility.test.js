import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getRetentionEndDate, REGIONS, SINGLETON_ID, toDateTime } from '@haulworthy/domain';
import { readBody } from '../../dev/backend/apiUser.js';
import { buildJob } from '../../dev/seed/jobRecords.js';
import {
  addDriver,
  createFleet,
  getBody,
  getDriverPath,
  MEMBERSHIP_AGE_HOURS,
  pushReport,
  subtractHours,
  waitForDashboard,
} from '../../tests/support/fleet.js';
import { setUpBackend } from '../../tests/support/serverBackend.js';

const backend = await setUpBackend();

const BEFORE_JOINING = subtractHours(MEMBERSHIP_AGE_HOURS + 1);
const AS_MEMBER = subtractHours(5);
const AFTER_LEAVING = subtractHours(-1);

const listItems = async (owner, driver, kind) =>
  (await getBody(owner, getDriverPath(driver, `/${kind}`))).items;

const listIds = async (owner, driver, kind) =>
  (await listItems(owner, driver, kind)).map(({ id }) => id);

const listEntries = async (owner, driver) =>
  (await listItems(owner, driver, 'hours')).flatMap((day) => day.entries);

const leaveFleet = async (driver) => readBody(await driver.http.delete('/membership'));

const deleteRecord = (driver, collection, id) =>
  driver.sync([{ collection, id, updatedAt: AFTER_LEAVING, deleted: true }]);

const getFileStatus = async (owner, driver, inspection, fileId) =>
  (await owner.http.get(getDriverPath(driver, `/reports/${inspection.id}/files/${fileId}`))).status;

test('the owner sees the jobs of the membership, but no earlier or private one', async () => {
  const { owner, driver } = await createFleet(backend);
  const [sharedJob] = await driver.pushRecords('jobs', [
    buildJob({ createdAt: AS_MEMBER }),
    buildJob({ createdAt: AS_MEMBER, isPrivate: true }),
    buildJob({ createdAt: BEFORE_JOINING, closedAt: AS_MEMBER }),
  ]);
  assert.deepEqual(await listIds(owner, driver, 'jobs'), [sharedJob.id]);
});

test('the owner cannot correct a private job', async () => {
  const { owner, driver } = await createFleet(backend);
  const [job] = await driver.pushRecords('jobs', [
    buildJob({ createdAt: AS_MEMBER, isPrivate: true }),
  ]);
  const path = getDriverPath(driver, `/jobs/${job.id}/correction`);
  assert.equal((await owner.http.put(path, { rate: '1' })).status, 404);
});

test('a correction changes the job for the owner and not for the driver', async () => {
  const { owner, driver } = await createFleet(backend);
  const [job] = await driver.pushRecords('jobs', [
    buildJob({ createdAt: AS_MEMBER, rate: '500.00' }),
  ]);
  const path = getDriverPath(driver, `/jobs/${job.id}/correction`);
  readBody(await owner.http.put(path, { rate: '$1,200', costs: '300' }));
  const [{ rate, correctedCosts }] = await listItems(owner, driver, 'jobs');
  assert.deepEqual([rate, correctedCosts], ['1200.00', '300.00']);
  assert.deepEqual(await driver.pullRecords('jobs'), [job]);
});

test('after the membership, jobs stay as they were when it ended', async () => {
  const { owner, driver } = await createFleet(backend);
  const [job] = await driver.pushRecords('jobs', [buildJob({ createdAt: AS_MEMBER, ref: 'Old' })]);
  readBody(await owner.http.delete(getDriverPath(driver)));
  await driver.pushRecords('jobs', [
    { ...job, ref: 'New', updatedAt: AFTER_LEAVING },
    buildJob({ createdAt: AS_MEMBER }),
  ]);
  assert.deepEqual(
    (await listItems(owner, driver, 'jobs')).map(({ ref }) => ref),
    ['Old'],
  );
});

test('a job whose private mark syncs after the membership is hidden', async () => {
  const { owner, driver } = await createFleet(backend);
  const [job] = await driver.pushRecords('jobs', [buildJob({ createdAt: AS_MEMBER })]);
  await leaveFleet(driver);
  await driver.pushRecords('jobs', [{ ...job, isPrivate: true, updatedAt: AFTER_LEAVING }]);
  assert.deepEqual(await listIds(owner, driver, 'jobs'), []);
});

test('a job that was marked private after the membership stays hidden once deleted', async () => {
  const { owner, driver } = await createFleet(backend);
  const [job] = await driver.pushRecords('jobs', [buildJob({ createdAt: AS_MEMBER })]);
  await leaveFleet(driver);
  await driver.pushRecords('jobs', [{ ...job, isPrivate: true, updatedAt: AFTER_LEAVING }]);
  await deleteRecord(driver, 'jobs', job.id);
  assert.deepEqual(await listIds(owner, driver, 'jobs'), []);
});

test('reports from before and after the membership stay hidden, with their files', async () => {
  const { owner, driver } = await createFleet(backend);
  const earlier = await pushReport(driver, { at: BEFORE_JOINING, defect: {} });
  const shared = await pushReport(driver, { at: AS_MEMBER });
  await leaveFleet(driver);
  const later = await pushReport(driver, { at: AFTER_LEAVING, defect: {} });

  assert.deepEqual(await listIds(owner, driver, 'reports'), [shared.inspection.id]);
  assert.deepEqual((await getBody(owner, '/shared-vehicles')).defects, []);
  for (const { inspection, photoFileId } of [earlier, later]) {
    assert.equal(await getFileStatus(owner, driver, inspection, photoFileId), 404);
    assert.equal(await getFileStatus(owner, driver, shared.inspection, photoFileId), 404);
  }
});

test('a file that no shared record refers to, such as a vault file, stays hidden', async () => {
  const { owner, driver } = await createFleet(backend);
  const fileId = await driver.uploadFile(Buffer.from('licence'));
  const { inspection } = await pushReport(driver);
  assert.equal(await getFileStatus(owner, driver, inspection, fileId), 404);
  assert.equal((await owner.http.get(`/files/${fileId}`)).status, 404);
});

test('a record that names the file id of another driver does not expose that file', async () => {
  const { owner, driver } = await createFleet(backend);
  const fileId = await driver.uploadFile(Buffer.from('licence'));
  await pushReport(owner, { defect: { photos: [{ fileId, source: 'camera', at: AS_MEMBER }] } });
  assert.equal((await owner.http.get(`/files/${fileId}`)).status, 404);
});

test('a deleted report stays available, and its files survive the clean-up', async () => {
  const { owner, driver } = await createFleet(backend);
  const { inspection } = await pushReport(driver);
  await leaveFleet(driver);
  await deleteRecord(driver, 'inspections', inspection.id);
  await backend.query(`update files set created_at = '2020-01-01' where user_id = $1`, [driver.id]);
  await backend.runTask('removeUnreferencedFiles');

  assert.deepEqual(await driver.pullRecords('inspections'), []);
  assert.deepEqual(await listIds(owner, driver, 'reports'), [inspection.id]);
  assert.equal(await getFileStatus(owner, driver, inspection, inspection.signatureFileId), 200);
});

test('deleting a report from before the membership does not share it', async () => {
  const { owner, driver } = await createFleet(backend);
  const { inspection } = await pushReport(driver, { at: BEFORE_JOINING });
  await deleteRecord(driver, 'inspections', inspection.id);
  assert.deepEqual(await listIds(owner, driver, 'reports'), []);
});

test('after the retention period, a report goes when it is deleted or the driver leaves', async () => {
  const { owner } = await createFleet(backend, { region: 'US' });
  const driver = await addDriver(backend, owner, 'Vic', { startedAt: subtractHours(200 * 24) });
  const deleted = await pushReport(driver, { at: subtractHours(100 * 24) });
  const kept = await pushReport(driver, { at: subtractHours(100 * 24) });
  await deleteRecord(driver, 'inspections', deleted.inspection.id);
  assert.deepEqual(await listIds(owner, driver, 'reports'), [kept.inspection.id]);
  await leaveFleet(driver);
  assert.deepEqual(await listIds(owner, driver, 'reports'), []);
});

test('the server retains a report for at least as long as the phone says', async () => {
  for (const region of REGIONS) {
    const rows = await backend.query(
      `select at, get_retention_end($1, at) as retention_end
       from generate_series(timestamptz '2027-01-01', '2028-01-01', '7 hours') as at`,
      [region],
    );
    for (const timeZone of ['Pacific/Honolulu', 'Europe/Helsinki']) {
      for (const { at, retentionEnd } of rows) {
        const lastDay = toDateTime(getRetentionEndDate({ at, region }, timeZone), timeZone);
        assert.ok(lastDay.endOf('day').toMillis() < Date.parse(retentionEnd), `${region} ${at}`);
      }
    }
  }
});

test('earlier driving counts towards the limits, but its times, town and note stay hidden', async () => {
  const { owner } = await createFleet(backend);
  const startedAt = subtractHours(1);
  const driver = await addDriver(backend, owner, 'Vic', { startedAt });
  const details = { location: 'Hiddenton', note: 'Hidden note' };
  await driver.pushRecords('dutyEntries', [
    { status: 'other', start: subtractHours(6), end: subtractHours(5), details },
    { status: 'drive', start: subtractHours(5), details },
  ]);

  const { driver: row } = await getBody(owner, getDriverPath(driver));
  const days = await listItems(owner, driver, 'hours');
  assert.ok(row.infringements.some(({ rule }) => rule === 'eu_break'));
  assert.ok(days.flatMap((day) => day.entries).every(({ start }) => start === startedAt));
  assert.doesNotMatch(JSON.stringify([row, days]), new RegExp(`Hidden|${subtractHours(5)}`));
});

test('an infringement from before the membership stays hidden', async () => {
  const { owner, driver } = await createFleet(backend);
  const start = subtractHours(MEMBERSHIP_AGE_HOURS + 7);
  await driver.pushRecords('dutyEntries', [
    { status: 'drive', start, end: BEFORE_JOINING },
    { status: 'rest', start: BEFORE_JOINING },
  ]);
  assert.equal((await waitForDashboard(owner)).totals.infringementCount, 0);
});

test('hours stop where the membership ended, and later corrections stay hidden', async () => {
  const { owner, driver } = await createFleet(backend);
  const [entry] = await driver.pushRecords('dutyEntries', [{ status: 'rest', start: AS_MEMBER }]);
  await leaveFleet(driver);
  await driver.pushRecords('dutyEntries', [
    { ...entry, end: AFTER_LEAVING, updatedAt: AFTER_LEAVING },
    { status: 'drive', start: AFTER_LEAVING },
  ]);
  await driver.pushRecords('dutyRevisions', [
    { entryId: entry.id, at: AFTER_LEAVING, reason: 'No' },
  ]);

  const { endedAt } = (await getBody(owner, getDriverPath(driver))).driver;
  assert.deepEqual((await listEntries(owner, driver))[0], { ...entry, end: endedAt });
});

test('a former driver leaves the dashboard, and their new name and deadlines stay hidden', async () => {
  const { owner, driver } = await createFleet(backend);
  await leaveFleet(driver);
  await driver.pushRecords('settings', [
    { ...driver.settings, id: SINGLETON_ID, name: 'New Name', updatedAt: AFTER_LEAVING },
  ]);
  const details = (await getBody(owner, getDriverPath(driver))).driver;
  assert.deepEqual(Object.keys(details), ['id', 'name', 'email', 'startedAt', 'endedAt']);
  assert.equal(details.name, 'Dara Flynn');
  assert.deepEqual((await getBody(owner, '/fleet/drivers')).items, []);
  assert.equal((await getBody(owner, '/fleet/former-drivers')).items[0].name, 'Dara Flynn');
});

test('of a driver’s deadlines, only the dates of licences and medicals are shared', async () => {
  const { owner, driver } = await createFleet(backend);
  const fields = { title: 'Hidden', dueDate: '2031-01-01', remindDays: [] };
  const [{ id }] = await driver.pushRecords('deadlines', [
    { type: 'medical', ...fields },
    { type: 'other', ...fields },
    { type: 'insurance', ...fields },
  ]);
  const { deadlines } = (await getBody(owner, getDriverPath(driver))).driver;
  assert.deepEqual(deadlines, [{ id, type: 'medical', dueDate: '2031-01-01' }]);
});

test('neither another owner nor a fellow driver can open a driver', async () => {
  const { owner, driver } = await createFleet(backend);
  const colleague = await addDriver(backend, owner, 'Vic');
  const { owner: otherOwner } = await createFleet(backend);
  for (const suffix of ['', '/hours', '/reports', '/jobs']) {
    assert.equal((await otherOwner.http.get(getDriverPath(driver, suffix))).status, 404);
    assert.equal((await colleague.http.get(getDriverPath(driver, suffix))).status, 403);
  }
});
