import { queryRows } from '../database/queries.js';

export const listCarrierSnapshots = (database, dotNumbers) =>
  queryRows(database, 'select * from carrier_snapshots where dot_number = any($1)', [dotNumbers]);

/**
 * Stores `snapshot` only if the stored version is still `expectedVersion`, which is undefined for
 * a new firm. Returns whether it did.
 */
export async function upsertCarrierSnapshot(database, snapshot, expectedVersion) {
  const { rowCount } = await database.query(
    `insert into carrier_snapshots as stored (dot_number, snapshot) values ($1, $2)
     on conflict (dot_number) do update
     set snapshot = $2, version = stored.version + 1, checked_at = now()
     where stored.version = $3`,
    [snapshot.dotNumber, snapshot, expectedVersion],
  );
  return rowCount === 1;
}
