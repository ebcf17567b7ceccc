import { defineText } from '@haulworthy/domain';
import { Router } from 'express';
import { object } from 'yup';
import { parseInput } from '../middleware/input.js';
import { getAccount } from '../services/accounts.js';
import { redeemReceipt } from '../services/purchases.js';

const RECEIPT_LIMIT = { name: 'receipts', maxCount: 60, windowSeconds: 60 * 60 };

const receiptSchema = object({ receipt: defineText('Receipt', 100_000).required() });

export function createEntitlementsRouter(dependencies) {
  const { pool, rateLimiter } = dependencies;
  const router = Router();

  router.post('/entitlements', async (request, response) => {
    const { receipt } = parseInput(receiptSchema, request.body);
    await rateLimiter.consume(RECEIPT_LIMIT, request.userId);
    await redeemReceipt(dependencies, request.userId, receipt);
    response.json({ user: await getAccount(pool, request.userId) });
  });

  return router;
}
