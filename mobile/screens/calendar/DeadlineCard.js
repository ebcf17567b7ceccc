import { getDueStatus } from '@haulworthy/domain';
import { useNavigation } from '@react-navigation/native';
import { partition } from 'es-toolkit';
import { AppText, Card, ListRow } from '../../components/ui/index.js';
import { useDeadlines } from '../../hooks/useDeadlines.js';
import { useSettings } from '../../hooks/useSettings.js';
import { useToday } from '../../hooks/useToday.js';
import { useVehicles } from '../../hooks/useVehicles.js';
import { DeadlineRow } from './DeadlineRow.js';

const MAX_OVERDUE_ROW_COUNT = 2;

/** Home's overdue deadlines, and the next one. */
export function DeadlineCard() {
  const navigation = useNavigation();
  const { deadlines } = useDeadlines();
  const { findVehicle } = useVehicles();
  const { region } = useSettings().settings;
  const today = useToday();
  const [overdueDeadlines, [nextDeadline]] = partition(
    deadlines,
    ({ dueDate }) => getDueStatus(dueDate, today) === 'overdue',
  );
  const hiddenCount = overdueDeadlines.length - MAX_OVERDUE_ROW_COUNT;
  const renderRow = (deadline) => (
    <DeadlineRow
      key={deadline.id}
      deadline={deadline}
      vehicle={findVehicle(deadline.vehicleId)}
      region={region}
      today={today}
    />
  );
  return (
    <Card
      title={overdueDeadlines.length > 0 ? 'Deadlines' : 'Next deadline'}
      onPress={() => navigation.navigate('Calendar')}
    >
      {overdueDeadlines.slice(0, MAX_OVERDUE_ROW_COUNT).map(renderRow)}
      {hiddenCount > 0 && (
        <AppText variant="label" color="danger">
          {hiddenCount} more overdue
        </AppText>
      )}
      {nextDeadline && renderRow(nextDeadline)}
      {deadlines.length === 0 && (
        <ListRow
          icon="calendar-outline"
          title="Add your renewal dates"
          subtitle="Get a reminder before anything runs out."
        />
      )}
    </Card>
  );
}
