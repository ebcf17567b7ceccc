import {
  conversationMessageSchema,
  conversationRequestSchema,
  defineBoolean,
  defineChoice,
  defineId,
} from '@haulworthy/domain';
import { Router } from 'express';
import { object } from 'yup';
import { parseIdParameter, parseInput } from '../middleware/input.js';
import { parsePageCursor } from '../middleware/paging.js';
import {
  countUnreadMessages,
  listMessages,
  markMessagesRead,
} from '../repositories/conversationMessages.js';
import { listConversations } from '../repositories/conversations.js';
import {
  answerRequest,
  getConversation,
  sendMessage,
  sendRequest,
  setOtherUserBlocked,
} from '../services/conversations.js';

const REQUEST_LIMIT = { name: 'messageRequests', maxCount: 20, windowSeconds: 24 * 60 * 60 };
const MESSAGE_LIMIT = { name: 'messages', maxCount: 60, windowSeconds: 10 * 60 };

const requestSchema = conversationRequestSchema.shape({
  id: defineId('id').required(),
  listingId: defineId('listingId').required(),
});
const messageSchema = conversationMessageSchema.shape({ id: defineId('id').required() });
const answerSchema = object({ state: defineChoice('state', ['accepted', 'declined']).required() });
const blockSchema = object({ isBlocked: defineBoolean('isBlocked').required() });
const readSchema = object({ messageId: defineId('messageId').required() });

export function createConversationsRouter({ pool, rateLimiter }) {
  const router = Router();

  router.get('/conversations', async (request, response) => {
    response.json(await listConversations(pool, request.userId, parsePageCursor(request)));
  });

  router.post('/conversations', async (request, response) => {
    const messageRequest = parseInput(requestSchema, request.body);
    await rateLimiter.consume(REQUEST_LIMIT, request.userId);
    await sendRequest(pool, request.userId, messageRequest);
    response.status(204).end();
  });

  router.get('/conversations/unread', async (request, response) => {
    response.json({ unreadCount: await countUnreadMessages(pool, request.userId) });
  });

  router.get('/conversations/:id', async (request, response) => {
    const id = parseIdParameter(request);
    const conversation = await getConversation(pool, request.userId, id);
    const messagePage = await listMessages(pool, request.userId, id, parsePageCursor(request));
    response.json({ conversation, ...messagePage });
  });

  router.post('/conversations/:id/messages', async (request, response) => {
    const id = parseIdParameter(request);
    const message = parseInput(messageSchema, request.body);
    await rateLimiter.consume(MESSAGE_LIMIT, request.userId);
    await sendMessage(pool, request.userId, id, message);
    response.status(204).end();
  });

  router.put('/conversations/:id/state', async (request, response) => {
    const { state } = parseInput(answerSchema, request.body);
    await answerRequest(pool, request.userId, parseIdParameter(request), state);
    response.status(204).end();
  });

  router.put('/conversations/:id/block', async (request, response) => {
    const { isBlocked } = parseInput(blockSchema, request.body);
    await setOtherUserBlocked(pool, request.userId, parseIdParameter(request), isBlocked);
    response.status(204).end();
  });

  router.put('/conversations/:id/read', async (request, response) => {
    const { messageId } = parseInput(readSchema, request.body);
    const { id } = await getConversation(pool, request.userId, parseIdParameter(request));
    await markMessagesRead(pool, request.userId, id, messageId);
    response.status(204).end();
  });

  return router;
}
