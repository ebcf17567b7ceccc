export * from './detention.js';
export * from './duplicateSessions.js';
export * from './history.js';
export * from './jobInspection.js';
export * from './jobProfit.js';
export * from './jobsCsv.js';
export * from './jobStates.js';
export {
  calculateLoadProfit,
  calculateProfitAfterRunningCosts,
  convertLoadToJobFields,
} from './loadProfit.js';
export * from './moneyOwed.js';
export * from './newSession.js';
export * from './schemas.js';
export * from './text.js';
