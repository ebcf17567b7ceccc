import { maxBy } from 'es-toolkit';
import { formatNumber } from '../values/money.js';
import { HOUR_MS } from '../values/time.js';
import { convertDistance } from '../values/units.js';
import { defineOdometer, isTruck } from '../vehicles/index.js';
import { coversVehicle } from './reports.js';

// No truck averages this speed between two readings, even with two drivers.
const MAX_AVERAGE_SPEEDS = { km: 105, mi: 65 };
const MIN_INTERVAL_HOURS = 2;
const UNDATED_INTERVAL_HOURS = 30 * 24;

const odometerSchema = defineOdometer();

/** Returns `{ value }`, which is null for empty `text`, or `{ error }`, a message for the user. */
export function parseOdometer(text = '') {
  try {
    return { value: odometerSchema.validateSync(text) };
  } catch (error) {
    return { error: error.message };
  }
}

export const formatOdometer = ({ odometer, odometerUnit }) =>
  Number.isFinite(odometer)
    ? `${formatNumber(odometer, Number.isInteger(odometer) ? 0 : 1)} ${odometerUnit}`
    : undefined;

/**
 * Returns the newest reading of `vehicle` in its own unit, `{ odometer, odometerUnit, at }`, or
 * undefined. The newest wins over the highest, so that a later reading corrects a mistyped one.
 */
export function findLatestOdometer(vehicle, inspections) {
  if (!isTruck(vehicle)) return undefined;
  const readings = [
    ...inspections.filter((inspection) => coversVehicle(inspection, vehicle.id)),
    { ...vehicle, at: vehicle.odometerAt },
  ].filter(({ odometer }) => Number.isFinite(odometer));
  const latest = maxBy(readings, ({ at }) => (at ? Date.parse(at) : 0));
  if (!latest) return undefined;
  const { odometerUnit } = vehicle;
  const odometer = convertDistance(latest.odometer, latest.odometerUnit, odometerUnit);
  return { odometer: odometer.round(1).toNumber(), odometerUnit, at: latest.at };
}

/** Returns 'lower' or 'higher' when `odometer` is implausible after `lastReading`, or undefined. */
export function findOdometerAnomaly(odometer, lastReading, now) {
  if (!lastReading) return undefined;
  if (odometer < lastReading.odometer) return 'lower';
  const intervalHours = lastReading.at
    ? Math.max((Date.parse(now) - Date.parse(lastReading.at)) / HOUR_MS, MIN_INTERVAL_HOURS)
    : UNDATED_INTERVAL_HOURS;
  const maxDistance = intervalHours * MAX_AVERAGE_SPEEDS[lastReading.odometerUnit];
  return odometer - lastReading.odometer > maxDistance ? 'higher' : undefined;
}
