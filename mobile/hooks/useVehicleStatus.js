import { findTodaysInspection, getVehicleCondition } from '@haulworthy/domain';
import { useDefects } from './useDefects.js';
import { useInspections } from './useInspections.js';
import { useSettings } from './useSettings.js';
import { useToday } from './useToday.js';

/** Returns a function from a vehicle to `{ openDefects, unreviewedDefects, isOffRoad, todaysInspection }`. */
export function useVehicleStatus() {
  const { timeZone } = useSettings().settings;
  const { inspections } = useInspections();
  const { defects } = useDefects();
  const today = useToday();
  return ({ id: vehicleId }) => ({
    ...getVehicleCondition(defects, vehicleId),
    todaysInspection: findTodaysInspection(inspections, { vehicleId, now: today, timeZone }),
  });
}
