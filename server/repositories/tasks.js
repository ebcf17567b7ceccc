/**
 * Queues a background task, as part of the transaction if `database` is one.
 * A queued task with the same `key` is replaced.
 */
export const enqueueTask = (database, name, payload, { runAt, key, maxAttemptCount = 10 } = {}) =>
  database.query(
    'select graphile_worker.add_job($1, $2, run_at => $3, job_key => $4, max_attempts => $5)',
    [name, JSON.stringify(payload), runAt, key, maxAttemptCount],
  );

export const removeTask = (database, key) =>
  database.query('select graphile_worker.remove_job($1)', [key]);
