import { createFieldError, HttpError } from '../httpError.js';
import { findVisibleListing, upsertListing } from '../repositories/leaseListings.js';
import { upsertListingReport } from '../repositories/leaseReviews.js';
import { listMissingFileIds } from './files.js';

export const createListingNotFoundError = () =>
  new HttpError(404, 'This listing is no longer available.');

export async function getListing(database, userId, listingId) {
  const listing = await findVisibleListing(database, userId, listingId);
  if (!listing) throw createListingNotFoundError();
  return listing;
}

export async function getOwnListing(database, userId, listingId) {
  const listing = await getListing(database, userId, listingId);
  if (!listing.isOwn) throw new HttpError(403, 'Only its owner can change this listing.');
  return listing;
}

export async function saveListing(dependencies, userId, listingId, listing) {
  const missingIds = await listMissingFileIds(dependencies, userId, listing.photoIds);
  if (missingIds.length > 0) throw createFieldError('photoIds', 'A photo has not been uploaded.');
  await upsertListing(dependencies.pool, userId, listingId, listing);
  return getOwnListing(dependencies.pool, userId, listingId);
}

export async function reportListing(database, userId, listingId, report) {
  const listing = await getListing(database, userId, listingId);
  if (listing.isOwn) throw new HttpError(403, 'You cannot report your own listing.');
  await upsertListingReport(database, userId, listingId, report);
}
