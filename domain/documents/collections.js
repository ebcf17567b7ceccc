import { documentSchema, listDocumentFileIds } from './schema.js';

export const documentCollections = [
  {
    name: 'documents',
    label: 'Documents',
    schema: documentSchema,
    getFileIds: listDocumentFileIds,
    prefetchesFiles: true,
  },
];
