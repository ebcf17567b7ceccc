import { hash } from 'node:crypto';
import { formatDuration } from '@haulworthy/domain';
import { memoize } from 'es-toolkit';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { HttpError } from '../httpError.js';

/**
 * A limit is a module-level constant: `{ name, maxCount, windowSeconds }`. Its counters are in
 * PostgreSQL, unless `isPerProcess` marks a limit that only protects this process from overload.
 */
export function createRateLimiter(pool, multiplier) {
  const getLimiter = memoize(({ name, maxCount, windowSeconds, isPerProcess }) => {
    const options = {
      keyPrefix: name,
      points: Math.ceil(maxCount * multiplier),
      duration: windowSeconds,
    };
    if (isPerProcess) return new RateLimiterMemory(options);
    return new RateLimiterPostgres({
      ...options,
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
    });
  });

  /** Counts uses of `limit` by `key`, which is stored hashed, and throws a 429 past the limit. */
  async function consume(limit, key, useCount = 1) {
    try {
      await getLimiter(limit).consume(hash('sha256', key), useCount);
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      const waitSeconds = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
      const waitText = formatDuration(Math.ceil(waitSeconds / 60));
      throw new HttpError(429, `Too many attempts. Try again in ${waitText}.`, {
        headers: { 'Retry-After': waitSeconds },
      });
    }
  }

  return { consume };
}
