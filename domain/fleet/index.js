export * from './jobProfit.js';
export * from './schemas.js';
