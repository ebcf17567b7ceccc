import { range } from 'es-toolkit';
import { array, number, object } from 'yup';
import { defineChoice, defineDate, defineId, defineText } from '../values/fields.js';
import { PRESETS_BY_CODE } from './presets.js';
import { DEADLINE_TYPES } from './types.js';

export const DEFAULT_REMIND_DAYS = [30, 7, 1];

/** The keys are ISO 8601 durations. */
export const REPEAT_INTERVAL_LABELS = {
  P28D: 'Every 28 days',
  ...Object.fromEntries(range(5, 14).map((count) => [`P${count}W`, `Every ${count} weeks`])),
  P90D: 'Every 90 days',
  P1M: 'Every month',
  P3M: 'Every 3 months',
  P6M: 'Every 6 months',
  P1Y: 'Every year',
  ...Object.fromEntries([2, 4, 5, 6, 8, 10].map((count) => [`P${count}Y`, `Every ${count} years`])),
};

export const deadlineSchema = object({
  type: defineChoice('Type', DEADLINE_TYPES).required('Choose a type.'),
  title: defineText('Name', 80),
  presetCode: defineChoice('Preset', [...PRESETS_BY_CODE.keys()]),
  dueDate: defineDate('Due date').required('Choose the due date.'),
  remindDays: array(number().label('Reminder day').integer().min(0).max(365).required())
    .label('Reminders')
    .max(10)
    .required(),
  repeatInterval: defineChoice('Repeat', Object.keys(REPEAT_INTERVAL_LABELS)),
  vehicleId: defineId('Vehicle'),
  docId: defineId('Document'),
  // Set when the date comes from an official register, not from the user.
  sourceKey: defineText('Source'),
});
