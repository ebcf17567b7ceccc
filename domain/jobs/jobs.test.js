import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { buildJob, SAMPLE_COST_SHEET } from '../../dev/seed/jobRecords.js';
import { findJobInspection } from './jobInspection.js';
import { calculateJobProfit, calculateProfitPerHour } from './jobProfit.js';
import { resolveJobStates } from './jobStates.js';

const buildPreTrip = (id, at, vehicleId = 'truck') => ({
  id,
  at,
  kind: 'pre',
  vehicles: [{ id: vehicleId }],
});

test('an unpriced job has costs and no profit', () => {
  assert.deepEqual(calculateJobProfit(buildJob({ costSheet: SAMPLE_COST_SHEET })), {
    revenue: undefined,
    costs: '419.23',
    fuelCost: '369.23',
    profit: undefined,
  });
});

test('a cancelled job counts its fee and actual costs, not its rate and cost sheet', () => {
  const job = buildJob({
    rate: '2000.00',
    costSheet: SAMPLE_COST_SHEET,
    isCancelled: true,
    cancellationFee: '150.00',
    cancellationCosts: '61.50',
  });
  assert.equal(calculateJobProfit(job).profit, '88.50');
});

test('profit per hour divides by the time on duty', () => {
  assert.equal(calculateProfitPerHour('1580.77', 630), '150.55');
});

test('profit per hour is absent without time on duty', () => {
  assert.equal(calculateProfitPerHour('1580.77', 0.5), undefined);
});

test('of several started jobs, the same one is active in any order', () => {
  const jobs = [
    buildJob({ id: 'c', startedAt: '2027-01-05T08:00:00Z' }),
    buildJob({ id: 'a', startedAt: '2027-01-05T09:00:00Z' }),
    buildJob({ id: 'b', startedAt: '2027-01-05T09:00:00Z' }),
  ];
  const property = fc.property(fc.shuffledSubarray(jobs, { minLength: 3 }), (shuffledJobs) => {
    const states = Object.fromEntries(
      resolveJobStates(shuffledJobs).map(({ id, state }) => [id, state]),
    );
    assert.deepEqual(states, { a: 'planned', b: 'active', c: 'planned' });
  });
  fc.assert(property, { seed: 5 });
});

for (const [description, inspections, expectedId] of [
  [
    'the last pre-trip before its start',
    [buildPreTrip('first', '2027-01-05T05:00:00Z'), buildPreTrip('last', '2027-01-05T07:00:00Z')],
    'last',
  ],
  ['a pre-trip signed after its start', [buildPreTrip('during', '2027-01-05T08:10:00Z')], 'during'],
  ['no pre-trip of the previous shift', [buildPreTrip('old', '2027-01-04T09:00:00Z')], undefined],
  ['no pre-trip after its close', [buildPreTrip('next', '2027-01-06T07:00:00Z')], undefined],
  [
    'no pre-trip of another vehicle',
    [buildPreTrip('other', '2027-01-05T07:00:00Z', 'van')],
    undefined,
  ],
]) {
  test(`a job links ${description}`, () => {
    const job = buildJob({
      vehicleId: 'truck',
      startedAt: '2027-01-05T08:00:00Z',
      closedAt: '2027-01-05T18:00:00Z',
    });
    assert.equal(findJobInspection(job, inspections)?.id, expectedId);
  });
}
