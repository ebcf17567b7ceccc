import { queryRows } from '../database/queries.js';

/** Returns false when the password of `user` has changed since `user` was read. */
export async function insertAuthToken(database, user, tokenHash) {
  const { rowCount } = await database.query(
    `insert into auth_tokens (token_hash, user_id)
     select $1, id from users where id = $2 and password_hash = $3 for share`,
    [tokenHash, user.id, user.passwordHash],
  );
  return rowCount === 1;
}

/** Returns the user id, or null, for each of `tokenHashes`, in the same order. */
export async function listTokenUserIds(database, tokenHashes) {
  const text = `
    select (select user_id from auth_tokens where token_hash = requested.token_hash)
    from unnest($1::bytea[]) with ordinality as requested (token_hash, index)
    order by index`;
  const rows = await queryRows(database, { name: 'listTokenUserIds', text }, [tokenHashes]);
  return rows.map((row) => row.userId);
}

export const deleteAuthToken = (database, tokenHash) =>
  database.query('delete from auth_tokens where token_hash = $1', [tokenHash]);

export const deleteUserAuthTokens = (database, userId) =>
  database.query('delete from auth_tokens where user_id = $1', [userId]);
