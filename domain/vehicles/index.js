export { vehiclesCollection } from './collections.js';
export {
  DEFAULT_ODOMETER_UNITS,
  defineOdometer,
  VEHICLE_TYPE_LABELS,
  vehicleSchema,
} from './schemas.js';
export {
  dropsSemiTrailer,
  formatRegistrations,
  getCurrentVehicleField,
  getTravellingHeight,
  isTruck,
  normalizeRegistration,
  toVehicleOptions,
} from './vehicles.js';
