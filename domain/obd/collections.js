import { array, object } from 'yup';
import {
  defineChoice,
  defineId,
  defineInstant,
  defineInteger,
  defineNumber,
  defineText,
} from '../values/fields.js';
import { DISTANCE_UNITS } from '../values/units.js';
import { defineOdometer } from '../vehicles/index.js';
import { FAULT_CODE_PATTERN } from './faults/codeFormat.js';
import { WARNING_LAMPS } from './faults/lamps.js';

export const MAX_SNAPSHOT_CODE_COUNT = 500;

export const SNAPSHOT_TRIGGER_LABELS = {
  manual: 'Saved by you',
  new_code: 'Saved when a new fault appeared',
  code_gone: 'Saved when a fault went away',
};

// A value that the vehicle did not give is absent. That includes `codes`: [] means "no faults".
const snapshotSchema = object({
  vehicleId: defineId('Vehicle').required(),
  at: defineInstant('Time').required(),
  trigger: defineChoice('Trigger', Object.keys(SNAPSHOT_TRIGGER_LABELS)),
  rpm: defineInteger('Engine speed', 16_384),
  coolantC: defineInteger('Coolant temperature', 215).min(-40),
  fuelPct: defineInteger('Fuel level', 100),
  defPct: defineInteger('Exhaust fluid level', 100),
  batteryV: defineNumber('Battery voltage', { maxDecimals: 1, max: 100 }),
  odometer: defineOdometer(),
  odometerUnit: defineChoice('Odometer unit', DISTANCE_UNITS).when('odometer', {
    is: Number.isFinite,
    then: (schema) => schema.required(),
  }),
  codes: array(
    defineText('Fault code')
      .matches(FAULT_CODE_PATTERN, '${path} must have the form P0133 or SPN 100 FMI 1.')
      .required(),
  )
    .label('Fault codes')
    .max(MAX_SNAPSHOT_CODE_COUNT),
  lamps: array(defineChoice('Lamp', Object.keys(WARNING_LAMPS)).required())
    .label('Lamps')
    .max(Object.keys(WARNING_LAMPS).length),
});

export const obdCollections = [
  {
    name: 'obdSnapshots',
    label: 'Vehicle health snapshots',
    schema: snapshotSchema,
    partitionField: 'at',
  },
];
