// On the phone, a record is its fields with `id`, `updatedAt` and `syncState`:
//   local      waiting to be pushed
//   uploading  on the server, with files that are not yet known to be there
//   synced     on the server, with its files
//   rejected   refused by the server, for the reason in `syncMessage`
import { listFileIds, omitEmptyFields } from '@haulworthy/domain';

/** Converts an entry, `{ collectionName, record }`, to a change of the sync protocol. */
export function toChange({ collectionName, record }) {
  const { id, updatedAt, deleted, syncState, syncMessage, ...fields } = record;
  const content = deleted ? { deleted } : { record: omitEmptyFields(fields) };
  return { collection: collectionName, id, updatedAt, ...content };
}

export function toEntry({ collection, id, updatedAt, deleted, record }, syncState) {
  const content = deleted ? { deleted } : record;
  return { collectionName: collection, record: { id, updatedAt, syncState, ...content } };
}

export const listEntryFileIds = ({ collectionName, record }) =>
  record.deleted ? [] : listFileIds({ collection: collectionName, record });
