export * from './changes.js';
export * from './collections.js';
export * from './limits.js';
