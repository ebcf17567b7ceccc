import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import Papa from 'papaparse';
import { buildInvoice } from '../../dev/seed/invoiceRecords.js';
import { sumAmounts } from '../values/amounts.js';
import {
  calculateInvoiceTotals,
  createInvoiceDraft,
  formatInvoiceCsv,
  formatInvoiceListCsv,
  invoiceSchema,
  listJobCharges,
  listMissingInvoiceFields,
} from './index.js';

function createInvoice(fields) {
  const invoice = buildInvoice({ status: 'sent', number: 7, ...fields });
  return { ...invoice, ...calculateInvoiceTotals(invoice) };
}

const readColumn = (csv, header) =>
  Papa.parse(csv, { header: true }).data.map((row) => row[header]);

test('each line is rounded half up, and then the tax', () => {
  const line = { qty: 1, unit: '1.005' };
  assert.deepEqual(calculateInvoiceTotals({ lines: [line, line, line], taxPct: 17.5 }), {
    netTotal: '3.03',
    taxTotal: '0.53',
    total: '3.56',
  });
});

test('the exported amounts add up to the total', () => {
  const line = fc.record({
    desc: fc.string(),
    qty: fc.integer({ min: 1, max: 1e6 }).map((value) => value / 100),
    unit: fc.nat(1e8).map((value) => (value / 1e4).toFixed(4)),
  });
  const property = fc.property(fc.array(line, { minLength: 1 }), fc.nat(30), (lines, taxPct) => {
    const invoice = createInvoice({ lines, taxPct });
    assert.equal(sumAmounts(readColumn(formatInvoiceCsv(invoice), 'Amount')), invoice.total);
  });
  fc.assert(property, { seed: 9 });
});

test('a void invoice adds nothing to the exported list', () => {
  const csv = formatInvoiceListCsv([createInvoice(), createInvoice({ status: 'void' })]);
  assert.deepEqual(readColumn(csv, 'Total'), ['600.00', '0.00']);
});

test('a customer name that looks like a formula is exported as text', () => {
  const csv = formatInvoiceListCsv([createInvoice({ customerName: '=1+1' })]);
  assert.deepEqual(readColumn(csv, 'Customer'), ["'=1+1"]);
});

for (const text of ['GB 123 4567 89', 'gb123456789', '123-4567-89']) {
  test(`the VAT number "${text}" is normalized`, () => {
    assert.equal(invoiceSchema.fields.supplierVatNumber.validateSync(text), 'GB123456789');
  });
}

for (const text of ['GB12345', 'none', 'pending']) {
  test(`the VAT number "${text}" is refused`, () => {
    assert.throws(() => invoiceSchema.fields.supplierVatNumber.validateSync(text), /such as/);
  });
}

for (const [description, fields, expectedNames] of [
  ['charging VAT needs a VAT number', { supplierVatNumber: null }, ['supplierVatNumber']],
  ['an unregistered trader can invoice without VAT', { supplierVatNumber: null, taxPct: 0 }, []],
  ['a registered trader says why no VAT is due', { taxPct: 0 }, ['noVatReason']],
  ['UK VAT in euros needs an exchange rate', { currency: 'EUR' }, ['gbpExchangeRate']],
  [
    'a freight bill describes the shipment',
    { format: 'us_freight', origin: 'Dallas', destination: 'Tulsa' },
    ['consignor', 'consignee', 'freightDescription', 'packageCount'],
  ],
]) {
  test(description, () =>
    assert.deepEqual(listMissingInvoiceFields(buildInvoice(fields)), expectedNames),
  );
}

test('a freight bill drops the fields of a VAT invoice, even invalid ones', () => {
  const invoice = invoiceSchema.validateSync(
    buildInvoice({ format: 'us_freight', supplierVatNumber: '?' }),
  );
  assert.equal(invoice.supplierVatNumber, undefined);
});

test('a cancelled job is billed at its cancellation fee', () => {
  const job = { isBillable: true, isCancelled: true, rate: '900.00', cancellationFee: '150.00' };
  assert.equal(listJobCharges(job, [])[0].amount, '150.00');
});

test('a new invoice repeats the tax rate, unless that came from an exemption', () => {
  const getTaxPct = (previousInvoice) =>
    createInvoiceDraft({ settings: { region: 'UK_EU' }, previousInvoice }).taxPct;
  assert.equal(getTaxPct({ taxPct: 0 }), 0);
  assert.equal(getTaxPct({ taxPct: 0, noVatReason: 'Export' }), 20);
});
