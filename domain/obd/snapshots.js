import { difference, isUndefined, omitBy, round } from 'es-toolkit';
import { MAX_SNAPSHOT_CODE_COUNT } from './collections.js';
import { getLiveReading } from './liveData.js';

function getCurrentValue(liveData, name) {
  const { state, value } = getLiveReading(liveData, name);
  return state === 'current' ? value : undefined;
}

/** Returns the measured fields of a snapshot. Missing and stale values are left out. */
export function getSnapshotValues(liveData) {
  function getRoundedValue(name, decimalCount = 0) {
    const value = getCurrentValue(liveData, name);
    return value === undefined ? undefined : round(value, decimalCount);
  }
  const odometer = getRoundedValue('odometerKm', 1);
  const values = {
    rpm: getRoundedValue('rpm'),
    coolantC: getRoundedValue('coolantC'),
    fuelPct: getRoundedValue('fuelPct'),
    defPct: getRoundedValue('defPct'),
    batteryV: getRoundedValue('batteryV', 1),
    odometer,
    odometerUnit: odometer === undefined ? undefined : 'km',
    codes: getCurrentValue(liveData, 'codes')?.slice(0, MAX_SNAPSHOT_CODE_COUNT),
    lamps: getCurrentValue(liveData, 'lamps'),
  };
  return omitBy(values, isUndefined);
}

/**
 * Returns why a snapshot is due, given the vehicle's `snapshots` (newest first), or undefined.
 * A code that has gone is recorded too, so that the next inspection is not offered it.
 */
export function findSnapshotTrigger(liveData, snapshots) {
  const { codes } = getSnapshotValues(liveData);
  if (!codes) return undefined;
  const savedCodes = snapshots.find((snapshot) => snapshot.codes)?.codes ?? [];
  if (difference(codes, savedCodes).length > 0) return 'new_code';
  const hasTwoReadings = liveData.codes.previousValue !== undefined;
  return hasTwoReadings && difference(savedCodes, codes).length > 0 ? 'code_gone' : undefined;
}

/** Returns the snapshots of one vehicle, newest first. */
export const listVehicleSnapshots = (snapshots, vehicleId) =>
  snapshots
    .filter((snapshot) => snapshot.vehicleId === vehicleId)
    .sort((first, second) => Date.parse(first.at) - Date.parse(second.at))
    .reverse();
