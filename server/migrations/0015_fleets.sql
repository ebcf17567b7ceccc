-- Every rule on who may see a driver's records is a view in this file. Record ids are unique only
-- for one user, so each view reaches records through their author, never through an id alone.

create table fleets (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null unique references users on delete cascade,
  name text not null,
  -- Drivers who deleted their account since the owner last dismissed the notice.
  deleted_driver_count integer not null default 0,
  created_at timestamptz not null default now()
);

create table fleet_invitations (
  id uuid primary key default gen_random_uuid(),
  sequence_number bigint generated always as identity,
  fleet_id uuid not null references fleets on delete cascade,
  email text not null check (email = lower(email)),
  code_hash text,
  attempt_count integer not null default 0,
  is_declined boolean not null default false,
  expires_at timestamptz not null,
  unique (email, fleet_id)
);
create index on fleet_invitations (fleet_id);

create table fleet_memberships (
  id uuid primary key default gen_random_uuid(),
  sequence_number integer generated always as identity,
  fleet_id uuid not null references fleets on delete cascade,
  user_id uuid not null references users on delete cascade,
  -- In milliseconds, so that a phone and the server agree on which records are in the membership.
  started_at timestamptz(3) not null,
  ended_at timestamptz(3) check (ended_at >= started_at),
  -- The driver's feed version and settings at `ended_at`.
  final_sync_version bigint,
  final_name text,
  final_region text,
  final_time_zone text
);
create unique index on fleet_memberships (user_id) where ended_at is null;
create index on fleet_memberships (user_id);
create index on fleet_memberships (fleet_id);

-- Records that existed when the membership began, but which a fast phone clock dated after that.
create table pre_membership_records (
  membership_id uuid not null references fleet_memberships on delete cascade,
  record_id uuid not null,
  primary key (membership_id, record_id)
);

-- A driver's own vehicle that is the same as one of the fleet's.
create table fleet_vehicle_links (
  fleet_id uuid not null references fleets on delete cascade,
  user_id uuid not null references users on delete cascade,
  vehicle_id uuid not null,
  fleet_vehicle_id uuid not null,
  primary key (user_id, fleet_id, vehicle_id),
  unique (fleet_id, user_id, fleet_vehicle_id)
);

-- Unsafe defects from outside the membership that were open when their vehicle was merged.
create table merged_defects (
  fleet_id uuid not null references fleets on delete cascade,
  user_id uuid not null references users on delete cascade,
  id uuid not null,
  primary key (user_id, fleet_id, id)
);

-- People

create view fleet_users as
select fleet_id, user_id, id as membership_id from fleet_memberships where ended_at is null
union all
select id, owner_id, null from fleets;

-- The time in which a user's records belong to a fleet. For the owner it is unbounded.
create view fleet_periods as
select fleet_id, user_id, membership.id as membership_id, ended_at, final_sync_version,
  tstzrange(started_at, ended_at) as period
from fleet_memberships as membership
join fleets on fleets.id = fleet_id and owner_id <> user_id
union all
select id, owner_id, null, null, null, tstzrange(null, null) from fleets;

create view fleet_drivers as
select membership.id, sequence_number, fleet_id, membership.user_id, started_at, ended_at, email,
  coalesce(settings.name, final_name, email) as name,
  coalesce(settings.region, final_region, users.region) as region,
  coalesce(settings.time_zone, final_time_zone) as time_zone,
  current_truck_id, current_trailer_id
from fleet_memberships as membership
join users on users.id = membership.user_id
left join settings on settings.user_id = membership.user_id and ended_at is null;

create view fleet_driver_deadlines as
select membership.id as membership_id, deadlines.id, type, preset_code, due_date
from fleet_memberships as membership join deadlines using (user_id)
where ended_at is null and type in ('licence', 'medical') and vehicle_id is null;

-- Vehicles: the owner's vehicle records are the fleet's.

create view fleet_vehicles as
select fleets.id as fleet_id, vehicles.* from fleets join vehicles on user_id = owner_id;

create view fleet_vehicle_deadlines as
select fleet_id, deadlines.id, vehicle_id, deadlines.type, title, preset_code, due_date
from fleet_vehicles as vehicle
join deadlines on deadlines.user_id = vehicle.user_id and vehicle_id = vehicle.id
where retired_at is null;

create table fleet_odometers (
  fleet_id uuid not null references fleets on delete cascade,
  vehicle_id uuid not null,
  odometer double precision not null,
  odometer_unit text not null,
  at timestamptz not null,
  primary key (fleet_id, vehicle_id)
);

-- Inspections

-- The margins cover the local date of signing, and the whole last day, in every time zone.
create function get_retention_end(region text, signed_at timestamptz) returns timestamptz
language sql stable as $$
  select signed_at + interval '1 day'
    + case region when 'US' then interval '3 months' else interval '15 months' end
    + interval '2 days'
$$;

-- A report or defect that was made offline has this grace period to arrive after the membership.
create function is_received_in_time(author_id uuid, collection_name text, record_id uuid, ended_at timestamptz)
returns boolean language sql stable as $$
  select first_received_at < ended_at + interval '7 days' from feed_entries
  where user_id = author_id and id = record_id and collection = collection_name
$$;

create function list_inspection_file_ids(items jsonb, signature_file_id uuid) returns setof uuid
language sql immutable as $$
  select signature_file_id
  union all
  select (jsonb_path_query(items, '$[*].photos[*].fileId') #>> '{}')::uuid
$$;

-- Reports that a driver made as a member and then deleted.
create table retained_inspections (
  membership_id uuid not null references fleet_memberships on delete cascade,
  like inspections,
  primary key (user_id, id)
);
create index on retained_inspections (membership_id);

-- The join with `users` is empty when the delete cascades from the account.
create function retain_inspection() returns trigger language plpgsql as $$
begin
  insert into retained_inspections
  select membership_id, old.* from fleet_periods join users on users.id = user_id
  where user_id = old.user_id and period @> old.at and membership_id is not null
    and (ended_at is null or is_received_in_time(user_id, 'inspections', old.id, ended_at))
    and not exists (
      select from pre_membership_records as earlier
      where earlier.membership_id = fleet_periods.membership_id and record_id = old.id
    );
  return null;
end $$;

create trigger retain_inspection after delete on inspections
for each row execute function retain_inspection();

create view fleet_inspections as
select fleet_id, membership_id, inspections.*
from fleet_periods join inspections using (user_id)
where period @> at and (ended_at is null or get_retention_end(region, at) > now())
  and (ended_at is null or is_received_in_time(user_id, 'inspections', id, ended_at))
  and not exists (
    select from pre_membership_records as earlier
    where earlier.membership_id = fleet_periods.membership_id and record_id = id
  )
union all
select fleet_id, retained.*
from fleet_memberships as membership
join retained_inspections as retained on membership_id = membership.id
where get_retention_end(region, at) > now();

create or replace view referenced_files as
select user_id, unnest(file_ids) as id from feed_entries where file_ids <> '{}'
union all
select owner_id, unnest(photo_ids) from lease_listings
union all
select user_id, list_inspection_file_ids(items, signature_file_id) from retained_inspections;

-- Defects

-- What keeps a vehicle off the road, or on it, after the author has deleted their account.
create table anonymous_defects (
  fleet_id uuid not null references fleets on delete cascade,
  id uuid not null,
  region text not null,
  vehicle_id uuid not null,
  item_code text not null,
  item_label text not null,
  at timestamptz not null,
  primary key (fleet_id, id)
);

create table anonymous_repairs (
  fleet_id uuid not null references fleets on delete cascade,
  id uuid not null,
  defect_id uuid not null,
  outcome text not null,
  at timestamptz not null,
  primary key (fleet_id, id)
);

create view fleet_defects as
select fleet_id, user_id, id, inspection_id, region,
  coalesce(fleet_vehicle_id, vehicle_id) as vehicle_id, vehicle_reg, item_code, item_label, note,
  photos, is_safe_to_drive, reporter_name, reported_to, at
from fleet_periods
join defects using (user_id)
left join fleet_vehicle_links using (fleet_id, user_id, vehicle_id)
where period @> at
  and (ended_at is null or is_received_in_time(user_id, 'defects', id, ended_at))
  and not exists (
    select from pre_membership_records as earlier
    where earlier.membership_id = fleet_periods.membership_id and record_id = id
  )
union all
select fleet_id, user_id, id, null, region, fleet_vehicle_id, vehicle_reg, item_code, item_label,
  'Reported before the driver joined the fleet, so the details are not shared.', '[]', false,
  reporter_name, 'The fleet', at
from merged_defects
join defects using (user_id, id)
join fleet_vehicle_links using (fleet_id, user_id, vehicle_id)
union all
select defect.fleet_id, null, defect.id, null, region, vehicle_id, reg, item_code, item_label,
  'The details were removed when the driver deleted their account.', '[]', false,
  'A former driver', 'The fleet', at
from anonymous_defects as defect
join fleet_vehicles as vehicle on vehicle.fleet_id = defect.fleet_id and vehicle.id = vehicle_id;

-- A repair or review that arrives after the membership does not count, whatever its date.
create function is_received_by(author_id uuid, collection_name text, record_id uuid, last_version bigint)
returns boolean language sql stable as $$
  select version <= last_version from feed_entries
  where user_id = author_id and id = record_id and collection = collection_name
$$;

create index on repairs (defect_id);
create index on repair_reviews (defect_id);
create index on defects (id);

create view fleet_repairs as
select fleet_id, user_id, id, defect_id, outcome, description, repairer_name, repaired_at, at,
  signature_file_id
from fleet_periods join repairs using (user_id)
where period @> at
  and (ended_at is null or is_received_by(user_id, 'repairs', id, final_sync_version))
union all
select fleet_id, null, id, defect_id, outcome,
  'The certificate was removed when the driver deleted their account.', 'A former driver', at, at,
  null
from anonymous_repairs;

create view fleet_repair_reviews as
select fleet_id, user_id, id, defect_id, driver_name, at, signature_file_id
from fleet_periods join repair_reviews using (user_id)
where period @> at
  and (ended_at is null or is_received_by(user_id, 'repairReviews', id, final_sync_version));

-- The owner sees every defect, a member those of the fleet's vehicles, and any driver their own.
-- A former member sees no signature from after `visible_until`.
create view shared_defects as
select viewer.user_id as viewer_id, coalesce(viewer.ended_at, 'infinity') as visible_until, defect.*
from fleet_periods as viewer join fleet_defects as defect using (fleet_id)
where viewer.membership_id is null
  or defect.user_id = viewer.user_id
  or viewer.ended_at is null and exists (
    select from fleet_vehicles where fleet_id = defect.fleet_id and id = defect.vehicle_id
  );

create view shared_repairs as
select viewer_id, repair.* from shared_defects as defect
join fleet_repairs as repair on repair.fleet_id = defect.fleet_id and defect_id = defect.id
where repair.at < visible_until;

create view shared_repair_reviews as
select viewer_id, review.* from shared_defects as defect
join fleet_repair_reviews as review on review.fleet_id = defect.fleet_id and defect_id = defect.id
where review.at < visible_until;

create view shared_files as
select viewer_id, user_id, (photo ->> 'fileId')::uuid as id
from shared_defects, jsonb_array_elements(photos) as photo
union all
select viewer_id, user_id, signature_file_id from shared_repairs
union all
select viewer_id, user_id, signature_file_id from shared_repair_reviews;

create view unrepaired_fleet_defects as
select * from fleet_defects as defect
where not exists (
  select from fleet_repairs where fleet_id = defect.fleet_id and defect_id = defect.id
);

-- A copy of `unrepaired_fleet_defects`, so that the dashboard reads no history.
create table fleet_open_defects (
  fleet_id uuid not null references fleets on delete cascade,
  id uuid not null,
  vehicle_id uuid not null,
  is_safe_to_drive boolean not null,
  primary key (fleet_id, id, vehicle_id, is_safe_to_drive)
);

-- Hours: the rules need the times from before the membership, but not their towns or notes.

create view fleet_duty_entries as
select membership.id as membership_id, entry.id, status, start, status_qualifier,
  case when "end" > ended_at then null else "end" end as "end",
  case when start >= started_at then details else details - 'location' - 'note' end as details
from fleet_memberships as membership join duty_entries as entry using (user_id)
where start < coalesce(ended_at, 'infinity');

create view fleet_duty_revisions as
select membership.id as membership_id, revision.id, entry_id, at,
  case when is_shared then reason end as reason,
  case when is_shared then entry else entry #- '{details,location}' #- '{details,note}' end as entry
from fleet_memberships as membership
join duty_revisions as revision using (user_id),
lateral (select (entry ->> 'start')::timestamptz >= started_at as is_shared) as visibility
where at < coalesce(ended_at, 'infinity');

create view fleet_rule_changes as
select membership.id as membership_id, rule_changes.*
from fleet_memberships as membership join rule_changes using (user_id)
where effective_from < coalesce(ended_at, 'infinity');

create view fleet_opening_balances as
select membership.id as membership_id, opening_balances.*
from fleet_memberships as membership join opening_balances using (user_id)
where log_start < coalesce(ended_at, 'infinity');

-- Jobs

create view current_fleet_jobs as
select fleet_id, membership_id, jobs.*
from fleet_periods join jobs using (user_id)
where ended_at is null and period @> created_at and is_private is not true
  and not exists (
    select from pre_membership_records as earlier
    where earlier.membership_id = fleet_periods.membership_id and record_id = id
  );

create view current_fleet_detention_sessions as
select fleet_id, membership_id, session.*
from current_fleet_jobs as job
join detention_sessions as session on session.user_id = job.user_id and job_id = job.id;

-- Jobs can be edited, so the end of a membership copies them as they are at that time.
create table former_fleet_jobs (
  like current_fleet_jobs,
  primary key (membership_id, id),
  foreign key (membership_id) references fleet_memberships on delete cascade
);
create index on former_fleet_jobs (fleet_id, user_id);

create table former_fleet_detention_sessions (
  like current_fleet_detention_sessions,
  primary key (membership_id, id),
  foreign key (membership_id, job_id) references former_fleet_jobs on delete cascade
);
create index on former_fleet_detention_sessions (fleet_id, user_id);

-- The mark that makes a job private can arrive after the copy was made.
create view shared_former_fleet_jobs as
select * from former_fleet_jobs as job
where not exists (select from jobs where user_id = job.user_id and id = job.id and is_private);

-- Deleting a private job deletes its mark, so the copy must go too.
create function delete_former_fleet_job() returns trigger language plpgsql as $$
begin
  delete from former_fleet_jobs
  where id = old.id
    and membership_id in (select id from fleet_memberships where user_id = old.user_id);
  return null;
end $$;

create trigger delete_former_fleet_job after delete on jobs
  for each row when (old.is_private) execute function delete_former_fleet_job();

-- A correction lapses when the job changes currency or is cancelled.
create table fleet_job_corrections (
  fleet_id uuid not null references fleets on delete cascade,
  user_id uuid not null references users on delete cascade,
  job_id uuid not null,
  currency text not null,
  is_cancelled boolean not null,
  rate numeric check (rate >= 0),
  costs numeric check (costs >= 0),
  primary key (user_id, job_id, fleet_id)
);
create index on fleet_job_corrections (fleet_id);

-- `rate` and `cancellation_fee` include the owner's correction.
create view fleet_jobs as
select job.fleet_id, job.user_id, id, ref, broker_name, broker_mc,
  coalesce(fleet_vehicle_id, vehicle_id) as vehicle_id,
  pickup, pickup_at, pickup_time_zone, "drop", drop_at, drop_time_zone,
  coalesce(correction.rate, job.rate) as rate, job.currency, cost_sheet, state, created_at,
  started_at, closed_at, job.is_cancelled,
  case when job.is_cancelled then coalesce(correction.rate, cancellation_fee) end as cancellation_fee,
  cancellation_costs, paid_on, correction.rate as corrected_rate, correction.costs as corrected_costs
from (select * from current_fleet_jobs union all select * from shared_former_fleet_jobs) as job
left join fleet_vehicle_links using (fleet_id, user_id, vehicle_id)
left join fleet_job_corrections as correction
  on (correction.fleet_id, correction.user_id, job_id, correction.currency, correction.is_cancelled)
    = (job.fleet_id, job.user_id, job.id, job.currency, job.is_cancelled is true);

create view fleet_detention_sessions as
select * from current_fleet_detention_sessions
union all
select session.* from former_fleet_detention_sessions as session
join shared_former_fleet_jobs as job on job.membership_id = session.membership_id and job.id = job_id;

-- Dashboard

-- The result of the domain rules for the feed at `sync_version`, valid until `expires_at`.
create table fleet_driver_summaries (
  membership_id uuid primary key references fleet_memberships on delete cascade,
  sync_version bigint not null,
  computed_at timestamptz not null,
  expires_at timestamptz not null,
  truck_id uuid,
  trailer_id uuid,
  truck_reg text,
  duty_status text,
  drive_minutes integer,
  is_unconfirmed boolean not null,
  uninspected_day_count integer not null,
  serious_infringement_count integer not null,
  minor_infringement_count integer not null,
  overdue_count integer not null,
  due_soon_count integer not null
);
