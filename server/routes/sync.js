import { MAX_SYNC_PAGE_SIZE } from '@haulworthy/domain';
import { isPlainObject } from 'es-toolkit';
import { Router } from 'express';
import { createFieldError } from '../httpError.js';
import { syncRecords } from '../services/sync/index.js';

export function createSyncRouter(dependencies) {
  return Router().post('/sync', async (request, response) => {
    const { cursor, changes } = request.body;
    if (!Array.isArray(changes) || !changes.every(isPlainObject)) {
      throw createFieldError('changes', 'changes must be an array of objects.');
    }
    if (changes.length > MAX_SYNC_PAGE_SIZE) {
      const message = `changes has ${changes.length} items; the limit is ${MAX_SYNC_PAGE_SIZE}.`;
      throw createFieldError('changes', message);
    }
    response.json(await syncRecords(dependencies, request.userId, { cursor, changes }));
  });
}
