import { formatDateTime } from '@haulworthy/domain';
import { useState } from 'react';
import {
  Badge,
  Card,
  EmptyState,
  ListRow,
  ListScreen,
  QueryState,
  Row,
  SyncBadge,
} from '../../components/ui/index.js';
import { useObdSnapshots } from '../../hooks/useObdSnapshots.js';
import { useRecordRange } from '../../hooks/useRecords.js';
import { useSettings } from '../../hooks/useSettings.js';
import { useVehicles } from '../../hooks/useVehicles.js';
import { MissingVehicleScreen } from '../vehicles/MissingVehicleScreen.js';
import { describeHealth, summarizeFaults } from './describeHealth.js';
import { TrendCard } from './TrendCard.js';

function SnapshotRow({ snapshot, onPress }) {
  const { settings } = useSettings();
  const { title, tone, faults } = describeHealth(snapshot, settings.region);
  return (
    <Card>
      <ListRow
        title={formatDateTime(snapshot.at, settings)}
        subtitle={summarizeFaults(faults)}
        onPress={onPress}
      >
        <Row wrap>
          <Badge label={title} tone={tone} />
          {snapshot.syncState !== 'synced' && <SyncBadge syncState={snapshot.syncState} />}
        </Row>
      </ListRow>
    </Card>
  );
}

export function SnapshotHistoryScreen({ navigation, route }) {
  const { vehicleId } = route.params;
  const vehicle = useVehicles().findVehicle(vehicleId);
  const { snapshots } = useObdSnapshots(vehicleId);
  const [needsOlderMonths, setNeedsOlderMonths] = useState(snapshots.length === 0);
  const olderMonthsQuery = useRecordRange('obdSnapshots', { enabled: needsOlderMonths });
  if (!vehicle) return <MissingVehicleScreen />;

  const emptyState = (
    <EmptyState
      icon="analytics-outline"
      title="No snapshots yet"
      message="Save one while the dongle is connected. A new fault saves one by itself."
    />
  );
  return (
    <ListScreen
      items={snapshots}
      header={snapshots.length > 0 && <TrendCard vehicle={vehicle} snapshots={snapshots} />}
      renderItem={(snapshot) => (
        <SnapshotRow
          snapshot={snapshot}
          onPress={() => navigation.navigate('Snapshot', { vehicleId, snapshotId: snapshot.id })}
        />
      )}
      empty={olderMonthsQuery.isSuccess ? emptyState : null}
      ListFooterComponent={<QueryState query={olderMonthsQuery} />}
      onEndReached={() => setNeedsOlderMonths(true)}
    />
  );
}
