import { Mutex, noop, without } from 'es-toolkit';
import { deleteToken } from '../api/accounts.js';
import { createApiClient } from '../api/client.js';

const PENDING_TOKENS_KEY = 'haulworthy.pendingRevocations';

/**
 * Keeps the token of an ended session until the server has revoked it. Until then the server goes
 * on sending that account's pushes to this phone.
 */
export function createTokenRevocation({ secureStore, apiUrl }) {
  const mutex = new Mutex();

  const readTokens = async () => JSON.parse(await secureStore.getItem(PENDING_TOKENS_KEY)) ?? [];

  async function updateTokens(getNextTokens) {
    await mutex.acquire();
    try {
      const tokens = getNextTokens(await readTokens());
      if (tokens.length > 0) await secureStore.setItem(PENDING_TOKENS_KEY, JSON.stringify(tokens));
      else await secureStore.removeItem(PENDING_TOKENS_KEY);
    } finally {
      mutex.release();
    }
  }

  async function revokeTokens() {
    for (const token of await readTokens()) {
      await deleteToken(createApiClient({ apiUrl, token })).catch((error) => {
        if (error.status !== 401) throw error;
      });
      await updateTokens((tokens) => without(tokens, token));
    }
  }

  return {
    queueRevocation: (token) => updateTokens((tokens) => [...tokens, token]),
    /** Never rejects: a token that could not be revoked waits for the next call. */
    revokePendingTokens: () => revokeTokens().catch(noop),
  };
}
