import { maxBy } from 'es-toolkit';
import { REGION_TERMS } from '../accounts/regions.js';
import { HOUR_MS, toDateTime, toPlainDate } from '../values/time.js';
import { CHECKLISTS } from './checklists.js';
import { INSPECTION_KIND_LABELS } from './schemas.js';

// A longer shift usually means that the driver forgot to log a rest.
const MAX_SHIFT_MS = 15 * HOUR_MS;
// Drivers often sign the pre-trip before they log the first status of the shift.
const PRE_TRIP_LEAD_MS = HOUR_MS;

export const coversVehicle = (inspection, vehicleId) =>
  inspection.vehicles.some(({ id }) => id === vehicleId);

/** Returns "Pre-trip walkaround" or "Post-trip DVIR". */
export const formatInspectionName = ({ kind, region }) =>
  `${INSPECTION_KIND_LABELS[kind]} ${REGION_TERMS[region].inspection}`;

/** `from` and `to` are inclusive plain dates in `timeZone`. Each filter is optional. */
export function filterInspections(inspections, { vehicleId, from, to, timeZone }) {
  const minTimestamp = from ? toDateTime(from, timeZone).toMillis() : -Infinity;
  const maxTimestamp = to ? toDateTime(to, timeZone).endOf('day').toMillis() : Infinity;
  return inspections.filter((inspection) => {
    const timestamp = Date.parse(inspection.at);
    const isInRange = timestamp >= minTimestamp && timestamp <= maxTimestamp;
    return isInRange && (!vehicleId || coversVehicle(inspection, vehicleId));
  });
}

/** Returns `shiftStart` if that shift has run over midnight into the day of `now`. */
export function getOvernightShiftStart(shiftStart, { now, timeZone }) {
  const isPlausible = Date.parse(now) - Date.parse(shiftStart) <= MAX_SHIFT_MS;
  const isOvernight = isPlausible && toPlainDate(shiftStart, timeZone) < toPlainDate(now, timeZone);
  return isOvernight ? shiftStart : undefined;
}

/**
 * Returns the latest pre-trip of the vehicle signed on the day of `now` in `timeZone`, or for the
 * shift that began at the optional `overnightShiftStart`.
 */
export function findTodaysInspection(
  inspections,
  { vehicleId, now, timeZone, overnightShiftStart },
) {
  const today = toPlainDate(now, timeZone);
  const minTimestamp = overnightShiftStart
    ? Date.parse(overnightShiftStart) - PRE_TRIP_LEAD_MS
    : toDateTime(today, timeZone).toMillis();
  const preTrips = filterInspections(inspections, { vehicleId, to: today, timeZone }).filter(
    ({ kind, at }) => kind === 'pre' && Date.parse(at) >= minTimestamp,
  );
  return maxBy(preTrips, ({ at }) => Date.parse(at));
}

/** Returns the last plain date on which the law requires `inspection` to be kept. */
export const getRetentionEndDate = ({ at, region }, timeZone) =>
  toDateTime(at, timeZone).plus({ months: CHECKLISTS[region].retentionMonthCount }).toISODate();
