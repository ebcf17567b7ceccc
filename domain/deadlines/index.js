export * from './dueDates.js';
export { DEADLINE_PRESETS, findDeadlinePreset } from './presets.js';
export * from './reminders.js';
export * from './schema.js';
export * from './sourcedDeadlines.js';
export * from './status.js';
export { DEADLINE_TYPE_LABELS, getDeadlineRules, getDeadlineTitle } from './types.js';
