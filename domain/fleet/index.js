export * from './auditCsv.js';
export * from './driverSummary.js';
export { listEmailAddresses } from './emailList.js';
export * from './flags.js';
export * from './jobProfit.js';
export * from './money.js';
export * from './schemas.js';
export * from './sharedVehicles.js';
