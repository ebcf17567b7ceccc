import Big from 'big.js';
import { formatMoney } from '../values/money.js';

export const INVOICE_TAX_LABELS = { uk_vat: 'VAT', us_freight: 'Tax' };

/** A draft has no number. */
export const formatInvoiceNumber = ({ number }) =>
  number ? `INV-${String(number).padStart(4, '0')}` : 'Draft';

/** Reads "INV-0012", "inv 12" or "12". Returns undefined for other text. */
export function parseInvoiceNumber(text) {
  const [, digits] = /^(?:inv)?[ #-]?(\d{1,9})$/i.exec(text) ?? [];
  return digits && Number(digits);
}

/** Only a supplier that is registered for VAT issues a VAT invoice. */
export function getInvoiceTitle({ format, supplierVatNumber }) {
  if (format === 'us_freight') return 'Freight bill';
  return supplierVatNumber ? 'VAT invoice' : 'Invoice';
}

export const formatInvoiceTaxLabel = ({ format, taxPct }) =>
  `${INVOICE_TAX_LABELS[format]} at ${taxPct}%`;

/** Shows every decimal place that `price` has, and at least two. */
export function formatUnitPrice(price, currency) {
  const [, fraction = ''] = Big(price).toFixed().split('.');
  return formatMoney(price, currency, Math.max(2, fraction.length));
}
