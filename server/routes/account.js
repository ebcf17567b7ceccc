import { accountDeletionSchema } from '@haulworthy/domain';
import { Router } from 'express';
import { parseInput } from '../middleware/input.js';
import { readAccountExport } from '../repositories/accountExport.js';
import { deleteAuthToken } from '../repositories/authTokens.js';
import { deleteAccount, getAccount } from '../services/accounts.js';

const DELETION_LIMIT = { name: 'accountDeletion', maxCount: 10, windowSeconds: 15 * 60 };
const EXPORT_LIMIT = { name: 'accountExport', maxCount: 20, windowSeconds: 60 * 60 };

export function createAccountRouter(dependencies) {
  const { pool, rateLimiter } = dependencies;
  const router = Router();

  router.get('/account', async (request, response) => {
    response.json({ user: await getAccount(pool, request.userId) });
  });

  router.get('/account/export', async (request, response) => {
    await rateLimiter.consume(EXPORT_LIMIT, request.userId);
    response.json({ records: await readAccountExport(pool, request.userId) });
  });

  router.delete('/account/token', async (request, response) => {
    await deleteAuthToken(pool, request.tokenHash);
    response.status(204).end();
  });

  router.delete('/account', async (request, response) => {
    const { password } = parseInput(accountDeletionSchema, request.body);
    await rateLimiter.consume(DELETION_LIMIT, request.userId);
    await deleteAccount(dependencies, request.userId, password);
    response.status(204).end();
  });

  return router;
}
