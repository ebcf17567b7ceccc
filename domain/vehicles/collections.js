import { vehicleSchema } from './schemas.js';

// A vehicle is retired, never deleted, because defects and jobs refer to it.
export const vehiclesCollection = {
  name: 'vehicles',
  label: 'Vehicles',
  schema: vehicleSchema,
  isPermanent: true,
};
