import Big from 'big.js';
import { calculateProfitAfterRunningCosts } from '../jobs/loadProfit.js';
import { formatMoney } from '../values/money.js';

const RATE_STEP = 5;
// A rate that has to rise by more than this factor is declined, not negotiated.
const MAX_RATE_FACTOR = 1.25;

/** Returns the rate that leaves the target margin, which is a share of the rate as a fee is. */
function calculateTargetRate(offer, costProfile) {
  const feePct = Big(costProfile.feePct ?? 0).plus(offer.targetMarginPct);
  return Big(calculateProfitAfterRunningCosts(offer, { ...costProfile, feePct }).breakEvenRate);
}

/** Answers "does it pay?". Without running costs in the offer's currency, it counts trip costs. */
export function getPayAnswer(offer, storedProfile) {
  const { rate, currency, distanceUnit, targetMarginPct } = offer;
  const hasRunningCosts = storedProfile?.currency === currency;
  const costProfile = hasRunningCosts ? storedProfile : { currency, distanceUnit };
  const { profit, breakEvenRate } = calculateProfitAfterRunningCosts(offer, costProfile);
  const targetRate = calculateTargetRate(offer, costProfile);
  const askRate = targetRate.div(RATE_STEP).round(0, Big.roundUp).times(RATE_STEP).toFixed(2);
  const basis = hasRunningCosts ? 'after running costs' : 'before running costs';
  const advice = `${formatMoney(askRate, currency, 0)} gives your ${targetMarginPct}% margin.`;

  const createAnswer = (verdict, title, message) => ({
    verdict,
    title,
    message: hasRunningCosts ? message : `${message} Add running costs in ${currency} to be sure.`,
    needsCheck: !hasRunningCosts,
    askRate,
  });

  if (!rate) {
    const title = `Costs ${formatMoney(breakEvenRate, currency)} ${basis}`;
    return createAnswer('negotiate', title, advice);
  }
  const verb = Big(profit).lt(0) ? 'Loses' : 'Leaves';
  const title = `${verb} ${formatMoney(Big(profit).abs(), currency)} ${basis}`;
  if (targetRate.lte(rate)) {
    return createAnswer('take', title, `That meets your ${targetMarginPct}% margin.`);
  }
  const isNegotiable = targetRate.lte(Big(rate).times(MAX_RATE_FACTOR));
  return createAnswer(isNegotiable ? 'negotiate' : 'decline', title, advice);
}
