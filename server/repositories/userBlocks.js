import { queryRow } from '../database/queries.js';

export const insertBlock = (database, blockerId, blockedId) =>
  database.query(
    'insert into user_blocks (blocker_id, blocked_id) values ($1, $2) on conflict do nothing',
    [blockerId, blockedId],
  );

export const deleteBlock = (database, blockerId, blockedId) =>
  database.query('delete from user_blocks where blocker_id = $1 and blocked_id = $2', [
    blockerId,
    blockedId,
  ]);

/** True when either user blocks the other. */
export async function hasBlockBetween(database, userId, otherUserId) {
  const block = await queryRow(
    database,
    'select from user_blocks where (blocker_id, blocked_id) in (($1, $2), ($2, $1))',
    [userId, otherUserId],
  );
  return block !== undefined;
}
