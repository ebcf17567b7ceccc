// The typed table of a collection has the collection's name and one column for each field of its
// schema, both in snake_case. Identifiers come from those definitions, never from a request.
import { getCollection, omitEmptyFields } from '@haulworthy/domain';
import { groupBy, memoize, snakeCase } from 'es-toolkit';

export const describeTable = memoize((collectionName) => {
  const fields = Object.keys(getCollection(collectionName).schema.fields);
  const columns = fields.map((field) => ({ field, column: snakeCase(field) }));
  const joinColumns = (format) => columns.map(format).join(', ');
  return {
    table: snakeCase(collectionName),
    columns,
    columnList: joinColumns(({ column }) => `"${column}"`),
    selectList: joinColumns(({ column, field }) => `"${column}" as "${field}"`),
    updateList: joinColumns(({ column }) => `"${column}" = excluded."${column}"`),
  };
});

export function toTableRow({ collection, id, record }) {
  const row = { id };
  for (const { field, column } of describeTable(collection).columns) row[column] = record[field];
  return row;
}

/** Returns `[collectionName, changes]` pairs. */
export const groupByCollection = (changes) =>
  Object.entries(groupBy(changes, (change) => change.collection));

/** Turns `feedEntries` into changes, in the same order, by reading their records. */
export async function readChanges(database, userId, feedEntries) {
  const records = {};
  for (const [collection, entries] of groupByCollection(feedEntries)) {
    const { table, selectList } = describeTable(collection);
    const { rows } = await database.query(
      `select id, ${selectList} from ${table} where user_id = $1 and id = any($2)`,
      [userId, entries.map((entry) => entry.id)],
    );
    records[collection] = new Map(rows.map(({ id, ...record }) => [id, omitEmptyFields(record)]));
  }
  return feedEntries.map(({ collection, id, updatedAt, deleted }) =>
    deleted
      ? { collection, id, updatedAt, deleted }
      : { collection, id, updatedAt, record: records[collection].get(id) },
  );
}
