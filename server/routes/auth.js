import {
  loginSchema,
  registrationSchema,
  resetConfirmationSchema,
  resetRequestSchema,
} from '@haulworthy/domain';
import { Router } from 'express';
import { parseIdParameter, parseInput } from '../middleware/input.js';
import { findUserById } from '../repositories/users.js';
import { logIn, registerAccount } from '../services/accounts.js';
import { confirmReset, requestReset } from '../services/passwordReset.js';

// A depot or a mobile network puts many drivers behind one IP address.
const ADDRESS_LIMIT = { name: 'authAddress', maxCount: 200, windowSeconds: 15 * 60 };
const LOGIN_LIMIT = { name: 'login', maxCount: 10, windowSeconds: 15 * 60 };
const RESET_LIMIT = { name: 'reset', maxCount: 5, windowSeconds: 60 * 60 };

export function createAuthRouter(dependencies) {
  const { pool, rateLimiter } = dependencies;
  const router = Router();

  router.use('/auth', async (request, _response, next) => {
    await rateLimiter.consume(ADDRESS_LIMIT, request.ip);
    next();
  });

  router.post('/auth/register', async (request, response) => {
    const registration = parseInput(registrationSchema, request.body);
    response.json(await registerAccount(dependencies, registration));
  });

  router.post('/auth/login', async (request, response) => {
    const credentials = parseInput(loginSchema, request.body);
    await rateLimiter.consume(LOGIN_LIMIT, credentials.email);
    response.json(await logIn(dependencies, credentials));
  });

  router.post('/auth/reset', async (request, response) => {
    const { email } = parseInput(resetRequestSchema, request.body);
    await rateLimiter.consume(RESET_LIMIT, email);
    await requestReset(dependencies, email);
    response.status(204).end();
  });

  router.post('/auth/reset/confirm', async (request, response) => {
    const confirmation = parseInput(resetConfirmationSchema, request.body);
    response.json(await confirmReset(dependencies, confirmation));
  });

  // A phone that lost the response to DELETE /account has no valid token to ask with.
  router.get('/auth/accounts/:id', async (request, response) => {
    response.json({ exists: Boolean(await findUserById(pool, parseIdParameter(request))) });
  });

  return router;
}
