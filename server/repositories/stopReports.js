import { getBoundingBox, omitEmptyFields, STOP_REPORT_DENIAL_LIMIT } from '@haulworthy/domain';
import { queryRow, queryRows } from '../database/queries.js';

// Parking reports cannot crowd low bridges out of a response, because each kind has its own limit.
const MAX_REPORTS_PER_KIND = 100;

// The reports that the user $1 may see at the instant $2. It selects no author and no voter.
const VISIBLE_REPORTS = `
  select id, kind, value, height_m, lat, lng, at, expires_at, user_id = $1 as is_own, tally.*
  from stop_reports, lateral (
    select count(*) filter (where vote = 'confirm') as confirms,
           count(*) filter (where vote = 'deny') as denies,
           min(vote) filter (where votes.user_id = $1) as own_vote
    from stop_report_votes votes where report_id = id
  ) tally
  where expires_at > $2 and denies < ${STOP_REPORT_DENIAL_LIMIT}`;

export async function findStopReport(database, { userId, now, id }) {
  const row = await queryRow(database, `${VISIBLE_REPORTS} and id = $3`, [userId, now, id]);
  return row && omitEmptyFields(row);
}

export async function listStopReports(database, { userId, now, lat, lng, radiusKm }) {
  const { west, south, east, north } = getBoundingBox({ lat, lng }, radiusKm);
  const rows = await queryRows(
    database,
    `select * from (
       select *, row_number() over (partition by kind order by distance_km, at desc) as rank
       from (${VISIBLE_REPORTS}) reports, get_distance_km($3, $4, lat, lng) distance_km
       where point(lng, lat) <@ box(point($6, $7), point($8, $9)) and distance_km <= $5
     ) ranked
     where rank <= ${MAX_REPORTS_PER_KIND} order by distance_km, at desc`,
    [userId, now, lat, lng, radiusKm, west, south, east, north],
  );
  return rows.map(({ rank, distanceKm, ...report }) => omitEmptyFields(report));
}

/** Adds a report, in place of the user's own reports of the same thing within `radiusKm`. */
export async function replaceStopReport(database, report, radiusKm) {
  const { userId, kind, value, heightM, lat, lng, at, expiresAt } = report;
  const { id } = await queryRow(
    database,
    `with replaced as (
       delete from stop_reports
       where user_id = $1 and kind = $2 and height_m is not distinct from $4
         and get_distance_km($5, $6, lat, lng) <= $9
     )
     insert into stop_reports (user_id, kind, value, height_m, lat, lng, at, expires_at)
     values ($1, $2, $3, $4, $5, $6, $7, $8) returning id`,
    [userId, kind, value, heightM, lat, lng, at, expiresAt, radiusKm],
  );
  return id;
}

/** Returns false if the user has no such report. */
export async function deleteStopReport(database, { userId, id }) {
  const query = 'delete from stop_reports where user_id = $1 and id = $2';
  return (await database.query(query, [userId, id])).rowCount > 0;
}

/** Does nothing if the report has just been deleted. */
export const upsertStopReportVote = (database, { userId, id, vote }) =>
  database.query(
    `insert into stop_report_votes (report_id, user_id, vote)
     select id, $2, $3 from stop_reports where id = $1 for key share
     on conflict (report_id, user_id) do update set vote = excluded.vote`,
    [id, userId, vote],
  );

export const deleteExpiredStopReports = (database) =>
  database.query('delete from stop_reports where expires_at <= now()');
