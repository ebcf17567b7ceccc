import { queryRows } from '../database/queries.js';

/** Includes expired entitlements, by which the phone knows that there is paid data to read. */
export const listEntitlements = (database, userId) =>
  queryRows(
    database,
    'select tier, period, expires_at, source from entitlements where user_id = $1 order by tier',
    [userId],
  );

export const upsertEntitlement = (database, userId, { tier, period, expiresAt, source }) =>
  database.query(
    `insert into entitlements (user_id, tier, period, expires_at, source)
     values ($1, $2, $3, $4, $5)
     on conflict (user_id, tier) do update
     set period = excluded.period, expires_at = excluded.expires_at, source = excluded.source`,
    [userId, tier, period, expiresAt, source],
  );
