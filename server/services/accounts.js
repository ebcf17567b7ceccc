import { getActiveTier } from '@haulworthy/domain';
import { compact } from 'es-toolkit';
import { runTransaction } from '../database/queries.js';
import { HttpError } from '../httpError.js';
import { insertAuthToken } from '../repositories/authTokens.js';
import { listEntitlements } from '../repositories/entitlements.js';
import { findOwnedFleet } from '../repositories/fleets.js';
import { deleteRateLimitCounters } from '../repositories/rateLimits.js';
import { enqueueTask, removeTask } from '../repositories/tasks.js';
import { deleteUser, findUserByEmail, findUserById, insertUser } from '../repositories/users.js';
import { removeUserFiles } from './files.js';
import { detachUserFromFleets } from './fleet/accountDeletion.js';
import { createToken, hashSecret, hashToken, verifySecret } from './secrets.js';

const WRONG_CREDENTIALS_MESSAGE = 'Wrong email or password.';

export const getResetTaskKey = (userId) => `resetCode/${userId}`;

/** Returns the `user` object of the HTTP API. */
export async function getAccount(database, userId) {
  const { id, email, region, createdAt } = await findUserById(database, userId);
  const entitlements = await listEntitlements(database, userId);
  const tier = getActiveTier(entitlements, new Date().toISOString());
  return { id, email, region, createdAt, tier, entitlements };
}

export async function issueToken(database, user) {
  const token = createToken();
  const isInserted = await insertAuthToken(database, user, hashToken(token));
  if (!isInserted) throw new HttpError(401, WRONG_CREDENTIALS_MESSAGE);
  return { token, user: await getAccount(database, user.id) };
}

export async function registerAccount({ pool }, { email, password, region }) {
  const passwordHash = await hashSecret(password);
  return runTransaction(pool, async (client) => {
    const user = await insertUser(client, { email, passwordHash, region });
    if (!user) throw new HttpError(409, 'This email already has an account. Sign in instead.');
    return issueToken(client, user);
  });
}

export async function logIn({ pool }, { email, password }) {
  const user = await findUserByEmail(pool, email);
  const isCorrect = await verifySecret(user?.passwordHash, password);
  if (!isCorrect) throw new HttpError(401, WRONG_CREDENTIALS_MESSAGE);
  return issueToken(pool, user);
}

/** A row with a foreign key to the user goes by `on delete cascade`; the rest are deleted here. */
export async function deleteAccount({ pool, config }, userId, password) {
  const user = await findUserById(pool, userId);
  const isCorrect = await verifySecret(user?.passwordHash, password);
  if (!isCorrect) throw new HttpError(403, 'Wrong password.');
  await runTransaction(pool, async (client) => {
    await detachUserFromFleets(client, user);
    const fleet = await findOwnedFleet(client, userId);
    await deleteUser(client, userId);
    await deleteRateLimitCounters(client, compact([userId, user.email, fleet?.id]));
    await removeTask(client, getResetTaskKey(userId));
    // The task removes the files if this process stops before it has done so.
    await enqueueTask(client, 'removeUserFiles', { userId });
  });
  await removeUserFiles({ config }, { userId });
}
