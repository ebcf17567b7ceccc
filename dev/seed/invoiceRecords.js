// Builds invoices for seeds, tests and benchmarks. The firms and numbers are invented.
import { randomUUID } from 'node:crypto';
import { readBody } from '../backend/apiUser.js';

const SAMPLE_SUPPLIER = {
  supplierName: 'Northway Haulage Ltd',
  supplierAddress: 'Unit 4, Example Park\nRugby CV21 0AA',
  supplierVatNumber: 'GB123456789',
  paymentDetails: 'Sort code 00-00-00\nAccount 12345678',
};

export const buildInvoice = (fields) => ({
  id: randomUUID(),
  format: 'uk_vat',
  currency: 'GBP',
  customerName: 'Harbour Foods Ltd',
  customerAddress: '1 Example Quay\nFelixstowe IP11 0AA',
  suppliedOn: '2026-12-14',
  lines: [{ desc: 'Haulage', qty: 1, unit: '500.00' }],
  taxPct: 20,
  termsDays: 30,
  ...SAMPLE_SUPPLIER,
  ...fields,
});

/** `owner` is a result of `createFleetOwner`. */
export const createDraftInvoice = async (owner, fields) =>
  readBody(await owner.http.post('/invoices', buildInvoice(fields))).invoice;

export async function createSentInvoice(owner, fields) {
  const { id } = await createDraftInvoice(owner, fields);
  return readBody(await owner.http.post(`/invoices/${id}/send`)).invoice;
}
