import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildDetentionSession, buildJob } from '../../dev/seed/jobRecords.js';
import { listBrokerDebts, listReceivables } from './moneyOwed.js';

const now = '2027-01-06T18:00:00.000Z';
const buildUnpaidJob = (fields) =>
  buildJob({ closedAt: now, rate: '1000.00', brokerName: 'Redbud Logistics', ...fields });
const listDebts = (jobs, sessions = []) =>
  listBrokerDebts(listReceivables(jobs, sessions), {
    today: '2027-01-06',
    timeZone: 'America/Chicago',
  });

test('a broker owes its unpaid loads and sent claims', () => {
  const job = buildUnpaidJob();
  const sessions = ['draft', 'sent', 'paid', 'refused'].map((claimStatus, index) =>
    buildDetentionSession(job, {
      arriveAt: `2027-01-0${index + 1}T14:30:00.000Z`,
      departAt: `2027-01-0${index + 1}T18:00:00.000Z`,
      sentAt: now,
      claimStatus,
    }),
  );
  assert.deepEqual(listDebts([job], sessions)[0].totals, [{ currency: 'USD', amount: '1075.00' }]);
});

test('paid, unpriced and active jobs are not owed', () => {
  const jobs = [
    buildUnpaidJob({ paidOn: '2027-01-06' }),
    buildUnpaidJob({ rate: undefined }),
    buildJob({ rate: '900.00', startedAt: now }),
  ];
  assert.deepEqual(listDebts(jobs), []);
});

test('a cancelled job owes its fee', () => {
  const [debt] = listDebts([buildUnpaidJob({ isCancelled: true, cancellationFee: '150.00' })]);
  assert.equal(debt.totals[0].amount, '150.00');
});

test('spellings of one name, with or without the MC number, are one broker', () => {
  const jobs = [
    buildUnpaidJob({ brokerMc: '900101' }),
    buildUnpaidJob({ brokerName: 'REDBUD  logistics.' }),
    buildUnpaidJob({ brokerName: undefined, brokerMc: '900101' }),
  ];
  assert.equal(listDebts(jobs).length, 1);
});

test('the broker with the oldest debt comes first', () => {
  const jobs = [
    buildUnpaidJob(),
    buildUnpaidJob({ brokerName: 'Slow Pay', closedAt: '2026-11-01T12:00:00.000Z' }),
  ];
  assert.equal(listDebts(jobs)[0].brokerName, 'Slow Pay');
});

test('the age of a debt counts days in the home-base zone', () => {
  const [debt] = listDebts([buildUnpaidJob({ closedAt: '2027-01-06T03:00:00.000Z' })]);
  assert.equal(debt.receivables[0].ageDays, 1);
});
