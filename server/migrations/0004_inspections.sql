create table inspection_drafts (
  user_id uuid not null references users on delete cascade,
  id uuid not null,
  region text not null check (region in ('UK_EU', 'US')),
  kind text not null check (kind in ('pre', 'post')),
  created_at timestamptz not null,
  started_at timestamptz not null,
  vehicle_ids jsonb not null,
  items jsonb not null,
  odometer_text text,
  driver_name text,
  operator text,
  reported_to text,
  primary key (user_id, id)
);

create table inspections (
  user_id uuid not null references users on delete cascade,
  id uuid not null,
  region text not null check (region in ('UK_EU', 'US')),
  kind text not null check (kind in ('pre', 'post')),
  checklist_version integer not null,
  started_at timestamptz not null,
  at timestamptz not null check (at >= started_at),
  vehicles jsonb not null,
  items jsonb not null,
  odometer double precision check (odometer >= 0),
  odometer_unit text check (odometer_unit in ('mi', 'km')),
  driver_name text not null,
  operator text not null,
  reported_to text,
  lat double precision check (lat between -90 and 90),
  lng double precision check (lng between -180 and 180),
  signature_file_id uuid not null,
  primary key (user_id, id)
);

create table defects (
  user_id uuid not null references users on delete cascade,
  id uuid not null,
  inspection_id uuid not null,
  region text not null check (region in ('UK_EU', 'US')),
  vehicle_id uuid not null,
  vehicle_reg text not null,
  item_code text not null,
  item_label text not null,
  note text not null,
  photos jsonb not null check (jsonb_array_length(photos) > 0),
  is_safe_to_drive boolean not null,
  reporter_name text not null,
  reported_to text not null,
  at timestamptz not null,
  primary key (user_id, id)
);

create table repairs (
  user_id uuid not null references users on delete cascade,
  id uuid not null,
  defect_id uuid not null,
  outcome text not null check (outcome in ('repaired', 'repair_unnecessary')),
  description text not null,
  repairer_name text not null,
  repaired_at timestamptz not null,
  at timestamptz not null,
  signature_file_id uuid not null,
  primary key (user_id, id)
);

create table repair_reviews (
  user_id uuid not null references users on delete cascade,
  id uuid not null,
  defect_id uuid not null,
  driver_name text not null,
  at timestamptz not null,
  signature_file_id uuid not null,
  primary key (user_id, id)
);
