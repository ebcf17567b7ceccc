import { FUEL_PRICE_LIFETIME_DAYS, getBoundingBox } from '@haulworthy/domain';
import { queryRow, queryRows } from '../database/queries.js';

// Written with `or`, so that the partial index of each category applies.
const SELLS_FUEL = "(category = 'fuel' or category = 'truck_stop')";

/** Keeps the latest average of each area. Returns the number of areas written. */
export async function upsertFuelAverages(database, averages) {
  const { rowCount } = await database.query(
    `insert into fuel_averages (area_code, area_name, source, currency, price, observed_on)
     select distinct on ("areaCode") * from json_to_recordset($1) as incoming (
       "areaCode" text, "areaName" text, source text, currency text, price numeric, "observedOn" date
     ) order by "areaCode", "observedOn" desc
     on conflict (area_code) do update set price = excluded.price, observed_on = excluded.observed_on
       where excluded.observed_on >= fuel_averages.observed_on`,
    [JSON.stringify(averages)],
  );
  return rowCount;
}

/** Returns the number of stations written. */
export async function upsertFuelFinderStations(database, stations) {
  const { rowCount } = await database.query(
    `insert into fuel_finder_stations (id, name, address, lat, lng, attributes, is_closed)
     select distinct on (id) * from json_to_recordset($1) as incoming (
       id text, name text, address text, lat double precision, lng double precision,
       attributes jsonb, "isClosed" boolean
     ) order by id
     on conflict (id) do update set (name, address, lat, lng, attributes, is_closed) = (
       excluded.name, excluded.address, excluded.lat, excluded.lng, excluded.attributes,
       excluded.is_closed
     )`,
    [JSON.stringify(stations)],
  );
  return rowCount;
}

/** Keeps the latest price of each station. Returns the number of prices written. */
export async function upsertFuelFinderPrices(database, prices) {
  const { rowCount } = await database.query(
    `insert into fuel_finder_prices (id, price, observed_at)
     select distinct on (id) * from json_to_recordset($1) as incoming (
       id text, price numeric, "observedAt" timestamptz
     ) order by id, "observedAt" desc
     on conflict (id) do update set price = excluded.price, observed_at = excluded.observed_at
       where excluded.observed_at >= fuel_finder_prices.observed_at`,
    [JSON.stringify(prices)],
  );
  return rowCount;
}

export const listFuelAverages = (database) =>
  queryRows(database, 'select * from fuel_averages order by currency desc, price, area_name');

export const findFuelPlace = (database, placeId) =>
  queryRow(database, `select region from pois where id = $1 and ${SELLS_FUEL}`, [placeId]);

export const upsertPumpPriceReport = (database, { placeId, userId, currency, price }) =>
  database.query(
    `insert into pump_price_reports (place_id, user_id, currency, price) values ($1, $2, $3, $4)
     on conflict (place_id) do update
       set user_id = $2, currency = $3, price = $4, observed_at = now()`,
    [placeId, userId, currency, price],
  );

/** Returns the official and the reported prices within `radiusKm`. It selects no reporter. */
export function listStationPrices(database, { lat, lng, radiusKm }) {
  const { west, south, east, north } = getBoundingBox({ lat, lng }, radiusKm);
  return queryRows(
    database,
    `select * from (
       select id, name, address, '' as phone, lat, lng, attributes, 'fuel' as category,
         'fuel_finder' as source, 'GBP' as currency, price, observed_at
       from fuel_finder_stations join fuel_finder_prices using (id) where not is_closed
       union all
       select id, name, address, phone, lat, lng, attributes, category::text,
         'driver', currency, price, observed_at
       from pois join pump_price_reports on place_id = id where ${SELLS_FUEL}
     ) prices
     where point(lng, lat) <@ box(point($4, $5), point($6, $7))
       and get_distance_km($1, $2, lat, lng) <= $3`,
    [lat, lng, radiusKm, west, south, east, north],
  );
}

export const deleteExpiredPumpPriceReports = (database) =>
  database.query(
    'delete from pump_price_reports where observed_at < now() - make_interval(days => $1)',
    [FUEL_PRICE_LIFETIME_DAYS],
  );
