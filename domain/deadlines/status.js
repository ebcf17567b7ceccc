import { sortBy } from 'es-toolkit';
import { formatCount } from '../values/text.js';
import { DAY_MS } from '../values/time.js';

const DUE_SOON_DAY_COUNT = 30;

/** Both arguments are plain dates. The result is negative when `date` has passed. */
export const countDaysUntil = (date, today) => (Date.parse(date) - Date.parse(today)) / DAY_MS;

/** Returns overdue, dueSoon or upcoming. A deadline is not overdue on `dueDate` itself. */
export function getDueStatus(dueDate, today) {
  const dayCount = countDaysUntil(dueDate, today);
  if (dayCount < 0) return 'overdue';
  return dayCount <= DUE_SOON_DAY_COUNT ? 'dueSoon' : 'upcoming';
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
