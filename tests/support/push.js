import { randomUUID } from 'node:crypto';
import { readBody } from '../../dev/backend/apiUser.js';

/** Registers a new push token for `user`, a result of `createUser`, and returns it. */
export async function registerPushToken(user, token = `ExponentPushToken[${randomUUID()}]`) {
  readBody(await user.http.put('/account/push-token', { token }));
  return token;
}
