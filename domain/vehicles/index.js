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

// A vehicle is retired, never deleted, because defects and jobs refer to it.
export const vehiclesCollection = {
  name: 'vehicles',
  label: 'Vehicles',
  schema: vehicleSchema,
  isPermanent: true,
};

export const isTruck = (vehicle) => vehicle.type !== 'trailer';

/** A rigid cannot pull the semi-trailer of the tractor that it replaces. */
export const dropsSemiTrailer = (previousTruck, nextVehicle) =>
  previousTruck?.type === 'tractor' && nextVehicle?.type === 'rigid';

/** Returns the field of the settings that holds the id of `vehicle` while it is current. */
export const getCurrentVehicleField = (vehicle) =>
  isTruck(vehicle) ? 'currentTruckId' : 'currentTrailerId';

export const formatRegistrations = (vehicles) => vehicles.map(({ reg }) => reg).join(' + ');

/** Converts `vehicles` to the `options` of a choice control. */
export const toVehicleOptions = (vehicles) =>
  vehicles.map(({ id, reg }) => ({ value: id, label: reg }));

/** Returns the form in which registrations are compared: "ab12-cde" equals "AB12 CDE". */
export const normalizeRegistration = (reg) => reg.toUpperCase().replace(/[\s.#-]/g, '');

/** Returns the height in metres of the tallest of `vehicles`, or undefined if one has no height. */
export function getTravellingHeight(vehicles) {
  const heights = vehicles.map((vehicle) => vehicle.heightM);
  return heights.length > 0 && heights.every(Boolean) ? Math.max(...heights) : undefined;
}
