import { memoize, uniq } from 'es-toolkit';
import { addDays, countDaysBetween, toDateTime, toInstant } from '../values/time.js';

const REMINDER_TIME = '08:00';

/**
 * Lists the reminders of `today` and the soonest `futureCount` after it, in order of time. Each is
 * `{ deadline, daysBefore, at }`. Those of today also have `expiresAt`, the end of the day.
 */
export function listDeadlineReminders(deadlines, { today, timeZone, futureCount }) {
  const reminders = deadlines
    .flatMap((deadline) =>
      uniq(deadline.remindDays).map((daysBefore) => ({
        deadline,
        daysBefore,
        dayOffset: countDaysBetween(today, deadline.dueDate) - daysBefore,
      })),
    )
    .filter(({ dayOffset }) => dayOffset >= 0)
    .sort(
      (first, second) => first.dayOffset - second.dayOffset || first.daysBefore - second.daysBefore,
    );
  const todayCount = reminders.filter(({ dayOffset }) => dayOffset === 0).length;

  // Time zone conversion is the costly part, so it runs last, and once for each day.
  const getMorning = memoize((dayOffset) => {
    const date = addDays(today, dayOffset);
    return toInstant(toDateTime(`${date}T${REMINDER_TIME}`, timeZone).toMillis());
  });
  const endOfToday = toInstant(toDateTime(today, timeZone).endOf('day').toMillis());
  return reminders
    .slice(0, todayCount + futureCount)
    .map(({ dayOffset, ...reminder }) => ({
      ...reminder,
      at: getMorning(dayOffset),
      expiresAt: dayOffset === 0 ? endOfToday : undefined,
    }));
}
