import Big from 'big.js';
import { groupBy } from 'es-toolkit';

/** Converts `value`, a non-negative number or decimal string, to a Big. */
export function toQuantity(parameterName, value) {
  if (Number.parseFloat(value) >= 0 && Number.isFinite(Number(value))) return Big(value);
  throw new RangeError(`${parameterName} must be a non-negative decimal; received ${value}.`);
}

/** Rounds half up to a decimal string. Rounding first keeps -0.001 from becoming "-0.00". */
export const roundAmount = (value, decimalCount = 2) =>
  value.round(decimalCount).toFixed(decimalCount);

/** Returns undefined if `divisor` is zero. */
export const divideAmount = (value, divisor, decimalCount) =>
  Big(divisor).eq(0) ? undefined : roundAmount(Big(value).div(divisor), decimalCount);

export const sumAmounts = (amounts) =>
  roundAmount(amounts.reduce((total, amount) => total.plus(amount), Big(0)));

/** Sums `{ amount, currency }` items into one such item for each currency. */
export function sumByCurrency(items) {
  const itemsByCurrency = groupBy(items, (item) => item.currency);
  return Object.keys(itemsByCurrency)
    .sort()
    .map((currency) => ({
      currency,
      amount: sumAmounts(itemsByCurrency[currency].map((item) => item.amount)),
    }));
}
