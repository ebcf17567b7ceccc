import { number } from 'yup';

const CLOCK_PATTERN =
  /^(\d{1,3})\s*(?::|h|hrs?|hours?|\s)\s*([0-5]\d|\d(?=\s*m))\s*(?:m|mins?|minutes?)?$/;
const DECIMAL_PATTERN = /^(\d{1,3})(?:[.,](\d{1,2}))?\s*(?:h|hrs?|hours?)?$/;
const MINUTES_PATTERN = /^(\d{1,4})\s*(?:m|mins?|minutes?)$/;

/** Reads "8:30", "8h30", "8.5" or "45 min" as `{ value }` in minutes, or returns `{ error }`. */
export function parseHoursText(input) {
  const text = input.trim().toLowerCase();
  const clock = CLOCK_PATTERN.exec(text);
  if (clock) return { value: Number(clock[1]) * 60 + Number(clock[2]) };
  const minutes = MINUTES_PATTERN.exec(text);
  if (minutes) return { value: Number(minutes[1]) };
  const decimal = DECIMAL_PATTERN.exec(text);
  if (!decimal) return { error: 'Write hours as 8:30 or 8.5.' };

  const [, hours, fraction = '0'] = decimal;
  // Drivers write 8.30 for 8 h 30 min, and 8.25 for 8 h 15 min.
  const isAmbiguous = fraction.length === 2 && Number(fraction) > 0 && Number(fraction) < 60;
  if (isAmbiguous)
    return { error: `Minutes or a decimal? Use a colon, as in ${hours}:${fraction}.` };
  return { value: Math.round(Number(`${hours}.${fraction}`) * 60) };
}

/** A duration that is typed in hours and cast to minutes. Empty text casts to null. */
export const defineTypedHours = (label) =>
  number()
    .label(label)
    .nullable()
    .transform((value, input) => {
      if (typeof input !== 'string') return value;
      return input.trim() === '' ? null : (parseHoursText(input).value ?? NaN);
    })
    .typeError(({ originalValue }) => parseHoursText(String(originalValue)).error);

/** Formats `totalMinutes` as "8:30". */
export const formatClockDuration = (totalMinutes) =>
  `${Math.floor(totalMinutes / 60)}:${String(Math.floor(totalMinutes % 60)).padStart(2, '0')}`;
