-- The fleets that have opted in to the community figures.
create table lane_rate_contributors (
  fleet_id uuid primary key references fleets on delete cascade
);

-- A contributor's median on one lane. A scheduled task recomputes them.
create table lane_rate_contributions (
  fleet_id uuid not null references lane_rate_contributors on delete cascade,
  lane_id text not null,
  rate_per_km numeric not null check (rate_per_km >= 0),
  primary key (fleet_id, lane_id)
);
create index on lane_rate_contributions (lane_id);
