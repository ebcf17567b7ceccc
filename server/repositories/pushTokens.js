/** Gives `token` to one auth token. Messages queued for its previous holder are deleted. */
export async function upsertPushToken(database, token, authTokenHash) {
  await database.query(
    `delete from push_tokens
     where (token = $1 and auth_token_hash <> $2) or (token <> $1 and auth_token_hash = $2)`,
    [token, authTokenHash],
  );
  await database.query(
    `insert into push_tokens (token, auth_token_hash, user_id)
     select $1, token_hash, user_id from auth_tokens where token_hash = $2 for key share
     on conflict do nothing`,
    [token, authTokenHash],
  );
  await database.query('update push_tokens set registered_at = now() where token = $1', [token]);
}

/** Deletes `token`, unless the phone has registered it again since the instant `failedAt`. */
export const deleteDeadPushToken = (database, token, failedAt) =>
  database.query('delete from push_tokens where token = $1 and registered_at <= $2', [
    token,
    failedAt,
  ]);
