import { queryRow, queryRows } from '../database/queries.js';
import { queryRecords, selectFromView } from './fleetRecords.js';
import { describeTable } from './records.js';

/** Returns the argument of `joinDefectRecords` for the owner of `fleetId`. */
export async function readFleetDefectRecords(database, fleetId) {
  const listRecords = (collectionName) =>
    queryRecords(database, `${selectFromView(collectionName)} where fleet_id = $1`, [fleetId]);
  return {
    defects: await listRecords('defects'),
    repairs: await listRecords('repairs'),
    repairReviews: await listRecords('repairReviews'),
  };
}

const buildUnsignedCondition = (view) => `(fleet_id, id) not in (
  select fleet_id, defect_id from ${view}
  where at < $2 and fleet_id in (select fleet_id from fleet_periods where user_id = $1)
)`;

/**
 * Returns the argument of `joinDefectRecords` for `viewerId`. It leaves out other users' defects
 * that had their repair, and in `reviewRegions` their review, before the instant `since`.
 */
export async function readSharedDefectRecords(database, viewerId, { since, reviewRegions }) {
  function listRecords(collectionName, condition, values) {
    const { table, columnList } = describeTable(collectionName);
    return queryRecords(
      database,
      `select distinct id, ${columnList}, user_id = viewer_id as is_own from shared_${table}
       where viewer_id = $1 and (${condition}) order by id`,
      [viewerId, ...values],
    );
  }
  const defects = await listRecords(
    'defects',
    `user_id = $1 or ${buildUnsignedCondition('fleet_repairs')}
     or region = any($3) and ${buildUnsignedCondition('fleet_repair_reviews')}`,
    [since, reviewRegions],
  );
  const defectIds = defects.map(({ id }) => id);
  return {
    defects,
    repairs: await listRecords('repairs', 'defect_id = any($2)', [defectIds]),
    repairReviews: await listRecords('repairReviews', 'defect_id = any($2)', [defectIds]),
  };
}

/** If two users have a file with this id, the first upload is the original. */
export const findSharedFile = (database, viewerId, id) =>
  queryRow(
    database,
    // `offset 0` keeps the check as a subquery for the file's author, not a join over the fleet.
    `select user_id, id from files
     where id = $2 and exists (
       select from shared_files where viewer_id = $1 and user_id = files.user_id and id = $2 offset 0
     )
     order by created_at limit 1`,
    [viewerId, id],
  );

/** Updates the copy of the fleet's open defects, and returns the defects that it did not have. */
export const replaceOpenDefects = (database, fleetId) =>
  queryRows(
    database,
    `with defect as (
       select fleet_id, id, vehicle_id, is_safe_to_drive, user_id, vehicle_reg, item_label
       from unrepaired_fleet_defects where fleet_id = $1
     ), deleted as (
       delete from fleet_open_defects
       where fleet_id = $1 and (id, vehicle_id, is_safe_to_drive) not in (
         select id, vehicle_id, is_safe_to_drive from defect
       )
     ), inserted as (
       insert into fleet_open_defects select fleet_id, id, vehicle_id, is_safe_to_drive from defect
       on conflict do nothing
     )
     select * from defect where id not in (select id from fleet_open_defects where fleet_id = $1)`,
    [fleetId],
  );

export const listOpenDefects = (database, fleetId) =>
  queryRows(
    database,
    'select vehicle_id, is_safe_to_drive from fleet_open_defects where fleet_id = $1',
    [fleetId],
  );

/** Makes the open unsafe defects of the user's own vehicle `vehicleId` count for the fleet. */
export const insertMergedDefects = (database, { fleetId, userId, vehicleId }) =>
  database.query(
    `insert into merged_defects
     select $1, user_id, id from defects
     where user_id = $2 and vehicle_id = $3 and not is_safe_to_drive and id not in (
       select id from fleet_defects where fleet_id = $1 and user_id = $2
       union all select defect_id from repairs where user_id = $2
       union all select defect_id from shared_repairs where viewer_id = $2
     )
     on conflict do nothing`,
    [fleetId, userId, vehicleId],
  );

/** Keeps, without a name, text or file, what `userId` did to the state of the fleet's vehicles. */
export const insertAnonymousRecords = (database, fleetId, userId) =>
  database.query(
    `with copied_defects as (
       insert into anonymous_defects
       select fleet_id, id, region, vehicle_id, item_code, item_label, at
       from unrepaired_fleet_defects
       where fleet_id = $1 and user_id = $2 and not is_safe_to_drive
         and vehicle_id in (select id from fleet_vehicles where fleet_id = $1)
       on conflict do nothing
     )
     insert into anonymous_repairs
     select fleet_id, id, defect_id, outcome, at from fleet_repairs
     where fleet_id = $1 and user_id = $2 and defect_id in (
       select id from fleet_defects where fleet_id = $1 and user_id is distinct from $2
     )
     on conflict do nothing`,
    [fleetId, userId],
  );
