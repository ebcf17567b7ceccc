import { mergeReports } from '../remainingTimes.js';
import { checkBreaks } from './breaks.js';
import { checkCycle } from './cycle.js';
import { checkShiftLimits } from './shiftLimits.js';
import { listShifts } from './shifts.js';

/** 49 CFR Part 395, for property carriers. Only driving beyond a limit is a violation. */
export function checkUsRules(log) {
  const shifts = listShifts(log);
  const shiftReport = checkShiftLimits(log, shifts);
  const reports = [shiftReport, checkBreaks(log, shifts), checkCycle(log)];
  return mergeReports(reports, shiftReport.calculationPoint);
}
