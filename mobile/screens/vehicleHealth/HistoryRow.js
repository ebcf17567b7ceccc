import { formatDateTime } from '@haulworthy/domain';
import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../components/ui/index.js';
import { useObdSnapshots } from '../../hooks/useObdSnapshots.js';
import { useSettings } from '../../hooks/useSettings.js';

export function HistoryRow({ vehicle }) {
  const navigation = useNavigation();
  const { settings } = useSettings();
  const [latestSnapshot] = useObdSnapshots(vehicle.id).snapshots;
  return (
    <ListRow
      icon="analytics-outline"
      title="History and trends"
      subtitle={latestSnapshot && `Last saved ${formatDateTime(latestSnapshot.at, settings)}`}
      onPress={() => navigation.navigate('SnapshotHistory', { vehicleId: vehicle.id })}
    />
  );
}
