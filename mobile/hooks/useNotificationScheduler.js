import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAdapters } from '../context/adapters.js';
import { useAuth } from '../context/auth.js';
import { useAppForeground } from './useAppForeground.js';
import { useSessionScheduler } from './useScheduledNotifications.js';

/** `route` names a screen of the root stack, or a tab. */
function openRoute(navigation, { route, params }) {
  if (!route) return;
  if (navigation.getRootState().routeNames.includes(route)) {
    navigation.navigate(route, params, { pop: true });
  } else {
    navigation.navigate('Tabs', { screen: route, params }, { pop: true });
  }
}

/** Refills the schedule in the foreground, clears it on sign-out, and opens tapped notifications. */
export function useNotificationScheduler() {
  const navigation = useNavigation();
  const { notifications } = useAdapters();
  const { addSignOutCleanup } = useAuth();
  const scheduler = useSessionScheduler();
  useAppForeground(scheduler.rescheduleAll);
  useEffect(() => addSignOutCleanup(scheduler.stop), [addSignOutCleanup, scheduler]);
  useEffect(
    () => notifications.subscribeToTaps((data) => openRoute(navigation, data)),
    [notifications, navigation],
  );
}
