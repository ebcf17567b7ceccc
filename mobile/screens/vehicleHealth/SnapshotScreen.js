import { convertDistance, formatDateTime, SNAPSHOT_TRIGGER_LABELS } from '@haulworthy/domain';
import { ConfirmButton } from '../../components/modal/ConfirmButton.js';
import { EmptyState, ListRow, Screen, SyncBadge } from '../../components/ui/index.js';
import { useObdSnapshots } from '../../hooks/useObdSnapshots.js';
import { useSettings } from '../../hooks/useSettings.js';
import { useVehicles } from '../../hooks/useVehicles.js';
import { MissingVehicleScreen } from '../vehicles/MissingVehicleScreen.js';
import { describeHealth } from './describeHealth.js';
import { FaultCard } from './FaultCard.js';
import { ReadingsCard } from './ReadingsCard.js';
import { VerdictCard } from './VerdictCard.js';

function getSavedReading({ odometer, odometerUnit, ...values }, name) {
  const odometerKm = odometer && convertDistance(odometer, odometerUnit, 'km');
  const value = name === 'odometerKm' ? odometerKm : values[name];
  return { state: value === undefined ? 'missing' : 'current', value };
}

export function SnapshotScreen({ navigation, route }) {
  const { vehicleId, snapshotId } = route.params;
  const { settings } = useSettings();
  const vehicle = useVehicles().findVehicle(vehicleId);
  const { snapshots, deleteSnapshot } = useObdSnapshots(vehicleId);
  const snapshot = snapshots.find(({ id }) => id === snapshotId);

  async function deleteAndLeave() {
    await deleteSnapshot(snapshotId);
    navigation.goBack();
  }

  if (!vehicle) return <MissingVehicleScreen />;
  if (!snapshot) {
    return (
      <Screen>
        <EmptyState icon="trash-outline" title="This snapshot was deleted" />
      </Screen>
    );
  }

  const health = describeHealth(snapshot, settings.region);
  return (
    <Screen>
      <ListRow
        title={`${vehicle.reg} · ${formatDateTime(snapshot.at, settings)}`}
        subtitle={SNAPSHOT_TRIGGER_LABELS[snapshot.trigger]}
      >
        <SyncBadge syncState={snapshot.syncState} />
      </ListRow>
      <VerdictCard health={health} lamps={snapshot.lamps} />
      <ReadingsCard vehicle={vehicle} getReading={(name) => getSavedReading(snapshot, name)} />
      {health.faults.map((fault) => (
        <FaultCard key={fault.code} fault={fault} />
      ))}
      <ConfirmButton
        label="Delete snapshot"
        icon="trash-outline"
        variant="danger"
        confirmation={{
          title: 'Delete this snapshot?',
          message: 'It is removed from all your phones. The vehicle keeps its fault codes.',
          confirmLabel: 'Delete',
          isDestructive: true,
        }}
        onConfirm={deleteAndLeave}
      />
    </Screen>
  );
}
