// `firstDate` is a plain date. A job or claim on an invoice is paid through that invoice only.
import { queryRecords } from './fleetRecords.js';

const buildUninvoicedCondition = (kind) => `not exists (
  select from invoiced_records as invoiced
  where invoiced.fleet_id = $1 and invoiced.user_id = item.user_id
    and kind = '${kind}' and record_id = item.id
)`;

export const listClosedFleetJobs = (database, fleet, firstDate) =>
  queryRecords(
    database,
    `select user_id, vehicle_id, currency, rate, cost_sheet, is_cancelled, cancellation_fee,
       cancellation_costs, corrected_costs, to_char(closed_at at time zone $3, 'YYYY-MM') as month
     from fleet_jobs
     where fleet_id = $1 and state = 'closed' and closed_at >= $2::timestamp at time zone $3`,
    [fleet.id, firstDate, fleet.timeZone],
  );

/** Returns the sum of each day's paid invoices and jobs. */
export const listPayments = (database, fleetId, firstDate) =>
  queryRecords(
    database,
    `select currency, paid_on, sum(amount) as amount from (
       select currency, paid_on, total as amount from invoices where fleet_id = $1
       union all
       select currency, paid_on, case when is_cancelled then cancellation_fee else rate end
       from fleet_jobs as item where fleet_id = $1 and ${buildUninvoicedCondition('job')}
     ) as payment
     where paid_on >= $2 group by currency, paid_on`,
    [fleetId, firstDate],
  );

export const listPaidClaims = (database, fleetId, firstDate) =>
  queryRecords(
    database,
    `select id, user_id, job_id, claim_status, currency, paid_on, arrive_at, depart_at,
       appointment_at, free_hours, rate_per_hour, max_claim_amount
     from fleet_detention_sessions as item
     where fleet_id = $1 and claim_status = 'paid' and paid_on >= $2
       and ${buildUninvoicedCondition('claim')}`,
    [fleetId, firstDate],
  );

export const listUnpaidInvoices = (database, fleetId) =>
  queryRecords(
    database,
    `select currency, issued_on, total as amount from invoices
     where fleet_id = $1 and status = 'sent'`,
    [fleetId],
  );
