import Big from 'big.js';
import { divideAmount, roundAmount } from '../values/amounts.js';
import { calculateTripCosts } from './loadProfit.js';

/** Returns what the broker pays for `job`, or undefined if the job is unpriced. */
export const getJobRevenue = (job) => (job.isCancelled ? job.cancellationFee : job.rate);

export const isJobUnpaid = (job) =>
  job.state === 'closed' && !job.paidOn && Number(getJobRevenue(job)) > 0;

function calculateJobCosts(job) {
  if (job.isCancelled) return { totalCost: Big(job.cancellationCosts ?? 0) };
  return job.costSheet && calculateTripCosts(job.costSheet);
}

/**
 * Returns `{ revenue, costs, fuelCost, profit }` in `job.currency`. An unpriced job has no
 * `revenue` or `profit`, and a job without a cost sheet no costs. A cancelled job did not run as
 * its cost sheet planned, so its fee and actual costs count instead.
 */
export function calculateJobProfit(job) {
  const revenue = getJobRevenue(job);
  const { totalCost, fuelCost } = calculateJobCosts(job) ?? {};
  return {
    revenue,
    costs: totalCost && roundAmount(totalCost),
    fuelCost: fuelCost && roundAmount(fuelCost),
    profit: revenue && roundAmount(Big(revenue).minus(totalCost ?? 0)),
  };
}

/** Returns undefined without a profit, or with less than a minute on duty. */
export const calculateProfitPerHour = (profit, onDutyMinutes) =>
  profit && divideAmount(Big(profit).times(60), Math.floor(onDutyMinutes));
