import { runTransaction } from '../database/queries.js';
import { createFieldError, HttpError } from '../httpError.js';
import { deleteUserAuthTokens } from '../repositories/authTokens.js';
import { countResetAttempt, deleteResetCode, upsertResetCode } from '../repositories/resetCodes.js';
import { enqueueTask } from '../repositories/tasks.js';
import { findUserByEmail, findUserById, updatePasswordHash } from '../repositories/users.js';
import { getResetTaskKey, issueToken } from './accounts.js';
import { createEmailCode, hashSecret, verifySecret } from './secrets.js';

const CODE_LIFETIME_MINUTES = 30;
const MAX_ATTEMPT_COUNT = 5;

const createCodeError = () =>
  createFieldError('code', 'This code is wrong or has expired. Check it, or ask for a new one.');

/** Runs the same queries for a known and an unknown `email`, so that timing reveals neither. */
export async function requestReset({ pool, mailer }, email) {
  if (!mailer) throw new HttpError(503, 'Password reset is unavailable: email is not configured.');
  const user = await findUserByEmail(pool, email);
  const options = { key: user && getResetTaskKey(user.id), maxAttemptCount: 6 };
  await enqueueTask(pool, 'sendResetCode', { userId: user?.id }, options);
}

/** The task creates the code, so that the queue never holds one. */
export async function sendResetCode({ pool, mailer }, { userId }) {
  const user = await findUserById(pool, userId);
  if (!user) return;
  const code = createEmailCode();
  const codeHash = await hashSecret(code);
  await upsertResetCode(pool, { userId, codeHash, lifetimeMinutes: CODE_LIFETIME_MINUTES });
  await mailer.sendMail({
    to: user.email,
    subject: 'Your Haulworthy reset code',
    text: [
      `Your code is ${code}.`,
      `Enter it in the app within ${CODE_LIFETIME_MINUTES} minutes to choose a new password.`,
      'If you did not ask for it, ignore this email. Your password stays as it is.',
    ].join('\n\n'),
  });
}

export async function confirmReset({ pool }, { email, code, password }) {
  const resetCode = await countResetAttempt(pool, email, MAX_ATTEMPT_COUNT);
  if (!(await verifySecret(resetCode?.codeHash, code))) throw createCodeError();
  const passwordHash = await hashSecret(password);
  return runTransaction(pool, async (client) => {
    if (!(await deleteResetCode(client, resetCode))) throw createCodeError();
    const user = await updatePasswordHash(client, resetCode.userId, passwordHash);
    await deleteUserAuthTokens(client, user.id);
    return issueToken(client, user);
  });
}
