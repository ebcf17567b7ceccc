import { randomUUID } from 'node:crypto';
import { connectDatabase } from '@haulworthy/server/database/pool.js';
import { createLogger } from '@haulworthy/server/logger.js';
import pg from 'pg';

// Dev tools use DATABASE_URL only to create databases of their own on the same server.
const SERVER_URL = process.env.DATABASE_URL || 'postgres://postgres@127.0.0.1:5432/postgres';

async function runOnServer(sql, values) {
  const pool = await connectDatabase(SERVER_URL, createLogger('silent'));
  try {
    return await pool.query(sql, values);
  } finally {
    await pool.end();
  }
}

/** Creates the database `name` unless it exists, and returns its URL. */
export async function ensureDatabase(name) {
  const { rowCount } = await runOnServer('select from pg_database where datname = $1', [name]);
  if (rowCount === 0) await runOnServer(`create database ${pg.escapeIdentifier(name)}`);
  const url = new URL(SERVER_URL);
  url.pathname = name;
  return url.href;
}

export const dropDatabase = (name) =>
  runOnServer(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`);

export async function createScratchDatabase() {
  const name = `haulworthy_scratch_${randomUUID().slice(0, 8)}`;
  return { url: await ensureDatabase(name), drop: () => dropDatabase(name) };
}
