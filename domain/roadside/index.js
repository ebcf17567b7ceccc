export * from './legalStatus.js';
export * from './pinLock.js';
export * from './roadsideRecords.js';
