import Big from 'big.js';
import { calculateJobProfit, getJobRevenue } from '../jobs/jobProfit.js';
import { roundAmount } from '../values/amounts.js';

/** Like `calculateJobProfit`, but the owner's `job.correctedCosts` replace the driver's costs. */
export function calculateFleetJobProfit(job) {
  if (!job.correctedCosts) return calculateJobProfit(job);
  const revenue = getJobRevenue(job);
  const profit = revenue && roundAmount(Big(revenue).minus(job.correctedCosts));
  return { revenue, costs: job.correctedCosts, profit };
}
