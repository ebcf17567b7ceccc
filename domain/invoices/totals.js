import Big from 'big.js';
import { roundAmount, sumAmounts } from '../values/amounts.js';

export const calculateLineAmount = ({ qty, unit }) => roundAmount(Big(unit).times(qty));

/** Rounds each line and then the tax, so that the printed figures add up. */
export function calculateInvoiceTotals({ lines, taxPct }) {
  const netTotal = sumAmounts(lines.map(calculateLineAmount));
  const taxTotal = roundAmount(Big(netTotal).times(taxPct).div(100));
  return { netTotal, taxTotal, total: sumAmounts([netTotal, taxTotal]) };
}

/** `gbpExchangeRate` is the pounds for one unit of the invoice's currency. */
export const calculateSterlingVat = ({ taxTotal, gbpExchangeRate }) =>
  roundAmount(Big(taxTotal).times(gbpExchangeRate));
