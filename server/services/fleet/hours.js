import {
  addDays,
  countDaysBetween,
  createDutyLog,
  getHoursLookbackStart,
  listMembershipDays,
  toPlainDate,
} from '@haulworthy/domain';
import { listRuleChanges, readDutyRecords } from '../../repositories/fleetRecords.js';

const PAGE_DAY_COUNT = 14;

/** Returns the duty log that the rules need to judge the time after `from`, an instant or a date. */
export async function readDutyLog(database, driver, from) {
  return createDutyLog({
    ...(await readDutyRecords(database, driver, getHoursLookbackStart(from))),
    ruleChanges: await listRuleChanges(database, driver),
    settings: { region: driver.region, timeZone: driver.timeZone },
  });
}

export async function listDriverDays(database, driver, { from, to }) {
  const dutyLog = await readDutyLog(database, driver, from);
  return listMembershipDays({ driver, dutyLog, from, to, now: new Date().toISOString() });
}

/** Returns a page of days, newest first. `cursor` is the number of days that are still unread. */
export async function listDriverDayPage(database, driver, cursor) {
  const firstDate = toPlainDate(driver.startedAt, driver.timeZone);
  const lastDate = toPlainDate(driver.endedAt ?? new Date().toISOString(), driver.timeZone);
  const endIndex = Math.min(cursor ?? Infinity, countDaysBetween(firstDate, lastDate) + 1);
  const startIndex = Math.max(0, endIndex - PAGE_DAY_COUNT);
  const range = { from: addDays(firstDate, startIndex), to: addDays(firstDate, endIndex - 1) };
  const days = await listDriverDays(database, driver, range);
  return {
    items: days.reverse().map((day) => ({ id: day.date, ...day })),
    nextCursor: startIndex || undefined,
  };
}
