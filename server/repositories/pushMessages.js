import { queryRow, queryRows } from '../database/queries.js';

/** Inserts one message for each phone of `userId`, and returns `{ id }` of each. */
export const insertPushMessages = (database, userId, { senderId, title, body, data }) =>
  queryRows(
    database,
    `insert into push_messages (token, title, body, data, sender_id)
     select token, $2, $3, $4, $5 from push_tokens where user_id = $1 for key share
     returning id`,
    [userId, title, body, data, senderId],
  );

export const findUnsentPushMessage = (database, id) =>
  queryRow(database, 'select * from push_messages where id = $1 and sent_at is null', [id]);

export const markPushMessageSent = (database, id, receiptId) =>
  database.query('update push_messages set receipt_id = $2, sent_at = now() where id = $1', [
    id,
    receiptId,
  ]);

export const markPushMessageUnsent = (database, id) =>
  database.query('update push_messages set receipt_id = null, sent_at = null where id = $1', [id]);

export const listSentPushMessages = (database, minAgeMinutes) =>
  queryRows(
    database,
    `select id, token, receipt_id, sent_at from push_messages
     where sent_at <= now() - make_interval(mins => $1)`,
    [minAgeMinutes],
  );

export const deletePushMessage = (database, id) =>
  database.query('delete from push_messages where id = $1', [id]);

export const deleteOldPushMessages = (database, maxAgeHours) =>
  database.query(
    'delete from push_messages where created_at < now() - make_interval(hours => $1)',
    [maxAgeHours],
  );
