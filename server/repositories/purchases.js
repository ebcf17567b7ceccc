import { queryRow } from '../database/queries.js';

/** Binds the subscription to `userId` unless it is bound, and returns the id of its user. */
export async function bindSubscription(database, userId, { source, subscriptionId }) {
  // The update changes nothing. It locks and returns the existing row, as `do nothing` would not.
  const subscription = await queryRow(
    database,
    `insert into store_subscriptions (source, id, user_id) values ($1, $2, $3)
     on conflict (source, id) do update set user_id = store_subscriptions.user_id
     returning user_id`,
    [source, subscriptionId, userId],
  );
  return subscription.userId;
}

/** Returns false when the purchase is already stored. */
export async function insertPurchase(database, { source, subscriptionId, tier, expiresAt }) {
  const { rowCount } = await database.query(
    `insert into purchases (source, subscription_id, tier, expires_at) values ($1, $2, $3, $4)
     on conflict do nothing`,
    [source, subscriptionId, tier, expiresAt],
  );
  return rowCount === 1;
}
