import { formatCarrierChange, formatDateTime } from '@haulworthy/domain';
import { useState } from 'react';
import { NotificationPermissionBanner } from '../../components/NotificationPermissionBanner.js';
import { AppText, Banner, Button, Card, CheckRow, Stack } from '../../components/ui/index.js';
import { usePushRegistration } from '../../hooks/usePushRegistration.js';
import { useSettings } from '../../hooks/useSettings.js';

export const ALERTS_OPTION = {
  label: 'Alert me to changes',
  hint: 'Checked twice an hour, day and night.',
};
const PAGE_SIZE = 5;

function AlertHistory({ alerts }) {
  const { settings } = useSettings();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (alerts.length === 0) return <AppText color="muted">No changes so far.</AppText>;
  return (
    <>
      {alerts.slice(0, visibleCount).map(({ id, createdAt, changes }) => (
        <Stack key={id} gap="none" accessible>
          <AppText variant="caption" color="muted">
            {formatDateTime(createdAt, settings)}
          </AppText>
          <AppText>{changes.map(formatCarrierChange).join('\n')}</AppText>
        </Stack>
      ))}
      {alerts.length > visibleCount && (
        <Button
          label="Show older changes"
          variant="text"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}

export function AlertsCard({ alerts, alertsOn, onChange }) {
  const { isPushUnavailable } = usePushRegistration();
  return (
    <Card title="Changes">
      <CheckRow {...ALERTS_OPTION} isChecked={alertsOn} onChange={onChange} />
      {alertsOn && <NotificationPermissionBanner subject="change alerts" />}
      {alertsOn && isPushUnavailable && (
        <Banner
          tone="warning"
          title="Alerts may not reach this phone"
          message="Every change still shows here."
        />
      )}
      <AlertHistory alerts={alerts} />
    </Card>
  );
}
