import { runTransaction } from '../database/queries.js';
import { createFieldError, HttpError } from '../httpError.js';
import { extendEntitlement } from '../repositories/entitlements.js';
import { bindSubscription, insertPurchase } from '../repositories/purchases.js';

/**
 * Grants what `receipt` proves. `purchaseVerifier.verifyReceipt(receipt)` resolves to
 * `{ source, subscriptionId, tier, period, expiresAt }`, or to undefined for an invalid receipt.
 */
export async function redeemReceipt({ pool, purchaseVerifier }, userId, receipt) {
  if (!purchaseVerifier) throw new HttpError(503, 'Purchases are unavailable on this server.');
  const purchase = await purchaseVerifier.verifyReceipt(receipt);
  if (!purchase) throw createFieldError('receipt', 'The store did not confirm this purchase.');
  await runTransaction(pool, async (client) => {
    const boundUserId = await bindSubscription(client, userId, purchase);
    if (boundUserId !== userId) {
      throw new HttpError(409, 'This subscription belongs to another Haulworthy account.');
    }
    const isNewPurchase = await insertPurchase(client, purchase);
    if (isNewPurchase) await extendEntitlement(client, userId, purchase);
  });
}
