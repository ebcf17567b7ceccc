import { maxBy, minBy } from 'es-toolkit';
import { coversVehicle } from '../inspections/reports.js';
import { HOUR_MS } from '../values/time.js';

// The longest duty day, so that the inspection of an earlier shift is not linked.
const INSPECTION_MAX_AGE_MS = 15 * HOUR_MS;

const getSigningTime = (inspection) => Date.parse(inspection.at);

/**
 * Returns the pre-trip inspection of `job`: the stored one, or else the last of its vehicle in the
 * shift before the job started, or else the first while it ran.
 */
export function findJobInspection(job, inspections) {
  const storedInspection = inspections.find(({ id }) => id === job.inspectionId);
  if (storedInspection || !job.startedAt) return storedInspection;
  const start = Date.parse(job.startedAt);
  const listPreTrips = (from, to) =>
    inspections.filter(
      (inspection) =>
        inspection.kind === 'pre' &&
        getSigningTime(inspection) >= from &&
        getSigningTime(inspection) <= to &&
        (!job.vehicleId || coversVehicle(inspection, job.vehicleId)),
    );
  return (
    maxBy(listPreTrips(start - INSPECTION_MAX_AGE_MS, start), getSigningTime) ??
    minBy(listPreTrips(start, job.closedAt ? Date.parse(job.closedAt) : Infinity), getSigningTime)
  );
}
