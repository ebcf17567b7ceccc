import { formatSyncAge, joinDetails } from '@haulworthy/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { SearchBox } from '../../components/form/SearchBox.js';
import { NotificationPermissionBanner } from '../../components/NotificationPermissionBanner.js';
import { AppText, Button, Card, EmptyState, ListRow } from '../../components/ui/index.js';
import { PagedListScreen } from '../../components/ui/PagedListScreen.js';
import { useFleetDrivers } from '../../hooks/useFleetDashboard.js';
import { useNow } from '../../hooks/useNow.js';
import { formatDriverStatus } from './describeDriver.js';
import { FlagBadges } from './FlagBadges.js';
import { FleetTotals } from './FleetTotals.js';

export function DriverState({ driver, query }) {
  const now = useNow();
  return (
    <>
      <AppText variant="caption">{formatDriverStatus(driver)}</AppText>
      <AppText variant="caption" color="muted">
        {joinDetails([driver.truckReg, formatSyncAge(driver.lastSyncedAt, now)])}
      </AppText>
      <FlagBadges row={driver} query={query} />
    </>
  );
}

export function DriverList({ header }) {
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const { query, items, totals } = useFleetDrivers(search);
  const isFleetEmpty = totals?.driverCount === 0;
  const empty = isFleetEmpty ? (
    <EmptyState
      icon="people-outline"
      title="No drivers yet"
      message="Invite them by email. A driver appears here once they accept."
    />
  ) : (
    <EmptyState icon="search-outline" title="No driver matches" />
  );
  return (
    <PagedListScreen
      query={query}
      items={items}
      header={
        <>
          {header}
          {totals && !search && <FleetTotals totals={totals} />}
          <NotificationPermissionBanner subject="alerts of unsafe defects" />
          {!isFleetEmpty && <SearchBox placeholder="Driver or vehicle" onSearch={setSearch} />}
        </>
      }
      renderItem={(driver) => (
        <Card>
          <ListRow
            title={driver.name}
            onPress={() => navigation.navigate('FleetDriver', { driverId: driver.id })}
          >
            <DriverState driver={driver} query={query} />
          </ListRow>
        </Card>
      )}
      empty={empty}
      footer={
        <Button
          label="Invite drivers"
          icon="person-add-outline"
          onPress={() => navigation.navigate('InviteDrivers')}
        />
      }
    />
  );
}
