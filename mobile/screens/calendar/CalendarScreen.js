import { NotificationPermissionBanner } from '../../components/NotificationPermissionBanner.js';
import { Button, Card, EmptyState, ListScreen } from '../../components/ui/index.js';
import { useDeadlines } from '../../hooks/useDeadlines.js';
import { useSettings } from '../../hooks/useSettings.js';
import { useToday } from '../../hooks/useToday.js';
import { useVehicles } from '../../hooks/useVehicles.js';
import { DeadlineRow } from './DeadlineRow.js';

export function CalendarScreen({ navigation }) {
  const { deadlines } = useDeadlines();
  const { findVehicle } = useVehicles();
  const { region } = useSettings().settings;
  const today = useToday();
  return (
    <ListScreen
      items={deadlines}
      header={<NotificationPermissionBanner subject="deadline reminders" />}
      renderItem={(deadline) => (
        <Card>
          <DeadlineRow
            deadline={deadline}
            vehicle={findVehicle(deadline.vehicleId)}
            region={region}
            today={today}
            onPress={() => navigation.navigate('Deadline', { deadlineId: deadline.id })}
          />
        </Card>
      )}
      empty={
        <EmptyState
          icon="calendar-outline"
          title="No deadlines yet"
          message="Add your renewal and inspection dates, and get a reminder before each one."
        />
      }
      footer={
        <Button
          label="Add deadline"
          icon="add"
          onPress={() => navigation.navigate('DeadlinePresets')}
        />
      }
    />
  );
}
