import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useAdapters } from '../context/adapters.js';
import { useAppForeground } from './useAppForeground.js';
import { useLocalValue } from './useLocalValue.js';
import { useSessionScheduler } from './useScheduledNotifications.js';

const QUERY_KEY = ['notificationPermission'];

/** `permission` is granted, undetermined or denied, and undefined until it has been read. */
export function useNotificationPermission() {
  const { notifications } = useAdapters();
  const scheduler = useSessionScheduler();
  const queryClient = useQueryClient();
  const [areExactAlarmsConfirmed, setAreExactAlarmsConfirmed] =
    useLocalValue('areExactAlarmsConfirmed');
  const { data: permission, refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => notifications.getPermission(),
  });
  useAppForeground(refetch);

  /** Shows the system prompt if it can still be shown, and resolves to the permission. */
  async function requestPermission() {
    const answer = await notifications.requestPermission();
    // Android can refuse without a prompt and still report that it could ask.
    const nextPermission = answer === 'granted' ? 'granted' : 'denied';
    queryClient.setQueryData(QUERY_KEY, nextPermission);
    if (nextPermission !== permission) await scheduler.rescheduleAll();
    return nextPermission;
  }

  return {
    permission,
    requestPermission,
    needsExactAlarms: notifications.restrictsExactAlarms && !areExactAlarmsConfirmed,
    openExactAlarmSettings: notifications.openExactAlarmSettings,
    confirmExactAlarms: () => setAreExactAlarmsConfirmed(true),
  };
}
