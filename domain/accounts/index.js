export * from './credentials.js';
export * from './entitlements.js';
export * from './regions.js';
export * from './settings.js';
