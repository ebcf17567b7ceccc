import { isEqual } from 'es-toolkit';
import { getHoursLookbackStart } from './log/summary.js';
import {
  dailySheetSchema,
  dutyEntrySchema,
  dutyLocationSchema,
  dutyRevisionSchema,
  isPlainDutyEntry,
  openingBalanceSchema,
  ruleChangeSchema,
} from './schemas.js';

// The current month and seven whole months cover the 30 weeks that the hours rules need.
const STARTUP_MONTH_COUNT = 8;

const getFixedFields = ({ start, end, ...fields }) => ({ ...fields, start: Date.parse(start) });

function findEditError(stored, edited) {
  if (!stored.end && isEqual(getFixedFields(stored), getFixedFields(edited))) return undefined;
  return 'A logged entry can only be changed by a correction with a reason.';
}

/** Two phones ended one entry at different times. Duty beyond the stored end is kept. */
function resolveConflict(local, stored) {
  const isLongerDuty = local.status !== 'rest' && Date.parse(local.end) > Date.parse(stored.end);
  return isLongerDuty ? [{ ...local, start: stored.end }] : [];
}

export const hoursCollections = [
  {
    name: 'dutyEntries',
    label: 'Duty entries',
    schema: dutyEntrySchema,
    isKnownValid: isPlainDutyEntry,
    partitionField: 'start',
    startupMonthCount: STARTUP_MONTH_COUNT,
    getLookbackStart: getHoursLookbackStart,
    isOpen: (entry) => !entry.end,
    isPermanent: true,
    findEditError,
    resolveConflict,
  },
  {
    name: 'dutyRevisions',
    label: 'Corrections to hours',
    schema: dutyRevisionSchema,
    partitionField: 'at',
    startupMonthCount: STARTUP_MONTH_COUNT,
    getLookbackStart: getHoursLookbackStart,
    isPermanent: true,
    findEditError: () => 'A correction cannot be changed. Make another correction.',
  },
  {
    name: 'ruleChanges',
    label: 'Hours rules',
    schema: ruleChangeSchema,
    isPermanent: true,
    findEditError: () => 'Past rules cannot be changed. Choose new rules from a date.',
  },
  {
    name: 'dutyLocations',
    label: 'Towns in the log',
    schema: dutyLocationSchema,
    partitionField: 'at',
  },
  { name: 'openingBalances', label: 'Earlier hours', schema: openingBalanceSchema },
  {
    name: 'dailySheets',
    label: 'Signed daily logs',
    schema: dailySheetSchema,
    partitionField: 'signedAt',
    getFileIds: (sheet) => [sheet.signatureFileId],
    isPermanent: true,
    findEditError: () => 'A signed daily log cannot be changed. Sign it again.',
  },
];
