import { DAY_MS, findChangeError, findEditError, toInstant, UserError } from '@haulworthy/domain';
import { v4 as createUuid } from 'uuid';
import { toChange, toEntry } from './recordFormat.js';
import { selectRecords } from './selectors.js';
import { writeEntries } from './writeEntries.js';

function throwIfMessage(message) {
  if (message) throw new UserError(message);
}

const getMonth = (instant, offsetMs) => toInstant(Date.parse(instant) + offsetMs).slice(0, 7);

/** The user's edits. Each promise resolves after storage has confirmed the write. */
export function createRecords({ userStorage, partitions, store, files, clock }) {
  const editListeners = new Set();
  const list = (collectionName) => selectRecords(store.getState(), collectionName);

  /** Validates an edit, and returns the entry to write. */
  async function prepareEdit({ collectionName, record }) {
    const identifiedRecord = {
      ...record,
      id: record.id ?? createUuid(),
      updatedAt: clock.getNow(),
    };
    // The round trip drops nested undefined values, as storage and the server will.
    const change = JSON.parse(
      JSON.stringify(toChange({ collectionName, record: identifiedRecord })),
    );
    throwIfMessage(findChangeError(change));

    const stored = await partitions.findStored(collectionName, identifiedRecord);
    if (stored?.deleted || (change.deleted && !stored)) {
      throw new UserError('This record has been deleted.');
    }
    if (!stored) return toEntry(change, 'local');

    throwIfMessage(findEditError(toChange({ collectionName, record: stored }), change));
    // An edit must win over the version that it replaces, also when this phone's clock is behind.
    const timestamp = Math.max(Date.parse(change.updatedAt), Date.parse(stored.updatedAt) + 1);
    return toEntry({ ...change, updatedAt: toInstant(timestamp) }, 'local');
  }

  /**
   * Writes `{ collectionName, record }` entries together, and returns the stored records. A record
   * without `id` is new, and `{ id, deleted: true }` deletes. `getEntries` runs after all earlier
   * edits, so what it reads through `list` is current.
   */
  async function transact(getEntries) {
    const entries = await userStorage.runExclusive(async () => {
      const preparedEntries = [];
      for (const entry of getEntries()) preparedEntries.push(await prepareEdit(entry));
      await writeEntries({ partitions, store, files }, preparedEntries);
      return preparedEntries;
    });
    if (entries.length > 0) editListeners.forEach((listener) => listener());
    return entries.map((entry) => entry.record);
  }

  async function transactOne(collectionName, getRecord) {
    const [record] = await transact(() => [{ collectionName, record: getRecord() }]);
    return record;
  }

  const save = (collectionName, record) => transactOne(collectionName, () => record);

  /** Merges `getFields(record)` into the loaded record `id`, or into a new one with that id. */
  const update = (collectionName, id, getFields) =>
    transactOne(collectionName, () => {
      const record = list(collectionName).find((candidate) => candidate.id === id);
      return { ...record, ...getFields(record), id };
    });

  const remove = (collectionName, id) => save(collectionName, { id, deleted: true });

  /**
   * Loads the months from `from` to `to` (instants or plain dates, both optional), with a day's
   * margin for time zones, and returns all loaded records of the collection.
   */
  async function loadRange(collectionName, { from, to } = {}) {
    const includesMonth = (month) =>
      (!from || month >= getMonth(from, -DAY_MS)) && (!to || month <= getMonth(to, DAY_MS));
    await userStorage.runExclusive(() => partitions.loadMonths(collectionName, includesMonth));
    return list(collectionName);
  }

  function subscribeToEdits(listener) {
    editListeners.add(listener);
    return () => editListeners.delete(listener);
  }

  return { list, save, update, remove, transact, loadRange, subscribeToEdits };
}
