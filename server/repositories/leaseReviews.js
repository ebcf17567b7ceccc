// What operators and reporters do to listings. An update returns the listing, or undefined.
import { queryRow, queryRows } from '../database/queries.js';

const REVIEW_SQL = `
  select listing.id, revision, state, verified, submitted_at, owner_id, users.email as owner_email,
    owner_name, kind, title, price_per_week, currency, listing.region, town, description, photo_ids,
    array(
      select json_build_object('reason', reason, 'note', note) from lease_reports
      where listing_id = listing.id order by reported_at
    ) as reports
  from lease_listings as listing join users on users.id = owner_id`;

const updateListing = (database, sql, values) =>
  queryRow(database, `${sql} returning id, owner_id, title`, values);

export const listListingsByState = (database, state) =>
  queryRows(database, `${REVIEW_SQL} where state = $1 order by submitted_at`, [state]);

export const listReportedListings = (database) =>
  queryRows(
    database,
    `${REVIEW_SQL} where state <> 'closed' and listing.id in (select listing_id from lease_reports)
     order by submitted_at`,
  );

export const approveListing = (database, listingId, revision) =>
  updateListing(
    database,
    `update lease_listings
     set state = 'live', published_at = now(), publication_number = nextval('lease_listing_numbers')
     where id = $1 and revision = $2 and state = 'pending'`,
    [listingId, revision],
  );

export const verifyListing = (database, listingId, revision) =>
  updateListing(
    database,
    "update lease_listings set verified = true where id = $1 and revision = $2 and state = 'live'",
    [listingId, revision],
  );

export const unverifyListing = (database, listingId) =>
  updateListing(database, 'update lease_listings set verified = false where id = $1', [listingId]);

export const refuseListing = (database, listingId, reason) =>
  updateListing(
    database,
    `update lease_listings set state = 'closed', verified = false, refusal_reason = $2
     where id = $1`,
    [listingId, reason],
  );

/** A user has one report on a listing, which a later one replaces. */
export const upsertListingReport = (database, reporterId, listingId, { reason, note }) =>
  database.query(
    `insert into lease_reports (listing_id, reporter_id, reason, note) values ($1, $2, $3, $4)
     on conflict (listing_id, reporter_id) do update set reason = $3, note = $4`,
    [listingId, reporterId, reason, note],
  );

/** Returns the number of deleted reports. */
export async function deleteListingReports(database, listingId) {
  const sql = 'delete from lease_reports where listing_id = $1';
  return (await database.query(sql, [listingId])).rowCount;
}
