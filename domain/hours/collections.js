import { object } from 'yup';
import { defineChoice, defineInstant } from '../values/fields.js';

export const DUTY_STATUSES = ['drive', 'rest', 'other', 'available'];

const dutyEntrySchema = object({
  status: defineChoice('Status', DUTY_STATUSES).required(),
  start: defineInstant('Start').required(),
  end: defineInstant('End').test({
    name: 'order',
    message: 'The end cannot be before the start.',
    skipAbsent: true,
    test: (end, { parent }) => !(Date.parse(end) < Date.parse(parent.start)),
  }),
});

function findEditError(stored, edited) {
  const isSameEntry =
    stored.status === edited.status && Date.parse(stored.start) === Date.parse(edited.start);
  if (isSameEntry && !stored.end) return undefined;
  return 'A logged entry can only be changed by a correction with a reason.';
}

/** Two phones ended one entry at different times. Driving beyond the stored end is kept. */
function resolveConflict(local, stored) {
  const isLongerDrive = local.status === 'drive' && Date.parse(local.end) > Date.parse(stored.end);
  return isLongerDrive ? [{ ...local, start: stored.end }] : [];
}

export const hoursCollections = [
  {
    name: 'dutyEntries',
    label: 'Duty entries',
    schema: dutyEntrySchema,
    partitionField: 'start',
    // The current month and seven whole months cover the 30 weeks that the hours rules need.
    startupMonthCount: 8,
    isOpen: (entry) => !entry.end,
    isPermanent: true,
    findEditError,
    resolveConflict,
  },
];
