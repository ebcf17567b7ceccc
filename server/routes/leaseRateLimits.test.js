import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createUser } from '../../dev/backend/apiUser.js';
import {
  createListingBody,
  createRequestBody,
  postMessage,
  postRequest,
  publishListing,
  putAnswer,
} from '../../dev/backend/leases.js';
import { setUpBackend } from '../../tests/support/serverBackend.js';

const backend = await setUpBackend({ RATE_LIMIT_MULTIPLIER: '1' });
const owner = await createUser(backend);
const user = await createUser(backend);
const listing = await publishListing(backend, owner);

const MAX_ATTEMPT_COUNT = 100;

async function countAcceptedRequests(sendRequest) {
  let count = 0;
  while (count < MAX_ATTEMPT_COUNT && (await sendRequest()).status !== 429) count += 1;
  return count;
}

test('a user can save 20 listings a day', async () => {
  assert.equal(
    await countAcceptedRequests(() => user.http.post('/leases', createListingBody())),
    20,
  );
});

test('a user can send 20 reports a day', async () => {
  const postReport = () => user.http.post(`/leases/${listing.id}/reports`, { reason: 'scam' });
  assert.equal(await countAcceptedRequests(postReport), 20);
});

test('a user can send 20 message requests a day', async () => {
  const body = createRequestBody(listing);
  assert.equal(await countAcceptedRequests(() => user.http.post('/conversations', body)), 20);
});

test('a user can send 60 messages in 10 minutes', async () => {
  const conversationId = await postRequest(await createUser(backend), listing);
  await putAnswer(owner, conversationId, 'accepted');
  assert.equal(await countAcceptedRequests(() => postMessage(owner, conversationId, 'Hello')), 60);
});
