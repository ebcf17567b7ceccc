import { MAX_SYNC_PAGE_SIZE } from '@haulworthy/domain';
import { isPlainObject, Semaphore } from 'es-toolkit';
import { Router } from 'express';
import { createFieldError } from '../httpError.js';
import { syncRecords } from '../services/sync/index.js';

// A burst of full pages waits here. In the pool's queue it would time out, and fail other routes.
const MAX_CONCURRENT_SYNC_COUNT = 12;

export function createSyncRouter(dependencies) {
  const semaphore = new Semaphore(MAX_CONCURRENT_SYNC_COUNT);
  return Router().post('/sync', async (request, response) => {
    const { cursor, changes } = request.body;
    if (!Array.isArray(changes) || !changes.every(isPlainObject)) {
      throw createFieldError('changes', 'changes must be an array of objects.');
    }
    if (changes.length > MAX_SYNC_PAGE_SIZE) {
      const message = `changes has ${changes.length} items; the limit is ${MAX_SYNC_PAGE_SIZE}.`;
      throw createFieldError('changes', message);
    }
    await semaphore.acquire();
    try {
      // A phone that has timed out sends its changes again.
      if (response.closed) return;
      response.json(await syncRecords(dependencies, request.userId, { cursor, changes }));
    } finally {
      semaphore.release();
    }
  });
}
