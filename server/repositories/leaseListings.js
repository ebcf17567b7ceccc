import { splitWords } from '@haulworthy/domain';
import { queryPage } from '../database/pages.js';
import { queryRow } from '../database/queries.js';

// The listing of the HTTP API, as the user $1 sees it. It does not identify the owner's account.
const LISTING_COLUMNS = `
  id, kind, title, price_per_week, currency, region, town, description, owner_name, photo_ids,
  state, verified, refusal_reason, published_at, owner_id = $1 as is_own`;

export function listLiveListings(database, userId, filter, cursor) {
  const { region, kind, search, maxPricePerWeek, currency, verifiedOnly } = filter;
  return queryPage(
    database,
    `select ${LISTING_COLUMNS}, publication_number as cursor from lease_listings
     where state = 'live' and region = $2
       and ($3::text is null or kind = $3)
       and ($4::numeric is null or (price_per_week <= $4 and currency = $5))
       and (verified or $6::boolean is not true)
       and search_text like all($7)`,
    [
      userId,
      region,
      kind,
      maxPricePerWeek,
      currency,
      verifiedOnly,
      splitWords(search ?? '').map((word) => `%${word}%`),
    ],
    cursor,
  );
}

export const listOwnListings = (database, userId, cursor) =>
  queryPage(
    database,
    `select ${LISTING_COLUMNS}, creation_number as cursor from lease_listings where owner_id = $1`,
    [userId],
    cursor,
  );

/** Returns the listing if it is live or belongs to `userId`. */
export const findVisibleListing = (database, userId, listingId) =>
  queryRow(
    database,
    `select ${LISTING_COLUMNS},
       (select id from conversations where listing_id = $2 and requester_id = $1) as conversation_id,
       exists (select from lease_reports where listing_id = $2 and reporter_id = $1) as is_reported
     from lease_listings where id = $2 and (state = 'live' or owner_id = $1)`,
    [userId, listingId],
  );

export const findLiveListing = (database, listingId) =>
  queryRow(
    database,
    "select id, title, owner_id, owner_name from lease_listings where id = $1 and state = 'live'",
    [listingId],
  );

/**
 * Creates the listing, or edits it and sends it back for approval. Nothing changes when the id
 * belongs to another owner, or when an open listing already has this content, as on a retry.
 */
export function upsertListing(database, ownerId, listingId, listing) {
  const { title, town, description, ownerName } = listing;
  const searchText = splitWords([title, town, description, ownerName].join(' ')).join(' ');
  return database.query(
    `insert into lease_listings as stored (id, owner_id, kind, title, price_per_week, currency,
       region, town, description, owner_name, photo_ids, search_text)
     values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
     on conflict (id) do update
     set kind = $3, title = $4, price_per_week = $5, currency = $6, region = $7, town = $8,
       description = $9, owner_name = $10, photo_ids = $11, search_text = $12,
       state = 'pending', verified = false, refusal_reason = null,
       revision = stored.revision + 1, submitted_at = now()
     where stored.owner_id = $2 and (
       stored.state = 'closed'
       or (stored.kind, stored.title, stored.price_per_week, stored.currency, stored.region,
           stored.town, stored.description, stored.owner_name, stored.photo_ids)
         is distinct from ($3, $4, $5, $6, $7, $8, $9, $10, $11)
     )`,
    [
      listingId,
      ownerId,
      listing.kind,
      title,
      listing.pricePerWeek,
      listing.currency,
      listing.region,
      town,
      description,
      ownerName,
      listing.photoIds,
      searchText,
    ],
  );
}

export const closeListing = (database, ownerId, listingId) =>
  database.query("update lease_listings set state = 'closed' where owner_id = $1 and id = $2", [
    ownerId,
    listingId,
  ]);

/** Returns the `{ userId, id }` of the file, if it is a photo of a listing that `userId` may see. */
export const findListingPhoto = (database, userId, listingId, photoId) =>
  queryRow(
    database,
    `select owner_id as user_id, $3::uuid as id from lease_listings
     where id = $2 and $3 = any(photo_ids) and (state = 'live' or owner_id = $1)`,
    [userId, listingId, photoId],
  );
