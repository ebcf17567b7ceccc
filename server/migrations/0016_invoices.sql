-- An invoice gets its number when it is sent, so deleting a draft leaves no gap.
create table invoices (
  fleet_id uuid not null references fleets on delete cascade,
  id uuid not null,
  creation_order bigint generated always as identity,
  status text not null default 'draft' check (status in ('draft', 'sent', 'paid', 'void')),
  number integer check (number > 0),
  customer_name text not null,
  reference text,
  currency text not null check (currency in ('GBP', 'EUR', 'USD')),
  -- The other printed fields: the parties, the terms and the shipment.
  details jsonb not null,
  lines jsonb not null,
  net_total numeric not null check (net_total >= 0),
  tax_total numeric not null check (tax_total >= 0),
  total numeric not null check (total = net_total + tax_total),
  issued_on date,
  due_on date check (due_on >= issued_on),
  paid_on date,
  primary key (fleet_id, id),
  unique (fleet_id, number),
  check (num_nonnulls(number, issued_on, due_on) = case status when 'draft' then 0 else 3 end),
  check ((status = 'paid') = (paid_on is not null))
);
create index on invoices (fleet_id, creation_order);

-- The job or detention claim that a line bills. The primary key keeps a record on one invoice, and
-- voiding the invoice deletes the row. Only this table names the driver, so an invoice stays whole
-- when the driver's account is deleted.
create table invoice_line_sources (
  user_id uuid not null references users on delete cascade,
  kind text not null check (kind in ('job', 'claim')),
  record_id uuid not null,
  fleet_id uuid not null,
  invoice_id uuid not null,
  line_index integer not null check (line_index >= 0),
  primary key (user_id, kind, record_id, fleet_id),
  unique (fleet_id, invoice_id, line_index),
  foreign key (fleet_id, invoice_id) references invoices on delete cascade
);

-- The jobs and claims whose payment is counted by their invoice, and not by their own fields.
create view invoiced_records as
select sources.fleet_id, user_id, kind, record_id, invoice_id, status, paid_on
from invoice_line_sources sources
join invoices on (invoices.fleet_id, invoices.id) = (sources.fleet_id, sources.invoice_id)
where status in ('sent', 'paid');
