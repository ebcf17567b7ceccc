import { findProduct, toDateTime } from '@haulworthy/domain';
import { randomInt } from 'es-toolkit';

export const FAKE_RECEIPT_PREFIX = 'fake-receipt';

const PRODUCTS = [
  { tier: 'pro', period: 'month', price: '9.99' },
  { tier: 'pro', period: 'year', price: '99.99' },
  { tier: 'fleet', period: 'month', price: '39.99' },
  { tier: 'fleet', period: 'year', price: '379.99' },
];

export const createFakeReceipt = ({ subscriptionId, tier, period, expiresAt }) =>
  [FAKE_RECEIPT_PREFIX, subscriptionId, tier, period, expiresAt].join(' ');

/**
 * A store account with one subscription, which each purchase replaces. Set `purchaseOutcome` to
 * 'grant', 'cancel' or 'fail', and `isReachable` to false for a store that does not answer.
 */
export function createFakeBilling(clock) {
  const subscriptionId = String(randomInt(Number.MAX_SAFE_INTEGER));
  const currencySymbol = clock.getTimeZone().startsWith('America/') ? '$' : '£';
  let entitlement;

  function checkReachable() {
    if (!billing.isReachable) throw new Error('The store did not answer.');
  }

  const billing = {
    products: PRODUCTS.map((product) => ({
      ...product,
      displayPrice: currencySymbol + product.price,
    })),
    purchaseOutcome: 'grant',
    isReachable: true,

    async getProducts() {
      checkReachable();
      return billing.products;
    },

    async purchase(tier, period) {
      checkReachable();
      if (!findProduct(billing.products, tier, period)) {
        throw new Error(`No product has tier "${tier}" and period "${period}".`);
      }
      if (billing.purchaseOutcome === 'fail') throw new Error('The payment was declined.');
      if (billing.purchaseOutcome === 'cancel') return undefined;
      return billing.grantEntitlement(tier, period);
    },

    async restore() {
      checkReachable();
      return billing.currentEntitlement();
    },

    currentEntitlement: async () =>
      entitlement && entitlement.expiresAt > clock.getNow() ? entitlement : undefined,

    /** Starts a paid period now, as a renewal or a purchase on another phone does. */
    grantEntitlement(tier, period) {
      const expiresAt = toDateTime(clock.getNow(), 'utc')
        .plus({ [period]: 1 })
        .toISO();
      const receipt = createFakeReceipt({ subscriptionId, tier, period, expiresAt });
      entitlement = { tier, period, expiresAt, receipt };
      return entitlement;
    },

    /** Ends the subscription in the store. The server keeps the period that it has granted. */
    expireEntitlement() {
      entitlement = undefined;
    },
  };
  return billing;
}
