import { queryRow, queryRows } from '../database/queries.js';

export const findCarrierWatch = (database, userId) =>
  queryRow(
    database,
    `select dot_number, alerts_on, snapshot, checked_at
     from carrier_watches join carrier_snapshots using (dot_number) where user_id = $1`,
    [userId],
  );

export const upsertCarrierWatch = (database, userId, { dotNumber, alertsOn }) =>
  database.query(
    `insert into carrier_watches (user_id, dot_number, alerts_on) values ($1, $2, $3)
     on conflict (user_id) do update set dot_number = $2, alerts_on = $3`,
    [userId, dotNumber, alertsOn],
  );

export const updateAlertsOn = (database, userId, alertsOn) =>
  database.query('update carrier_watches set alerts_on = $2 where user_id = $1', [
    userId,
    alertsOn,
  ]);

export const deleteCarrierWatch = (database, userId) =>
  database.query(
    `with alerts as (delete from carrier_alerts where user_id = $1)
     delete from carrier_watches where user_id = $1`,
    [userId],
  );

/** The lock keeps the users from being deleted until the transaction ends. */
export const lockCarrierWatchers = (database, dotNumber) =>
  queryRows(
    database,
    `select user_id, alerts_on from carrier_watches join users on users.id = user_id
     where dot_number = $1 for key share of users`,
    [dotNumber],
  );

/** Returns each number with alerts on once, the least recently checked first. */
export async function listWatchedDotNumbers(database) {
  const rows = await queryRows(
    database,
    `select dot_number from carrier_snapshots
     where dot_number in (select dot_number from carrier_watches where alerts_on)
     order by checked_at`,
  );
  return rows.map(({ dotNumber }) => dotNumber);
}
