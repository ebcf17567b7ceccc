import { UserError } from '@haulworthy/domain';
import { Mutex } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';

const FORMAT_VERSION = 1;
const QUARANTINE_PREFIX = 'quarantine/';
// Android cannot read back a value of about 2 MB. The margin is for multi-byte characters.
const MAX_VALUE_LENGTH = 1_800_000;

export const createStorageError = (cause) =>
  new UserError('Could not save. Your phone may be full: free some space and try again.', {
    cause,
  });

/** JSON values of one user in `storage`, which has the interface of AsyncStorage. */
export function createUserStorage(storage, userId) {
  const prefix = `haulworthy/v${FORMAT_VERSION}/${userId}/`;
  const addPrefix = (key) => prefix + key;
  const mutex = new Mutex();
  let isClosed = false;

  /** Runs read-modify-write tasks one at a time. */
  async function runExclusive(task) {
    await mutex.acquire();
    try {
      if (isClosed) throw new UserError('You have been signed out.');
      return await task();
    } finally {
      mutex.release();
    }
  }

  async function listKeys() {
    const keys = await storage.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  }

  async function writeValues(entries) {
    if (entries.length === 0) return;
    const pairs = entries.map(([key, value]) => [addPrefix(key), JSON.stringify(value)]);
    if (pairs.some(([, text]) => text.length > MAX_VALUE_LENGTH)) {
      throw new UserError('Could not save: this phone holds too many records of this kind.');
    }
    try {
      await storage.multiSet(pairs);
    } catch (error) {
      throw createStorageError(error);
    }
  }

  async function removeValues(keys) {
    if (keys.length > 0) await storage.multiRemove(keys.map(addPrefix));
  }

  /** Returns `{ key, text, value }` for each key. `value` is undefined when `text` is not JSON. */
  async function readValues(keys) {
    if (keys.length === 0) return [];
    const texts = new Map(await storage.multiGet(keys.map(addPrefix)));
    return keys.map((key) => {
      const text = texts.get(addPrefix(key));
      try {
        return { key, text, value: JSON.parse(text) };
      } catch {
        return { key, text };
      }
    });
  }

  /** Moves an unreadable value to a key that nothing writes to. */
  async function quarantineValue({ key, text }) {
    await storage.multiSet([[addPrefix(`${QUARANTINE_PREFIX}${key}/${createUuid()}`), text ?? '']]);
    await removeValues([key]);
  }

  /** Waits for the running tasks and refuses later ones. */
  const close = () =>
    runExclusive(() => {
      isClosed = true;
    });

  const erase = async () => removeValues(await listKeys());

  return {
    runExclusive,
    listKeys,
    readValues,
    writeValues,
    removeValues,
    quarantineValue,
    close,
    erase,
  };
}
