import { useAction } from '../hooks/useAction.js';
import { useLinks } from '../hooks/useLinks.js';
import { useNotificationPermission } from '../hooks/useNotificationPermission.js';
import { Banner, Button, Stack } from './ui/index.js';

/**
 * Says what keeps `subject`, such as "driving-limit alerts", from arriving, and leads to the fix.
 * With `isTimeCritical`, that includes Android's exact alarms. Renders nothing when all is allowed.
 */
export function NotificationPermissionBanner({ subject = 'alerts', isTimeCritical }) {
  const { permission, requestPermission, needsExactAlarms, ...exactAlarms } =
    useNotificationPermission();
  const { openSettings } = useLinks();
  const requestAction = useAction(requestPermission);
  const exactAlarmAction = useAction(exactAlarms.openExactAlarmSettings);

  if (permission === 'undetermined') {
    return (
      <Banner
        icon="notifications-outline"
        title="Turn on notifications"
        message={`Allow them to get ${subject}.`}
        onPress={() => requestAction.run()}
      />
    );
  }
  if (permission === 'denied') {
    return (
      <Banner
        tone="warning"
        icon="notifications-off-outline"
        title="Notifications are off"
        message={`You will not get ${subject}. Tap to open your phone’s settings.`}
        onPress={openSettings}
      />
    );
  }
  if (!permission || !isTimeCritical || !needsExactAlarms) return null;
  return (
    <Stack gap="none">
      <Banner
        tone="warning"
        icon="alarm-outline"
        title="Alerts may come late"
        message={`Tap to allow “Alarms & reminders” for Haulworthy, so ${subject} are on time.`}
        onPress={() => exactAlarmAction.run()}
      />
      <Button label="I have allowed it" variant="text" onPress={exactAlarms.confirmExactAlarms} />
    </Stack>
  );
}
