export { checkHours } from './checkHours.js';
export {
  CORRECTION_REASONS,
  getReplacedDriveMinutes,
  listShiftEntries,
  planEntryCorrection,
  planEntryRemoval,
  planShiftDeclaration,
} from './log/corrections.js';
export { formatHoursCsv } from './log/csv.js';
export { attachDayRecords, formatUsDutyStatus } from './log/days.js';
export * from './log/descriptions.js';
export { formatClockDuration } from './log/durations.js';
export {
  findCurrentEntry,
  listDutyCorrections,
  listEffectiveEntries,
  overlapsSpan,
  sumDutyMinutes,
} from './log/entries.js';
export { listHoursNotifications, listRestProgress } from './log/notifications.js';
export * from './log/rules.js';
export { createSetupFormSchema, listOpeningDates, toOpeningBalance } from './log/setup.js';
export * from './log/statusChanges.js';
export * from './log/summary.js';
export {
  dailySheetSchema,
  dutyEntrySchema,
  dutyRevisionSchema,
  ruleChangeSchema,
} from './schemas.js';
export * from './vocabulary.js';
