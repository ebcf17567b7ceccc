// See docs/rules/invoices.md for the source of each requirement.
const COMMON_FIELDS = ['supplierName', 'supplierAddress', 'suppliedOn'];
const FREIGHT_BILL_FIELDS = [
  'consignor',
  'consignee',
  'origin',
  'destination',
  'freightDescription',
  'packageCount',
];

/** A UK-registered supplier states the VAT in pounds, whatever the invoice's currency. */
export const needsSterlingVat = ({ format, currency, taxPct, supplierVatNumber }) =>
  format === 'uk_vat' && currency !== 'GBP' && taxPct > 0 && /^(GB|XI)/.test(supplierVatNumber);

function listVatInvoiceFields(invoice) {
  const chargesVat = invoice.taxPct > 0;
  return [
    'customerAddress',
    chargesVat && 'supplierVatNumber',
    !chargesVat && invoice.supplierVatNumber && 'noVatReason',
    needsSterlingVat(invoice) && 'gbpExchangeRate',
  ].filter(Boolean);
}

/** Returns the names of the fields that the law requires of `invoice` and that are empty. */
export function listMissingInvoiceFields(invoice) {
  const formatFields =
    invoice.format === 'uk_vat' ? listVatInvoiceFields(invoice) : FREIGHT_BILL_FIELDS;
  return [...formatFields, ...COMMON_FIELDS].filter((name) => !invoice[name]);
}
