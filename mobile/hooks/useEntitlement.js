import { getActiveTier, includesTier } from '@haulworthy/domain';
import { useAuth } from '../context/auth.js';
import { useClockSelector } from './useClockSelector.js';

/** Reads the entitlements that the server last sent, so a paid tier works without signal. */
export function useEntitlement() {
  const { entitlements } = useAuth().user;
  const tier = useClockSelector((now) => getActiveTier(entitlements, now));
  return {
    tier,
    entitlement: entitlements.find((entitlement) => entitlement.tier === tier),
    hasTier: (requiredTier) => includesTier(tier, requiredTier),
    /** True also after expiry, when the user may have records of `requiredTier` to read. */
    hasEverHadTier: (requiredTier) =>
      entitlements.some((entitlement) => includesTier(entitlement.tier, requiredTier)),
  };
}
