import assert from 'node:assert/strict';
import { test } from 'node:test';
import Papa from 'papaparse';
import { buildDetentionSession, buildJob, SAMPLE_COST_SHEET } from '../../dev/seed/jobRecords.js';
import { calculateJobTotals, getJobPeriod, listClosedJobs } from './history.js';
import { formatJobsCsv } from './jobsCsv.js';

const timeZone = 'America/Chicago';
const now = '2027-01-06T18:00:00.000Z';
const buildClosedJob = (fields) =>
  buildJob({ closedAt: now, rate: '2000.00', costSheet: SAMPLE_COST_SHEET, ...fields });

function exportRow(job) {
  const csv = formatJobsCsv({ jobs: [job], sessions: [], vehicles: [], timeZone });
  return Papa.parse(csv, { header: true }).data[0];
}

test('a week starts on Monday in the home-base zone', () => {
  const sundayJob = buildClosedJob({ closedAt: '2027-01-04T05:59:59.999Z' });
  const mondayJob = buildClosedJob({ closedAt: '2027-01-04T06:00:00.000Z' });
  const period = getJobPeriod({ unit: 'week', offset: 0, now, timeZone });
  assert.deepEqual(listClosedJobs([sundayJob, mondayJob], period), [mondayJob]);
});

test('a month follows a clock change', () => {
  assert.deepEqual(getJobPeriod({ unit: 'month', offset: -2, now, timeZone }), {
    from: '2026-11-01T05:00:00.000Z',
    to: '2026-12-01T05:59:59.999Z',
  });
});

test('totals keep currencies apart', () => {
  const jobs = [buildClosedJob(), buildClosedJob(), buildClosedJob({ currency: 'EUR' })];
  assert.deepEqual(calculateJobTotals(jobs, []).profit, [
    { currency: 'EUR', amount: '1580.77' },
    { currency: 'USD', amount: '3161.54' },
  ]);
});

test('an unpriced job is counted and not summed', () => {
  const { profit, unpricedCount } = calculateJobTotals([buildClosedJob({ rate: undefined })], []);
  assert.deepEqual({ profit, unpricedCount }, { profit: [], unpricedCount: 1 });
});

test('totals include only paid claims', () => {
  const job = buildClosedJob();
  const sessions = ['draft', 'sent', 'paid', 'refused'].map((claimStatus) =>
    buildDetentionSession(job, {
      arriveAt: '2027-01-06T14:30:00.000Z',
      departAt: now,
      claimStatus,
    }),
  );
  assert.deepEqual(calculateJobTotals([job], sessions).paidClaims, [
    { currency: 'USD', amount: '75.00' },
  ]);
});

test('the CSV leaves the profit of an unpriced job empty', () => {
  assert.equal(exportRow(buildClosedJob({ rate: undefined })).Profit, '');
});

test('the CSV keeps a loss as a number', () => {
  assert.equal(exportRow(buildClosedJob({ rate: '400.00' })).Profit, '-19.23');
});

test('the CSV keeps markup, quotes and commas in a name', () => {
  const brokerName = '<b>"Smith", O\'Neil & Sons</b>';
  assert.equal(exportRow(buildClosedJob({ brokerName })).Broker, brokerName);
});

test('the CSV keeps a leading = from becoming a formula', () => {
  const row = exportRow(buildClosedJob({ ref: '=1', brokerName: '=2', pickup: '=3', drop: '=4' }));
  assert.deepEqual([row.Reference, row.Broker, row.Pickup, row.Drop], ["'=1", "'=2", "'=3", "'=4"]);
});

test('the CSV has the figures of the cost sheet', () => {
  const row = exportRow(buildClosedJob());
  assert.deepEqual([row.Fuel, row['Total costs'], row.Profit], ['369.23', '419.23', '1580.77']);
});
