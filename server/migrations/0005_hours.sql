create table duty_entries (
  user_id uuid not null references users on delete cascade,
  id uuid not null,
  status text not null check (status in ('drive', 'rest', 'other', 'available')),
  start timestamptz not null,
  "end" timestamptz check ("end" >= start),
  status_qualifier text,
  details jsonb,
  primary key (user_id, id)
);

create table duty_revisions (
  user_id uuid not null references users on delete cascade,
  id uuid not null,
  entry_id uuid not null,
  at timestamptz not null,
  reason text not null,
  entry jsonb,
  primary key (user_id, id)
);

create table duty_locations (
  user_id uuid not null references users on delete cascade,
  id uuid not null,
  entry_id uuid not null,
  at timestamptz not null,
  location text not null,
  primary key (user_id, id)
);

create table rule_changes (
  user_id uuid not null references users on delete cascade,
  id uuid not null,
  effective_from timestamptz not null,
  rule_set text not null check (rule_set in ('eu_561', 'gb_domestic', 'us_70_8', 'us_60_7')),
  time_zone text not null,
  day_start_hour integer check (day_start_hour between 0 and 23),
  has_night_work_agreement boolean,
  is_international boolean,
  agreed_period_start date,
  primary key (user_id, id)
);

create table opening_balances (
  user_id uuid not null references users on delete cascade,
  id uuid not null check (id = '00000000-0000-0000-0000-000000000000'),
  log_start timestamptz not null,
  daily_rest_end timestamptz,
  weekly_rest_end timestamptz,
  weekly_rest_minutes integer check (weekly_rest_minutes >= 0),
  reduced_rest_count integer check (reduced_rest_count between 0 and 3),
  days jsonb not null,
  primary key (user_id, id)
);

create table daily_sheets (
  user_id uuid not null references users on delete cascade,
  id uuid not null,
  date date not null,
  signed_at timestamptz not null,
  driver_name text not null,
  miles integer not null check (miles >= 0),
  vehicle_numbers text not null,
  carrier text not null,
  office_address text not null,
  co_driver text,
  shipment text,
  signature_file_id uuid not null,
  primary key (user_id, id)
);
