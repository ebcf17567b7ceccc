import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { HOUR_MS } from '@haulworthy/domain';
import { range } from 'es-toolkit';
import { createUser, readBody } from '../../dev/backend/apiUser.js';
import { offsetPosition, RUGBY } from '../../tests/support/places.js';
import { setUpBackend } from '../../tests/support/serverBackend.js';

const backend = await setUpBackend({ RATE_LIMIT_MULTIPLIER: '1' });
const [author, ...voters] = await Promise.all(range(4).map(() => createUser(backend)));
const [voter] = voters;

beforeEach(() =>
  backend.query('delete from stop_reports').then(() => backend.query('delete from rate_limits')),
);

const postReport = (fields, user = author) =>
  user.http.post('/stop-reports', { kind: 'parking', value: 'full', ...RUGBY, ...fields });
const createReport = async (fields, user) => readBody(await postReport(fields, user)).report;
const putVote = (user, { id }, vote) => user.http.put(`/stop-reports/${id}/vote`, { vote });
const listReports = async (params) =>
  readBody(await voter.http.get('/stop-reports', { params: { ...RUGBY, ...params } })).reports;
const listValues = async (params) => (await listReports(params)).map(({ value }) => value);

test('another driver sees a report without its author', async () => {
  const { id, at, expiresAt } = await createReport();
  assert.deepEqual(await listReports(), [
    {
      id,
      kind: 'parking',
      value: 'full',
      ...RUGBY,
      at,
      expiresAt,
      isOwn: false,
      confirms: 0,
      denies: 0,
    },
  ]);
});

for (const [fields, expectedHours] of [
  [{ kind: 'parking', value: 'some' }, 4],
  [{ kind: 'weighbridge', value: 'open' }, 4],
  [{ kind: 'low_bridge', value: undefined, heightM: 4.2 }, 30 * 24],
]) {
  test(`a ${fields.kind} report lasts ${expectedHours} hours`, async () => {
    const { at, expiresAt } = await createReport(fields);
    assert.equal(Date.parse(expiresAt) - Date.parse(at), expectedHours * HOUR_MS);
  });
}

test('an expired report is hidden at once', async () => {
  await createReport();
  await backend.query("update stop_reports set expires_at = now() - interval '1 second'");
  assert.deepEqual(await listReports(), []);
});

test('the clean-up task deletes only expired reports', async () => {
  await createReport();
  await backend.query('update stop_reports set expires_at = now()');
  const { id } = await createReport({}, voter);
  await backend.runTask('deleteExpiredStopReports');
  assert.deepEqual(await backend.query('select id from stop_reports'), [{ id }]);
});

test('reports within the radius are listed nearest first', async () => {
  await createReport({ value: 'some', ...offsetPosition(RUGBY, { eastKm: 9 }) });
  await createReport({ value: 'full', ...offsetPosition(RUGBY, { northKm: 8 }) });
  await createReport({ value: 'plenty', ...offsetPosition(RUGBY, { northKm: 8, eastKm: 8 }) });
  assert.deepEqual(await listValues({ radiusKm: 10 }), ['full', 'some']);
});

test("a new report replaces its author's earlier one there, and no one else's", async () => {
  await createReport({ value: 'plenty' }, voter);
  await createReport({ value: 'some' });
  await createReport({ value: 'full' });
  assert.deepEqual(await listValues(), ['full', 'plenty']);
});

test('a user has one vote, which they can change', async () => {
  const report = await createReport();
  await Promise.all(range(3).map(() => putVote(voter, report, 'deny')));
  await putVote(voter, report, 'confirm');
  const [{ confirms, denies, ownVote }] = await listReports();
  assert.deepEqual({ confirms, denies, ownVote }, { confirms: 1, denies: 0, ownVote: 'confirm' });
});

test('the author cannot vote', async () => {
  assert.equal((await putVote(author, await createReport(), 'confirm')).status, 403);
});

test('the third denial hides a report', async () => {
  const report = await createReport();
  const visibleCounts = [];
  for (const user of voters) {
    await putVote(user, report, 'deny');
    visibleCounts.push((await listReports()).length);
  }
  assert.deepEqual(visibleCounts, [1, 1, 0]);
});

test('only the author can remove a report', async () => {
  const path = `/stop-reports/${(await createReport()).id}`;
  assert.equal((await voter.http.delete(path)).status, 404);
  assert.equal((await author.http.delete(path)).status, 204);
  assert.deepEqual(await listReports(), []);
});

for (const [heightText, expectedHeightM] of [
  ['4.2', 4.2],
  ['4,2 m', 4.2],
  ['13\'6"', 4.1148],
  ['13’6”', 4.1148],
  ['13 ft 6', 4.1148],
]) {
  test(`the height ${heightText} is stored as ${expectedHeightM} m`, async () => {
    const report = await createReport({ kind: 'low_bridge', heightM: heightText });
    assert.equal(report.heightM, expectedHeightM);
  });
}

for (const [field, fields] of [
  ['value', { value: 'open' }],
  ['heightM', { kind: 'low_bridge' }],
  ['heightM', { kind: 'low_bridge', heightM: 42 }],
  ['kind', { kind: 'constructor' }],
  ['lat', { lat: 91 }],
]) {
  test(`${JSON.stringify(fields)} is refused with an error for ${field}`, async () => {
    const { status, data } = await postReport(fields);
    assert.equal(status, 422);
    assert.ok(data.fieldErrors[field]);
  });
}

test('the 21st report in an hour is refused', async () => {
  for (let count = 0; count < 20; count += 1) await createReport();
  assert.equal((await postReport()).status, 429);
});
