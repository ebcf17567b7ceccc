import { queryRow, queryRows } from '../database/queries.js';

export const insertFile = (database, { userId, id, byteCount }) =>
  database.query(
    'insert into files (user_id, id, byte_count) values ($1, $2, $3) on conflict do nothing',
    [userId, id, byteCount],
  );

export async function listStoredFileIds(database, userId, ids) {
  const sql = 'select id from files where user_id = $1 and id = any($2)';
  const rows = await queryRows(database, sql, [userId, ids]);
  return rows.map((row) => row.id);
}

export async function sumFileBytes(database, userId) {
  const sql = 'select coalesce(sum(byte_count), 0) as byte_count from files where user_id = $1';
  return (await queryRow(database, sql, [userId])).byteCount;
}

/** A file has a day to be referenced, because it can arrive before what refers to it. */
export const deleteUnreferencedFiles = (database) =>
  queryRows(
    database,
    `delete from files
     where created_at < now() - interval '1 day'
       and not exists (
         select from referenced_files as reference
         where reference.user_id = files.user_id and reference.id = files.id
       )
     returning user_id, id`,
  );
