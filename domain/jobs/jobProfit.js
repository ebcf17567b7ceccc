import Big from 'big.js';
import { divideAmount, roundAmount } from './amounts.js';
import { calculateLoadProfit } from './loadProfit.js';

/** Returns what the broker pays for `job`, or undefined if the job is unpriced. */
export const getJobRevenue = (job) => (job.isCancelled ? job.cancellationFee : job.rate);

export const isJobUnpaid = (job) =>
  job.state === 'closed' && !job.paidOn && Number(getJobRevenue(job)) > 0;

/**
 * Returns `{ revenue, costs, profit }` in `job.currency`. An unpriced job has no `revenue` or
 * `profit`, and a job without a cost sheet no `costs`. A cancelled job did not run as its cost
 * sheet planned, so its fee and actual costs count instead.
 */
export function calculateJobProfit(job) {
  const revenue = getJobRevenue(job);
  if (job.costSheet && !job.isCancelled) {
    const { totalCost, profit } = calculateLoadProfit({ ...job.costSheet, rate: revenue });
    return { revenue, costs: totalCost, profit };
  }
  const costs = job.isCancelled ? (job.cancellationCosts ?? '0.00') : undefined;
  return { revenue, costs, profit: revenue && roundAmount(Big(revenue).minus(costs ?? 0)) };
}

/** Returns undefined without a profit, or with less than a minute on duty. */
export const calculateProfitPerHour = (profit, onDutyMinutes) =>
  profit && divideAmount(Big(profit).times(60), Math.floor(onDutyMinutes));
