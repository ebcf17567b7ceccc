import { LANE_HISTORY_MONTH_COUNT } from '@haulworthy/domain';
import { queryRow, queryRows } from '../database/queries.js';

/** Returns the samples for `groupLanes`, from delivered jobs with a rate and a loaded distance. */
export const listLaneSamples = (database, fleetId) =>
  queryRows(
    database,
    `select pickup, "drop", currency, cost_sheet ->> 'distanceUnit' as distance_unit,
       date_trunc('month', closed_at at time zone 'UTC')::date as month,
       json_agg(round(rate / loaded_dist, 8)) as rates
     from fleet_jobs, cast(cost_sheet ->> 'loadedDist' as numeric) as loaded_dist
     where fleet_id = $1 and state = 'closed' and is_cancelled is not true
       and rate > 0 and loaded_dist >= 0.01 and closed_at > now() - make_interval(months => $2)
     group by 1, 2, 3, 4, 5 order by 1, 2`,
    [fleetId, LANE_HISTORY_MONTH_COUNT],
  );

export const listContributors = (database) =>
  queryRows(database, 'select fleet_id from lane_rate_contributors');

export const findContributor = (database, fleetId) =>
  queryRow(database, 'select fleet_id from lane_rate_contributors where fleet_id = $1', [fleetId]);

/** Makes an opt-out or another refresh wait. Returns undefined if the fleet has opted out. */
export const lockContributor = (client, fleetId) =>
  queryRow(client, 'select fleet_id from lane_rate_contributors where fleet_id = $1 for update', [
    fleetId,
  ]);

export const insertContributor = (database, fleetId) =>
  database.query('insert into lane_rate_contributors values ($1) on conflict do nothing', [
    fleetId,
  ]);

/** Also deletes the fleet's contributions. */
export const deleteContributor = (database, fleetId) =>
  database.query('delete from lane_rate_contributors where fleet_id = $1', [fleetId]);

export async function replaceContributions(client, fleetId, contributions) {
  await client.query('delete from lane_rate_contributions where fleet_id = $1', [fleetId]);
  await client.query(
    `insert into lane_rate_contributions (fleet_id, lane_id, rate_per_km)
     select $1, * from json_to_recordset($2) as contribution ("laneId" text, "ratePerKm" numeric)`,
    [fleetId, JSON.stringify(contributions)],
  );
}

export const listContributedRates = (database, laneIds) =>
  queryRows(
    database,
    `select lane_id, json_agg(rate_per_km) as rates_per_km from lane_rate_contributions
     where lane_id = any($1) group by lane_id`,
    [laneIds],
  );
