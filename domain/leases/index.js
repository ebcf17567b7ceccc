export * from './conversations.js';
export * from './listings.js';
