create table settings (
  user_id uuid not null references users on delete cascade,
  id uuid not null check (id = '00000000-0000-0000-0000-000000000000'),
  name text,
  company text,
  is_employed boolean,
  region text not null check (region in ('UK_EU', 'US')),
  time_zone text not null,
  currency text not null check (currency in ('GBP', 'EUR', 'USD')),
  distance_unit text not null,
  consumption_unit text not null,
  fuel_unit text not null,
  theme text not null,
  current_truck_id uuid,
  current_trailer_id uuid,
  primary key (user_id, id)
);

create table vehicles (
  user_id uuid not null references users on delete cascade,
  id uuid not null,
  type text not null check (type in ('tractor', 'rigid', 'trailer')),
  reg text not null,
  vin text,
  height_m double precision check (height_m > 0),
  odometer double precision check (odometer >= 0),
  odometer_unit text not null check (odometer_unit in ('mi', 'km')),
  odometer_at timestamptz,
  retired_at timestamptz,
  primary key (user_id, id)
);
