import { createDefaultSettings } from '@haulworthy/domain';
import { queryPage } from '../database/pages.js';
import { queryRow, queryRows } from '../database/queries.js';

/** `condition` is SQL over `fleet_drivers`. A driver also serves as `{ region, timeZone }`. */
async function queryDrivers(database, condition, values) {
  const sql = `select * from fleet_drivers where ${condition} order by started_at`;
  const drivers = await queryRows(database, sql, values);
  return drivers.map((driver) => ({
    ...driver,
    timeZone: driver.timeZone ?? createDefaultSettings(driver.region).timeZone,
  }));
}

/** Returns undefined when the user is already a member of a fleet. */
export const insertMembership = (database, { fleetId, userId, startedAt }) =>
  queryRow(
    database,
    `with membership as (
       insert into fleet_memberships (fleet_id, user_id, started_at) values ($1, $2, $3)
       on conflict do nothing returning id
     ),
     earlier_records as (
       insert into pre_membership_records
       select membership.id, record.id from membership, (
         select id from inspections where user_id = $2 and at >= $3
         union select id from defects where user_id = $2 and at >= $3
         union select id from jobs where user_id = $2 and created_at >= $3
       ) as record
     )
     select id from membership`,
    [fleetId, userId, startedAt],
  );

/** Includes the memberships that have ended. */
export const listUserMemberships = (database, userId) =>
  queryRows(
    database,
    `select membership.id, fleet_id, name as fleet_name, started_at, ended_at
     from fleet_memberships as membership join fleets on fleets.id = fleet_id
     where user_id = $1 order by fleet_id, started_at`,
    [userId],
  );

/** Returns a row for the fleet that the user owns, and one with `membershipId` as a driver. */
export const listCurrentFleets = (database, userId) =>
  queryRows(database, 'select fleet_id, membership_id from fleet_users where user_id = $1', [
    userId,
  ]);

export const findCurrentMembership = (database, userId) =>
  queryRow(
    database,
    'select id, fleet_id from fleet_memberships where user_id = $1 and ended_at is null',
    [userId],
  );

export const findCurrentDriver = async (database, membershipId) =>
  (await queryDrivers(database, 'id = $1 and ended_at is null', [membershipId]))[0];

export const findFleetDriver = async (database, fleetId, membershipId) =>
  (await queryDrivers(database, 'fleet_id = $1 and id = $2', [fleetId, membershipId]))[0];

/** Includes former drivers. */
export const listFleetDrivers = (database, fleetId) =>
  queryDrivers(database, 'fleet_id = $1', [fleetId]);

export const listFormerDrivers = (database, fleetId, cursor) =>
  queryPage(
    database,
    `select id, name, started_at, ended_at, sequence_number::bigint as cursor
     from fleet_drivers where fleet_id = $1 and ended_at is not null`,
    [fleetId],
    cursor,
  );

/** Copies what the driver can still edit. It is one statement, so all copies are of one moment. */
export const endMembership = (database, membershipId) =>
  database.query(
    `with copied_jobs as (
       insert into former_fleet_jobs
       select * from current_fleet_jobs where membership_id = $1 on conflict do nothing
     ), copied_sessions as (
       insert into former_fleet_detention_sessions
       select * from current_fleet_detention_sessions where membership_id = $1
       on conflict do nothing
     ), deleted_summary as (
       delete from fleet_driver_summaries where membership_id = $1
     )
     update fleet_memberships as membership
     set ended_at = greatest(now(), membership.started_at), final_sync_version = sync_version,
       final_name = driver.name, final_region = driver.region, final_time_zone = driver.time_zone
     from fleet_drivers as driver join users on users.id = driver.user_id
     where membership.id = $1 and driver.id = $1 and membership.ended_at is null`,
    [membershipId],
  );
