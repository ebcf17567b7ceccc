import { createSelector } from '@reduxjs/toolkit';
import { memoize } from 'es-toolkit';

// A partition array is replaced when it changes, so these filters run only for changed partitions.
const memoizeByPartition = (filterRecords) => memoize(filterRecords, { cache: new WeakMap() });

const listLiveRecords = memoizeByPartition((records) =>
  records.filter((record) => !record.deleted),
);

const listUnsyncedRecords = memoizeByPartition((records) =>
  records.filter((record) => record.syncState !== 'synced'),
);

const collectRecords = (partitions = {}, filterRecords) =>
  [].concat(...Object.values(partitions).map((records) => filterRecords(records)));

/** `selectRecords(state, collectionName)` returns the loaded records, in no particular order. */
export const selectRecords = createSelector(
  [(state, collectionName) => state.records[collectionName]],
  (partitions) => collectRecords(partitions, listLiveRecords),
);

/** Returns `{ collectionName, record }` for each record or tombstone that is not synced. */
export const selectUnsyncedEntries = createSelector([(state) => state.records], (collections) =>
  Object.entries(collections).flatMap(([collectionName, partitions]) =>
    collectRecords(partitions, listUnsyncedRecords).map((record) => ({ collectionName, record })),
  ),
);
