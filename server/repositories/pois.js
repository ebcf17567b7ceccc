import { getBoundingBox } from '@haulworthy/domain';
import { queryRow, queryRows } from '../database/queries.js';

const PLACE_COLUMNS = 'id, category, source, lat, lng, name, address, phone, attributes';
// Keeps the furthest candidate inside its bounding box despite rounding.
const RADIUS_MARGIN_KM = 0.001;

/** Makes other imports wait for this transaction. Reads go on. */
export const lockPois = (client) => client.query('lock table pois in share row exclusive mode');

export const analyzePois = (database) => database.query('analyze pois');

/** Returns the number of rows added or changed. An unchanged row is not written. */
export async function upsertPois(database, pois) {
  const { rowCount } = await database.query(
    `insert into pois (id, source, source_id, category, region, lat, lng, name, address, phone, attributes)
     select * from json_to_recordset($1) as incoming (
       id text, source text, "sourceId" text, category poi_category, region text,
       lat double precision, lng double precision, name text, address text, phone text, attributes jsonb
     )
     on conflict (id) do update
       set (region, lat, lng, name, address, phone, attributes) = (
         excluded.region, excluded.lat, excluded.lng, excluded.name, excluded.address,
         excluded.phone, excluded.attributes
       )
       where (pois.lat, pois.lng, pois.name, pois.address, pois.phone, pois.attributes) <> (
         excluded.lat, excluded.lng, excluded.name, excluded.address, excluded.phone,
         excluded.attributes
       )`,
    [JSON.stringify(pois)],
  );
  return rowCount;
}

/** Returns the number of rows deleted. */
export async function deletePoisExcept(database, source, keptIds) {
  const { rowCount } = await database.query(
    `delete from pois
     where source = $1 and not exists (select from unnest($2::text[]) kept_id where kept_id = id)`,
    [source, keptIds],
  );
  return rowCount;
}

/** Returns the rows of a region and category, duplicates included, in a repeatable order. */
export async function listPois(database, region, category) {
  const { rows } = await database.query(
    `select ${PLACE_COLUMNS} from pois where region = $1 and category = $2 order by lat, lng, id`,
    [region, category],
  );
  return rows;
}

/** Sets `duplicate_of` for `duplicates`, and clears it for the rest of the region and category. */
export async function markDuplicatePois(database, { region, category, duplicates }) {
  const ids = duplicates.map(({ id }) => id);
  await database.query(
    `update pois set duplicate_of = null
     where region = $1 and category = $2 and duplicate_of is not null and id <> all($3)`,
    [region, category, ids],
  );
  await database.query(
    `update pois set duplicate_of = kept_id
     from unnest($1::text[], $2::text[]) as duplicates (duplicate_id, kept_id)
     where id = duplicate_id and duplicate_of is distinct from kept_id`,
    [ids, duplicates.map(({ duplicateOf }) => duplicateOf)],
  );
}

/**
 * Returns the `limit` places of `category` nearest to `lat` and `lng`. The index orders by degrees,
 * which is not the order on the globe, so its first rows only set the radius to search.
 */
export async function findNearestPois(database, { category, lat, lng, limit }) {
  const values = [category, lat, lng, limit];
  const { radiusKm } = await queryRow(
    database,
    `select max(get_distance_km($2, $3, lat, lng)) as radius_km
     from (
       select lat, lng from pois where category = $1 and duplicate_of is null
       order by point(lng, lat) <-> point($3, $2) limit $4
     ) candidates`,
    values,
  );
  if (radiusKm === null) return [];
  const { west, south, east, north } = getBoundingBox({ lat, lng }, radiusKm + RADIUS_MARGIN_KM);
  return queryRows(
    database,
    `select ${PLACE_COLUMNS}, get_distance_km($2, $3, lat, lng) as distance_km
     from pois
     where category = $1 and duplicate_of is null
       and point(lng, lat) <@ box(point($5, $6), point($7, $8))
     order by distance_km, id limit $4`,
    [...values, west, south, east, north],
  );
}
