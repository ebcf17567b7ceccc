import { hash } from 'node:crypto';

/** Deletes the counters of every limit for `keys`. A stored key is "<limit name>:<key's hash>". */
export const deleteRateLimitCounters = (database, keys) =>
  database.query("delete from rate_limits where split_part(key, ':', 2) = any($1)", [
    keys.map((key) => hash('sha256', key)),
  ]);
