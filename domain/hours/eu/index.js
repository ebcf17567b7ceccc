import { sumBy } from 'es-toolkit';
import { mergeReports } from '../remainingTimes.js';
import { checkAverageWeek } from '../workingTime/averageWeek.js';
import { checkBreakTotals, checkWorkBreaks } from '../workingTime/breaks.js';
import { checkNightWork } from '../workingTime/nightWork.js';
import { checkWeeklyWork } from '../workingTime/weeklyWork.js';
import { listWeekTotals } from '../weeks.js';
import { checkDrivingBreaks } from './breaks.js';
import { checkDailyDriving } from './dailyDriving.js';
import { checkDailyRest } from './dailyRest.js';
import { listShifts } from './shifts.js';
import { checkWeeklyDriving } from './weeklyDriving.js';
import { checkWeeklyRest } from './weeklyRest.js';

/** Article 6(5): driving outside the scope of the Regulation is other work. */
function convertOutOfScopeDriving(log) {
  if (log.rulePeriods.every(({ ruleSet }) => ruleSet === 'eu_561')) return log;
  const isOutOfScope = ({ status, start, end }) =>
    status === 'drive' && log.getFamilyAt(start) !== 'eu' && log.getFamilyAt(end - 1) !== 'eu';
  const activities = log.activities.map((activity) =>
    isOutOfScope(activity) ? { ...activity, status: 'other' } : activity,
  );
  return { ...log, activities };
}

function checkShifts(log, shifts) {
  const workWeeks = listWeekTotals(log, log.calendar, 'work');
  const reports = [
    checkDrivingBreaks(log, shifts),
    checkDailyDriving(log, shifts),
    checkDailyRest(log, shifts),
    checkWeeklyDriving(log),
    checkWeeklyRest(log, shifts),
    checkWorkBreaks(log, shifts),
    checkBreakTotals(shifts),
    checkWeeklyWork(log, workWeeks),
    checkAverageWeek(log, workWeeks),
    checkNightWork(log, shifts),
  ];
  return mergeReports(reports, shifts.at(-1).start);
}

const sumExcessMs = ({ findings }) => sumBy(findings, ({ excessMs }) => excessMs);

const isInFerryRest = ({ rest }) => rest?.isOngoing && rest.interruptionCount > 0;

/** Regulation (EC) 561/2006, with the working time rules that apply beside it. */
export function checkEuRules(wholeLog) {
  const log = convertOutOfScopeDriving(wholeLog);
  const shifts = listShifts(log);
  const report = checkShifts(log, shifts);
  if (!shifts.slice(-2).some(isInFerryRest)) return report;

  // Driving now ends the ferry rest, and the parts of an incomplete one count as separate rests.
  const drive = { status: 'drive', start: log.now, end: log.now };
  const drivingLog = { ...log, activities: [...log.activities, drive] };
  const drivingReport = checkShifts(drivingLog, listShifts(drivingLog));
  const mayEndRest = sumExcessMs(drivingReport) <= sumExcessMs(report);
  return mayEndRest ? { ...report, limits: drivingReport.limits } : report;
}
