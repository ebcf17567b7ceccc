import { BILLING_PERIODS, isInstant, PAID_TIERS } from '@haulworthy/domain';
import { FAKE_RECEIPT_PREFIX } from '../fakes/billing.js';

/** Accepts the unsigned receipts of the fake store. */
export const fakePurchaseVerifier = {
  async verifyReceipt(receipt) {
    const [prefix, subscriptionId, tier, period, expiresAt] = receipt.split(' ');
    const isValid =
      prefix === FAKE_RECEIPT_PREFIX &&
      PAID_TIERS.includes(tier) &&
      BILLING_PERIODS.includes(period) &&
      isInstant(expiresAt);
    return isValid ? { source: 'fake_store', subscriptionId, tier, period, expiresAt } : undefined;
  },
};
