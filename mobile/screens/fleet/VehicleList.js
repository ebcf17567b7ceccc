import { VEHICLE_TYPE_LABELS } from '@haulworthy/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { SearchBox } from '../../components/form/SearchBox.js';
import { Button, Card, EmptyState, ListRow } from '../../components/ui/index.js';
import { PagedListScreen } from '../../components/ui/PagedListScreen.js';
import { useFleetVehicles } from '../../hooks/useFleetDashboard.js';
import { useSettings } from '../../hooks/useSettings.js';
import { getVehicleIcon } from '../vehicles/describeVehicle.js';
import { FlagBadges } from './FlagBadges.js';

export function VehicleList({ header }) {
  const navigation = useNavigation();
  const { region } = useSettings().settings;
  const [search, setSearch] = useState('');
  const { query, items } = useFleetVehicles(search);
  const empty = search ? (
    <EmptyState icon="search-outline" title="No vehicle matches" />
  ) : (
    <EmptyState
      icon="truck"
      title="No vehicles yet"
      message="Add each truck and trailer once, and every driver gets it."
    />
  );
  return (
    <PagedListScreen
      query={query}
      items={items}
      header={
        <>
          {header}
          <SearchBox placeholder="Driver or vehicle" onSearch={setSearch} />
        </>
      }
      renderItem={(vehicle) => (
        <Card>
          <ListRow
            icon={getVehicleIcon(vehicle)}
            title={vehicle.reg}
            subtitle={[VEHICLE_TYPE_LABELS[region][vehicle.type], ...vehicle.driverNames].join(
              ' · ',
            )}
            onPress={() => navigation.navigate('FleetVehicle', { vehicleId: vehicle.id })}
          >
            <FlagBadges row={vehicle} query={query} clearLabel="Nothing open" />
          </ListRow>
        </Card>
      )}
      empty={empty}
      footer={
        <Button label="Add vehicle" icon="add" onPress={() => navigation.navigate('VehicleForm')} />
      }
    />
  );
}
