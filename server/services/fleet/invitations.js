import { listEmailAddresses } from '@haulworthy/domain';
import { runTransaction } from '../../database/queries.js';
import { createFieldError, HttpError } from '../../httpError.js';
import {
  countInvitationAttempt,
  deleteInvitation,
  listReceivedInvitations,
  markInvitationDeclined,
  resetInvitationAttempts,
  updateInvitationCode,
  upsertInvitations,
} from '../../repositories/fleetInvitations.js';
import { insertMembership } from '../../repositories/fleetMemberships.js';
import { enqueueTask } from '../../repositories/tasks.js';
import { createEmailCode, hashSecret, verifySecret } from '../secrets.js';
import { enqueueSummaryRefresh } from './updates.js';

const LIFETIME_DAYS = 14;
const MAX_ATTEMPT_COUNT = 5;
const DAY_SECONDS = 24 * 60 * 60;
const FLEET_MAIL_LIMIT = { name: 'fleetMail', maxCount: 1000, windowSeconds: DAY_SECONDS };
const CODE_REQUEST_LIMIT = { name: 'invitationCode', maxCount: 5, windowSeconds: DAY_SECONDS };

export const createInvitationNotFoundError = () =>
  new HttpError(404, 'This invitation is no longer open.');

function checkMailer({ mailer }) {
  if (!mailer) throw new HttpError(503, 'Invitations are unavailable: email is not configured.');
}

async function checkRecipient(database, userId, invitationId) {
  const invitations = await listReceivedInvitations(database, userId);
  if (!invitations.some(({ id }) => id === invitationId)) throw createInvitationNotFoundError();
}

const enqueueInvitationMail = (database, invitationId) =>
  enqueueTask(database, 'sendInvitation', { invitationId }, { key: `invitation/${invitationId}` });

/** The result is the same whether or not an address has an account. */
export async function inviteDrivers(dependencies, fleetId, emailsText) {
  const { pool, rateLimiter } = dependencies;
  checkMailer(dependencies);
  const emails = listEmailAddresses(emailsText);
  await rateLimiter.consume(FLEET_MAIL_LIMIT, fleetId, emails.length);
  return runTransaction(pool, async (client) => {
    const options = { emails, lifetimeDays: LIFETIME_DAYS };
    const invitations = await upsertInvitations(client, fleetId, options);
    for (const { id } of invitations) await enqueueInvitationMail(client, id);
    return { invitedCount: invitations.length, memberCount: emails.length - invitations.length };
  });
}

/** The task creates the code, so that the queue never holds one. */
export async function sendInvitation({ pool, mailer }, { invitationId }) {
  const code = createEmailCode();
  const invitation = await updateInvitationCode(pool, invitationId, await hashSecret(code));
  if (!invitation) return;
  const { email, fleetName, ownerEmail } = invitation;
  await mailer.sendMail({
    to: email,
    subject: 'You are invited to a fleet on Haulworthy',
    text: [
      `Your code is ${code}.`,
      `${ownerEmail} invites you to drive for "${fleetName}".`,
      'Sign in to the Haulworthy app with this email address, or create a free account with it, and tap the invitation on Home.',
      'You see what will be shared before you decide. Nothing is shared unless you accept.',
    ].join('\n\n'),
  });
}

export async function resendInvitationCode(dependencies, userId, invitationId) {
  const { pool, rateLimiter } = dependencies;
  await checkRecipient(pool, userId, invitationId);
  checkMailer(dependencies);
  await rateLimiter.consume(CODE_REQUEST_LIMIT, invitationId);
  await enqueueInvitationMail(pool, invitationId);
}

/** Registration does not prove an address, so the code must. Returns the invitation. */
export async function verifyInvitation({ pool }, userId, invitationId, code) {
  await checkRecipient(pool, userId, invitationId);
  const invitation = await countInvitationAttempt(pool, userId, invitationId, MAX_ATTEMPT_COUNT);
  if (!invitation) throw createFieldError('code', 'Too many wrong codes. Ask for a new one.');
  if (!(await verifySecret(invitation.codeHash, code))) {
    throw createFieldError('code', 'This code is wrong. Use the one in the latest email.');
  }
  await resetInvitationAttempts(pool, invitationId);
  return invitation;
}

export async function acceptInvitation({ pool }, userId, invitationId, code) {
  const { fleetId } = await verifyInvitation({ pool }, userId, invitationId, code);
  await runTransaction(pool, async (client) => {
    const isOpen = await deleteInvitation(client, fleetId, invitationId);
    if (!isOpen) throw createInvitationNotFoundError();
    const startedAt = new Date().toISOString();
    const membership = await insertMembership(client, { fleetId, userId, startedAt });
    if (!membership) throw new HttpError(409, 'You are already in a fleet. Leave it first.');
    await enqueueSummaryRefresh(client, membership.id);
  });
}

/** Declining shares nothing, so it needs no code. */
export async function declineInvitation({ pool }, userId, invitationId) {
  await checkRecipient(pool, userId, invitationId);
  await markInvitationDeclined(pool, invitationId);
}
