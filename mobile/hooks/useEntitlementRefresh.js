import { MINUTE_MS } from '@haulworthy/domain';
import { noop } from 'es-toolkit';
import { useEffect, useEffectEvent } from 'react';
import { postReceipt } from '../api/entitlements.js';
import { useAdapters } from '../context/adapters.js';
import { useAuth } from '../context/auth.js';
import { useDatabase } from '../context/database.js';
import { useNow } from './useNow.js';

const CHECK_INTERVAL_MS = 5 * MINUTE_MS;

/**
 * Passes renewals and unconfirmed purchases from the store to the server: at start, on reconnect,
 * on return to the foreground, and periodically.
 */
export function useEntitlementRefresh() {
  const { billing, network } = useAdapters();
  const { api } = useDatabase();
  const { user, refreshUser } = useAuth();
  const now = useNow(CHECK_INTERVAL_MS);

  async function redeemNewReceipt() {
    const storeEntitlement = await billing.currentEntitlement();
    if (!storeEntitlement) return;
    const isGranted = user.entitlements.some(
      ({ tier, expiresAt }) =>
        tier === storeEntitlement.tier &&
        Date.parse(expiresAt) >= Date.parse(storeEntitlement.expiresAt),
    );
    if (isGranted) return;
    await postReceipt(api, storeEntitlement.receipt);
    await refreshUser();
  }

  // After a failure the next check tries again, and Restore purchases shows the reason.
  const checkStore = useEffectEvent(() => {
    redeemNewReceipt().catch(noop);
  });

  useEffect(() => checkStore(), [now]);
  useEffect(() => network.subscribeToConnect(() => checkStore()), [network]);
}
