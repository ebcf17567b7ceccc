import { queryPage } from '../database/pages.js';

/** Returns a page of the brokers with an MC number on the fleet's jobs, the most used first. */
export const queryFleetBrokerPage = (database, fleetId, cursor) =>
  queryPage(
    database,
    `select broker_mc as mc, mode() within group (order by broker_name) as name,
       count(*) as job_count, row_number() over (order by count(*), broker_mc) as cursor
     from fleet_jobs where fleet_id = $1 and broker_mc is not null group by broker_mc`,
    [fleetId],
    cursor,
  );
