// The Billing interface. No store is connected, so this implementation sells and grants nothing.
// A store entitlement is `{ tier, period, expiresAt, receipt }`; only the server can redeem it.
import { UserError } from '@haulworthy/domain';

async function rejectAsUnavailable() {
  throw new UserError('Purchases are unavailable in this version.');
}

export const billing = {
  /** Resolves to `{ tier, period, price, displayPrice }` items; `price` is a decimal string. */
  getProducts: async () => [],

  /** Takes `(tier, period)`. Resolves to a store entitlement, or to undefined if cancelled. */
  purchase: rejectAsUnavailable,

  /** Like `currentEntitlement`, but asks the store, which can prompt the user to sign in. */
  restore: rejectAsUnavailable,

  /** Resolves to the unexpired store entitlement that this phone knows of, or to undefined. */
  currentEntitlement: async () => undefined,
};
