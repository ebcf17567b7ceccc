import Big from 'big.js';
import { roundAmount } from './amounts.js';

export const CURRENCY_SYMBOLS = { GBP: '£', EUR: '€', USD: '$' };
export const CURRENCIES = Object.keys(CURRENCY_SYMBOLS);

/** Rounds half up to `decimalCount` places and groups the thousands: "1,580.77". */
export function formatNumber(value, decimalCount = 0) {
  const [whole, fraction] = roundAmount(Big(value), decimalCount).split('.');
  const groupedWhole = whole.replace(/\B(?=(\d{3})+$)/g, ',');
  return fraction ? `${groupedWhole}.${fraction}` : groupedWhole;
}

export function formatMoney(amount, currency, decimalCount = 2) {
  const roundedAmount = Big(amount).round(decimalCount);
  const sign = roundedAmount.lt(0) ? '-' : '';
  return `${sign}${CURRENCY_SYMBOLS[currency]}${formatNumber(roundedAmount.abs(), decimalCount)}`;
}
