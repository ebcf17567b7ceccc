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
