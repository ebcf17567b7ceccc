import { countBy, sortBy } from 'es-toolkit';
import { formatCount } from '../values/text.js';
import { countDaysBetween } from '../values/time.js';

const DUE_SOON_DAY_COUNT = 30;

/** Returns overdue, dueSoon or upcoming. A deadline is not overdue on `dueDate` itself. */
export function getDueStatus(dueDate, today) {
  const dayCount = countDaysBetween(today, dueDate);
  if (dayCount < 0) return 'overdue';
  return dayCount <= DUE_SOON_DAY_COUNT ? 'dueSoon' : 'upcoming';
}

export function countDueDeadlines(deadlines, today) {
  const { overdue = 0, dueSoon = 0 } = countBy(deadlines, ({ dueDate }) =>
    getDueStatus(dueDate, today),
  );
  return { overdueCount: overdue, dueSoonCount: dueSoon };
}

function formatDayCount(dayCount) {
  if (dayCount <= 90) return formatCount(dayCount, 'day');
  if (dayCount < 730) return formatCount(Math.floor(dayCount / 30.3), 'month');
  return formatCount(Math.floor(dayCount / 365), 'year');
}

export function formatDaysUntilDue(dayCount) {
  if (dayCount < 0) return `Overdue by ${formatDayCount(-dayCount)}`;
  if (dayCount === 0) return 'Due today';
  return dayCount === 1 ? 'Due tomorrow' : `Due in ${formatDayCount(dayCount)}`;
}

export const sortDeadlines = (deadlines) => sortBy(deadlines, ['dueDate', 'id']);
