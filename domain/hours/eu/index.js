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

/** Regulation (EC) 561/2006, with the working time rules that apply beside it. */
export function checkEuRules(wholeLog) {
  const log = convertOutOfScopeDriving(wholeLog);
  const shifts = listShifts(log);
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
