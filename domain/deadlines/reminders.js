import { memoize, uniq } from 'es-toolkit';
import { toDateTime, toInstant } from '../values/time.js';
import { countDaysUntil } from './status.js';

const REMINDER_HOUR = 8;

/**
 * Lists the reminders of `today` and the soonest `futureCount` after it, in order of time. Each is
 * `{ deadline, daysBefore, at, expiresAt }`: its morning and the end of its day in `timeZone`.
 */
export function listDeadlineReminders(deadlines, { today, timeZone, futureCount }) {
  const reminders = deadlines
    .flatMap((deadline) =>
      uniq(deadline.remindDays).map((daysBefore) => ({
        deadline,
        daysBefore,
        dayOffset: countDaysUntil(deadline.dueDate, today) - daysBefore,
      })),
    )
    .filter(({ dayOffset }) => dayOffset >= 0)
    .sort(
      (first, second) => first.dayOffset - second.dayOffset || first.daysBefore - second.daysBefore,
    );
  const todayCount = reminders.filter(({ dayOffset }) => dayOffset === 0).length;

  // Time zone conversion is the costly part, so it runs last, and once for each day.
  const getTimes = memoize((dayOffset) => {
    const day = toDateTime(today, timeZone).plus({ days: dayOffset });
    return {
      at: toInstant(day.set({ hour: REMINDER_HOUR }).toMillis()),
      expiresAt: toInstant(day.endOf('day').toMillis()),
    };
  });
  return reminders
    .slice(0, todayCount + futureCount)
    .map(({ dayOffset, ...reminder }) => ({ ...reminder, ...getTimes(dayOffset) }));
}
