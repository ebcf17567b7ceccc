// A partition is one stored value: the records of one month (UTC) of a collection, or all of them.
// A partition with an open or unsynced record has a `pinned/` key, which makes it load at start.
import { COLLECTIONS, getCollection } from '@haulworthy/domain';
import { sortBy } from 'es-toolkit';
import { DateTime } from 'luxon';
import { setPartitions } from './state.js';

const WHOLE_COLLECTION = 'all';
// The current month and two whole months cover the 56 days that an officer can ask for.
const DEFAULT_STARTUP_MONTH_COUNT = 3;

const getRecordsKey = ({ collectionName, name }) => `records/${collectionName}/${name}`;
const getPinKey = ({ collectionName, name }) => `pinned/${collectionName}/${name}`;

function getPartitionName(collectionName, record) {
  const { partitionField } = getCollection(collectionName);
  return partitionField ? record[partitionField].slice(0, 7) : WHOLE_COLLECTION;
}

function needsPin({ collectionName, name, records }) {
  const { isOpen } = getCollection(collectionName);
  const isNeeded = (record) =>
    record.syncState !== 'synced' || (!record.deleted && isOpen?.(record));
  return name !== WHOLE_COLLECTION && records.some(isNeeded);
}

/** Loads and writes partitions. Callers hold the storage lock. */
export function createPartitions({ userStorage, localValues, store }) {
  const pinKeys = new Set();
  // For each collection: the stored partitions that are not loaded, and where loaded records are.
  const indexes = Object.fromEntries(
    COLLECTIONS.map(({ name }) => [name, { unloadedNames: new Set(), namesById: new Map() }]),
  );

  const getRecords = (collectionName, name) =>
    store.getState().records[collectionName]?.[name] ?? [];

  async function load(partitions) {
    if (partitions.length === 0) return;
    const entries = await userStorage.readValues(partitions.map(getRecordsKey));
    const loadedPartitions = [];
    for (const [index, entry] of entries.entries()) {
      const isReadable = Array.isArray(entry.value);
      if (!isReadable) await localValues.reportUnreadable(entry);
      loadedPartitions.push({ ...partitions[index], records: isReadable ? entry.value : [] });
    }
    for (const { collectionName, name, records } of loadedPartitions) {
      const { unloadedNames, namesById } = indexes[collectionName];
      unloadedNames.delete(name);
      for (const record of records) namesById.set(record.id, name);
    }
    store.dispatch(setPartitions(loadedPartitions));
  }

  const listUnloaded = (collectionName) =>
    [...indexes[collectionName].unloadedNames].map((name) => ({ collectionName, name }));

  function listStartupPartitions(collection, now) {
    const { name, startupMonthCount = DEFAULT_STARTUP_MONTH_COUNT } = collection;
    const firstMonth = now
      .minus({ months: startupMonthCount - 1 })
      .toISODate()
      .slice(0, 7);
    return listUnloaded(name).filter(
      (partition) =>
        partition.name === WHOLE_COLLECTION ||
        partition.name >= firstMonth ||
        pinKeys.has(getPinKey(partition)),
    );
  }

  /** Returns the partition of the record that was under way at the start of the lookback. */
  function listPrecedingPartitions({ name, partitionField, getLookbackStart }, now) {
    if (!getLookbackStart) return [];
    const lookbackStart = getLookbackStart(now);
    const month = lookbackStart.slice(0, 7);
    if (getRecords(name, month).some((record) => record[partitionField] <= lookbackStart))
      return [];
    const earlierPartitions = listUnloaded(name).filter((partition) => partition.name < month);
    return sortBy(earlierPartitions, ['name']).slice(-1);
  }

  async function loadStartup(keys, now) {
    for (const key of keys) {
      const [kind, collectionName, name] = key.split('/');
      if (kind === 'records') indexes[collectionName]?.unloadedNames.add(name);
      if (kind === 'pinned') pinKeys.add(key);
    }
    const nowInUtc = DateTime.fromISO(now, { zone: 'utc' });
    await load(COLLECTIONS.flatMap((collection) => listStartupPartitions(collection, nowInUtc)));
    await load(COLLECTIONS.flatMap((collection) => listPrecedingPartitions(collection, now)));
  }

  const loadMonths = (collectionName, includesMonth = () => true) =>
    load(listUnloaded(collectionName).filter(({ name }) => includesMonth(name)));

  /** Returns the stored version of `record`, loading the partitions that can hold it. */
  async function findStored(collectionName, record) {
    const { namesById } = indexes[collectionName];
    if (!namesById.has(record.id)) {
      // A tombstone has no timestamp that names its month.
      const canHold = (name) => record.deleted || name === getPartitionName(collectionName, record);
      await loadMonths(collectionName, canHold);
    }
    return getRecords(collectionName, namesById.get(record.id)).find(({ id }) => id === record.id);
  }

  function applyEntries(entries) {
    const partitions = new Map();
    for (const { collectionName, name, record } of entries) {
      const key = getRecordsKey({ collectionName, name });
      if (!partitions.has(key)) {
        partitions.set(key, {
          collectionName,
          name,
          records: [...getRecords(collectionName, name)],
        });
      }
      const { records } = partitions.get(key);
      const index = records.findIndex(({ id }) => id === record.id);
      records[index === -1 ? records.length : index] = record;
    }
    return [...partitions.values()];
  }

  async function addPins(partitions) {
    const keys = partitions.map(getPinKey).filter((key) => !pinKeys.has(key));
    await userStorage.writeValues(keys.map((key) => [key, true]));
    for (const key of keys) pinKeys.add(key);
  }

  async function removePins(partitions) {
    const keys = partitions.map(getPinKey).filter((key) => pinKeys.has(key));
    for (const key of keys) pinKeys.delete(key);
    // A pin that cannot be removed only makes its partition load at start.
    await userStorage.removeValues(keys).catch(() => {});
  }

  /** Writes `{ collectionName, record }` entries. `findStored` must have been called for each. */
  async function write(entries) {
    if (entries.length === 0) return;
    const locatedEntries = entries.map(({ collectionName, record }) => {
      const storedName = indexes[collectionName].namesById.get(record.id);
      return {
        collectionName,
        record,
        name: storedName ?? getPartitionName(collectionName, record),
      };
    });
    const partitions = applyEntries(locatedEntries);
    const pinnedPartitions = partitions.filter(needsPin);

    // Pins go first and leave last, so that no crash leaves an unsynced record unpinned.
    await addPins(pinnedPartitions);
    await userStorage.writeValues(partitions.map((entry) => [getRecordsKey(entry), entry.records]));
    for (const { collectionName, name, record } of locatedEntries) {
      indexes[collectionName].namesById.set(record.id, name);
    }
    store.dispatch(setPartitions(partitions));
    await removePins(partitions.filter((partition) => !pinnedPartitions.includes(partition)));
  }

  return { loadStartup, loadMonths, findStored, write };
}
