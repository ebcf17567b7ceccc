create table poi_sources (
  name text primary key,
  attribution text,
  licence text,
  licence_url text
);

create type poi_category as enum (
  'fuel', 'adblue', 'truck_stop', 'truck_parking', 'weighbridge', 'repair', 'hospital', 'police',
  'parts', 'tyres', 'low_bridge'
);

create table pois (
  -- A hash of (source, source_id, category), so it is the same in every import and database.
  id text collate "C" primary key,
  source text not null references poi_sources on delete cascade,
  source_id text not null,
  category poi_category not null,
  region text not null check (region in ('UK_EU', 'US')),
  lat double precision not null check (lat between -90 and 90),
  lng double precision not null check (lng between -180 and 180),
  name text not null,
  address text not null,
  phone text not null,
  attributes jsonb not null,
  -- The row of another source that is shown for this site. Every import recomputes it.
  duplicate_of text collate "C"
);

-- One spatial index for each category, so that a search for a rare category skips the common ones.
do $$
declare
  category poi_category;
begin
  foreach category in array enum_range(null::poi_category) loop
    execute format(
      'create index %I on pois using spgist (point(lng, lat)) where category = %L',
      'pois_' || category || '_position', category
    );
  end loop;
end $$;

-- The file that phones download, built by the importer.
create table place_files (
  region text primary key check (region in ('UK_EU', 'US')),
  format_version integer not null,
  built_at timestamptz not null,
  place_count integer not null,
  gzip_content bytea not null
);

-- The great-circle distance, by the haversine formula.
create function get_distance_km(
  from_lat double precision, from_lng double precision,
  to_lat double precision, to_lng double precision
) returns double precision language sql immutable parallel safe as $$
  select 2 * 6371 * asin(least(1, sqrt(
    sin(radians(to_lat - from_lat) / 2) ^ 2
    + cos(radians(from_lat)) * cos(radians(to_lat)) * sin(radians(to_lng - from_lng) / 2) ^ 2
  )))
$$;
