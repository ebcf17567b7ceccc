import { mapKeys, snakeCase } from 'es-toolkit';
import { queryPage } from '../database/pages.js';
import { queryRow, queryRows } from '../database/queries.js';

const SUMMARY_COLUMNS = [
  'sync_version',
  'computed_at',
  'expires_at',
  'truck_id',
  'trailer_id',
  'truck_reg',
  'duty_status',
  'drive_minutes',
  'is_unconfirmed',
  'uninspected_day_count',
  'serious_infringement_count',
  'minor_infringement_count',
  'overdue_count',
  'due_soon_count',
];

// The current drivers of the fleet $1. `is_pending` and `is_stale` are decided on reading, so a
// task that is late or has failed cannot leave a row that looks compliant.
const DRIVER_STATES_SQL = `
  with vehicle as (
    select vehicle_id, count(*) as defect_count, bool_or(not is_safe_to_drive) as is_off_road
    from fleet_open_defects where fleet_id = $1 group by vehicle_id
  )
  select membership.id, sequence_number, last_synced_at, truck_reg, duty_status, is_unconfirmed,
    uninspected_day_count, serious_infringement_count, minor_infringement_count, overdue_count,
    due_soon_count, drive_minutes, computed_at,
    duty_status = 'drive' and drive_minutes = 0 as is_out_of_hours,
    coalesce(truck.defect_count, 0) + coalesce(trailer.defect_count, 0) as open_defect_count,
    (truck.is_off_road or trailer.is_off_road) is true as is_off_road,
    (summary.sync_version = users.sync_version and expires_at > now()) is not true as is_pending,
    (
      now() - last_synced_at
        < case duty_status when 'rest' then interval '24 hours' else interval '6 hours' end
    ) is not true as is_stale
  from fleet_memberships as membership
  join users on users.id = user_id
  left join fleet_driver_summaries as summary on membership_id = membership.id
  left join vehicle as truck on truck.vehicle_id = truck_id
  left join vehicle as trailer on trailer.vehicle_id = trailer_id
  where fleet_id = $1 and ended_at is null`;

// The order of `listFleetFlags`. A pending row keeps its rank, so that paging does not skip it.
const RANK_SQL = `case
  when is_off_road then 10 when uninspected_day_count > 0 then 9 when overdue_count > 0 then 8
  when serious_infringement_count > 0 then 7 when is_out_of_hours then 6 when is_stale then 5
  when minor_infringement_count > 0 then 4 when open_defect_count > 0 then 3
  when due_soon_count > 0 then 2 when is_unconfirmed is not false then 1 else 0 end`;
const MIN_URGENT_RANK = 7;

/** Returns a page of drivers, worst first. `search` is part of a name, email or registration. */
export async function listDriverRows(database, fleetId, { search, normalizedReg, cursor }) {
  const searchCondition = `where id in (
      select id from fleet_drivers
      where fleet_id = $1 and strpos(lower(name || ' ' || email), lower($2)) > 0
    ) or strpos(translate(truck_reg, ' .#-', ''), nullif($3, '')) > 0`;
  const page = await queryPage(
    database,
    `select *, ((${RANK_SQL} + 1)::bigint << 32) - sequence_number as cursor
     from (${DRIVER_STATES_SQL}) as state ${search ? searchCondition : ''}`,
    search ? [fleetId, search, normalizedReg] : [fleetId],
    cursor,
  );
  const drivers = await queryRows(
    database,
    'select id, name from fleet_drivers where id = any($1)',
    [page.items.map(({ id }) => id)],
  );
  const addName = ({ sequenceNumber, ...row }) => ({
    ...row,
    name: drivers.find(({ id }) => id === row.id)?.name,
  });
  return { ...page, items: page.items.map(addName) };
}

export const getFleetTotals = (database, fleetId, today) =>
  queryRow(
    database,
    `select count(*) as driver_count,
       count(*) filter (where rank >= ${MIN_URGENT_RANK}) as urgent_count,
       count(*) filter (where rank = 0 and not is_pending) as compliant_count,
       count(*) filter (where is_pending) as pending_count,
       count(*) filter (where duty_status = 'drive' and not is_stale) as driving_count,
       coalesce(sum(serious_infringement_count + minor_infringement_count), 0) as infringement_count,
       coalesce(sum(overdue_count), 0) + (
         select count(*) from fleet_vehicle_deadlines where fleet_id = $1 and due_date < $2
       ) as overdue_count,
       (select count(*) from fleet_vehicles where fleet_id = $1 and retired_at is null)
         as vehicle_count,
       (select count(*) from fleet_open_defects where fleet_id = $1) as open_defect_count,
       (
         select count(distinct vehicle_id) from fleet_open_defects
         where fleet_id = $1 and not is_safe_to_drive
       ) as off_road_count
     from (select *, ${RANK_SQL} as rank from (${DRIVER_STATES_SQL}) as state) as driver`,
    [fleetId, today],
  );

export async function findDriverRow(database, fleetId, membershipId) {
  const sql = `select * from (${DRIVER_STATES_SQL}) as state where id = $2`;
  return queryRow(database, sql, [fleetId, membershipId]);
}

/** Does nothing when the membership has ended, or a later summary is stored. */
export const upsertDriverSummary = (database, membershipId, summary) =>
  database.query(
    `insert into fleet_driver_summaries as stored (membership_id, ${SUMMARY_COLUMNS})
     select id, ${SUMMARY_COLUMNS}
     from fleet_memberships, jsonb_populate_record(null::fleet_driver_summaries, $2)
     where id = $1 and ended_at is null for key share of fleet_memberships
     on conflict (membership_id) do update
     set ${SUMMARY_COLUMNS.map((column) => `${column} = excluded.${column}`)}
     where stored.computed_at <= excluded.computed_at`,
    [membershipId, mapKeys(summary, (_value, field) => snakeCase(field))],
  );

/** Returns the memberships whose summary is missing, outdated or expires within `marginSeconds`. */
export const listOutdatedMemberships = (database, marginSeconds) =>
  queryRows(
    database,
    `select membership.id from fleet_memberships as membership
     join users on users.id = user_id
     left join fleet_driver_summaries as summary on membership_id = membership.id
     where ended_at is null and (
       summary.sync_version = users.sync_version and expires_at > now() + make_interval(secs => $1)
     ) is not true
     order by expires_at nulls first`,
    [marginSeconds],
  );
