import pg from 'pg';

const { builtins, getTypeParser } = pg.types;
const parseTimestamp = getTypeParser(builtins.TIMESTAMPTZ);

// Values arrive in the forms that the domain uses. `numeric` is a string by default.
const types = new pg.TypeOverrides();
types.setTypeParser(builtins.TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
types.setTypeParser(builtins.DATE, (text) => text);
types.setTypeParser(builtins.INT8, Number);

export function createPool(options, logger) {
  const pool = new pg.Pool({ connectionTimeoutMillis: 5000, ...options });
  // Without these listeners, a lost connection would end the process.
  const logConnectionError = (error) => logger.warn({ error }, 'Lost a PostgreSQL connection');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

/** Returns a pool, or throws a one-line error with the address tried, without its password. */
export async function connectDatabase(connectionString, logger) {
  const pool = createPool({ connectionString, types, max: 16 }, logger);
  try {
    await pool.query('select 1');
    return pool;
  } catch (error) {
    await pool.end();
    const { user, host, port, database } = new pg.Client({ connectionString });
    const address = `postgres://${user}@${host}:${port}/${database}`;
    throw new Error(`PostgreSQL did not answer at ${address}: ${error.message || error.code}`, {
      cause: error,
    });
  }
}
