import { queryRow, queryRows } from '../database/queries.js';

/** Stops other requests from changing the user's feed until the transaction ends. */
export const lockFeed = (client, userId) =>
  queryRow(client, 'select sync_version as version from users where id = $1 for no key update', [
    userId,
  ]);

/** Returns `isInFleet`, the `head` and the `entries` for `ids`, or undefined for a deleted user. */
export async function readFeed(database, userId, ids) {
  // `offset 0` keeps the subquery as one primary key lookup for each id. Without it, the planner
  // can choose to scan all of the user's entries.
  const text = `
    select sync_version as version, sync_commit_id as commit_id, entry.*,
      exists (select from fleet_users where user_id = $1) as is_in_fleet
    from users left join (
      select found.* from unnest($2::uuid[]) as requested (id), lateral (
        select collection, id, updated_at, deleted from feed_entries
        where user_id = $1 and id = requested.id offset 0
      ) as found
    ) as entry on true
    where users.id = $1`;
  const rows = await queryRows(database, { name: 'readFeed', text }, [userId, ids]);
  if (rows.length === 0) return undefined;
  const [{ version, commitId, isInFleet }] = rows;
  return { head: { version, commitId }, entries: rows.filter((row) => row.id), isInFleet };
}

export const listFeedEntries = (database, userId, { afterVersion, limit }) =>
  queryRows(
    database,
    `select collection, id, updated_at, deleted, version from feed_entries
     where user_id = $1 and version > $2 order by version limit $3`,
    [userId, afterVersion, limit],
  );
