import { DateTime, IANAZone } from 'luxon';
import { getZone } from './cachedZone.js';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const INSTANT_PATTERN =
  /^[12]\d{3}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])T([01]\d|2[0-3]):[0-5]\d:[0-5]\d(\.\d{1,3})?Z$/;
const DATE_FORMATS = { UK_EU: 'd LLL yyyy', US: 'LLL d, yyyy' };
const DAY_FORMATS = { UK_EU: 'ccc d LLL', US: 'ccc, LLL d' };
const TIME_FORMATS = { UK_EU: 'HH:mm', US: 'h:mm a' };

export function isInstant(value) {
  if (typeof value !== 'string' || !INSTANT_PATTERN.test(value)) return false;
  const day = Number(value.slice(8, 10));
  // Date rolls a day that the month lacks, such as 30 February, over to the next month.
  return day <= 28 || new Date(value).getUTCDate() === day;
}

export const isPlainDate = (value) => isInstant(`${value}T00:00:00Z`);

export const isTimeZone = (value) => value.length <= 64 && IANAZone.isValidZone(value);

/** Converts epoch milliseconds to an instant: an ISO 8601 string in UTC. */
export const toInstant = (timestamp) => new Date(timestamp).toISOString();

/** `value` is an instant, or a plain date, which stands for its midnight in `timeZone`. */
export const toDateTime = (value, timeZone) =>
  DateTime.fromISO(value, { zone: getZone(timeZone), locale: 'en-US' });

export const toPlainDate = (instant, timeZone) => toDateTime(instant, timeZone).toISODate();

export const addMinutes = (instant, minuteCount) =>
  toInstant(Date.parse(instant) + minuteCount * MINUTE_MS);

/** Returns a plain date. `date` is a plain date, or an instant, which stands for its date in UTC. */
export const addDays = (date, dayCount) =>
  toInstant(Date.parse(date) + dayCount * DAY_MS).slice(0, 10);

/** `from` and `to` are plain dates. The result is negative when `to` is the earlier one. */
export const countDaysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const formatDate = (value, { region, timeZone }) =>
  toDateTime(value, timeZone).toFormat(DATE_FORMATS[region]);

export const formatDay = (value, { region, timeZone }) =>
  toDateTime(value, timeZone).toFormat(DAY_FORMATS[region]);

export const formatTime = (instant, { region, timeZone }) =>
  toDateTime(instant, timeZone).toFormat(TIME_FORMATS[region]);

export const formatDateTime = (instant, { region, timeZone }) =>
  toDateTime(instant, timeZone).toFormat(`${DATE_FORMATS[region]}, ${TIME_FORMATS[region]}`);

export const formatDayTime = (instant, { region, timeZone }) =>
  toDateTime(instant, timeZone).toFormat(`${DAY_FORMATS[region]}, ${TIME_FORMATS[region]}`);

/** `month` is "2027-01" or a plain date. `pattern` has luxon's tokens. */
export const formatMonth = (month, pattern = 'LLLL yyyy') =>
  toDateTime(month, 'UTC').toFormat(pattern);

/** Formats `totalMinutes`, rounded down, as "4 h 31 min". */
export function formatDuration(totalMinutes) {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = Math.floor(totalMinutes % 60);
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
