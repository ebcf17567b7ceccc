import { queryRow, queryRows } from '../database/queries.js';

const FLEET_COLUMNS = 'id, owner_id, name, deleted_driver_count, created_at';

/** A user owns at most one fleet, so a second call renames it. */
export const upsertFleet = (database, ownerId, name) =>
  queryRow(
    database,
    `insert into fleets (owner_id, name) values ($1, $2)
     on conflict (owner_id) do update set name = excluded.name returning ${FLEET_COLUMNS}`,
    [ownerId, name],
  );

/** The fleet has its owner's `region`, and their `timeZone` if their settings have synced. */
export const findOwnedFleet = (database, ownerId) =>
  queryRow(
    database,
    `select fleet.*, coalesce(settings.region, users.region) as region, time_zone
     from (select ${FLEET_COLUMNS} from fleets where owner_id = $1) as fleet
     join users on users.id = owner_id
     left join settings on user_id = owner_id`,
    [ownerId],
  );

/** Returns undefined for a deleted fleet. */
export const lockFleet = (client, fleetId) =>
  queryRow(client, `select ${FLEET_COLUMNS} from fleets where id = $1 for no key update`, [
    fleetId,
  ]);

export const listFleets = (database) => queryRows(database, 'select id from fleets');

export const incrementDeletedDriverCount = (database, fleetId) =>
  database.query(
    'update fleets set deleted_driver_count = deleted_driver_count + 1 where id = $1',
    [fleetId],
  );

export const resetDeletedDriverCount = (database, fleetId) =>
  database.query('update fleets set deleted_driver_count = 0 where id = $1', [fleetId]);
