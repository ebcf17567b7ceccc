import { queryRows } from './queries.js';

const PAGE_SIZE = 20;

/**
 * Returns `{ items, nextCursor }`: the rows of `sql` below `cursor`, in descending order of their
 * unique `cursor` column. The first page has no `cursor`, and the last no `nextCursor`.
 */
export async function queryPage(database, sql, values, cursor) {
  const rows = await queryRows(
    database,
    `select * from (${sql}) as item where cursor < $${values.length + 1}
     order by cursor desc limit ${PAGE_SIZE + 1}`,
    [...values, cursor ?? Number.MAX_SAFE_INTEGER],
  );
  const pageRows = rows.slice(0, PAGE_SIZE);
  return {
    items: pageRows.map(({ cursor: _cursor, ...item }) => item),
    nextCursor: rows.length > PAGE_SIZE ? pageRows.at(-1).cursor : undefined,
  };
}

/** Like `queryPage`, for `items` that are ordered outside SQL. `cursor` is the first item's index. */
export function slicePage(items, cursor = 0, pageSize = PAGE_SIZE) {
  const endIndex = cursor + pageSize;
  return {
    items: items.slice(cursor, endIndex),
    nextCursor: endIndex < items.length ? endIndex : undefined,
  };
}
