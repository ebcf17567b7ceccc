import { getDocumentTitle, planDocumentDelete, planDocumentSave } from '@haulworthy/domain';
import { sortBy } from 'es-toolkit';
import { useMemo } from 'react';
import { v4 as createUuid } from 'uuid';
import { useDatabase } from '../context/database.js';
import { useRecords } from './useRecords.js';

const getSortKey = (document) => getDocumentTitle(document).toLowerCase();

/** `documents` are sorted by name. An edit also changes the deadline of the expiry. */
export function useDocuments() {
  const { records } = useDatabase();
  const storedDocuments = useRecords('documents');
  const documents = useMemo(() => sortBy(storedDocuments, [getSortKey]), [storedDocuments]);
  return {
    documents,
    findDocument: (id) => documents.find((document) => document.id === id),
    saveDocument: ({ id = createUuid(), ...fields }) =>
      records.transact(() => planDocumentSave({ id, ...fields }, records.list('deadlines'))),
    deleteDocument: (document) =>
      records.transact(() => planDocumentDelete(document, records.list('deadlines'))),
  };
}
