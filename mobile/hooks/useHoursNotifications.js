import { listHoursNotifications } from '@haulworthy/domain';
import { useHours } from './useHours.js';
import { useScheduledNotifications } from './useScheduledNotifications.js';

export function useHoursNotifications() {
  const notifications = listHoursNotifications(useHours());
  useScheduledNotifications(
    'hours',
    notifications.map((notification) => ({ ...notification, route: 'Hours' })),
  );
}
