import { queryRow, queryRows } from '../database/queries.js';

export const insertPoiSource = (database, name) =>
  database.query('insert into poi_sources (name) values ($1) on conflict do nothing', [name]);

export const findPoiSource = (database, name) =>
  queryRow(database, 'select * from poi_sources where name = $1', [name]);

export const updatePoiSource = (database, { name, attribution, licence, licenceUrl }) =>
  database.query(
    `update poi_sources set (attribution, licence, licence_url) = ($2, $3, $4)
     where name = $1 and (attribution, licence, licence_url) is distinct from ($2, $3, $4)`,
    [name, attribution, licence, licenceUrl],
  );

/** Deletes the source with its rows. Returns false if there is no such source. */
export async function deletePoiSource(database, name) {
  const { rowCount } = await database.query('delete from poi_sources where name = $1', [name]);
  return rowCount > 0;
}

export const listPoiSources = (database, region) =>
  queryRows(
    database,
    `select * from poi_sources
     where name in (select distinct source from pois where region = $1) order by name`,
    [region],
  );
