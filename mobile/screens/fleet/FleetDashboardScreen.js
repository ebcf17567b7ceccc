import { formatCount, toOptions } from '@haulworthy/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  Banner,
  Button,
  Chips,
  IconButton,
  Stack,
  UpgradeBanner,
} from '../../components/ui/index.js';
import { useFleet } from '../../hooks/useFleet.js';
import { useFleetActions } from '../../hooks/useFleetDashboard.js';
import { DriverList } from './DriverList.js';
import { FleetGate } from './FleetGate.js';
import { MoneyView } from './MoneyView.js';
import { VehicleList } from './VehicleList.js';

const VIEW_OPTIONS = toOptions({ drivers: 'Drivers', vehicles: 'Vehicles', money: 'Money' });
const VIEWS = { drivers: DriverList, vehicles: VehicleList, money: MoneyView };

export function ManageFleetButton() {
  const navigation = useNavigation();
  if (!useFleet().fleet) return null;
  return (
    <IconButton
      icon="ellipsis-horizontal"
      label="Manage fleet"
      color="onBrand"
      onPress={() => navigation.navigate('ManageFleet')}
    />
  );
}

function DeletedDriversNotice() {
  const { deletedDriverCount } = useFleet().fleet;
  const { dismissNotice } = useFleetActions();
  if (deletedDriverCount === 0) return null;
  return (
    <Stack gap="none">
      <Banner
        tone="warning"
        title={`${formatCount(deletedDriverCount, 'driver')} deleted their account`}
        message="Their reports, hours and jobs are gone. A vehicle that was off the road stays so."
      />
      <Button label="Dismiss" variant="text" onPress={dismissNotice} />
    </Stack>
  );
}

function Dashboard() {
  const [viewName, setViewName] = useState('drivers');
  const SelectedView = VIEWS[viewName];
  const header = (
    <>
      <UpgradeBanner tier="fleet" />
      <DeletedDriversNotice />
      <Chips label="View" options={VIEW_OPTIONS} value={viewName} onChange={setViewName} />
    </>
  );
  return <SelectedView header={header} />;
}

export function FleetDashboardScreen() {
  return (
    <FleetGate>
      <Dashboard />
    </FleetGate>
  );
}
