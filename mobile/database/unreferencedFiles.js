import { COLLECTIONS } from '@haulworthy/domain';
import { difference, noop } from 'es-toolkit';
import { selectRecords } from './selectors.js';

// Records that are not loaded are synced, so a file of theirs can be fetched again.
const listReferencedFileIds = (store) =>
  COLLECTIONS.filter(({ getFileIds }) => getFileIds).flatMap(({ name, getFileIds }) =>
    selectRecords(store.getState(), name).flatMap((record) => getFileIds(record)),
  );

/** Never rejects: a file that cannot be removed only takes space. */
export async function removeUnreferencedFiles({ store, files }, fileIds) {
  if (fileIds.length === 0) return;
  await Promise.allSettled(difference(fileIds, listReferencedFileIds(store)).map(files.remove));
}

/** At start, removes the files that were added to forms that were never saved. */
export async function removeAbandonedFiles(context) {
  const { localValues } = context;
  const fileIds = localValues.getValue('addedFileIds');
  // A value that has been set aside can refer to any of them.
  if (!fileIds || localValues.getValue('unreadableValueCount')) return;
  await removeUnreferencedFiles(context, fileIds);
  // The app must start on a full phone too.
  await localValues.setValue('addedFileIds', undefined).catch(noop);
}
