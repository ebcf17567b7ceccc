// Lookups that a user waits for.
import { MINUTE_MS } from '@haulworthy/domain';
import { FmcsaError } from '../clients/fmcsa/index.js';
import { HttpError } from '../httpError.js';

// FMCSA's datasets change once a day.
const MAX_FRESH_AGE_MS = 35 * MINUTE_MS;
// The phone's own timeout is 15 seconds.
const LOOKUP_TIMEOUT_MS = 12_000;
const LOOKUP_LIMIT = { name: 'fmcsaLookup', maxCount: 120, windowSeconds: 60 * 60 };

/** `row` is a stored row with `checkedAt`, or undefined. */
export const isFresh = (row) => Date.now() - Date.parse(row?.checkedAt) < MAX_FRESH_AGE_MS;

export const createOutageError = () =>
  new HttpError(503, 'FMCSA is not answering. Try again in a few minutes.');

/**
 * Calls `lookUp` with dependencies whose FMCSA client has one timeout for all its requests.
 * Returns `{ result }`, or `{ isOutage: true }` when FMCSA gave no usable answer.
 */
export async function runLookup(dependencies, userId, lookUp) {
  const { logger, rateLimiter } = dependencies;
  await rateLimiter.consume(LOOKUP_LIMIT, userId);
  const fmcsaClient = dependencies.fmcsaClient.withTimeout(LOOKUP_TIMEOUT_MS);
  try {
    return { result: await lookUp({ ...dependencies, fmcsaClient }) };
  } catch (error) {
    if (!(error instanceof FmcsaError)) throw error;
    logger.warn({ error }, 'An FMCSA lookup failed');
    return { isOutage: true };
  }
}
