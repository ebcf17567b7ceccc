import { queryPage } from '../database/pages.js';
import { queryRow, queryRows } from '../database/queries.js';

const SUMMARY_COLUMNS = `id, status, number, customer_name, reference, currency, net_total,
  tax_total, total, issued_on, due_on, paid_on`;

/** Makes the fleet's other invoice writes wait for this transaction. */
export const lockInvoices = (client, fleetId) =>
  client.query("select pg_advisory_xact_lock(hashtext('invoices'), hashtext($1))", [fleetId]);

export async function findInvoice(database, fleetId, id) {
  const row = await queryRow(
    database,
    `select ${SUMMARY_COLUMNS}, lines, details, (
       select json_object_agg(
         line_index, json_build_object('kind', kind, 'driverId', user_id, 'recordId', record_id)
       ) from invoice_line_sources where fleet_id = $1 and invoice_id = $2
     ) as sources
     from invoices where fleet_id = $1 and id = $2`,
    [fleetId, id],
  );
  if (!row) return undefined;
  const { details, sources, ...invoice } = row;
  const lines = invoice.lines.map((line, index) => ({ ...line, source: sources?.[index] }));
  return { ...details, ...invoice, lines };
}

/** Returns the details of the newest invoice that is not void, to `customerName` if given. */
export async function findLatestInvoiceDetails(database, fleetId, customerName) {
  const row = await queryRow(
    database,
    `select details from invoices
     where fleet_id = $1 and status <> 'void' and ($2::text is null or lower(customer_name) = lower($2))
     order by creation_order desc limit 1`,
    [fleetId, customerName],
  );
  return row?.details;
}

export const queryInvoicePage = (database, fleetId, { status, search, number, cursor }) =>
  queryPage(
    database,
    `select ${SUMMARY_COLUMNS}, creation_order as cursor from invoices
     where fleet_id = $1 and ($2::text is null or status = $2) and (
       $3::text is null or number = $4
       or strpos(lower(concat_ws(' ', customer_name, reference)), lower($3)) > 0
     )`,
    [fleetId, status, search, number],
    cursor,
  );

export const listNumberedInvoices = (database, fleetId) =>
  queryRows(
    database,
    `select ${SUMMARY_COLUMNS} from invoices where fleet_id = $1 and number is not null order by number`,
    [fleetId],
  );

export const listUnpaidTotals = (database, fleetId, today) =>
  queryRows(
    database,
    `select currency, sum(total) as amount, count(*) as invoice_count,
       count(*) filter (where due_on < $2) as overdue_count
     from invoices where fleet_id = $1 and status = 'sent' group by currency order by currency`,
    [fleetId, today],
  );

export function upsertDraft(database, fleetId, invoice) {
  const { id, customerName, reference, currency, netTotal, taxTotal, total, lines, ...details } =
    invoice;
  const documents = [details, lines].map((value) => JSON.stringify(value));
  return database.query(
    `insert into invoices (
       fleet_id, id, customer_name, reference, currency, net_total, tax_total, total, details, lines
     ) values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
     on conflict (fleet_id, id) do update set customer_name = $3, reference = $4, currency = $5,
       net_total = $6, tax_total = $7, total = $8, details = $9, lines = $10`,
    [fleetId, id, customerName, reference, currency, netTotal, taxTotal, total, ...documents],
  );
}

export const deleteInvoice = (database, fleetId, id) =>
  database.query('delete from invoices where fleet_id = $1 and id = $2', [fleetId, id]);

/** Needs `lockInvoices`. A sequence would leave a gap after each rollback. */
export const markInvoiceSent = (client, fleetId, { id, issuedOn, termsDays }) =>
  client.query(
    `update invoices set status = 'sent', issued_on = $3, due_on = $3::date + $4::integer,
       number = (select coalesce(max(number), 0) + 1 from invoices where fleet_id = $1)
     where fleet_id = $1 and id = $2`,
    [fleetId, id, issuedOn, termsDays],
  );

export const updateInvoiceStatus = (database, fleetId, { id, status, paidOn }) =>
  database.query('update invoices set status = $3, paid_on = $4 where fleet_id = $1 and id = $2', [
    fleetId,
    id,
    status,
    paidOn,
  ]);
