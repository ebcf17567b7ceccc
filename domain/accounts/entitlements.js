export const TIER_LABELS = { free: 'Free', pro: 'Pro', fleet: 'Fleet' };

// A tier includes every tier of a lower rank.
const TIER_RANKS = { free: 0, pro: 1, fleet: 2 };

export const includesTier = (tier, requiredTier) => TIER_RANKS[tier] >= TIER_RANKS[requiredTier];

/** Returns the highest tier among the `entitlements` that have not expired at the instant `now`. */
export function getActiveTier(entitlements, now) {
  const isActive = (tier) =>
    entitlements.some(
      (entitlement) =>
        entitlement.tier === tier && Date.parse(entitlement.expiresAt) > Date.parse(now),
    );
  return ['fleet', 'pro'].find(isActive) ?? 'free';
}
