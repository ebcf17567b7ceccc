import { getActiveTier, includesTier, TIER_LABELS } from '@haulworthy/domain';
import DataLoader from 'dataloader';
import { HttpError } from '../httpError.js';
import { listTokenUserIds } from '../repositories/authTokens.js';
import { listEntitlements } from '../repositories/entitlements.js';
import { hashToken } from '../services/secrets.js';

const REQUEST_LIMIT = { name: 'requests', maxCount: 1200, windowSeconds: 60, isPerProcess: true };

/** Sets `request.userId` and `request.tokenHash` from the bearer token, or answers 401. */
export function requireUser({ pool, rateLimiter }) {
  // Requests that arrive together share one query. Nothing is cached, so a revocation is immediate.
  const userIdLoader = new DataLoader((tokenHashes) => listTokenUserIds(pool, tokenHashes), {
    cache: false,
    batchScheduleFn: setImmediate,
  });

  return async (request, _response, next) => {
    const [, token = ''] = /^Bearer (\S+)$/i.exec(request.get('authorization')) ?? [];
    const tokenHash = hashToken(token);
    const userId = token && (await userIdLoader.load(tokenHash));
    if (!userId) throw new HttpError(401, 'Please sign in again.');
    await rateLimiter.consume(REQUEST_LIMIT, userId);
    request.userId = userId;
    request.tokenHash = tokenHash;
    next();
  };
}

/** Answers 403 unless the user has `tier` now. For paid writes and live lookups. */
export const requireTier =
  ({ pool }, tier) =>
  async (request, _response, next) => {
    const entitlements = await listEntitlements(pool, request.userId);
    if (!includesTier(getActiveTier(entitlements, new Date().toISOString()), tier)) {
      throw new HttpError(403, `This needs a Haulworthy ${TIER_LABELS[tier]} subscription.`);
    }
    next();
  };
