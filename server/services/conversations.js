import { runTransaction } from '../database/queries.js';
import { HttpError } from '../httpError.js';
import { insertMessage } from '../repositories/conversationMessages.js';
import {
  findConversation,
  insertConversation,
  lockConversation,
  updateConversationState,
} from '../repositories/conversations.js';
import { findLiveListing } from '../repositories/leaseListings.js';
import { deleteBlock, hasBlockBetween, insertBlock } from '../repositories/userBlocks.js';
import { createListingNotFoundError } from './leases.js';
import { enqueuePush } from './push.js';

const NOT_FOUND_MESSAGE = 'This conversation no longer exists.';

const enqueueConversationPush = (client, conversationId, notification) =>
  enqueuePush(client, { ...notification, route: 'Conversation', params: { conversationId } });

async function checkNotBlocked(client, userId, otherUserId) {
  if (await hasBlockBetween(client, userId, otherUserId)) {
    throw new HttpError(403, 'You cannot message this person.');
  }
}

/** Calls `applyChange(client, conversation)` in a transaction, if `userId` takes part. */
const changeConversation = (pool, userId, conversationId, applyChange) =>
  runTransaction(pool, async (client) => {
    const conversation = await lockConversation(client, userId, conversationId);
    if (!conversation) throw new HttpError(404, NOT_FOUND_MESSAGE);
    await applyChange(client, conversation);
  });

export async function getConversation(database, userId, conversationId) {
  const conversation = await findConversation(database, userId, conversationId);
  if (!conversation) throw new HttpError(404, NOT_FOUND_MESSAGE);
  return conversation;
}

/** Starts the conversation `id` with its first message. A retry changes nothing. */
export const sendRequest = (pool, userId, { id, listingId, requesterName, body }) =>
  runTransaction(pool, async (client) => {
    const listing = await findLiveListing(client, listingId);
    if (!listing) throw createListingNotFoundError();
    if (listing.ownerId === userId) throw new HttpError(403, 'This is your own listing.');
    await checkNotBlocked(client, userId, listing.ownerId);

    const request = { id, listing, requesterId: userId, requesterName };
    if (!(await insertConversation(client, request))) {
      const isRetry = (await findConversation(client, userId, id))?.listingId === listingId;
      if (isRetry) return;
      throw new HttpError(409, 'You have already asked about this listing. See Messages.');
    }
    await insertMessage(client, { conversationId: id, id, senderId: userId, body });
    // The text of a request stays off the lock screen, because the owner has not accepted it.
    await enqueueConversationPush(client, id, {
      userId: listing.ownerId,
      senderId: userId,
      title: 'New message request',
      body: listing.title,
    });
  });

/** `state` is accepted or declined. The owner can still accept a declined request. */
export const answerRequest = (pool, userId, conversationId, state) =>
  changeConversation(pool, userId, conversationId, async (client, conversation) => {
    if (!conversation.isOwner) throw new HttpError(403, 'Only the owner can answer this request.');
    if (conversation.state === state) return;
    if (conversation.state === 'accepted') {
      throw new HttpError(409, 'You have already accepted this request.');
    }
    if (state === 'accepted') {
      await checkNotBlocked(client, userId, conversation.otherUserId);
      await enqueueConversationPush(client, conversationId, {
        userId: conversation.otherUserId,
        senderId: userId,
        title: `${conversation.ownName} accepted your request`,
        body: conversation.listingTitle,
      });
    }
    await updateConversationState(client, conversationId, state);
  });

/** A retry with the same message `id` changes nothing. */
export const sendMessage = (pool, userId, conversationId, { id, body }) =>
  changeConversation(pool, userId, conversationId, async (client, conversation) => {
    await checkNotBlocked(client, userId, conversation.otherUserId);
    if (conversation.state !== 'accepted') {
      throw new HttpError(403, 'This request has not been accepted.');
    }
    const isNew = await insertMessage(client, { conversationId, id, senderId: userId, body });
    if (!isNew) return;
    await enqueueConversationPush(client, conversationId, {
      userId: conversation.otherUserId,
      senderId: userId,
      title: conversation.ownName,
      body,
    });
  });

/** Blocks or unblocks the other user of the conversation, for all listings. */
export const setOtherUserBlocked = (pool, userId, conversationId, isBlocked) =>
  changeConversation(pool, userId, conversationId, (client, { otherUserId }) =>
    isBlocked ? insertBlock(client, userId, otherUserId) : deleteBlock(client, userId, otherUserId),
  );
