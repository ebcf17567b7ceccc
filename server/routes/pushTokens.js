import { defineText } from '@haulworthy/domain';
import { Router } from 'express';
import { object } from 'yup';
import { HttpError } from '../httpError.js';
import { parseInput } from '../middleware/input.js';
import { upsertPushToken } from '../repositories/pushTokens.js';

const REGISTRATION_LIMIT = { name: 'pushRegistration', maxCount: 60, windowSeconds: 60 * 60 };

const registrationSchema = object({
  token: defineText('token', 200)
    .required()
    .matches(/^Expo(nent)?PushToken\[[\w-]+\]$/, 'token must be an Expo push token.'),
});

export function createPushTokensRouter({ pool, pushClient, rateLimiter }) {
  const router = Router();

  router.put('/account/push-token', async (request, response) => {
    if (!pushClient)
      throw new HttpError(503, 'Push alerts are unavailable: push is not configured.');
    const { token } = parseInput(registrationSchema, request.body);
    await rateLimiter.consume(REGISTRATION_LIMIT, request.userId);
    await upsertPushToken(pool, token, request.tokenHash);
    response.status(204).end();
  });

  return router;
}
