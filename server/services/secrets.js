import { hash, randomBytes, randomInt } from 'node:crypto';
import { EMAIL_CODE_LENGTH } from '@haulworthy/domain';
import argon2 from 'argon2';

// One of OWASP's equally strong settings for Argon2id: 9 MiB, four passes, one lane. Each of Node's
// four worker threads keeps this much memory after its first hash.
const ARGON2_OPTIONS = { type: argon2.argon2id, memoryCost: 9216, timeCost: 4, parallelism: 1 };

export const createToken = () => randomBytes(32).toString('base64url');

export const hashToken = (token) => hash('sha256', token, 'buffer');

export const createEmailCode = () =>
  String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, '0');

/** Hashes a secret that is short enough to guess: a password or an email code. */
export const hashSecret = (secret) => argon2.hash(secret, ARGON2_OPTIONS);

/** Takes as long without `secretHash` as with it, so that timing does not reveal an account. */
export async function verifySecret(secretHash, secret) {
  if (secretHash) return argon2.verify(secretHash, secret);
  await hashSecret(secret);
  return false;
}
