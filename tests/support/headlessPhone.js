import { createFakeClock } from '../../dev/fakes/clock.js';
import { createFakeFileSystem } from '../../dev/fakes/fileSystem.js';
import { createFakeStorage } from '../../dev/fakes/storage.js';
import { openDatabase } from '../../mobile/database/index.js';
import { startNetworkProxy } from './networkProxy.js';

/**
 * The phone's real store and sync code without screens. The result has the open database's
 * `records`, `files`, `sync` and `store`. It syncs when `sync.run` is called.
 */
export async function createHeadlessPhone(backend, user) {
  const proxy = await startNetworkProxy(backend.url);
  const adapters = {
    apiUrl: proxy.url,
    clock: createFakeClock(),
    fileSystem: createFakeFileSystem(),
    storage: createFakeStorage(),
  };
  let database;

  /** Ends the process and starts it again, signed in as `nextUser`. */
  async function restart(nextUser = user) {
    await database?.close();
    database = await openDatabase({ adapters, userId: nextUser.id, token: nextUser.token });
    Object.assign(phone, database);
  }

  async function stop() {
    await database.close();
    await proxy.stop();
  }

  const phone = { adapters, proxy, restart, stop };
  await restart();
  return phone;
}
