export * from './csv.js';
export * from './drafts.js';
export * from './legalFields.js';
export * from './schemas.js';
export * from './text.js';
export * from './totals.js';
