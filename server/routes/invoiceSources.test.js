import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addJobToInvoiceDraft } from '@haulworthy/domain';
import { range } from 'es-toolkit';
import { readBody } from '../../dev/backend/apiUser.js';
import { createFleetMember, createFleetOwner } from '../../dev/backend/fleets.js';
import {
  buildInvoice,
  createDraftInvoice,
  createSentInvoice,
} from '../../dev/seed/invoiceRecords.js';
import { buildDetentionSession, buildJob } from '../../dev/seed/jobRecords.js';
import { setUpBackend } from '../../tests/support/serverBackend.js';

const CLOSED_JOB = { rate: '500.00', currency: 'GBP', closedAt: '2026-06-02T16:00:00.000Z' };
const WAIT = { arriveAt: '2026-06-02T08:00:00.000Z', departAt: '2026-06-02T11:30:00.000Z' };

const backend = await setUpBackend();

const listJobs = async ({ http }) => readBody(await http.get('/invoices/jobs')).items;

/** A fleet whose driver has closed a job of 500.00 with a claim of 75.00. */
async function arrangeClosedJob() {
  const owner = await createFleetOwner(backend);
  const driver = await createFleetMember(backend, owner, {
    startedAt: '2026-06-01T00:00:00Z',
    settings: { name: 'Ana Ruiz' },
  });
  const [job] = await driver.pushRecords('jobs', [buildJob(CLOSED_JOB)]);
  await driver.pushRecords('detentionSessions', [buildDetentionSession(job, WAIT)]);
  const params = { driverId: driver.id, jobId: job.id };
  const template = readBody(await owner.http.get('/invoices/template', { params }));
  return { owner, driver, job, lines: addJobToInvoiceDraft({}, template.job, 'UTC').lines };
}

test('a closed job gives one line for its rate and one for its claim', async () => {
  const { lines } = await arrangeClosedJob();
  assert.deepEqual(
    lines.map(({ desc, unit }) => [desc, unit]),
    [
      ['Freight: Dallas, TX to Tulsa, OK', '500.00'],
      ['Detention at Tulsa, OK: 1 h 30 min at £50.00 an hour', '75.00'],
    ],
  );
});

test('refused, running, unpriced and free waits are not offered', async () => {
  const { owner, driver, job } = await arrangeClosedJob();
  const laterWait = { arriveAt: '2026-06-02T13:00:00.000Z', departAt: job.closedAt };
  const sessions = [
    { claimStatus: 'refused' },
    { departAt: undefined },
    { ratePerHour: undefined },
    { departAt: '2026-06-02T15:00:40.000Z' },
  ].map((fields) => buildDetentionSession(job, { ...laterWait, ...fields }));
  // Each replaces the previous one, so that none is left out only for being a duplicate.
  for (const session of sessions) {
    await driver.pushRecords('detentionSessions', [{ ...session, id: sessions[0].id }]);
    assert.equal((await listJobs(owner))[0].charges.length, 2);
  }
});

test('of two sessions for one wait, only the one that stopped first is offered', async () => {
  const { owner, driver, job } = await arrangeClosedJob();
  await driver.pushRecords('detentionSessions', [
    buildDetentionSession(job, { ...WAIT, departAt: '2026-06-02T12:00:00.000Z' }),
    buildDetentionSession(job, { arriveAt: '2026-06-02T13:00:00.000Z', departAt: job.closedAt }),
  ]);
  const [{ charges }] = await listJobs(owner);
  assert.deepEqual(
    charges.map(({ amount }) => amount),
    ['500.00', '75.00', '50.00'],
  );
});

test('a second session for an invoiced wait is not offered', async () => {
  const { owner, driver, job, lines } = await arrangeClosedJob();
  await createSentInvoice(owner, { lines });
  const session = buildDetentionSession(job, { ...WAIT, departAt: '2026-06-02T11:00:00.000Z' });
  await driver.pushRecords('detentionSessions', [session]);
  assert.deepEqual(await listJobs(owner), []);
});

test('private, earlier and open jobs can be neither listed nor invoiced', async () => {
  const { owner, driver, lines } = await arrangeClosedJob();
  const jobs = [
    { isPrivate: true },
    { closedAt: '2026-05-01T00:00:00Z' },
    { state: 'planned' },
  ].map((fields) => buildJob({ ...CLOSED_JOB, ...fields }));
  await driver.pushRecords('jobs', jobs);
  assert.equal((await listJobs(owner)).length, 1);
  for (const { id } of jobs) {
    const line = { ...lines[0], source: { ...lines[0].source, recordId: id } };
    await assert.rejects(createDraftInvoice(owner, { lines: [line] }), /404/);
  }
});

test('of concurrent invoices for one job, only one is saved', async () => {
  const { owner, lines } = await arrangeClosedJob();
  const responses = await Promise.all(
    range(4).map(() => owner.http.post('/invoices', buildInvoice({ lines }))),
  );
  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 409, 409, 409]);
});

test('one invoice cannot bill a job twice', async () => {
  const { owner, lines } = await arrangeClosedJob();
  await assert.rejects(createDraftInvoice(owner, { lines: [lines[0], lines[0]] }), /one line only/);
});

test('a job cannot be billed in another currency', async () => {
  const { owner, lines } = await arrangeClosedJob();
  await assert.rejects(createDraftInvoice(owner, { lines, currency: 'EUR' }), /priced in GBP/);
});

test('a claim that is taken off a draft is offered again', async () => {
  const { owner, lines } = await arrangeClosedJob();
  const { id } = await createDraftInvoice(owner, { lines });
  assert.deepEqual(await listJobs(owner), []);
  await createDraftInvoice(owner, { id, lines: [lines[0]] });
  const [{ charges }] = await listJobs(owner);
  assert.deepEqual(
    charges.map(({ amount }) => amount),
    ['75.00'],
  );
});

test('voiding an invoice frees its job and claim', async () => {
  const { owner, lines } = await arrangeClosedJob();
  const { id } = await createSentInvoice(owner, { lines });
  await assert.rejects(createDraftInvoice(owner, { lines }), /already on INV-0001/);
  readBody(await owner.http.post(`/invoices/${id}/void`));
  assert.equal((await createSentInvoice(owner, { lines })).total, '690.00');
});

test('a sent invoice stays whole, without the driver, after the driver’s account is deleted', async () => {
  const { owner, driver, lines } = await arrangeClosedJob();
  const sentInvoice = await createSentInvoice(owner, { lines });
  readBody(await driver.http.delete('/account', { data: { password: driver.password } }));
  const { invoice } = readBody(await owner.http.get(`/invoices/${sentInvoice.id}`));
  assert.deepEqual(invoice, { ...sentInvoice, lines: lines.map(({ source, ...line }) => line) });
  const rows = await backend.query(
    'select invoices::text from invoices union all select sources::text from invoice_line_sources sources',
  );
  assert.doesNotMatch(JSON.stringify(rows), new RegExp(`${driver.id}|Ana Ruiz`));
});
