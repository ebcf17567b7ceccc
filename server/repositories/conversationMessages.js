import { queryPage } from '../database/pages.js';
import { queryRow } from '../database/queries.js';

export const listMessages = (database, userId, conversationId, cursor) =>
  queryPage(
    database,
    `select id, body, sent_at, sender_id = $1 as is_own,
       sender_id <> $1 and not is_read as is_unread, sequence_number as cursor
     from conversation_messages where conversation_id = $2`,
    [userId, conversationId],
    cursor,
  );

/** Returns false when the conversation already has a message with `id`. */
export async function insertMessage(database, { conversationId, id, senderId, body }) {
  const { rowCount } = await database.query(
    `insert into conversation_messages (conversation_id, id, sender_id, body)
     values ($1, $2, $3, $4) on conflict do nothing`,
    [conversationId, id, senderId, body],
  );
  return rowCount === 1;
}

/** Marks what `userId` has received, up to and including `messageId`. */
export const markMessagesRead = (database, userId, conversationId, messageId) =>
  database.query(
    `update conversation_messages set is_read = true
     where conversation_id = $2 and sender_id <> $1 and not is_read and sequence_number <= (
       select sequence_number from conversation_messages where conversation_id = $2 and id = $3
     )`,
    [userId, conversationId, messageId],
  );

export async function countUnreadMessages(database, userId) {
  const { count } = await queryRow(
    database,
    `select count(*) from conversations
     join conversation_messages on conversation_id = conversations.id
     where $1 in (owner_id, requester_id) and sender_id <> $1 and not is_read`,
    [userId],
  );
  return count;
}
