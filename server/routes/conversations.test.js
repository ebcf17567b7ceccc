import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { createUser, readBody } from '../../dev/backend/apiUser.js';
import {
  createRequestBody,
  getThread,
  postListing,
  postMessage,
  postRequest,
  publishListing,
  putAnswer,
} from '../../dev/backend/leases.js';
import { registerPushToken } from '../../tests/support/push.js';
import { setUpBackend } from '../../tests/support/serverBackend.js';
import { waitUntil } from '../../tests/support/waitUntil.js';

const backend = await setUpBackend();
const owner = await createUser(backend);
const requester = await createUser(backend);

beforeEach(() =>
  backend.query('with blocks as (delete from user_blocks) delete from lease_listings'),
);

async function createRequest(sender = requester) {
  const listing = await publishListing(backend, owner);
  return { listing, id: await postRequest(sender, listing) };
}

async function createAcceptedRequest() {
  const request = await createRequest();
  readBody(await putAnswer(owner, request.id, 'accepted'));
  return request;
}

const putBlock = (user, id, isBlocked) =>
  user.http.put(`/conversations/${id}/block`, { isBlocked });

const listBodies = async (user, id) => (await getThread(user, id)).items.map(({ body }) => body);

const waitForPush = (pushToken, title) =>
  waitUntil(() => backend.pushServer.listMessages(pushToken).find((push) => push.title === title));

test('a request is pushed to the owner with a route to the conversation', async () => {
  const pushToken = await registerPushToken(owner);
  const { id } = await createRequest();
  const { data } = await waitForPush(pushToken, 'New message request');
  assert.deepEqual([data.route, data.params], ['Conversation', { conversationId: id }]);
});

test('an acceptance and a message are pushed to the requester', async () => {
  const pushToken = await registerPushToken(requester);
  const { id } = await createAcceptedRequest();
  await postMessage(owner, id, 'Yes, from 8.');
  await waitForPush(pushToken, 'Avon Truck Hire accepted your request');
  assert.equal((await waitForPush(pushToken, 'Avon Truck Hire')).body, 'Yes, from 8.');
});

test('no message follows a request until it is accepted', async () => {
  const { id } = await createRequest();
  assert.equal((await postMessage(requester, id, 'Hello?')).status, 403);
});

test('the requester cannot accept the request', async () => {
  const { id } = await createRequest();
  assert.equal((await putAnswer(requester, id, 'accepted')).status, 403);
});

test('a declined requester can send neither a message nor a second request', async () => {
  const { id, listing } = await createRequest();
  await putAnswer(owner, id, 'declined');
  assert.equal((await postMessage(requester, id, 'Why?')).status, 403);
  const response = await requester.http.post('/conversations', createRequestBody(listing));
  assert.equal(response.status, 409);
});

test('a pending listing takes no request', async () => {
  const body = createRequestBody(await postListing(owner));
  assert.equal((await requester.http.post('/conversations', body)).status, 404);
});

test('an owner cannot send a request to their own listing', async () => {
  const body = createRequestBody(await publishListing(backend, owner));
  assert.equal((await owner.http.post('/conversations', body)).status, 403);
});

test('a request that arrives twice at once is stored once', async () => {
  const listing = await publishListing(backend, owner);
  const id = randomUUID();
  await Promise.all([
    postRequest(requester, listing, { id }),
    postRequest(requester, listing, { id }),
  ]);
  assert.deepEqual(await listBodies(owner, id), ['Is it free from Monday?']);
});

test('a repeated message is stored once', async () => {
  const { id } = await createAcceptedRequest();
  const messageId = randomUUID();
  readBody(await postMessage(owner, id, 'Yes', messageId));
  readBody(await postMessage(owner, id, 'Yes', messageId));
  assert.deepEqual(await listBodies(requester, id), ['Yes', 'Is it free from Monday?']);
});

test('a third user gets 404 from every route of a conversation', async () => {
  const { id } = await createAcceptedRequest();
  const thirdUser = await createUser(backend);
  const responses = await Promise.all([
    thirdUser.http.get(`/conversations/${id}`),
    thirdUser.http.put(`/conversations/${id}/read`, { messageId: id }),
    postMessage(thirdUser, id, 'Hello'),
    putAnswer(thirdUser, id, 'declined'),
    putBlock(thirdUser, id, true),
  ]);
  assert.deepEqual(
    responses.map(({ status }) => status),
    [404, 404, 404, 404, 404],
  );
});

test('no response holds the email address or account id of either user', async () => {
  const { id, listing } = await createAcceptedRequest();
  await postMessage(owner, id, 'Yes');
  const paths = [
    '/leases?region=UK_EU',
    `/leases/${listing.id}`,
    '/conversations',
    `/conversations/${id}`,
  ];
  const identifierPattern = new RegExp(`@|${owner.id}|${requester.id}`);
  for (const user of [owner, requester]) {
    for (const path of paths) {
      assert.doesNotMatch(JSON.stringify(readBody(await user.http.get(path))), identifierPattern);
    }
  }
});

test('the requester does not see an edit that awaits approval', async () => {
  const { id, listing } = await createRequest();
  await postListing(owner, { id: listing.id, title: 'Unreviewed', ownerName: 'Unreviewed' });
  assert.doesNotMatch(JSON.stringify(await getThread(requester, id)), /Unreviewed/);
});

test('a block stops messages, and requests on other listings', async () => {
  const { id } = await createAcceptedRequest();
  await putBlock(owner, id, true);
  const body = createRequestBody(await publishListing(backend, owner));
  assert.equal((await postMessage(requester, id, 'Hello?')).status, 403);
  assert.equal((await requester.http.post('/conversations', body)).status, 403);
});

test('only the blocker can remove a block', async () => {
  const { id } = await createAcceptedRequest();
  await putBlock(requester, id, true);
  await putBlock(owner, id, false);
  assert.equal((await getThread(owner, id)).conversation.state, 'closed');
  await putBlock(requester, id, false);
  assert.equal((await postMessage(owner, id, 'Hello again')).status, 204);
});

test('reading a message leaves later ones unread', async () => {
  const { id } = await createAcceptedRequest();
  const messageId = randomUUID();
  await postMessage(requester, id, 'Second', messageId);
  await postMessage(requester, id, 'Third');
  await owner.http.put(`/conversations/${id}/read`, { messageId });
  assert.deepEqual(readBody(await owner.http.get('/conversations/unread')), { unreadCount: 1 });
});

test('the conversation with the newest message is listed first', async () => {
  const firstRequest = await createAcceptedRequest();
  const secondRequest = await createRequest();
  await postMessage(requester, firstRequest.id, 'Newest');
  const { items } = readBody(await owner.http.get('/conversations'));
  assert.deepEqual(
    items.map(({ id }) => id),
    [firstRequest.id, secondRequest.id],
  );
});

test('deleting an account removes its conversations, reports and blocks', async () => {
  const user = await createUser(backend);
  const { id, listing } = await createRequest(user);
  await putBlock(owner, id, true);
  await user.http.post(`/leases/${listing.id}/reports`, { reason: 'scam' });
  await user.http.delete('/account', { data: { password: user.password } });
  for (const table of ['conversations', 'conversation_messages', 'lease_reports', 'user_blocks']) {
    assert.deepEqual(await backend.query(`select from ${table}`), [], table);
  }
});
