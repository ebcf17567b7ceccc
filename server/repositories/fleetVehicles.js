import { queryRows } from '../database/queries.js';
import { queryRecords } from './fleetRecords.js';
import { describeTable } from './records.js';

/** Includes retired vehicles. */
export const listFleetVehicles = (database, fleetId) =>
  queryRecords(
    database,
    `select id, ${describeTable('vehicles').columnList} from fleet_vehicles
     where fleet_id = $1 order by reg, id`,
    [fleetId],
  );

export async function findFleetVehicleReg(database, fleetId, vehicleId) {
  const sql = 'select reg from fleet_vehicles where fleet_id = $1 and id = $2';
  return (await queryRows(database, sql, [fleetId, vehicleId]))[0]?.reg;
}

export const listVehicleDeadlines = (database, fleetId) =>
  queryRecords(
    database,
    `select id, vehicle_id, type, title, preset_code, due_date from fleet_vehicle_deadlines
     where fleet_id = $1 order by due_date, id`,
    [fleetId],
  );

export const listOdometerReadings = (database, fleetId) =>
  queryRows(database, 'select * from fleet_odometers where fleet_id = $1', [fleetId]);

/** Keeps the newest of `readings` for each vehicle that belongs to the fleet. */
export const upsertOdometerReadings = (database, fleetId, readings) =>
  database.query(
    `insert into fleet_odometers
     select distinct on (id) fleet_id, id, reading.odometer, "odometerUnit", at
     from jsonb_to_recordset($2)
       as reading ("vehicleId" uuid, odometer double precision, "odometerUnit" text, at timestamptz)
     join fleet_vehicles on fleet_id = $1 and id = "vehicleId"
     order by id, at desc
     on conflict (fleet_id, vehicle_id) do update
     set odometer = excluded.odometer, odometer_unit = excluded.odometer_unit, at = excluded.at
     where fleet_odometers.at < excluded.at`,
    [fleetId, JSON.stringify(readings)],
  );

export const listVehicleLinks = (database, { fleetId, userId }) =>
  queryRows(database, 'select * from fleet_vehicle_links where fleet_id = $1 and user_id = $2', [
    fleetId,
    userId,
  ]);

export const listOwnVehicles = (database, userId) =>
  queryRows(database, 'select id, type, reg from vehicles where user_id = $1', [userId]);

export const insertVehicleLink = (database, { fleetId, userId, vehicleId, fleetVehicleId }) =>
  database.query('insert into fleet_vehicle_links values ($1, $2, $3, $4) on conflict do nothing', [
    fleetId,
    userId,
    vehicleId,
    fleetVehicleId,
  ]);

/** Returns `{ vehicleId, name }` for the current truck and trailer of each driver. */
export const listVehicleDrivers = (database, fleetId) =>
  queryRows(
    database,
    `select unnest(array[truck_id, trailer_id]) as vehicle_id, name
     from fleet_drivers join fleet_driver_summaries on membership_id = id where fleet_id = $1`,
    [fleetId],
  );
