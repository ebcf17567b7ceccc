import { COLLECTIONS } from '@haulworthy/domain';
import { union, uniq, without } from 'es-toolkit';
import { listEntryFileIds } from '../recordFormat.js';
import { selectRecords } from '../selectors.js';
import { mergeSyncStatus } from '../state.js';

const listPrefetchedFileIds = (state) =>
  COLLECTIONS.filter(({ prefetchesFiles }) => prefetchesFiles).flatMap(({ name }) =>
    selectRecords(state, name).flatMap((record) =>
      listEntryFileIds({ collectionName: name, record }),
    ),
  );

export async function updateAbsentFileIds({ store, files }) {
  const absentFileIds = [];
  for (const fileId of uniq(listPrefetchedFileIds(store.getState()))) {
    if (!(await files.isOnPhone(fileId))) absentFileIds.push(fileId);
  }
  store.dispatch(mergeSyncStatus({ absentFileIds }));
}

/** Downloads the files that `updateAbsentFileIds` has found. */
export async function prefetchFiles({ store, files }) {
  for (const fileId of store.getState().sync.absentFileIds) {
    try {
      await files.fetchFile(fileId);
      const absentFileIds = without(store.getState().sync.absentFileIds, fileId);
      store.dispatch(mergeSyncStatus({ absentFileIds }));
    } catch (error) {
      if (error.cause?.status !== 404) throw error;
      // Another phone has not uploaded this file yet. The next sync asks again.
      const unavailableFileIds = union(store.getState().sync.unavailableFileIds, [fileId]);
      store.dispatch(mergeSyncStatus({ unavailableFileIds }));
    }
  }
}
