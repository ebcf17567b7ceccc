import { difference } from 'es-toolkit';
import { AppText, Button, Card, EmptyState, ListScreen } from '../../components/ui/index.js';
import { useVehicles } from '../../hooks/useVehicles.js';
import { useVehicleStatus } from '../../hooks/useVehicleStatus.js';
import { VehicleRow } from './VehicleRow.js';

const listSectionRows = (heading, vehicles) =>
  vehicles.length > 0 ? [{ id: heading, heading }, ...vehicles] : [];

export function VehiclesScreen({ navigation }) {
  const { allVehicles, vehicles, currentVehicles } = useVehicles();
  const getStatus = useVehicleStatus();
  const rows = [
    ...listSectionRows('Driving now', currentVehicles),
    ...listSectionRows('Other vehicles', difference(vehicles, currentVehicles)),
    ...listSectionRows('Retired', difference(allVehicles, vehicles)),
  ];

  const renderRow = (row) =>
    row.heading ? (
      <AppText variant="heading" role="heading">
        {row.heading}
      </AppText>
    ) : (
      <Card>
        <VehicleRow
          vehicle={row}
          status={getStatus(row)}
          isCurrent={currentVehicles.includes(row)}
          onPress={() => navigation.navigate('Vehicle', { vehicleId: row.id })}
        />
      </Card>
    );

  return (
    <ListScreen
      items={rows}
      renderItem={renderRow}
      getItemType={(row) => (row.heading ? 'heading' : 'vehicle')}
      empty={
        <EmptyState
          icon="truck"
          title="No vehicles yet"
          message="Add your truck and trailer to inspect them and to check bridge heights."
        />
      }
      footer={
        <Button label="Add vehicle" icon="add" onPress={() => navigation.navigate('VehicleForm')} />
      }
    />
  );
}
