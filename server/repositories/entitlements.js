import { queryRows } from '../database/queries.js';

const UPSERT_SQL = `
  insert into entitlements (user_id, tier, period, expires_at, source)
  values ($1, $2, $3, $4, $5)
  on conflict (user_id, tier) do update
  set period = excluded.period, expires_at = excluded.expires_at, source = excluded.source`;

/** Includes expired entitlements, by which the phone knows that there is paid data to read. */
export const listEntitlements = (database, userId) =>
  queryRows(
    database,
    'select tier, period, expires_at, source from entitlements where user_id = $1 order by tier',
    [userId],
  );

export const upsertEntitlement = (database, userId, { tier, period, expiresAt, source }) =>
  database.query(UPSERT_SQL, [userId, tier, period, expiresAt, source]);

/** Like `upsertEntitlement`, but keeps a stored entitlement that expires later. */
export function extendEntitlement(database, userId, { tier, period, expiresAt, source }) {
  const sql = `${UPSERT_SQL} where entitlements.expires_at < excluded.expires_at`;
  return database.query(sql, [userId, tier, period, expiresAt, source]);
}

/** Keeps the row, so that paid data stays readable. Returns false when `tier` was not active. */
export async function expireEntitlement(database, userId, tier) {
  const { rowCount } = await database.query(
    `update entitlements set expires_at = now()
     where user_id = $1 and tier = $2 and expires_at > now()`,
    [userId, tier],
  );
  return rowCount === 1;
}
