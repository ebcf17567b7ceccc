import { mapValues } from 'es-toolkit';
import { array, object } from 'yup';
import {
  defineChoice,
  defineDate,
  defineId,
  defineInteger,
  defineMoney,
  defineNumber,
  defineText,
} from '../values/fields.js';
import { CURRENCIES } from '../values/money.js';

export const INVOICE_FORMAT_LABELS = { uk_vat: 'UK VAT invoice', us_freight: 'US freight bill' };
export const INVOICE_STATUS_LABELS = { draft: 'Draft', sent: 'Sent', paid: 'Paid', void: 'Void' };
export const MAX_INVOICE_LINE_COUNT = 50;

// A UK number has 9 or 12 digits. Another country's has its prefix and 2 to 13 characters.
const VAT_NUMBER_PATTERN = /^((GB|XI)(\d{9}|\d{12})|(?!GB|XI)[A-Z]{2}(?=.*\d)[A-Z\d]{2,13})$/;

function castVatNumber(value) {
  if (typeof value !== 'string') return value;
  return value
    .toUpperCase()
    .replace(/[\s.-]/g, '')
    .replace(/^(UK)?(?=\d)/, 'GB');
}

const defineVatNumber = (label) =>
  defineText(label)
    .transform(castVatNumber)
    .matches(VAT_NUMBER_PATTERN, 'Enter a VAT number such as GB 123 4567 89.');

/** `unit` is the unit price before tax. `source` is the job or claim that the line bills. */
const lineSchema = object({
  desc: defineText('Description', 300).required('Say what this line is for.'),
  qty: defineNumber('Quantity', { max: 100_000 }).positive().required(),
  unit: defineMoney('Unit price', { maxDecimals: 4 }).required(),
  source: object({
    kind: defineChoice('Source kind', ['job', 'claim']).required(),
    driverId: defineId('Driver').required(),
    recordId: defineId('Record').required(),
  }).default(undefined),
});

function hasUniqueSources(lines) {
  const sources = (lines ?? []).map((line) => line?.source).filter(Boolean);
  const keys = sources.map(({ kind, driverId, recordId }) => `${kind}/${driverId}/${recordId}`);
  return new Set(keys).size === keys.length;
}

const vatInvoiceFields = {
  supplierVatNumber: defineVatNumber('Your VAT number'),
  customerVatNumber: defineVatNumber('Customer VAT number'),
  noVatReason: defineText('Why no VAT is due', 200),
  gbpExchangeRate: defineNumber('Exchange rate', { maxDecimals: 6, max: 10 }).positive(),
};

const freightBillFields = {
  consignor: defineText('Shipper'),
  consignee: defineText('Consignee'),
  origin: defineText('Origin'),
  destination: defineText('Destination'),
  freightDescription: defineText('Commodity', 200),
  packageCount: defineInteger('Packages', 1_000_000).positive(),
  weight: defineText('Weight or volume', 60),
  route: defineText('Route', 200),
  otherCarriers: defineText('Other carriers and transfer points', 300),
};

/** Strips `fields` from an invoice of any other format. */
const limitToFormat = (format, fields) =>
  mapValues(fields, (field) =>
    field.when('format', { is: format, otherwise: (schema) => schema.strip() }),
  );

/** A draft can be incomplete. `listMissingInvoiceFields` says what sending it needs. */
export const invoiceSchema = object({
  format: defineChoice('Format', Object.keys(INVOICE_FORMAT_LABELS)).required(),
  currency: defineChoice('Currency', CURRENCIES).required(),
  customerName: defineText('Customer').required('Enter who pays this invoice.'),
  customerAddress: defineText('Customer address', 300),
  reference: defineText('Load reference', 60),
  suppliedOn: defineDate('Date of the work'),
  lines: array(lineSchema.required())
    .label('Lines')
    .min(1)
    .max(MAX_INVOICE_LINE_COUNT)
    .required()
    .test('uniqueSources', 'A job or claim can be on one line only.', hasUniqueSources),
  taxPct: defineNumber('Tax rate', { maxDecimals: 3, max: 100 }).required('Enter a rate, or 0.'),
  termsDays: defineInteger('Days to pay', 365).required(),
  terms: defineText('Other terms', 1000),
  paymentDetails: defineText('Payment details', 500),
  supplierName: defineText('Business name'),
  supplierAddress: defineText('Business address', 300),
  supplierRegistration: defineText('Registration numbers'),
  ...limitToFormat('uk_vat', vatInvoiceFields),
  ...limitToFormat('us_freight', freightBillFields),
});

export const invoicePaymentSchema = object({ paidOn: defineDate('Payment date').required() });

export const getInvoiceFieldLabel = (name) => invoiceSchema.fields[name].describe().label;
