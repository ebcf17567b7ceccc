import { isTruck, toVehicleOptions } from '@haulworthy/domain';
import { useState } from 'react';
import {
  Button,
  Card,
  Chips,
  EmptyState,
  ListRow,
  Screen,
  UpgradeBanner,
} from '../../components/ui/index.js';
import { useDongles } from '../../hooks/useDongles.js';
import { useEntitlement } from '../../hooks/useEntitlement.js';
import { useVehicles } from '../../hooks/useVehicles.js';
import { HistoryRow } from './HistoryRow.js';
import { LiveView } from './LiveView.js';
import { StatusBanner } from './StatusBanner.js';

const UNPAIRED_TEXT = {
  title: 'Know what that warning lamp means',
  message:
    'Plug a Bluetooth OBD dongle into the diagnostic port for live gauges and fault codes in plain words. It only reads, and changes nothing on your truck.',
};

const OTHER_TRUCK_TEXT = {
  title: 'This is not your current truck',
  message: 'Connect only if its dongle is still plugged into it.',
};

function TruckPicker({ trucks, truck, onChange }) {
  if (trucks.length === 1) return <ListRow icon="truck" iconColor="text" title={truck.reg} />;
  const options = toVehicleOptions(trucks);
  return <Chips scrolls label="Truck" options={options} value={truck.id} onChange={onChange} />;
}

export function VehicleHealthScreen({ navigation }) {
  const { vehicles, currentTruck } = useVehicles();
  const { canUseDongles, getDongle } = useDongles();
  const isPro = useEntitlement().hasTier('pro');
  const [selectedId, setSelectedId] = useState(currentTruck?.id);
  const [confirmedId, setConfirmedId] = useState();
  const trucks = vehicles.filter(isTruck);
  const truck = trucks.find(({ id }) => id === selectedId) ?? trucks[0];

  if (!truck) {
    return (
      <Screen>
        <EmptyState
          icon="truck"
          title="Add your truck first"
          message="Each truck keeps its own dongle and health history."
          actionLabel="Add vehicle"
          onAction={() => navigation.navigate('VehicleForm')}
        />
      </Screen>
    );
  }

  const picker = <TruckPicker trucks={trucks} truck={truck} onChange={setSelectedId} />;
  const canPair = isPro && canUseDongles;
  const isPaired = canPair && Boolean(getDongle(truck.id));
  // The dongle of another truck may have been moved to the current one.
  const mayConnect = !currentTruck || [currentTruck.id, confirmedId].includes(truck.id);
  const confirmTruck = () => setConfirmedId(truck.id);

  function openPairing() {
    confirmTruck();
    navigation.navigate('PairDongle', { vehicleId: truck.id });
  }

  if (isPaired && mayConnect) {
    return <LiveView key={truck.id} vehicle={truck} header={picker} onPair={openPairing} />;
  }

  const footer = isPaired ? (
    <Button label="Connect" icon="bluetooth" onPress={confirmTruck} />
  ) : (
    <Button label="Pair a dongle" icon="bluetooth" onPress={openPairing} />
  );
  return (
    <Screen footer={canPair && footer}>
      <UpgradeBanner tier="pro" />
      {!canUseDongles && <StatusBanner status="needs_development_build" />}
      {picker}
      <Card>
        <EmptyState icon="speedometer-outline" {...(isPaired ? OTHER_TRUCK_TEXT : UNPAIRED_TEXT)} />
      </Card>
      <Card>
        <HistoryRow vehicle={truck} />
      </Card>
    </Screen>
  );
}
