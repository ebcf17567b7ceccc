// Days and weeks by index: day 0 is 1970-01-01, and week 0 is the Monday-to-Sunday week around it.
import { memoize, range } from 'es-toolkit';
import { getZone } from '../values/cachedZone.js';
import { DAY_MS, HOUR_MS, MINUTE_MS, toInstant } from '../values/time.js';

const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;

export const toDayIndex = (date) => Date.parse(date) / DAY_MS;
export const toDate = (dayIndex) => toInstant(dayIndex * DAY_MS).slice(0, 10);
export const toWeekIndex = (dayIndex) => Math.floor((dayIndex + 3) / 7);
export const getMondayIndex = (weekIndex) => weekIndex * 7 - 3;

/** Returns a function from a wall-clock time in `timeZone`, written as UTC, to its timestamp. */
const getZoneConverter = memoize((timeZone) => {
  const zone = getZone(timeZone);
  if (!zone.isValid) throw new RangeError(`timeZone must be an IANA zone, got ${timeZone}.`);
  const getOffset = (timestamp) => zone.offset(timestamp) * MINUTE_MS;

  // A time that a clock change skips moves forward, and a repeated one means its first occurrence.
  return memoize((wallTime) => {
    const estimate = wallTime - getOffset(wallTime - getOffset(wallTime - DAY_MS));
    return wallTime - getOffset(estimate);
  });
});

function createCalendar(getDayStart) {
  function getDayIndex(timestamp) {
    let dayIndex = Math.floor(timestamp / DAY_MS) + 1;
    while (getDayStart(dayIndex) > timestamp) dayIndex -= 1;
    return dayIndex;
  }
  const getWeekIndex = (timestamp) => toWeekIndex(getDayIndex(timestamp));
  const getWeekStart = (weekIndex) => getDayStart(getMondayIndex(weekIndex));
  const getDay = (index) => ({ index, start: getDayStart(index), end: getDayStart(index + 1) });
  const getWeek = (index) => ({ index, start: getWeekStart(index), end: getWeekStart(index + 1) });
  return {
    getDayIndex,
    getWeekIndex,
    getDay,
    getWeek,
    getDate: (timestamp) => toDate(getDayIndex(timestamp)),
    listDays: (start, end) => range(getDayIndex(start), getDayIndex(end) + 1).map(getDay),
    listWeeks: (start, end) => range(getWeekIndex(start), getWeekIndex(end) + 1).map(getWeek),
  };
}

export const UTC_CALENDAR = createCalendar((dayIndex) => dayIndex * DAY_MS);

export function createLocalCalendar(getRulesAt) {
  /** New `rules` move the start of a day only if it has passed under neither the old nor the new. */
  function getDayStart(dayIndex, rules) {
    const { timeZone, dayStartHour = 0, start: changedAt = -Infinity } = rules;
    const start = getZoneConverter(timeZone)(dayIndex * DAY_MS + dayStartHour * HOUR_MS);
    if (changedAt <= dayIndex * DAY_MS - MAX_UTC_OFFSET_MS) return start;
    const oldRules = getRulesAt(changedAt - 1);
    if (oldRules === rules) return start;
    const oldStart = getDayStart(dayIndex, oldRules);
    return changedAt <= Math.min(start, oldStart) ? start : oldStart;
  }
  // Two days after midnight UTC, a day has started in every time zone.
  return createCalendar((dayIndex) => getDayStart(dayIndex, getRulesAt((dayIndex + 2) * DAY_MS)));
}
