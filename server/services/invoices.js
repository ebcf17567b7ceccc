import {
  calculateInvoiceTotals,
  formatInvoiceNumber,
  getInvoiceFieldLabel,
  listMissingInvoiceFields,
} from '@haulworthy/domain';
import { runTransaction } from '../database/queries.js';
import { createFieldError, HttpError } from '../httpError.js';
import {
  deleteInvoice,
  findInvoice,
  lockInvoices,
  markInvoiceSent,
  updateInvoiceStatus,
  upsertDraft,
} from '../repositories/invoices.js';
import {
  deleteLineSources,
  findSourceInvoice,
  findSourceRecord,
  insertLineSources,
} from '../repositories/invoiceSources.js';
import { getFleetToday } from './fleet/today.js';

const STATUS_CONFLICT_MESSAGES = {
  draft: 'This invoice has not been sent yet.',
  sent: 'A sent invoice cannot be changed. Void it and make a new one.',
  paid: 'This invoice is paid, and cannot be changed.',
  void: 'This invoice is void, and cannot be changed.',
};

function requireStatus({ status }, expectedStatus) {
  if (status !== expectedStatus) throw new HttpError(409, STATUS_CONFLICT_MESSAGES[status]);
}

export async function getInvoice(database, fleet, id) {
  const invoice = await findInvoice(database, fleet.id, id);
  if (!invoice) throw new HttpError(404, 'This invoice no longer exists.');
  return invoice;
}

const runLocked = (pool, fleet, runQueries) =>
  runTransaction(pool, async (client) => {
    await lockInvoices(client, fleet.id);
    return runQueries(client);
  });

async function checkLineSource(client, fleet, { invoice, source }) {
  const billingInvoice = await findSourceInvoice(client, fleet.id, source);
  if (billingInvoice && billingInvoice.id !== invoice.id) {
    const name = billingInvoice.number ? formatInvoiceNumber(billingInvoice) : 'a draft invoice';
    throw new HttpError(409, `This ${source.kind} is already on ${name}.`);
  }
  // A record that is already on this draft stays, even if its driver has since deleted it.
  const record = billingInvoice ?? (await findSourceRecord(client, fleet.id, source));
  if (!record) throw new HttpError(404, `This ${source.kind} cannot be invoiced.`);
  if (record.currency !== invoice.currency) {
    throw createFieldError('currency', `This ${source.kind} is priced in ${record.currency}.`);
  }
}

/** Creates or replaces the draft `invoice.id`, so a repeated request makes no second invoice. */
export const saveDraft = (pool, fleet, invoice) =>
  runLocked(pool, fleet, async (client) => {
    const storedInvoice = await findInvoice(client, fleet.id, invoice.id);
    if (storedInvoice) requireStatus(storedInvoice, 'draft');
    for (const { source } of invoice.lines) {
      if (source) await checkLineSource(client, fleet, { invoice, source });
    }
    const lines = invoice.lines.map(({ source, ...line }) => line);
    await upsertDraft(client, fleet.id, { ...invoice, ...calculateInvoiceTotals(invoice), lines });
    await deleteLineSources(client, fleet.id, invoice.id);
    await insertLineSources(client, fleet.id, invoice);
    return getInvoice(client, fleet, invoice.id);
  });

export const deleteDraft = (pool, fleet, id) =>
  runLocked(pool, fleet, async (client) => {
    const invoice = await findInvoice(client, fleet.id, id);
    if (!invoice) return;
    requireStatus(invoice, 'draft');
    await deleteInvoice(client, fleet.id, id);
  });

/** Calls `applyChange(client, invoice)`, unless an earlier request has already set `toStatus`. */
const changeStatus = (pool, fleet, { id, fromStatus, toStatus }, applyChange) =>
  runLocked(pool, fleet, async (client) => {
    const invoice = await getInvoice(client, fleet, id);
    if (invoice.status === toStatus) return invoice;
    requireStatus(invoice, fromStatus);
    await applyChange(client, invoice);
    return getInvoice(client, fleet, id);
  });

function checkLegalFields(invoice) {
  const fieldErrors = Object.fromEntries(
    listMissingInvoiceFields(invoice).map((name) => [
      name,
      `${getInvoiceFieldLabel(name)} is needed before sending.`,
    ]),
  );
  const [message] = Object.values(fieldErrors);
  if (message) throw new HttpError(422, message, { fieldErrors });
}

export function sendInvoice(pool, fleet, id) {
  const change = { id, fromStatus: 'draft', toStatus: 'sent' };
  return changeStatus(pool, fleet, change, async (client, invoice) => {
    checkLegalFields(invoice);
    await markInvoiceSent(client, fleet.id, { ...invoice, issuedOn: getFleetToday(fleet) });
  });
}

export function recordInvoicePayment(pool, fleet, { id, paidOn }) {
  if (paidOn > getFleetToday(fleet)) {
    throw createFieldError('paidOn', 'The payment date cannot be in the future.');
  }
  return changeStatus(pool, fleet, { id, fromStatus: 'sent', toStatus: 'paid' }, (client) =>
    updateInvoiceStatus(client, fleet.id, { id, status: 'paid', paidOn }),
  );
}

export const voidInvoice = (pool, fleet, id) =>
  changeStatus(pool, fleet, { id, fromStatus: 'sent', toStatus: 'void' }, async (client) => {
    await updateInvoiceStatus(client, fleet.id, { id, status: 'void' });
    await deleteLineSources(client, fleet.id, id);
  });
