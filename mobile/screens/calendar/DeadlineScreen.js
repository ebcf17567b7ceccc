import {
  DEADLINE_TYPE_LABELS,
  findDeadlinePreset,
  formatDate,
  getDeadlineRules,
  getDeadlineTitle,
  REPEAT_INTERVAL_LABELS,
} from '@haulworthy/domain';
import { useState } from 'react';
import { ConfirmButton } from '../../components/modal/ConfirmButton.js';
import { NotificationPermissionBanner } from '../../components/NotificationPermissionBanner.js';
import {
  AppText,
  Badge,
  Banner,
  Button,
  Card,
  DetailRow,
  EmptyState,
  ListRow,
  Screen,
} from '../../components/ui/index.js';
import { useDeadlines } from '../../hooks/useDeadlines.js';
import { useSettings } from '../../hooks/useSettings.js';
import { useToday } from '../../hooks/useToday.js';
import { useVehicles } from '../../hooks/useVehicles.js';
import { describeDue } from './describeDue.js';
import { formatRemindDays } from './RemindDaysField.js';
import { RenewDialog } from './RenewDialog.js';

function DeadlineSummary({ deadline, today }) {
  const { settings } = useSettings();
  const { findVehicle } = useVehicles();
  const hint = findDeadlinePreset(deadline.presetCode)?.hint;
  return (
    <>
      <Card title={getDeadlineTitle(deadline, settings.region)}>
        <AppText variant="display">{formatDate(deadline.dueDate, settings)}</AppText>
        <Badge {...describeDue(deadline.dueDate, today)} />
        {hint ? <AppText color="muted">{hint}</AppText> : null}
      </Card>
      {deadline.dueDate < today && getDeadlineRules(deadline).forbidsDriving && (
        <Banner tone="danger" title="Renew this before you drive" />
      )}
      <Card>
        {deadline.type !== 'other' && (
          <DetailRow label="Type" value={DEADLINE_TYPE_LABELS[settings.region][deadline.type]} />
        )}
        <DetailRow label="Vehicle" value={findVehicle(deadline.vehicleId)?.reg} />
        <DetailRow label="Repeats" value={REPEAT_INTERVAL_LABELS[deadline.repeatInterval]} />
        <DetailRow label="Remind me before" value={formatRemindDays(deadline.remindDays)} />
      </Card>
    </>
  );
}

export function DeadlineScreen({ navigation, route }) {
  const { deadlineId } = route.params;
  const { findDeadline, deleteDeadline } = useDeadlines();
  const today = useToday();
  const [isRenewing, setIsRenewing] = useState(false);
  const deadline = findDeadline(deadlineId);
  if (!deadline) {
    return (
      <Screen>
        <EmptyState
          icon="calendar-outline"
          title="This deadline has been deleted"
          actionLabel="Open Calendar"
          onAction={() => navigation.popTo('Calendar')}
        />
      </Screen>
    );
  }

  async function deleteAndLeave() {
    await deleteDeadline(deadline);
    navigation.goBack();
  }

  const { sourceKey, docId } = deadline;
  return (
    <Screen
      footer={
        !sourceKey && (
          <Button label="Renewed" icon="checkmark" onPress={() => setIsRenewing(true)} />
        )
      }
    >
      <DeadlineSummary deadline={deadline} today={today} />
      <NotificationPermissionBanner subject="deadline reminders" />
      <Card>
        {sourceKey ? (
          <ListRow
            icon="shield-checkmark-outline"
            title="Open Carrier Check"
            subtitle="It keeps this date up to date."
            onPress={() => navigation.navigate('CarrierCheck')}
          />
        ) : null}
        {docId ? (
          <ListRow
            icon="folder-outline"
            title="View document"
            onPress={() => navigation.navigate('Document', { documentId: docId }, { pop: true })}
          />
        ) : null}
        <ListRow
          icon="create-outline"
          title={sourceKey ? 'Edit reminders' : 'Edit deadline'}
          onPress={() => navigation.navigate('DeadlineForm', { deadlineId })}
        />
      </Card>
      {!sourceKey && (
        <ConfirmButton
          label="Delete deadline"
          variant="danger"
          confirmation={{
            title: 'Delete this deadline?',
            message: deadline.docId
              ? 'Its reminders stop. The document stays in your vault without an expiry date.'
              : 'Its reminders stop.',
            confirmLabel: 'Delete',
            isDestructive: true,
          }}
          onConfirm={deleteAndLeave}
        />
      )}
      {isRenewing && (
        <RenewDialog deadline={deadline} today={today} onClose={() => setIsRenewing(false)} />
      )}
    </Screen>
  );
}
