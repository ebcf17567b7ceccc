-- Prices are for diesel with taxes: a US gallon in USD, and a litre in GBP and EUR.

-- The latest official average of each US region or European country.
create table fuel_averages (
  area_code text primary key,
  area_name text not null,
  source text not null check (source in ('eia', 'desnz', 'oil_bulletin')),
  currency text not null check (currency in ('GBP', 'EUR', 'USD')),
  price numeric not null check (price > 0),
  observed_on date not null
);

create table fuel_finder_stations (
  id text primary key,
  name text not null,
  address text not null,
  lat double precision not null check (lat between -90 and 90),
  lng double precision not null check (lng between -180 and 180),
  attributes jsonb not null,
  is_closed boolean not null
);
create index on fuel_finder_stations using gist (point(lng, lat));

-- No foreign key, because stations and prices come in separate files, in any order.
create table fuel_finder_prices (
  id text primary key,
  price numeric not null check (price > 0),
  observed_at timestamptz not null
);

-- The latest report for each place. No foreign key, so that a report outlasts a reimport of `pois`.
create table pump_price_reports (
  place_id text collate "C" primary key,
  user_id uuid not null references users on delete cascade,
  currency text not null check (currency in ('GBP', 'EUR', 'USD')),
  price numeric not null check (price > 0),
  observed_at timestamptz not null default now()
);
create index on pump_price_reports (user_id);
