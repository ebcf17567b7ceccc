import truncate from 'es-toolkit/compat/truncate';
import { runTransaction } from '../database/queries.js';
import {
  deleteOldPushMessages,
  deletePushMessage,
  findUnsentPushMessage,
  insertPushMessages,
  listSentPushMessages,
  markPushMessageSent,
  markPushMessageUnsent,
} from '../repositories/pushMessages.js';
import { deleteDeadPushToken } from '../repositories/pushTokens.js';
import { enqueueTask } from '../repositories/tasks.js';

// Expo has a receipt ready after 15 minutes, and keeps it for 24 hours.
const RECEIPT_DELAY_MINUTES = 15;
const RECEIPT_LIFETIME_HOURS = 24;
// At 4 bytes a character, these keep a message under Expo's limit of 4,096 bytes.
const MAX_TITLE_LENGTH = 120;
const MAX_BODY_LENGTH = 700;

/**
 * Queues a notification to each signed-in phone of `userId`, as part of the transaction if
 * `database` is one. A tap opens the screen `route` with `params`. `senderId` is the other user
 * whose name or words it holds; deleting that account deletes the stored message.
 */
export async function enqueuePush(database, { userId, senderId, title, body, route, params }) {
  const messages = await insertPushMessages(database, userId, {
    senderId,
    title: truncate(title, { length: MAX_TITLE_LENGTH }),
    body: truncate(body, { length: MAX_BODY_LENGTH }),
    data: { route, params },
  });
  for (const { id } of messages) await enqueueTask(database, 'sendPush', { messageId: id });
}

/** Ends `message` after an error ticket or an error receipt that a retry cannot fix. */
async function discardMessage({ pool, logger }, message, errorCode) {
  if (errorCode === 'DeviceNotRegistered') {
    await deleteDeadPushToken(pool, message.token, message.sentAt ?? new Date());
  } else {
    logger.error({ errorCode }, 'Expo could not deliver a push message');
  }
  await deletePushMessage(pool, message.id);
}

/**
 * Sends each message in a request of its own, because one token of another Expo project fails a
 * whole batch. When this throws, the queue retries with backoff.
 */
export async function sendPush(dependencies, { messageId }) {
  const { pool, pushClient } = dependencies;
  const message = await findUnsentPushMessage(pool, messageId);
  if (!message || !pushClient) return;
  const ticket = await pushClient.sendMessage(message);
  const errorCode = ticket.details?.error;
  if (errorCode === 'MessageRateExceeded') throw new Error(`Expo returned ${errorCode}.`);
  if (ticket.status === 'ok') await markPushMessageSent(pool, messageId, ticket.id);
  else await discardMessage(dependencies, message, errorCode);
}

function handleReceipt(dependencies, message, { status, details }) {
  const { pool } = dependencies;
  if (status === 'ok') return deletePushMessage(pool, message.id);
  if (details?.error !== 'MessageRateExceeded') {
    return discardMessage(dependencies, message, details?.error);
  }
  return runTransaction(pool, async (client) => {
    await markPushMessageUnsent(client, message.id);
    await enqueueTask(client, 'sendPush', { messageId: message.id });
  });
}

export async function readPushReceipts(dependencies) {
  const { pool, pushClient } = dependencies;
  await deleteOldPushMessages(pool, RECEIPT_LIFETIME_HOURS);
  const messages = await listSentPushMessages(pool, RECEIPT_DELAY_MINUTES);
  if (messages.length === 0 || !pushClient) return;
  const receipts = await pushClient.getReceipts(messages.map(({ receiptId }) => receiptId));
  for (const message of messages) {
    const receipt = receipts[message.receiptId];
    if (receipt) await handleReceipt(dependencies, message, receipt);
  }
}
