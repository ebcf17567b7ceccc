import { listFileIds } from '@haulworthy/domain';
import { partition } from 'es-toolkit';
import { queryRow } from '../database/queries.js';
import { describeTable, groupByCollection, toTableRow } from './records.js';

// `head` takes the user's row lock, and is empty when the version is not the expected one.
// Every other clause joins `head`, so the statement writes everything or nothing.
const FEED_CLAUSES = `
  head as (
    update users
    set sync_version = sync_version + jsonb_array_length($3),
        sync_commit_id = gen_random_uuid(), last_synced_at = now()
    where id = $1 and sync_version = $2
    returning sync_version, sync_commit_id
  ), new_commit as (
    insert into sync_commits (user_id, id) select $1, sync_commit_id from head
  ), new_entries as (
    insert into feed_entries (user_id, collection, id, version, updated_at, deleted, file_ids)
    select $1, collection, id, version, updated_at, deleted, file_ids
    from head, jsonb_populate_recordset(null::feed_entries, $3)
    on conflict (user_id, id, collection) do update
    set version = excluded.version, updated_at = excluded.updated_at,
        deleted = excluded.deleted, file_ids = excluded.file_ids
  )`;

const toFeedRow = (change, version) => ({
  collection: change.collection,
  id: change.id,
  version,
  updated_at: change.updatedAt,
  deleted: Boolean(change.deleted),
  file_ids: listFileIds(change),
});

/** Returns the statements that write `changes` to their tables, and appends to `values`. */
function buildTableStatements(changes, values) {
  const addParameter = (value) => `$${values.push(value)}`;
  const [deletions, upserts] = partition(changes, (change) => change.deleted);

  const deleteStatements = groupByCollection(deletions).map(([collection, group]) => {
    const ids = addParameter(group.map((change) => change.id));
    return `delete from ${describeTable(collection).table} using head
            where user_id = $1 and id = any(${ids})`;
  });
  const upsertStatements = groupByCollection(upserts).map(([collection, group]) => {
    const { table, columnList, updateList } = describeTable(collection);
    const rows = addParameter(JSON.stringify(group.map(toTableRow)));
    return `insert into ${table} (user_id, id, ${columnList})
            select $1, id, ${columnList} from head, jsonb_populate_recordset(null::${table}, ${rows})
            on conflict (user_id, id) do update set ${updateList}`;
  });
  return [...deleteStatements, ...upsertStatements];
}

/**
 * Writes `changes`, at most one for each record, in one atomic statement. Returns the new head,
 * `{ version, commitId }`, or undefined when the feed is no longer at `expectedVersion`.
 */
export function commitChanges(database, userId, expectedVersion, changes) {
  const feedRows = changes.map((change, index) => toFeedRow(change, expectedVersion + index + 1));
  const values = [userId, expectedVersion, JSON.stringify(feedRows)];
  const statements = buildTableStatements(changes, values);
  const clauses = statements.map((statement, index) => `write_${index} as (${statement})`);
  const text = `with ${FEED_CLAUSES}, ${clauses.join(', ')}
                select sync_version as version, sync_commit_id as commit_id from head`;
  // Only upserts into one table are prepared: the combinations of tables are too many to cache.
  const isPrepared = statements.length === 1 && !changes[0].deleted;
  const name = isPrepared ? `commitChanges:${changes[0].collection}` : undefined;
  return queryRow(database, { name, text }, values);
}

/** The counterpart of `commitChanges` for a request that writes no record. */
export const confirmHead = (database, userId, expectedVersion) =>
  queryRow(
    database,
    `update users set last_synced_at = now() where id = $1 and sync_version = $2
     returning sync_version as version, sync_commit_id as commit_id`,
    [userId, expectedVersion],
  );

export async function hasCommit(database, userId, commitId) {
  const { rowCount } = await database.query(
    'select from sync_commits where user_id = $1 and id = $2',
    [userId, commitId],
  );
  return rowCount === 1;
}
