import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mock, test } from 'node:test';
import { COLLECTIONS } from '@haulworthy/domain';
import { noop } from 'es-toolkit';
import { createUser } from '../../dev/backend/apiUser.js';
import { postListing } from '../../dev/backend/leases.js';
import { createHeadlessPhone } from '../../tests/support/headlessPhone.js';
import { NOW, TRACTOR } from '../../tests/support/inspectionFixtures.js';
import { buildReport } from '../../tests/support/legalStatus.js';
import { setUpBackend } from '../../tests/support/serverBackend.js';
import { ApiError } from '../api/client.js';
import { generateExportEntries, loadExportContents } from './dataExport.js';

const backend = await setUpBackend();
const OLD_INSTANT = '2021-03-01T06:00:00.000Z';

/** Returns a restarted phone that has pulled `reportCount` old reports, but not their signatures. */
async function createRestoredPhone(testContext, reportCount = 0) {
  const user = await createUser(backend);
  const reports = Array.from({ length: reportCount }, () => buildReport({ at: OLD_INSTANT }));
  for (const { signatureFileId } of reports)
    await user.uploadFile(Buffer.from('signature'), signatureFileId);
  await user.pushRecords('inspections', reports);
  const phone = await createHeadlessPhone(backend, user);
  testContext.after(phone.stop);
  await phone.sync.run();
  await phone.restart();
  return { phone, reports, user };
}

/** Resolves to `{ [path]: text }`. */
async function exportTexts(phone, signal = new AbortController().signal) {
  const options = { signal, onProgress: noop, onMissingFile: noop };
  const texts = {};
  for await (const { path, bytes } of generateExportEntries(
    phone,
    await loadExportContents(phone),
    options,
  )) {
    texts[path] = Buffer.from(bytes).toString();
  }
  return texts;
}

test('every collection has a CSV and a JSON file', async (testContext) => {
  const { phone } = await createRestoredPhone(testContext);
  const paths = Object.keys(await exportTexts(phone)).filter((path) => !path.includes('/server/'));
  const countPaths = (extension) => paths.filter((path) => path.endsWith(extension)).length;
  assert.deepEqual(
    [countPaths('.csv'), countPaths('.json')],
    [COLLECTIONS.length, COLLECTIONS.length],
  );
});

test('a record of a month that is not loaded is exported', async (testContext) => {
  const { phone, reports } = await createRestoredPhone(testContext, 1);
  assert.deepEqual(phone.records.list('inspections'), []);
  const [{ updatedAt, ...exported }] = JSON.parse(
    (await exportTexts(phone))['records/inspections.json'],
  );
  assert.deepEqual(exported, JSON.parse(JSON.stringify(reports[0])));
});

test('a deleted record is not exported', async (testContext) => {
  const { phone, reports } = await createRestoredPhone(testContext, 1);
  await phone.records.remove('inspections', reports[0].id);
  assert.equal((await exportTexts(phone))['records/inspections.json'], '[]');
});

test('text that looks like a formula stays text in the CSV', async (testContext) => {
  const { phone } = await createRestoredPhone(testContext);
  await phone.records.save(
    'inspections',
    buildReport({ driverName: '=SUM(A1)', vehicles: [TRACTOR] }),
  );
  assert.match((await exportTexts(phone))['records/inspections.csv'], /,"'=SUM\(A1\)",/);
});

test('a file on the server is exported without being stored on the phone', async (testContext) => {
  const { phone, reports } = await createRestoredPhone(testContext, 1);
  const texts = await exportTexts(phone);
  assert.equal(texts[`files/inspections/${reports[0].signatureFileId}.png`], 'signature');
  assert.equal(phone.adapters.fileSystem.files.size, 0);
});

test('a vault file keeps its extension', async (testContext) => {
  const { phone } = await createRestoredPhone(testContext);
  const fileId = await phone.files.addFromBase64(btoa('%PDF'));
  const file = { fileId, name: 'Policy.pdf', mimeType: 'application/pdf', byteCount: 4 };
  await phone.records.save('documents', { type: 'other', pages: [], file });
  assert.equal((await exportTexts(phone))[`files/documents/${fileId}.pdf`], '%PDF');
});

test('a file that was never uploaded is listed with that reason', async (testContext) => {
  const { phone } = await createRestoredPhone(testContext);
  const fileId = randomUUID();
  await phone.records.save('documents', {
    type: 'other',
    pages: [{ fileId, source: 'camera', at: NOW }],
  });
  assert.match(
    (await exportTexts(phone))['missing-files.csv'],
    new RegExp(`${fileId}.jpg,Still on the phone that added it`),
  );
});

test('without signal, one failed request lists all remote files as missing', async (testContext) => {
  const { phone } = await createRestoredPhone(testContext, 3);
  phone.proxy.getFault = mock.fn(() => 'dropRequest');
  const texts = await exportTexts(phone);
  assert.equal(texts['missing-files.csv'].match(/^files.*no signal/gm).length, 3);
  assert.equal(phone.proxy.getFault.mock.callCount(), 1);
});

test('a record that only the server has is exported', async (testContext) => {
  const { phone, user } = await createRestoredPhone(testContext);
  await postListing(user);
  assert.match(
    (await exportTexts(phone))['records/server/listings.csv'],
    /,DAF XF 480,450.00,GBP,UK_EU,Rugby,,Avon/,
  );
});

test("a listing's photo is exported", async (testContext) => {
  const { phone, user } = await createRestoredPhone(testContext);
  const photoId = await user.uploadFile(Buffer.from('photo'));
  await postListing(user, { photoIds: [photoId] });
  assert.equal((await exportTexts(phone))[`files/listings/${photoId}.jpg`], 'photo');
});

test("without signal, the server's records are listed as missing", async (testContext) => {
  const { phone } = await createRestoredPhone(testContext);
  phone.proxy.getFault = () => 'dropRequest';
  assert.match((await exportTexts(phone))['missing-files.csv'], /^records\/server,.*no signal/m);
});

test('a download that meets the rate limit is repeated', async (testContext) => {
  const { phone, reports } = await createRestoredPhone(testContext, 1);
  const rateLimitError = new ApiError('Too many attempts.', { status: 429 });
  mock.method(phone.api, 'get').mock.mockImplementationOnce(() => Promise.reject(rateLimitError));
  const texts = await exportTexts(phone);
  assert.equal(texts[`files/inspections/${reports[0].signatureFileId}.png`], 'signature');
});

test('an aborted export stops', async (testContext) => {
  const { phone } = await createRestoredPhone(testContext, 1);
  await assert.rejects(exportTexts(phone, AbortSignal.abort()), /cancelled/);
});
