import {
  findTodaysInspection,
  getOvernightShiftStart,
  getVehicleCondition,
} from '@haulworthy/domain';
import { getHoursSummary } from '../database/dutyLog.js';
import { useClockSelector } from './useClockSelector.js';
import { useDefects } from './useDefects.js';
import { useDutyLog } from './useHours.js';
import { useInspections } from './useInspections.js';
import { useSettings } from './useSettings.js';
import { useToday } from './useToday.js';

/** Returns a function from a vehicle to `{ openDefects, unreviewedDefects, isOffRoad, todaysInspection }`. */
export function useVehicleStatus() {
  const { timeZone } = useSettings().settings;
  const { inspections } = useInspections();
  const { defects } = useDefects();
  const today = useToday();
  const dutyLog = useDutyLog();
  const overnightShiftStart = useClockSelector((now) => {
    const { shiftStart } = getHoursSummary(dutyLog, now).remainingTimes;
    return getOvernightShiftStart(shiftStart, { now, timeZone });
  });
  return ({ id: vehicleId }) => ({
    ...getVehicleCondition(defects, vehicleId),
    todaysInspection: findTodaysInspection(inspections, {
      vehicleId,
      now: today,
      timeZone,
      overnightShiftStart,
    }),
  });
}
