import { planExpiryRepair } from '@haulworthy/domain';
import { noop } from 'es-toolkit';
import { useEffect } from 'react';
import { useDatabase } from '../context/database.js';
import { useLocalValue } from './useLocalValue.js';

/** After each complete sync, repairs one document's deadline. That edit starts the next sync. */
export function useDocumentExpiryRepair() {
  const { records } = useDatabase();
  const [syncPosition] = useLocalValue('syncPosition');
  const syncedAt = syncPosition?.syncedAt;
  useEffect(() => {
    if (!syncedAt) return;
    // Other phones never see a rejected document, and would undo a repair that follows it.
    const listDocuments = () =>
      records.list('documents').filter(({ syncState }) => syncState !== 'rejected');
    // A repair that cannot be stored is tried again after the next sync.
    records
      .transact(() => planExpiryRepair(listDocuments(), records.list('deadlines')))
      .catch(noop);
  }, [records, syncedAt]);
}
