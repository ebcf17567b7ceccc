import { queryRow } from '../database/queries.js';

export const upsertResetCode = (database, { userId, codeHash, lifetimeMinutes }) =>
  database.query(
    `insert into reset_codes (user_id, code_hash, expires_at)
     values ($1, $2, now() + make_interval(mins => $3))
     on conflict (user_id) do update
     set code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0`,
    [userId, codeHash, lifetimeMinutes],
  );

/** Counts an attempt and returns the code, unless it has expired or has no attempts left. */
export const countResetAttempt = (database, email, maxAttemptCount) =>
  queryRow(
    database,
    `update reset_codes set attempt_count = attempt_count + 1
     where user_id = (select id from users where email = $1)
       and expires_at > now() and attempt_count < $2
     returning user_id, code_hash`,
    [email, maxAttemptCount],
  );

/** Returns false when a concurrent request has already used the code. */
export async function deleteResetCode(database, { userId, codeHash }) {
  const { rowCount } = await database.query(
    'delete from reset_codes where user_id = $1 and code_hash = $2',
    [userId, codeHash],
  );
  return rowCount === 1;
}
