import Big from 'big.js';

export const PAID_TIERS = ['pro', 'fleet'];
export const BILLING_PERIOD_LABELS = { month: 'Monthly', year: 'Annual' };
export const BILLING_PERIODS = Object.keys(BILLING_PERIOD_LABELS);

export const findProduct = (products, tier, period) =>
  products.find((product) => product.tier === tier && product.period === period);

/** Returns what the annual price of `tier` saves on twelve monthly ones, rounded down. */
export function calculateAnnualSavingPercent(products, tier) {
  const monthlyProduct = findProduct(products, tier, 'month');
  const annualProduct = findProduct(products, tier, 'year');
  if (!monthlyProduct || !annualProduct) return 0;
  const twelveMonthPrice = Big(monthlyProduct.price).times(12);
  const saving = twelveMonthPrice.minus(annualProduct.price);
  if (saving.lte(0)) return 0;
  return saving.times(100).div(twelveMonthPrice).round(0, Big.roundDown).toNumber();
}
