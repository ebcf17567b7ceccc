import { object } from 'yup';
import {
  defineChoice,
  defineHeight,
  defineInstant,
  defineNumber,
  defineText,
} from '../values/fields.js';
import { DISTANCE_UNITS } from '../values/units.js';

export const VEHICLE_TYPE_LABELS = {
  UK_EU: { tractor: 'Tractor unit', rigid: 'Rigid', trailer: 'Trailer' },
  US: { tractor: 'Tractor', rigid: 'Straight truck', trailer: 'Trailer' },
};

// A tachograph counts kilometres, also where the driver's distances are in miles.
export const DEFAULT_ODOMETER_UNITS = { UK_EU: 'km', US: 'mi' };

export const defineOdometer = () => defineNumber('Odometer', { maxDecimals: 1, max: 9_999_999 });

export const vehicleSchema = object({
  type: defineChoice('Type', Object.keys(VEHICLE_TYPE_LABELS.UK_EU)).required('Choose a type.'),
  reg: defineText('Number', 20).uppercase().required('Enter the number on the vehicle.'),
  vin: defineText('VIN', 20).uppercase(),
  heightM: defineHeight('Height'),
  odometer: defineOdometer(),
  odometerUnit: defineChoice('Odometer unit', DISTANCE_UNITS).required(),
  odometerAt: defineInstant('Odometer time'),
  retiredAt: defineInstant('Retirement time'),
});
