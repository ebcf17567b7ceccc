import { queryRow, queryRows } from '../database/queries.js';

const MAX_LISTED_COUNT = 100;

export const insertCarrierAlert = (database, { userId, dotNumber, changes }) =>
  queryRow(
    database,
    'insert into carrier_alerts (user_id, dot_number, changes) values ($1, $2, $3) returning id',
    [userId, dotNumber, JSON.stringify(changes)],
  );

/** Returns the latest alerts, newest first. */
export const listCarrierAlerts = (database, userId, dotNumber) =>
  queryRows(
    database,
    `select id, changes, created_at from carrier_alerts
     where user_id = $1 and dot_number = $2 order by id desc limit $3`,
    [userId, dotNumber, MAX_LISTED_COUNT],
  );
