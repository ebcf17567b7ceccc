import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { request as sendRequest } from 'node:http';
import { join } from 'node:path';
import { test } from 'node:test';
import { MAX_FILE_BYTES } from '@haulworthy/domain';
import { createUser } from '../../dev/backend/apiUser.js';
import { setUpBackend } from '../../tests/support/serverBackend.js';
import { waitUntil } from '../../tests/support/waitUntil.js';

const backend = await setUpBackend();
const user = await createUser(backend);

test('a stored file cannot be replaced', async () => {
  const fileId = await user.uploadFile(Buffer.from('original'));
  await user.uploadFile(Buffer.from('altered'), fileId);
  assert.equal((await user.http.get(`/files/${fileId}`)).data, 'original');
});

test("another user's file id reads nothing", async () => {
  const fileId = await user.uploadFile(Buffer.from('private'));
  const stranger = await createUser(backend);
  assert.equal((await stranger.http.get(`/files/${fileId}`)).status, 404);
});

test('a stored file is sent without compression', async () => {
  const fileId = await user.uploadFile(Buffer.alloc(20_000));
  const { headers } = await user.http.get(`/files/${fileId}`, { decompress: false });
  assert.equal(headers['content-length'], '20000');
});

test('a file id cannot be a path', async () => {
  assert.equal((await user.http.get('/files/..%2Fother')).status, 422);
});

test('lists the files that the server lacks', async () => {
  const missingId = randomUUID();
  const ids = [await user.uploadFile(Buffer.from('stored')), missingId];
  assert.deepEqual((await user.http.post('/files/missing', { ids })).data, { ids: [missingId] });
});

test('an oversized file is refused before its content is sent', async () => {
  const headers = {
    Authorization: `Bearer ${user.token}`,
    'Content-Type': 'application/octet-stream',
    'Content-Length': MAX_FILE_BYTES + 1,
  };
  const request = sendRequest(`${backend.url}/files/${randomUUID()}`, { method: 'PUT', headers });
  request.flushHeaders();
  const [response] = await once(request, 'response');
  request.destroy();
  assert.equal(response.statusCode, 413);
});

test('an upload that ends after its account was deleted is refused and leaves nothing', async () => {
  const { id, token, http, password } = await createUser(backend);
  const directory = join(backend.environment.FILES_DIRECTORY, id);
  const headers = {
    Authorization: `Bearer ${token}`,
    'Content-Type': 'application/octet-stream',
    'Content-Length': 2,
  };
  const request = sendRequest(`${backend.url}/files/${randomUUID()}`, { method: 'PUT', headers });
  request.write('a');
  await waitUntil(() => existsSync(directory));
  await http.delete('/account', { data: { password } });
  const [response] = await once(request.end('b'), 'response');
  assert.deepEqual([response.resume().statusCode, existsSync(directory)], [409, false]);
});

test('the clean-up removes an unreferenced file only after a day', async () => {
  const ids = [
    await user.uploadFile(Buffer.from('old')),
    await user.uploadFile(Buffer.from('new')),
  ];
  await backend.query("update files set created_at = now() - interval '25 hours' where id = $1", [
    ids[0],
  ]);
  await backend.runTask('removeUnreferencedFiles');
  assert.deepEqual((await user.http.post('/files/missing', { ids })).data, { ids: [ids[0]] });
});
