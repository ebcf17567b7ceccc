export * from './expiryLink.js';
export * from './fileSize.js';
export * from './schema.js';
export * from './status.js';
export { DOCUMENT_TYPES, findDocumentType, getDocumentTitle } from './types.js';
