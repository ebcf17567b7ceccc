// Drivers' records, read only through the views of what an owner may see.
import { omitEmptyFields } from '@haulworthy/domain';
import { queryPage } from '../database/pages.js';
import { queryRows } from '../database/queries.js';
import { describeTable } from './records.js';

/** Returns rows in the form of stored records, which have no null field. */
export const queryRecords = async (database, sql, values) =>
  (await queryRows(database, sql, values)).map(omitEmptyFields);

async function queryRecordPage(database, sql, values, cursor) {
  const page = await queryPage(database, sql, values, cursor);
  return { ...page, items: page.items.map(omitEmptyFields) };
}

export function selectFromView(collectionName) {
  const { table, columnList } = describeTable(collectionName);
  return `select id, ${columnList} from fleet_${table}`;
}

export const listRuleChanges = (database, driver) =>
  queryRecords(database, `${selectFromView('ruleChanges')} where membership_id = $1`, [driver.id]);

/** Returns the duty records that bear on the time after the instant `from`. */
export async function readDutyRecords(database, driver, from) {
  const listRecords = (collectionName, condition) =>
    queryRecords(
      database,
      `${selectFromView(collectionName)} where membership_id = $1 and ${condition}`,
      [driver.id, from],
    );
  return {
    dutyEntries: await listRecords('dutyEntries', `coalesce("end", 'infinity') > $2`),
    dutyRevisions: await listRecords(
      'dutyRevisions',
      `(at > $2 or entry_id in (
         select id from fleet_duty_entries where membership_id = $1 and "end" is null
       ))`,
    ),
    openingBalances: await listRecords('openingBalances', 'log_start >= $2'),
  };
}

export const listDriverDeadlines = (database, driver) =>
  queryRecords(
    database,
    `select id, type, preset_code, due_date from fleet_driver_deadlines
     where membership_id = $1 order by due_date`,
    [driver.id],
  );

/** Returns the reports signed after the instant `from`, newest first, without their items. */
export const listRecentInspections = (database, driver, from) =>
  queryRecords(
    database,
    `select kind, at, vehicles, odometer, odometer_unit from fleet_inspections
     where fleet_id = $1 and user_id = $2 and at > $3 order by at desc`,
    [driver.fleetId, driver.userId, from],
  );

export const listDriverReports = (database, driver, cursor) =>
  queryRecordPage(
    database,
    `select id, region, kind, at, vehicles, row_number() over (order by at, id) as cursor,
       jsonb_array_length(jsonb_path_query_array(items, '$[*] ? (@.result == "defect")'))
         as defect_count
     from fleet_inspections where fleet_id = $1 and user_id = $2`,
    [driver.fleetId, driver.userId],
    cursor,
  );

export async function findDriverReport(database, driver, inspectionId) {
  const sql = `${selectFromView('inspections')} where fleet_id = $1 and user_id = $2 and id = $3`;
  return (await queryRecords(database, sql, [driver.fleetId, driver.userId, inspectionId]))[0];
}

/** Returns the reports signed between two instants, each with its failed items only. */
export const listFleetInspections = (database, fleetId, { start, end }) =>
  queryRecords(
    database,
    `select started_at, at, kind, driver_name, operator, vehicles, odometer, odometer_unit,
       reported_to, lat, lng, jsonb_path_query_array(items, '$[*] ? (@.result == "defect")') as items
     from fleet_inspections where fleet_id = $1 and at >= $2 and at < $3`,
    [fleetId, start, end],
  );

export const deleteExpiredInspections = (database) =>
  database.query('delete from retained_inspections where get_retention_end(region, at) <= now()');

/** An invoiced job is paid when its invoice is. */
export const listDriverJobs = (database, driver, cursor) =>
  queryRecordPage(
    database,
    `select id, ref, broker_name, pickup, "drop", rate, currency, cost_sheet, state, created_at,
       started_at, closed_at, is_cancelled, cancellation_fee, cancellation_costs, corrected_rate,
       corrected_costs, row_number() over (order by created_at, id) as cursor,
       case when invoice_id is null then job.paid_on else invoiced.paid_on end as paid_on
     from fleet_jobs as job
     left join invoiced_records as invoiced
       on (invoiced.fleet_id, invoiced.user_id, kind, record_id) = ($1, $2, 'job', id)
     where job.fleet_id = $1 and job.user_id = $2`,
    [driver.fleetId, driver.userId],
    cursor,
  );

/** Returns false when the owner may not see the job. */
export async function upsertJobCorrection(database, driver, jobId, { rate, costs }) {
  const { rowCount } = await database.query(
    `insert into fleet_job_corrections (fleet_id, user_id, job_id, currency, is_cancelled, rate, costs)
     select fleet_id, user_id, id, currency, is_cancelled is true, $4, $5
     from fleet_jobs where fleet_id = $1 and user_id = $2 and id = $3 limit 1
     on conflict (user_id, job_id, fleet_id) do update
     set currency = excluded.currency, is_cancelled = excluded.is_cancelled,
       rate = excluded.rate, costs = excluded.costs`,
    [driver.fleetId, driver.userId, jobId, rate, costs],
  );
  return rowCount === 1;
}
