import { formatDateTime } from '@haulworthy/domain';
import { useNavigation } from '@react-navigation/native';
import { AppText, Button, Card } from '../../components/ui/index.js';
import { useDeadlines } from '../../hooks/useDeadlines.js';
import { useSettings } from '../../hooks/useSettings.js';
import { useSharedVehicles, useSharedVehiclesUpdateTime } from '../../hooks/useSharedVehicles.js';
import { useToday } from '../../hooks/useToday.js';
import { DeadlineRow } from '../calendar/DeadlineRow.js';

/** A fleet vehicle's deadlines, which its owner can edit. Renders nothing for another vehicle. */
export function FleetVehicleCard({ vehicle: { id: vehicleId, isReadOnly } }) {
  const navigation = useNavigation();
  const { settings } = useSettings();
  const today = useToday();
  const sharedVehicles = useSharedVehicles();
  const updatedAt = useSharedVehiclesUpdateTime();
  const ownDeadlines = useDeadlines().deadlines;
  if (!sharedVehicles.vehicles.some(({ id }) => id === vehicleId)) return null;
  const deadlines = (isReadOnly ? sharedVehicles.deadlines : ownDeadlines).filter(
    (deadline) => deadline.vehicleId === vehicleId,
  );
  const openDeadline = ({ id }) => navigation.navigate('Deadline', { deadlineId: id });
  return (
    <Card title="Fleet vehicle">
      {updatedAt ? (
        <AppText variant="caption" color="muted">
          Defects and deadlines as of {formatDateTime(updatedAt, settings)}
        </AppText>
      ) : null}
      {deadlines.map((deadline) => (
        <DeadlineRow
          key={deadline.id}
          deadline={deadline}
          region={settings.region}
          today={today}
          onPress={isReadOnly ? undefined : () => openDeadline(deadline)}
        />
      ))}
      {!isReadOnly && (
        <Button
          label="Add deadline"
          icon="add"
          variant="secondary"
          onPress={() => navigation.navigate('DeadlineForm', { vehicleId })}
        />
      )}
    </Card>
  );
}
