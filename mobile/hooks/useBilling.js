import { includesTier, TIER_LABELS, UserError } from '@haulworthy/domain';
import { useQuery } from '@tanstack/react-query';
import { postReceipt } from '../api/entitlements.js';
import { useAdapters } from '../context/adapters.js';
import { useAuth } from '../context/auth.js';
import { useDatabase } from '../context/database.js';
import { showToast } from './toast.js';

const STORE_UNREACHABLE_MESSAGE = 'The store did not answer. Check your signal.';
const PURCHASE_FAILED_MESSAGE = 'The purchase did not go through. Your plan has not changed.';
const PURCHASE_PENDING_MESSAGE = 'Payment received. Your plan starts as soon as we can confirm it.';

/** Returns a rejection handler that gives `message` to an error not written for the user. */
const rethrowWithMessage = (message) => (error) => {
  throw error instanceof UserError ? error : new UserError(message, { cause: error });
};

export function useProducts() {
  const { billing } = useAdapters();
  return useQuery({
    queryKey: ['products'],
    queryFn: () => billing.getProducts().catch(rethrowWithMessage(STORE_UNREACHABLE_MESSAGE)),
  });
}

export function useBilling() {
  const { billing } = useAdapters();
  const { api } = useDatabase();
  const { refreshUser } = useAuth();

  async function redeemEntitlement({ tier, receipt }) {
    const user = await postReceipt(api, receipt);
    await refreshUser();
    if (!includesTier(user.tier, tier)) throw new UserError('This subscription has ended.');
    showToast(`${TIER_LABELS[tier]} is active`);
  }

  /** Resolves to whether the user has paid. */
  async function purchasePlan(tier, period) {
    // If the store's subscription is bound to another account, this fails before any payment.
    const earlierEntitlement = await billing.currentEntitlement();
    if (earlierEntitlement) await postReceipt(api, earlierEntitlement.receipt);

    const storeEntitlement = await billing
      .purchase(tier, period)
      .catch(rethrowWithMessage(PURCHASE_FAILED_MESSAGE));
    if (!storeEntitlement) {
      showToast('Purchase cancelled. Your plan has not changed.', 'primary');
      return false;
    }
    try {
      await redeemEntitlement(storeEntitlement);
    } catch (error) {
      const isTransient = error.isNoSignal || error.status >= 500;
      if (!isTransient) throw error;
      // useEntitlementRefresh sends the receipt again.
      showToast(PURCHASE_PENDING_MESSAGE, 'primary');
    }
    return true;
  }

  async function restorePurchases() {
    const storeEntitlement = await billing
      .restore()
      .catch(rethrowWithMessage(STORE_UNREACHABLE_MESSAGE));
    if (storeEntitlement) await redeemEntitlement(storeEntitlement);
    else showToast('Your store account has no subscription to restore.', 'primary');
  }

  return { purchasePlan, restorePurchases };
}
