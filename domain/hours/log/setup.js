// The first-use form, which becomes the opening balance.
import { range } from 'es-toolkit';
import { array, object } from 'yup';
import { toPlainDate } from '../../values/time.js';
import { getMondayIndex, toDate, toDayIndex, toWeekIndex } from '../calendar.js';
import { openingBalanceSchema, ruleChangeSchema } from '../schemas.js';
import { isBefore } from './corrections.js';
import { defineTypedHours } from './durations.js';

const US_PAST_DAY_COUNT = 7;
const DAY_MINUTES = 24 * 60;

/** Lists the dates, newest first, that the rules look back on and the log does not fully cover. */
export function listOpeningDates({ region, timeZone }, { logStart, now }) {
  const today = toDayIndex(toPlainDate(now, timeZone));
  const first =
    region === 'US' ? today - US_PAST_DAY_COUNT : getMondayIndex(toWeekIndex(today) - 1);
  const last = toDayIndex(toPlainDate(logStart, timeZone));
  return range(first, Math.max(first, last + 1))
    .reverse()
    .map(toDate);
}

const daySchema = object({
  driveMinutes: defineTypedHours('Driving').max(DAY_MINUTES, 'A day has 24 hours.'),
  otherMinutes: defineTypedHours('Other work').test(
    'dayLength',
    'A day has 24 hours.',
    (minutes, { parent }) => !(minutes && minutes + parent.driveMinutes > DAY_MINUTES),
  ),
});

const hasWork = (day) => Boolean(day.driveMinutes || day.otherMinutes);

/** Without this answer, the log is taken to follow a weekly rest. `days` are newest first. */
const needsWeeklyRestEnd = ({ ruleSet, days, reducedRestCount }) =>
  ruleSet === 'eu_561' && (reducedRestCount > 0 || days.slice(0, 2).some(hasWork));

export function createSetupFormSchema(logStart) {
  const definePastInstant = (name) =>
    openingBalanceSchema.fields[name].test(
      'past',
      'Choose a time before your log began.',
      (instant) => !isBefore(logStart, instant),
    );
  return object({
    ruleSet: ruleChangeSchema.fields.ruleSet,
    dailyRestEnd: definePastInstant('dailyRestEnd'),
    weeklyRestEnd: definePastInstant('weeklyRestEnd').test(
      'needed',
      'You have worked since your last weekly rest, so say when it ended.',
      (instant, { parent }) => Boolean(instant) || !needsWeeklyRestEnd(parent),
    ),
    weeklyRestMinutes: defineTypedHours('Length').min(
      DAY_MINUTES,
      'A weekly rest is at least 24 hours.',
    ),
    reducedRestCount: openingBalanceSchema.fields.reducedRestCount,
    days: array(daySchema),
  });
}

export const toOpeningBalance = ({ days, ...fields }, logStart) => ({
  ...fields,
  logStart,
  days: days
    .filter(hasWork)
    .map((day) => ({
      date: day.date,
      driveMinutes: day.driveMinutes ?? 0,
      otherMinutes: day.otherMinutes ?? 0,
    })),
});
