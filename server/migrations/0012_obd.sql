create table obd_snapshots (
  user_id uuid not null references users on delete cascade,
  id uuid not null,
  vehicle_id uuid not null,
  at timestamptz not null,
  trigger text check (trigger in ('manual', 'new_code', 'code_gone')),
  rpm integer check (rpm >= 0),
  coolant_c integer check (coolant_c >= -40),
  fuel_pct integer check (fuel_pct between 0 and 100),
  def_pct integer check (def_pct between 0 and 100),
  battery_v double precision check (battery_v >= 0),
  odometer double precision check (odometer >= 0),
  odometer_unit text check (odometer_unit in ('mi', 'km')),
  codes jsonb,
  lamps jsonb,
  primary key (user_id, id),
  check (odometer is null or odometer_unit is not null)
);
