import { countDaysBetween, formatDaysUntilDue, getDueStatus } from '@haulworthy/domain';

const APPEARANCES = {
  overdue: { tone: 'danger', icon: 'alert-circle' },
  dueSoon: { tone: 'warning', icon: 'time' },
  upcoming: { tone: 'muted', icon: 'time-outline' },
};

/** Returns the `label`, `tone` and `icon` of a badge for `dueDate`. */
export const describeDue = (dueDate, today) => ({
  label: formatDaysUntilDue(countDaysBetween(today, dueDate)),
  ...APPEARANCES[getDueStatus(dueDate, today)],
});
