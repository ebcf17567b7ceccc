// Joins a driver's own records with the fleet's. A merged vehicle has the driver's own id in both.
import { keyBy, pick, uniqBy } from 'es-toolkit';
import { isTruck, normalizeRegistration } from '../vehicles/index.js';

const ODOMETER_FIELDS = ['odometer', 'odometerUnit', 'odometerAt'];

const getReadingTime = ({ odometer, odometerAt } = {}) =>
  Number.isFinite(odometer) ? Date.parse(odometerAt) || 0 : -1;

/**
 * A fleet vehicle replaces the own vehicle with its id, except for a newer odometer reading and a
 * greater height, which a tall load gives.
 */
export function mergeFleetVehicles(ownVehicles, fleetVehicles) {
  const ownVehiclesById = keyBy(ownVehicles, ({ id }) => id);
  const mergedVehicles = fleetVehicles.map((fleetVehicle) => {
    const ownVehicle = ownVehiclesById[fleetVehicle.id];
    const hasNewerReading = getReadingTime(ownVehicle) > getReadingTime(fleetVehicle);
    const reading = pick(hasNewerReading ? ownVehicle : fleetVehicle, ODOMETER_FIELDS);
    // On the owner's phone the own record is the original, and can be newer than the copy.
    if (ownVehicle && !fleetVehicle.isReadOnly) {
      const isSameUnit = ownVehicle.odometerUnit === reading.odometerUnit;
      return isSameUnit ? { ...ownVehicle, ...reading } : ownVehicle;
    }
    const heightM = Math.max(fleetVehicle.heightM ?? 0, ownVehicle?.heightM ?? 0) || undefined;
    return { ...fleetVehicle, heightM, ...reading };
  });
  return uniqBy([...mergedVehicles, ...ownVehicles], ({ id }) => id);
}

/** The fleet's copy of an own defect only supplies `vehicleId`, which a later merge changes. */
export function mergeFleetDefects(ownDefects, fleetDefects) {
  const ownCopies = keyBy(
    fleetDefects.filter(({ isOwn }) => isOwn),
    ({ id }) => id,
  );
  return [
    ...ownDefects.map((defect) => ({
      ...defect,
      vehicleId: ownCopies[defect.id]?.vehicleId ?? defect.vehicleId,
    })),
    ...fleetDefects.filter(({ isOwn }) => !isOwn),
  ];
}

/** Returns `{ ownVehicle, fleetVehicle }` for each pair in `vehicles` with one registration. */
export function listVehicleMatches(vehicles) {
  const getKey = (vehicle) => `${isTruck(vehicle)}/${normalizeRegistration(vehicle.reg)}`;
  const fleetVehicles = keyBy(
    vehicles.filter(({ isReadOnly }) => isReadOnly),
    getKey,
  );
  return vehicles
    .filter((vehicle) => !vehicle.isReadOnly && fleetVehicles[getKey(vehicle)])
    .map((ownVehicle) => ({ ownVehicle, fleetVehicle: fleetVehicles[getKey(ownVehicle)] }));
}
