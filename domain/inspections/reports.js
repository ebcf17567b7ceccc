import { maxBy } from 'es-toolkit';
import { REGION_TERMS } from '../accounts/regions.js';
import { toDateTime, toPlainDate } from '../values/time.js';
import { CHECKLISTS } from './checklists.js';
import { INSPECTION_KIND_LABELS } from './schemas.js';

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

/** Returns the latest pre-trip of the vehicle signed on the day of `now` in `timeZone`. */
export function findTodaysInspection(inspections, { vehicleId, now, timeZone }) {
  const today = toPlainDate(now, timeZone);
  const preTrips = filterInspections(inspections, {
    vehicleId,
    from: today,
    to: today,
    timeZone,
  }).filter(({ kind }) => kind === 'pre');
  return maxBy(preTrips, ({ at }) => Date.parse(at));
}

/** Returns the last plain date on which the law requires `inspection` to be kept. */
export const getRetentionEndDate = ({ at, region }, timeZone) =>
  toDateTime(at, timeZone).plus({ months: CHECKLISTS[region].retentionMonthCount }).toISODate();
