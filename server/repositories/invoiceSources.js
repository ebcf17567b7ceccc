// The jobs and detention claims that invoices bill.
import { queryPage } from '../database/pages.js';
import { queryRow, queryRows } from '../database/queries.js';

const isOnInvoice = (kind, alias) => `exists (
  select from invoice_line_sources as source
  where source.fleet_id = $1 and source.user_id = ${alias}.user_id
    and kind = '${kind}' and record_id = ${alias}.id
)`;

// The sessions of the fleet $1 with time to charge, in whole minutes as the domain counts it.
const BILLABLE_SESSIONS = `
  select *, tstzrange(arrive_at, depart_at) as period, ${isOnInvoice('claim', 'session')} as is_invoiced
  from fleet_detention_sessions as session
  where fleet_id = $1 and date_trunc('minute', depart_at)
    > date_trunc('minute', greatest(arrive_at, appointment_at)) + free_hours * interval '1 hour'`;

// Two offline phones can each store the same wait. Of overlapping sessions, an invoiced one has
// precedence, and then the order is that of `markDuplicateSessions`.
const UNINVOICED_CLAIMS = `
  select * from (
    select *, array_agg(period) over (
      partition by user_id, job_id
      order by is_invoiced desc, array_position('{paid,sent,refused,draft}', claim_status),
        depart_at, arrive_at, id
      rows between unbounded preceding and 1 preceding
    ) as preceding_periods
    from (${BILLABLE_SESSIONS}) as session
  ) as session
  where not is_invoiced and claim_status <> 'refused' and rate_per_hour > 0
    and (period && any(preceding_periods)) is not true`;

const SOURCE_RECORDS = {
  job: "select * from fleet_jobs where fleet_id = $1 and state = 'closed'",
  claim: UNINVOICED_CLAIMS,
};

// Numbering comes before filtering, so that invoicing a job does not move the page cursors.
const INVOICEABLE_JOBS = `
  select user_id as driver_id, id, ref, broker_name, pickup, "drop", rate, currency, started_at,
    closed_at, is_cancelled, cancellation_fee, paid_on, is_billable, cursor
  from (
    select *, row_number() over (order by closed_at, user_id, id) as cursor,
      (is_cancelled is not true or coalesce(cancellation_fee, 0) > 0)
        and not ${isOnInvoice('job', 'fleet_jobs')} as is_billable
    from fleet_jobs
    where fleet_id = $1 and state = 'closed' and ($2::uuid is null or user_id = $2 and id = $3)
  ) as job
  where (is_billable or (user_id, id) in (select user_id, job_id from (${UNINVOICED_CLAIMS}) as claim))`;

export const queryInvoiceableJobPage = (database, fleetId, { search, cursor }) =>
  queryPage(
    database,
    `${INVOICEABLE_JOBS} and (
       $4::text is null or strpos(lower(concat_ws(' ', ref, broker_name, pickup, "drop")), lower($4)) > 0
     )`,
    [fleetId, null, null, search],
    cursor,
  );

export const findInvoiceableJob = (database, fleetId, { driverId, jobId }) =>
  queryRow(database, INVOICEABLE_JOBS, [fleetId, driverId, jobId]);

export const listUninvoicedClaims = (database, fleetId, jobs) =>
  queryRows(
    database,
    `${UNINVOICED_CLAIMS} and user_id = any($2) and job_id = any($3) order by arrive_at`,
    [fleetId, jobs.map(({ driverId }) => driverId), jobs.map(({ id }) => id)],
  );

/** Returns `{ currency }` if `source` is a closed job or an uninvoiced claim of the fleet. */
export const findSourceRecord = (database, fleetId, { kind, driverId, recordId }) =>
  queryRow(
    database,
    `select currency from (${SOURCE_RECORDS[kind]}) as record where user_id = $2 and id = $3`,
    [fleetId, driverId, recordId],
  );

/** Returns the `{ id, number, currency }` of the fleet's invoice that bills `source`, if any. */
export const findSourceInvoice = (database, fleetId, { kind, driverId, recordId }) =>
  queryRow(
    database,
    `select id, number, currency from invoice_line_sources join invoices using (fleet_id)
     where id = invoice_id and fleet_id = $1 and user_id = $2 and kind = $3 and record_id = $4`,
    [fleetId, driverId, kind, recordId],
  );

export const deleteLineSources = (database, fleetId, invoiceId) =>
  database.query('delete from invoice_line_sources where fleet_id = $1 and invoice_id = $2', [
    fleetId,
    invoiceId,
  ]);

export const insertLineSources = (database, fleetId, { id, lines }) =>
  database.query(
    `insert into invoice_line_sources (fleet_id, invoice_id, line_index, kind, user_id, record_id)
     select $1, $2, * from json_to_recordset($3) as source (
       "lineIndex" integer, kind text, "driverId" uuid, "recordId" uuid
     ) where kind is not null`,
    [fleetId, id, JSON.stringify(lines.map(({ source }, lineIndex) => ({ ...source, lineIndex })))],
  );
