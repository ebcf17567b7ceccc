import { ActivityIndicator } from 'react-native';
import { AppText, Banner, Button, Card, ListRow, Screen } from '../../components/ui/index.js';
import { useAction } from '../../hooks/useAction.js';
import { useDongles } from '../../hooks/useDongles.js';
import { useDongleScan } from '../../hooks/useDongleScan.js';
import { useVehicles } from '../../hooks/useVehicles.js';
import { useTheme } from '../../styles/theme.js';
import { MissingVehicleScreen } from '../vehicles/MissingVehicleScreen.js';
import { StatusBanner } from './StatusBanner.js';

export function PairDongleScreen({ navigation, route }) {
  const { vehicleId } = route.params;
  const { colors } = useTheme();
  const { findVehicle } = useVehicles();
  const { findVehicleId, saveDongle } = useDongles();
  const { status, devices, restartScan } = useDongleScan();
  const isScanning = status === 'scanning';

  const { run: pairDevice } = useAction(async ({ id, name }) => {
    await saveDongle(vehicleId, { id, name });
    navigation.popTo('VehicleHealth');
  });

  function describeDevice({ id, isLikelyDongle }) {
    const pairedVehicle = findVehicle(findVehicleId(id));
    if (pairedVehicle && pairedVehicle.id !== vehicleId) {
      return `Paired with ${pairedVehicle.reg}. Tap to move it.`;
    }
    return isLikelyDongle ? undefined : 'May not be a dongle';
  }

  const vehicle = findVehicle(vehicleId);
  if (!vehicle) return <MissingVehicleScreen />;
  return (
    <Screen footer={<Button label="Search again" disabled={isScanning} onPress={restartScan} />}>
      <AppText>
        Plug the dongle into {vehicle.reg}, turn the ignition on, then choose it below.
      </AppText>
      <StatusBanner status={status} />
      {status === 'finished' && devices.length === 0 && (
        <Banner
          tone="warning"
          title="No dongle found"
          message="Check that its light is on and that no other app is connected to it."
        />
      )}
      {(isScanning || devices.length > 0) && (
        <Card>
          {devices.map((device) => (
            <ListRow
              key={device.id}
              icon="bluetooth"
              iconColor={device.isLikelyDongle ? 'primary' : 'muted'}
              title={device.name}
              subtitle={describeDevice(device)}
              onPress={() => pairDevice(device)}
            />
          ))}
          {isScanning && (
            <ListRow title="Searching…" leading={<ActivityIndicator color={colors.primary} />} />
          )}
        </Card>
      )}
      <Card title="Which dongle?">
        <AppText color="muted">
          An ELM327 type with Bluetooth LE. For a heavy truck it must support J1939, with a 9-pin
          cable in the US and a 24 V rating in Europe.
        </AppText>
      </Card>
    </Screen>
  );
}
