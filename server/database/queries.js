// `database` is the pool, or the client of a transaction.
import { camelCase, mapKeys, memoize } from 'es-toolkit';

const toFieldName = memoize(camelCase);

/** Returns the rows with camelCase keys. `query` is SQL text or `{ name, text }`. */
export async function queryRows(database, query, values) {
  const { rows } = await database.query(query, values);
  return rows.map((row) => mapKeys(row, (_value, column) => toFieldName(column)));
}

/** Returns the first row, or undefined. */
export async function queryRow(database, query, values) {
  const [row] = await queryRows(database, query, values);
  return row;
}

export async function runTransaction(pool, runQueries) {
  const client = await pool.connect();
  try {
    await client.query('begin');
    const result = await runQueries(client);
    await client.query('commit');
    client.release();
    return result;
  } catch (error) {
    // Releasing with an error destroys a connection that cannot roll back.
    await client.query('rollback').then(() => client.release(), client.release);
    throw error;
  }
}

/** True for SQLSTATE classes 22 (data exception) and 23 (constraint violation). */
export const isDataError = (error) => /^2[23][0-9A-Z]{3}$/.test(error.code);
