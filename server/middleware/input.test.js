import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createUser } from '../../dev/backend/apiUser.js';
import { setUpBackend } from '../../tests/support/serverBackend.js';

const backend = await setUpBackend();
const user = await createUser(backend);

const createLoginBody = (fields) => JSON.stringify({ email: user.email, password: 'x', ...fields });

const INVALID_REQUESTS = [
  ['malformed JSON', '/sync', '{"cursor":', 400, /not valid JSON/],
  ['an array body', '/auth/login', '[]', 400, /must be a JSON object/],
  ['an oversized body', '/sync', JSON.stringify({ text: 'x'.repeat(2_100_000) }), 413, /limit/],
  ['deep nesting', '/sync', `{"changes":${'['.repeat(9999)}${']'.repeat(9999)}}`, 400, /nested/],
  [
    'an object as email',
    '/auth/login',
    createLoginBody({ email: {} }),
    422,
    /Email must be of type/,
  ],
  [
    'an object without toString',
    '/auth/login',
    createLoginBody({ email: { toString: 1 } }),
    422,
    /type/,
  ],
  [
    'a number as password',
    '/auth/login',
    createLoginBody({ password: 5 }),
    422,
    /Password must be of type/,
  ],
  ['a NUL in a password', '/auth/login', createLoginBody({ password: 'a\0' }), 422, /NUL/],
  ['a NUL in an email', '/auth/login', createLoginBody({ email: 'a\0@example.com' }), 422, /NUL/],
  ['an invented cursor', '/sync', '{"cursor":"abc","changes":[]}', 422, /cursor must be/],
  ['a null change', '/sync', '{"cursor":0,"changes":[null]}', 422, /array of objects/],
  [
    '501 changes',
    '/sync',
    JSON.stringify({ cursor: 0, changes: Array(501).fill({}) }),
    422,
    /limit is 500/,
  ],
];

for (const [description, path, body, expectedStatus, expectedMessage] of INVALID_REQUESTS) {
  test(`${description} gets a ${expectedStatus} that names the cause`, async () => {
    const headers = { 'Content-Type': 'application/json' };
    const { status, data } = await user.http.post(path, Buffer.from(body), { headers });
    assert.equal(status, expectedStatus);
    assert.match(data.message, expectedMessage);
  });
}
