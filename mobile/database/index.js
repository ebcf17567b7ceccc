import { once } from 'es-toolkit';
import { createApiClient } from '../api/client.js';
import { createFiles } from './files.js';
import { createLocalValues } from './localValues.js';
import { createPartitions } from './partitions.js';
import { createRecords } from './records.js';
import { createStore } from './state.js';
import { createSync } from './sync/index.js';
import { removeAbandonedFiles } from './unreferencedFiles.js';
import { createUserStorage } from './userStorage.js';

/**
 * Opens one user's data on this phone, without the network. Nothing here imports React Native,
 * so tests and benchmarks run it in Node.
 */
export async function openDatabase({ adapters, userId, token, onUnauthorized }) {
  const { storage, fileSystem, clock, apiUrl } = adapters;
  const abortController = new AbortController();
  const api = createApiClient({ apiUrl, token, onUnauthorized, signal: abortController.signal });
  const store = createStore();
  const userStorage = createUserStorage(storage, userId);
  const localValues = createLocalValues(userStorage, store);
  const partitions = createPartitions({ userStorage, localValues, store });
  const files = createFiles({ fileSystem, api, localValues, userId });
  const context = { api, store, userStorage, localValues, partitions, files, clock };
  const sync = createSync(context);
  const records = createRecords(context);

  const keys = await userStorage.listKeys();
  await localValues.load(keys);
  await partitions.loadStartup(keys, clock.getNow());
  await removeAbandonedFiles(context);

  /** Cancels requests and finishes the pending writes. The data stays for the next sign-in. */
  const close = once(async () => {
    abortController.abort();
    await sync.stop();
    await userStorage.close();
  });

  async function erase() {
    await close();
    await userStorage.erase();
    await files.erase();
  }

  return { api, store, records, localValues, files, sync, close, erase };
}
