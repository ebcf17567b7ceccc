import { Card, EmptyState, ListRow } from '../../components/ui/index.js';
import { PagedListScreen } from '../../components/ui/PagedListScreen.js';
import { useFormerDrivers } from '../../hooks/useFleetDashboard.js';
import { useSettings } from '../../hooks/useSettings.js';
import { formatMembershipDates } from './describeDriver.js';

export function FormerDriversScreen({ navigation }) {
  const { settings } = useSettings();
  return (
    <PagedListScreen
      {...useFormerDrivers()}
      renderItem={(driver) => (
        <Card>
          <ListRow
            title={driver.name}
            subtitle={formatMembershipDates(driver, settings)}
            onPress={() => navigation.navigate('FleetDriver', { driverId: driver.id })}
          />
        </Card>
      )}
      empty={
        <EmptyState
          icon="archive-outline"
          title="Nobody has left"
          message="When a driver leaves, the records from their time with you are here."
        />
      }
    />
  );
}
