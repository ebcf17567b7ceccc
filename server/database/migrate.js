import { fileURLToPath } from 'node:url';
import { runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import { createWorkerLogger } from '../logger.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

/** Migrates the task queue and the schema. Processes that start together take turns. */
export async function migrateDatabase(pool, logger) {
  const client = await pool.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('migrations'))");
    await runMigrations({ pgPool: pool, logger: createWorkerLogger(logger) });
    await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      noLock: true,
      log: (message) => logger.debug(message),
    });
  } finally {
    // Closing the connection releases the lock.
    client.release(true);
  }
}
