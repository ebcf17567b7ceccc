// Listings and conversations through the HTTP API, for seeds, tests and benchmarks.
import { randomUUID } from 'node:crypto';
import { readBody } from './apiUser.js';

export const createListingBody = (fields) => ({
  id: randomUUID(),
  kind: 'tractor',
  title: 'DAF XF 480',
  pricePerWeek: '450.00',
  currency: 'GBP',
  region: 'UK_EU',
  town: 'Rugby',
  ownerName: 'Avon Truck Hire',
  ...fields,
});

export const postListing = async (owner, fields) =>
  readBody(await owner.http.post('/leases', createListingBody(fields))).listing;

/** Posts a listing and makes it live in SQL, which is much faster than an operator command. */
export async function publishListing(backend, owner, { verified = false, ...fields } = {}) {
  const listing = await postListing(owner, fields);
  await backend.query(
    `update lease_listings
     set state = 'live', verified = $2, published_at = now(), publication_number = creation_number
     where id = $1`,
    [listing.id, verified],
  );
  return listing;
}

export const createRequestBody = (listing, fields) => ({
  id: randomUUID(),
  listingId: listing.id,
  requesterName: 'Sam Okafor',
  body: 'Is it free from Monday?',
  ...fields,
});

/** Returns the id of the conversation. */
export async function postRequest(requester, listing, fields) {
  const body = createRequestBody(listing, fields);
  readBody(await requester.http.post('/conversations', body));
  return body.id;
}

export const putAnswer = (owner, conversationId, state) =>
  owner.http.put(`/conversations/${conversationId}/state`, { state });

export const postMessage = (sender, conversationId, body, id = randomUUID()) =>
  sender.http.post(`/conversations/${conversationId}/messages`, { id, body });

/** Returns `{ conversation, items, nextCursor }`, with the newest message first. */
export const getThread = async (user, conversationId, cursor) =>
  readBody(await user.http.get(`/conversations/${conversationId}`, { params: { cursor } }));
