// A user of the HTTP API, for seeds, tests and benchmarks.
import { randomUUID } from 'node:crypto';
import { createDefaultSettings, MAX_SYNC_PAGE_SIZE, SINGLETON_ID } from '@haulworthy/domain';
import axios from 'axios';
import { chunk } from 'es-toolkit';

export const TEST_PASSWORD = 'keep-on-trucking';

/** Returns an axios instance that resolves for every status. */
export const createHttpClient = (baseURL, token) =>
  axios.create({
    baseURL,
    validateStatus: null,
    headers: token && { Authorization: `Bearer ${token}` },
  });

/** Returns the body of a successful `response`, and throws for any other. */
export function readBody({ status, data, config }) {
  if (status < 300) return data;
  throw new Error(`${config.method} ${config.url} returned ${status}: ${JSON.stringify(data)}`);
}

export const createChange = (
  collection,
  { id = randomUUID(), updatedAt = new Date().toISOString(), ...record },
) => ({ collection, id, updatedAt, record });

function createRecordClient(http) {
  const sync = async (changes, cursor = 0) =>
    readBody(await http.post('/sync', { cursor, changes }));
  let pushCursor = 0;

  /** Stores `records`, and returns them with their ids. Throws if the server rejects one. */
  async function pushRecords(collection, records) {
    const changes = records.map((record) => createChange(collection, record));
    for (const page of chunk(changes, MAX_SYNC_PAGE_SIZE / 2)) {
      const { results, cursor } = await sync(page, pushCursor);
      const rejection = results.find((result) => result.status === 'rejected');
      if (rejection)
        throw new Error(`A record of ${collection} was rejected: ${rejection.message}`);
      pushCursor = cursor;
    }
    return changes.map(({ id, record }) => ({ id, ...record }));
  }

  async function pullRecords(collection) {
    const changes = [];
    for (let page = { cursor: 0, hasMore: true }; page.hasMore;) {
      page = await sync([], page.cursor);
      changes.push(...page.changes);
    }
    return changes
      .filter((change) => change.collection === collection && !change.deleted)
      .map(({ id, record }) => ({ id, ...record }));
  }

  async function uploadFile(bytes, fileId = randomUUID()) {
    const headers = { 'Content-Type': 'application/octet-stream' };
    readBody(await http.put(`/files/${fileId}`, bytes, { headers }));
    return fileId;
  }

  return { sync, pushRecords, pullRecords, uploadFile };
}

/** Registers an account. With `settings`, it also stores them, over the region's defaults. */
export async function createUser(
  backend,
  { email = `${randomUUID()}@example.com`, region = 'UK_EU', tier, settings } = {},
) {
  const registration = { email, password: TEST_PASSWORD, region };
  const { token, user } = readBody(
    await createHttpClient(backend.url).post('/auth/register', registration),
  );
  const http = createHttpClient(backend.url, token);
  const recordClient = createRecordClient(http);
  const allSettings = { ...createDefaultSettings(region), ...settings };
  if (tier) await backend.grantTier(user.id, tier);
  if (settings) await recordClient.pushRecords('settings', [{ id: SINGLETON_ID, ...allSettings }]);
  return { ...registration, ...recordClient, id: user.id, token, http, settings: allSettings };
}
