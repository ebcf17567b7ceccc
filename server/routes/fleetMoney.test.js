import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readBody } from '../../dev/backend/apiUser.js';
import { createSentInvoice } from '../../dev/seed/invoiceRecords.js';
import { buildDetentionSession, buildJob, SAMPLE_COST_SHEET } from '../../dev/seed/jobRecords.js';
import {
  createFleet,
  getBody,
  getDateFromToday,
  subtractHours,
} from '../../tests/support/fleet.js';
import { TRACTOR } from '../../tests/support/inspectionFixtures.js';
import { setUpBackend } from '../../tests/support/serverBackend.js';

const backend = await setUpBackend();
const today = getDateFromToday(0);

const getSummaries = async (owner) =>
  (await getBody(owner, '/fleet/money', { monthCount: 2 })).currencies;

const buildClosedJob = (fields) =>
  buildJob({ closedAt: subtractHours(0), vehicleId: TRACTOR.id, rate: '2000.00', ...fields });

async function createFleetWithPaidJob() {
  const { owner, driver } = await createFleet(backend);
  const [job] = await driver.pushRecords('jobs', [
    buildClosedJob({ currency: 'GBP', paidOn: today }),
  ]);
  return { owner, driver, job };
}

test('profit is summed by truck and driver, with each currency apart', async () => {
  const { owner, driver } = await createFleet(backend);
  await driver.pushRecords('jobs', [
    buildClosedJob({ costSheet: SAMPLE_COST_SHEET }),
    buildClosedJob({ costSheet: SAMPLE_COST_SHEET }),
    buildClosedJob({ currency: 'EUR' }),
    buildClosedJob({ isPrivate: true }),
  ]);
  const [euros, dollars] = await getSummaries(owner);
  assert.deepEqual([euros.currency, euros.profit], ['EUR', '2000.00']);
  assert.deepEqual(dollars.trucks, [{ label: TRACTOR.reg, profit: '3161.54' }]);
  assert.deepEqual(dollars.drivers, [{ label: 'Dara Flynn', profit: '3161.54' }]);
  assert.equal(dollars.months.at(-1).cashOut, '838.46');
});

test('a job without a rate is counted, and left out of the profit', async () => {
  const { owner, driver } = await createFleet(backend);
  await driver.pushRecords('jobs', [
    buildClosedJob({ rate: undefined, costSheet: SAMPLE_COST_SHEET }),
  ]);
  const [{ profit, unpricedCount }] = await getSummaries(owner);
  assert.deepEqual([profit, unpricedCount], ['0.00', 1]);
});

test('a paid job and its paid claim are cash in', async () => {
  const { owner, driver, job } = await createFleetWithPaidJob();
  const times = { arriveAt: subtractHours(4.5), departAt: subtractHours(1) };
  await driver.pushRecords('detentionSessions', [
    buildDetentionSession(job, { ...times, claimStatus: 'paid', paidOn: today }),
  ]);
  assert.equal((await getSummaries(owner))[0].months.at(-1).cashIn, '2075.00');
});

test('one wait that two phones timed is cash in once', async () => {
  const { owner, driver, job } = await createFleetWithPaidJob();
  const fields = {
    arriveAt: subtractHours(4.5),
    departAt: subtractHours(1),
    claimStatus: 'paid',
    paidOn: today,
  };
  await driver.pushRecords('detentionSessions', [
    buildDetentionSession(job, fields),
    buildDetentionSession(job, fields),
  ]);
  assert.equal((await getSummaries(owner))[0].months.at(-1).cashIn, '2075.00');
});

test('a job that both the driver and its invoice mark as paid counts once', async () => {
  const { owner, driver, job } = await createFleetWithPaidJob();
  const source = { kind: 'job', driverId: driver.id, recordId: job.id };
  const lines = [{ desc: 'Haulage', qty: 1, unit: '2000.00', source }];
  const { id } = await createSentInvoice(owner, { lines });
  readBody(await owner.http.post(`/invoices/${id}/pay`, { paidOn: today }));
  assert.equal((await getSummaries(owner))[0].months.at(-1).cashIn, '2400.00');
});

test('unpaid invoices are grouped by the days since they were issued', async () => {
  const { owner } = await createFleet(backend);
  for (const dayCount of [30, 31, 400]) {
    const { id } = await createSentInvoice(owner);
    await backend.query('update invoices set issued_on = issued_on - $2::integer where id = $1', [
      id,
      dayCount,
    ]);
  }
  const [{ invoiceAges }] = await getSummaries(owner);
  assert.deepEqual(
    invoiceAges.map(({ amount }) => amount),
    ['600.00', '600.00', '0.00', '600.00'],
  );
});
