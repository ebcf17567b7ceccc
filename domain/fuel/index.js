export * from './areas.js';
export * from './prices.js';
export * from './ranking.js';
