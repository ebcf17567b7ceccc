import { listJobCharges } from '@haulworthy/domain';
import { pick } from 'es-toolkit';
import { HttpError } from '../httpError.js';
import { findLatestInvoiceDetails } from '../repositories/invoices.js';
import {
  findInvoiceableJob,
  listUninvoicedClaims,
  queryInvoiceableJobPage,
} from '../repositories/invoiceSources.js';

async function addCharges(database, fleetId, jobs) {
  const sessions = await listUninvoicedClaims(database, fleetId, jobs);
  return jobs.map((job) => ({
    ...job,
    charges: listJobCharges(
      job,
      sessions.filter(({ userId, jobId }) => userId === job.driverId && jobId === job.id),
    ),
  }));
}

export async function getInvoiceableJobPage(database, fleetId, filter) {
  const page = await queryInvoiceableJobPage(database, fleetId, filter);
  return { ...page, items: await addCharges(database, fleetId, page.items) };
}

/** Returns what a new invoice starts from. Without `jobId`, it has no `job` or `customer`. */
export async function getInvoiceTemplate(database, fleetId, { driverId, jobId }) {
  const previousInvoice = await findLatestInvoiceDetails(database, fleetId);
  if (!jobId) return { previousInvoice };
  const storedJob = await findInvoiceableJob(database, fleetId, { driverId, jobId });
  if (!storedJob) throw new HttpError(404, 'This job has nothing left to invoice.');
  const [job] = await addCharges(database, fleetId, [storedJob]);
  const customerInvoice =
    job.brokerName && (await findLatestInvoiceDetails(database, fleetId, job.brokerName));
  const customer = pick(customerInvoice ?? {}, ['customerAddress', 'customerVatNumber']);
  return { previousInvoice, job, customer };
}
