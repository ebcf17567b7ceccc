import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createUser } from '../../dev/backend/apiUser.js';
import { startScratchBackend } from '../../dev/backend/index.js';
import { registerPushToken } from '../../tests/support/push.js';
import { setUpBackend } from '../../tests/support/serverBackend.js';
import { waitUntil } from '../../tests/support/waitUntil.js';
import { enqueuePush } from './push.js';

const backend = await setUpBackend();
const { pushServer } = backend;
const CONTENT = { title: 'Title', body: 'Body', route: 'BrokerCheck', params: { mc: '1' } };

async function createRecipient(errors) {
  const user = await createUser(backend);
  const token = await registerPushToken(user);
  pushServer.setTokenErrors(token, errors);
  return { user, token };
}

const enqueueUserPush = (user, content, { dependencies } = backend) =>
  enqueuePush(dependencies.pool, { userId: user.id, ...CONTENT, ...content });

const isRegistered = async (token) =>
  (await backend.query('select from push_tokens where token = $1', [token])).length === 1;

const listStoredMessages = (token) =>
  backend.query('select sent_at from push_messages where token = $1', [token]);

const waitForMessage = (token) => waitUntil(() => pushServer.listMessages(token)[0]);

/** Sends a message, and dates it and the token's registration 15 minutes back. */
async function sendOldMessage({ user, token }) {
  await enqueueUserPush(user);
  await waitUntil(async () => (await listStoredMessages(token))[0].sentAt);
  await backend.query(
    `with tokens as (
       update push_tokens set registered_at = registered_at - interval '15 min' where token = $1
     )
     update push_messages set sent_at = sent_at - interval '15 min' where token = $1`,
    [token],
  );
}

test('a push carries its text and the screen to open', async () => {
  const { user, token } = await createRecipient();
  await enqueueUserPush(user);
  const { title, body, data } = await waitForMessage(token);
  assert.deepEqual({ title, body, ...data }, CONTENT);
});

test("a long text is shortened to fit Expo's size limit", async () => {
  const { user, token } = await createRecipient();
  await enqueueUserPush(user, { title: '🚚'.repeat(2000), body: '🚚'.repeat(2000) });
  assert.match((await waitForMessage(token)).body, /^🚚+\.\.\.$/u);
});

test('a push is sent once after an outage of the push service', async () => {
  const { user, token } = await createRecipient();
  pushServer.setOutage(503);
  await enqueueUserPush(user);
  await waitUntil(
    async () =>
      (await backend.query("select from graphile_worker.jobs where last_error like '%503%'"))[0],
  );
  pushServer.setOutage();
  await waitForMessage(token);
  assert.equal(pushServer.listMessages(token).length, 1);
});

test('two backends in one process each reach their own push server', async (context) => {
  const otherBackend = await startScratchBackend();
  context.after(otherBackend.stop);
  const user = await createUser(otherBackend);
  const token = await registerPushToken(user);
  await enqueueUserPush(user, {}, otherBackend);
  await waitUntil(() => otherBackend.pushServer.listMessages(token)[0]);
  assert.deepEqual(pushServer.listMessages(token), []);
});

test('a DeviceNotRegistered ticket deletes the token', async () => {
  const { user, token } = await createRecipient({ ticketError: 'DeviceNotRegistered' });
  await enqueueUserPush(user);
  await waitUntil(async () => (await listStoredMessages(token)).length === 0);
  assert.equal(await isRegistered(token), false);
});

for (const [receiptError, isKept] of [
  [undefined, true],
  ['InvalidCredentials', true],
  ['DeviceNotRegistered', false],
]) {
  test(`the receipt "${receiptError ?? 'ok'}" ${isKept ? 'keeps' : 'deletes'} the token`, async () => {
    const recipient = await createRecipient({ receiptError });
    await sendOldMessage(recipient);
    await backend.runTask('readPushReceipts');
    assert.equal(await isRegistered(recipient.token), isKept);
    assert.deepEqual(await listStoredMessages(recipient.token), []);
  });
}

test('an old receipt does not delete a token that has registered again', async () => {
  const recipient = await createRecipient({ receiptError: 'DeviceNotRegistered' });
  await sendOldMessage(recipient);
  await registerPushToken(recipient.user, recipient.token);
  await backend.runTask('readPushReceipts');
  assert.equal(await isRegistered(recipient.token), true);
});

test('a MessageRateExceeded receipt sends the message again', async () => {
  const recipient = await createRecipient({ receiptError: 'MessageRateExceeded' });
  await sendOldMessage(recipient);
  await backend.runTask('readPushReceipts');
  const resentMessage = await waitUntil(() => pushServer.listMessages(recipient.token)[1]);
  assert.equal(resentMessage.body, CONTENT.body);
});

test('signing out deletes the token', async () => {
  const { user, token } = await createRecipient();
  await user.http.delete('/account/token');
  assert.equal(await isRegistered(token), false);
});

test("a phone that changes accounts gets none of the first account's messages", async () => {
  const { user, token } = await createRecipient();
  await registerPushToken(await createUser(backend), token);
  await enqueueUserPush(user);
  assert.deepEqual(await listStoredMessages(token), []);
});

test('text that is not an Expo push token is refused', async () => {
  const user = await createUser(backend);
  const response = await user.http.put('/account/push-token', { token: 'abc' });
  assert.equal(response.status, 422);
});
