import { queryPage } from '../database/pages.js';
import { queryRow } from '../database/queries.js';

// The conversations of the user $1, as the HTTP API shows them: the other account is not
// identified. The state is "blocked" for a user who blocks, and "closed" for one who is blocked.
const CONVERSATIONS_SQL = `
  select id, listing_id, listing_title, owner_id = $1 as is_owner,
    case when owner_id = $1 then requester_name else owner_name end as other_name,
    case
      when exists (
        select from user_blocks where blocker_id = $1 and blocked_id in (owner_id, requester_id)
      ) then 'blocked'
      when exists (
        select from user_blocks where blocked_id = $1 and blocker_id in (owner_id, requester_id)
      ) then 'closed'
      else state
    end as state
  from conversations where $1 in (owner_id, requester_id)`;

export const findConversation = (database, userId, conversationId) =>
  queryRow(database, `${CONVERSATIONS_SQL} and id = $2`, [userId, conversationId]);

export const listConversations = (database, userId, cursor) =>
  queryPage(
    database,
    `select conversation.*, last_message.*,
       (select count(*) from conversation_messages
        where conversation_id = conversation.id and sender_id <> $1 and not is_read) as unread_count
     from (${CONVERSATIONS_SQL}) as conversation,
       lateral (
         select body as last_message_body, sent_at as last_message_at, sequence_number as cursor
         from conversation_messages where conversation_id = conversation.id
         order by sequence_number desc limit 1
       ) as last_message`,
    [userId],
    cursor,
  );

/**
 * Returns the stored conversation from the side of `userId`, if that user takes part. In a
 * transaction it holds the row lock, so that messages commit in the order of their numbers.
 */
export const lockConversation = (database, userId, conversationId) =>
  queryRow(
    database,
    `select id, listing_title, state, owner_id = $1 as is_owner,
       case when owner_id = $1 then owner_name else requester_name end as own_name,
       case when owner_id = $1 then requester_id else owner_id end as other_user_id
     from conversations where id = $2 and $1 in (owner_id, requester_id) for update`,
    [userId, conversationId],
  );

/** Returns false when `id` is taken or the requester already has a conversation on `listing`. */
export async function insertConversation(database, { id, listing, requesterId, requesterName }) {
  const { rowCount } = await database.query(
    `insert into conversations
       (id, listing_id, listing_title, owner_id, owner_name, requester_id, requester_name)
     values ($1, $2, $3, $4, $5, $6, $7) on conflict do nothing`,
    [id, listing.id, listing.title, listing.ownerId, listing.ownerName, requesterId, requesterName],
  );
  return rowCount === 1;
}

export const updateConversationState = (database, conversationId, state) =>
  database.query('update conversations set state = $2 where id = $1', [conversationId, state]);
