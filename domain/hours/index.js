export { listEffectiveEntries, sumDutyMinutes } from './log/entries.js';
export * from './vocabulary.js';
