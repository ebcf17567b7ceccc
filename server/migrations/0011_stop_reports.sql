create table stop_reports (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  kind text not null,
  value text,
  height_m double precision,
  lat double precision not null check (lat between -90 and 90),
  lng double precision not null check (lng between -180 and 180),
  at timestamptz not null,
  expires_at timestamptz not null,
  check (num_nonnulls(value, height_m) = 1),
  check (
    (
      kind = 'parking' and value in ('full', 'some', 'plenty')
      or kind = 'weighbridge' and value in ('open', 'closed')
      or kind = 'low_bridge' and height_m > 0
    ) is true
  )
);
create index on stop_reports using gist (point(lng, lat));
create index on stop_reports (user_id);

create table stop_report_votes (
  report_id uuid not null references stop_reports on delete cascade,
  user_id uuid not null references users on delete cascade,
  vote text not null check (vote in ('confirm', 'deny')),
  primary key (report_id, user_id)
);
create index on stop_report_votes (user_id);
