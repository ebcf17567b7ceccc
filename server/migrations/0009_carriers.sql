-- FMCSA's public record of a firm. Each write raises `version`.
create table carrier_snapshots (
  dot_number text primary key check (dot_number ~ '^[1-9][0-9]{0,7}$'),
  snapshot jsonb not null,
  version integer not null default 1,
  checked_at timestamptz not null default now()
);

create table carrier_watches (
  user_id uuid primary key references users on delete cascade,
  dot_number text not null references carrier_snapshots,
  alerts_on boolean not null
);
create index on carrier_watches (dot_number);

create table carrier_alerts (
  id bigint primary key generated always as identity,
  user_id uuid not null references users on delete cascade,
  dot_number text not null references carrier_snapshots,
  changes jsonb not null,
  created_at timestamptz not null default now()
);
create index on carrier_alerts (user_id, dot_number, id);

create table brokers (
  mc text primary key check (mc ~ '^[1-9][0-9]{0,7}$'),
  dot_number text not null references carrier_snapshots,
  shared_contacts jsonb not null,
  checked_at timestamptz not null default now()
);

-- `id` is the id of the rated job.
create table broker_ratings (
  user_id uuid not null references users on delete cascade,
  id uuid not null,
  mc text not null,
  job_created_at timestamptz not null,
  paid boolean not null,
  days_to_pay integer check (days_to_pay >= 0),
  at timestamptz not null,
  primary key (user_id, id),
  check (paid = (days_to_pay is not null))
);
create index on broker_ratings (mc);

create table operator_licences (
  user_id uuid not null references users on delete cascade,
  id uuid not null check (id = '00000000-0000-0000-0000-000000000000'),
  number text not null,
  continuation_date date not null,
  primary key (user_id, id)
);
