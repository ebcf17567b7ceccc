// Every date in this module is a plain date.
import { Duration } from 'luxon';
import { toDateTime } from '../values/time.js';
import { findDeadlinePreset } from './presets.js';
import { DEFAULT_REMIND_DAYS } from './schema.js';

const parseDate = (date) => toDateTime(date, 'UTC');

/** Returns the first month end, on or after the DateTime `start`, that satisfies `isDueMonth`. */
function findMonthEnd(start, isDueMonth) {
  let month = start.startOf('month');
  while (!isDueMonth(month)) month = month.plus({ months: 1 });
  return month.endOf('month').toISODate();
}

const findFixedDueDate = (dueMonths, start) =>
  findMonthEnd(start, ({ month }) => dueMonths.includes(month));

/** 49 CFR 390.19: the last digit gives the month, and the one before it odd or even years. */
export function getMcs150DueDate(dotNumber, today) {
  const [yearDigit, monthDigit] = [...dotNumber.padStart(2, '0').slice(-2)].map(Number);
  const dueMonth = monthDigit === 0 ? 10 : monthDigit;
  return findMonthEnd(
    parseDate(today),
    ({ year, month }) => month === dueMonth && year % 2 === yearDigit % 2,
  );
}

/** Returns the fields of a new deadline. It has a `dueDate` when the law fixes one. */
export function createPresetDeadline(presetCode, today) {
  const {
    type,
    repeatInterval,
    dueMonths,
    remindDays = DEFAULT_REMIND_DAYS,
  } = findDeadlinePreset(presetCode);
  const dueDate = dueMonths && findFixedDueDate(dueMonths, parseDate(today));
  return { type, presetCode, dueDate, remindDays, repeatInterval };
}

/** Returns the due date after a renewal on `today`, or undefined if the deadline does not repeat. */
export function getNextDueDate({ presetCode, dueDate, repeatInterval }, today) {
  const { dueMonths, countsFrom } = findDeadlinePreset(presetCode) ?? {};
  const due = parseDate(dueDate);
  if (dueMonths) return findFixedDueDate(dueMonths, due.plus({ months: 1 }));
  if (!repeatInterval) return undefined;

  const interval = Duration.fromISO(repeatInterval);
  const countsFromToday = countsFrom ? countsFrom === 'completion' : dueDate < today;
  if (countsFromToday) return parseDate(today).plus(interval).toISODate();
  const nextDue = due.plus(interval);
  const keepsMonthEnd = countsFrom === 'dueDate' && due.day === due.daysInMonth;
  return (keepsMonthEnd ? nextDue.endOf('month') : nextDue).toISODate();
}
