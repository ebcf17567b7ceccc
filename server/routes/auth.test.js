import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createHttpClient, createUser, TEST_PASSWORD } from '../../dev/backend/apiUser.js';
import { setUpBackend } from '../../tests/support/serverBackend.js';
import { waitUntil } from '../../tests/support/waitUntil.js';

const NEW_PASSWORD = 'a-brand-new-password';
const backend = await setUpBackend({ RATE_LIMIT_MULTIPLIER: '1', LOG_LEVEL: 'silent' });
const http = createHttpClient(backend.url);

const register = (email, fields) =>
  http.post('/auth/register', { email, password: TEST_PASSWORD, region: 'US', ...fields });
const logIn = (email, password = TEST_PASSWORD) => http.post('/auth/login', { email, password });
const confirmReset = (email, code) =>
  http.post('/auth/reset/confirm', { email, code, password: NEW_PASSWORD });

async function createUserWithResetCode() {
  const user = await createUser(backend);
  await http.post('/auth/reset', { email: user.email });
  const mail = await waitUntil(() => backend.mailServer.listMessages(user.email)[0]);
  return { ...user, code: /\d{8}/.exec(mail.text)[0] };
}

test('an email matches whatever its letter case and outer spaces', async () => {
  await register(' Mixed.Case@Example.com');
  assert.equal((await logIn('MIXED.CASE@example.COM ')).data.user.email, 'mixed.case@example.com');
});

test('an email can register only once', async () => {
  const responses = await Promise.all([
    register('twice@example.com'),
    register('TWICE@example.com'),
  ]);
  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 409]);
});

test('a registration that fails halfway leaves the email free', async () => {
  await backend.query(
    'alter table auth_tokens add constraint always_fails check (false) not valid',
  );
  const failedResponse = await register('halfway@example.com');
  await backend.query('alter table auth_tokens drop constraint always_fails');
  assert.equal(failedResponse.status, 500);
  assert.equal((await register('halfway@example.com')).status, 200);
});

test('an invalid registration names each field', async () => {
  const { status, data } = await register('no-at-sign', { password: 'short', region: 'Mars' });
  assert.equal(status, 422);
  assert.deepEqual(Object.keys(data.fieldErrors).sort(), ['email', 'password', 'region']);
});

test('a password is stored as an Argon2id hash', async () => {
  const { id } = await createUser(backend);
  const [{ passwordHash }] = await backend.query('select * from users where id = $1', [id]);
  assert.match(passwordHash, /^\$argon2id\$/);
});

test('sign-in answers an unknown email as it answers a wrong password', async () => {
  const { email } = await createUser(backend);
  const wrongPassword = await logIn(email, 'not-the-password');
  const unknownEmail = await logIn('nobody@example.com');
  assert.deepEqual([unknownEmail.status, unknownEmail.data], [401, wrongPassword.data]);
});

test('the eleventh sign-in attempt for an email is refused', async () => {
  const { email } = await createUser(backend);
  for (let index = 0; index < 10; index += 1) await logIn(email, 'not-the-password');
  const { status, headers } = await logIn(email);
  assert.equal(status, 429);
  assert.ok(Number(headers['retry-after']) > 0);
});

test('reset accepts five requests for an email, known or not', async () => {
  const statuses = [];
  for (let index = 0; index < 6; index += 1) {
    statuses.push((await http.post('/auth/reset', { email: 'nobody@example.com' })).status);
  }
  assert.deepEqual(statuses, [204, 204, 204, 204, 204, 429]);
});

test('a reset replaces the password', async () => {
  const { email, code } = await createUserWithResetCode();
  await confirmReset(email, `${code.slice(0, 4)} ${code.slice(4)}`);
  assert.equal((await logIn(email)).status, 401);
  assert.equal((await logIn(email, NEW_PASSWORD)).status, 200);
});

test('a reset ends the other sign-ins', async () => {
  const user = await createUserWithResetCode();
  await confirmReset(user.email, user.code);
  assert.equal((await user.http.get('/account')).status, 401);
});

test('a reset code works once', async () => {
  const { email, code } = await createUserWithResetCode();
  const responses = await Promise.all([confirmReset(email, code), confirmReset(email, code)]);
  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 422]);
});

test('five wrong guesses use up a reset code', async () => {
  const { email, code } = await createUserWithResetCode();
  const wrongCode = code === '00000000' ? '11111111' : '00000000';
  for (let index = 0; index < 5; index += 1) await confirmReset(email, wrongCode);
  assert.equal((await confirmReset(email, code)).status, 422);
});

test('an expired reset code is refused', async () => {
  const { email, code } = await createUserWithResetCode();
  await backend.query('update reset_codes set expires_at = now()');
  assert.equal((await confirmReset(email, code)).status, 422);
});

test('signing out revokes the token', async () => {
  const user = await createUser(backend);
  await user.http.delete('/account/token');
  assert.equal((await user.http.get('/account')).status, 401);
});

test('account deletion needs the password', async () => {
  const user = await createUser(backend);
  const { status } = await user.http.delete('/account', { data: { password: 'not-the-password' } });
  assert.equal(status, 403);
  assert.equal((await user.http.get('/account')).status, 200);
});
