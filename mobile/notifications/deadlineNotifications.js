import {
  formatDate,
  formatDaysUntilDue,
  getDeadlineTitle,
  joinDetails,
  listDeadlineReminders,
} from '@haulworthy/domain';
import { MAX_PENDING_COUNT } from './plan.js';

export function listDeadlineNotifications({ deadlines, vehicles, settings, today }) {
  const { region, timeZone } = settings;
  const reminders = listDeadlineReminders(deadlines, {
    today,
    timeZone,
    futureCount: MAX_PENDING_COUNT,
  });
  // A plain date reads the same in every zone, and UTC needs no conversion.
  const dateFormat = { region, timeZone: 'UTC' };
  return reminders.map(({ deadline, daysBefore, at, expiresAt }) => {
    const vehicle = vehicles.find(({ id }) => id === deadline.vehicleId);
    return {
      // An edit that keeps the due date keeps the id, so that today's reminder does not repeat.
      id: `${deadline.id}/${deadline.dueDate}/${daysBefore}`,
      at,
      expiresAt,
      title: joinDetails([getDeadlineTitle(deadline, region), vehicle?.reg]),
      body: `${formatDaysUntilDue(daysBefore)}: ${formatDate(deadline.dueDate, dateFormat)}`,
      route: 'Deadline',
      params: { deadlineId: deadline.id },
    };
  });
}
