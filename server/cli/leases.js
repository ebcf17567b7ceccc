import { isUuid } from '@haulworthy/domain';
import { Argument, InvalidArgumentError } from 'commander';
import {
  approveListing,
  deleteListingReports,
  listListingsByState,
  listReportedListings,
  refuseListing,
  unverifyListing,
  verifyListing,
} from '../repositories/leaseReviews.js';
import { getFilePath } from '../services/files.js';
import { enqueuePush } from '../services/push.js';
import { createAction } from './action.js';

function parseId(text) {
  const id = text.toLowerCase();
  if (!isUuid(id)) throw new InvalidArgumentError('It must be a UUID from list-leases.');
  return id;
}

function parseRevision(text) {
  if (!/^\d{1,9}$/.test(text)) throw new InvalidArgumentError('It must be an integer.');
  return Number(text);
}

function parseReason(text) {
  if (!text.trim()) throw new InvalidArgumentError('It must not be empty.');
  return text.trim();
}

const createRevisionError = (id, state, revision) =>
  new Error(`Listing ${id} is not ${state} at revision ${revision}. Run list-leases ${state}.`);

const createUnknownIdError = (id) => new Error(`No listing has the id ${id}.`);

const notifyOwner = (pool, listing, title) =>
  enqueuePush(pool, {
    userId: listing.ownerId,
    title,
    body: listing.title,
    route: 'Listing',
    params: { listingId: listing.id },
  });

async function printLeases({ pool, config }, selection) {
  const listings = await (selection === 'reported'
    ? listReportedListings(pool)
    : listListingsByState(pool, selection));
  for (const { ownerId, photoIds, ...listing } of listings) {
    const photoPaths = photoIds.map((photoId) => getFilePath(config, ownerId, photoId));
    // Printing an object escapes the control characters in users' text.
    console.dir({ ...listing, photoPaths }, { maxArrayLength: null });
  }
  console.log(`${listings.length} ${selection}`);
}

async function approveLease({ pool }, id, revision) {
  const listing = await approveListing(pool, id, revision);
  if (!listing) throw createRevisionError(id, 'pending', revision);
  await notifyOwner(pool, listing, 'Your listing is live');
  console.log(`Listing ${id} is live.`);
}

async function refuseLease({ pool }, id, reason) {
  const listing = await refuseListing(pool, id, reason);
  if (!listing) throw createUnknownIdError(id);
  await notifyOwner(pool, listing, 'Your listing was not approved');
  console.log(`Listing ${id} is closed.`);
}

async function verifyLease({ pool }, id, revision) {
  if (!(await verifyListing(pool, id, revision))) throw createRevisionError(id, 'live', revision);
  console.log(`Listing ${id} is verified.`);
}

async function unverifyLease({ pool }, id) {
  if (!(await unverifyListing(pool, id))) throw createUnknownIdError(id);
  console.log(`Listing ${id} is not verified.`);
}

async function dismissLeaseReports({ pool }, id) {
  const reportCount = await deleteListingReports(pool, id);
  if (reportCount === 0) throw new Error(`Listing ${id} has no reports.`);
  console.log(`Reports dismissed: ${reportCount}`);
}

export function addLeaseCommands(program) {
  const addListingCommand = (name, description, run) =>
    program
      .command(name)
      .description(description)
      .argument('<id>', 'listing id', parseId)
      .action(createAction(run));
  const createRevisionArgument = () =>
    new Argument('<revision>', 'the revision that you reviewed').argParser(parseRevision);

  program
    .command('list-leases')
    .description('print listings with their reports and photo paths, oldest first')
    .addArgument(
      new Argument('[selection]').choices(['pending', 'reported', 'live']).default('pending'),
    )
    .action(createAction(printLeases));
  addListingCommand('approve-lease', 'publish a pending listing', approveLease).addArgument(
    createRevisionArgument(),
  );
  addListingCommand('refuse-lease', 'close a pending or live listing', refuseLease).argument(
    '<reason>',
    'shown to the owner',
    parseReason,
  );
  addListingCommand('verify-lease', 'set the verified badge', verifyLease).addArgument(
    createRevisionArgument(),
  );
  addListingCommand('unverify-lease', 'remove the verified badge', unverifyLease);
  addListingCommand(
    'dismiss-lease-reports',
    'delete the reports on a listing',
    dismissLeaseReports,
  );
}
