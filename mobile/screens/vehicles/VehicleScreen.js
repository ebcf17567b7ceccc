import { formatOdometer, isDefectOpen, isTruck, needsRepairReview } from '@haulworthy/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useConfirm } from '../../components/modal/ConfirmProvider.js';
import {
  AppText,
  Banner,
  Button,
  Card,
  DetailRow,
  ListRow,
  ListScreen,
  Row,
} from '../../components/ui/index.js';
import { useDefects } from '../../hooks/useDefects.js';
import { useLatestOdometer } from '../../hooks/useInspections.js';
import { useSettings } from '../../hooks/useSettings.js';
import { useVehicles } from '../../hooks/useVehicles.js';
import { useVehicleStatus } from '../../hooks/useVehicleStatus.js';
import { FleetVehicleCard } from '../fleet/FleetVehicleCard.js';
import { DefectRow } from '../inspections/DefectRow.js';
import { OutstandingDefects } from '../inspections/OutstandingDefects.js';
import { MissingVehicleScreen } from './MissingVehicleScreen.js';
import { VehicleRow } from './VehicleRow.js';

function VehicleActions({ vehicle, isCurrent }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { makeCurrent, handBack, retireVehicle } = useVehicles();

  async function confirmRetire() {
    const isConfirmed = await confirm({
      title: `Retire ${vehicle.reg}?`,
      message:
        'You can no longer pick it. Its reports and defects are kept, and you can bring it back.',
      confirmLabel: 'Retire vehicle',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (isCurrent) await handBack(vehicle);
    await retireVehicle(vehicle);
  }

  const mainAction = isCurrent
    ? { label: 'Hand back', onPress: () => handBack(vehicle) }
    : { label: 'Use now', onPress: () => makeCurrent(vehicle) };
  const editActions = [
    { label: 'Edit', onPress: () => navigation.navigate('VehicleForm', { vehicleId: vehicle.id }) },
    { label: 'Retire', onPress: confirmRetire },
  ];
  const actions = vehicle.isReadOnly ? [mainAction] : [mainAction, ...editActions];
  return (
    <Row wrap>
      {actions.map((action) => (
        <Button key={action.label} variant="secondary" style={styles.action} {...action} />
      ))}
    </Row>
  );
}

export function VehicleScreen({ navigation, route }) {
  const { vehicleId } = route.params;
  const { terms } = useSettings();
  const { findVehicle, currentVehicles, restoreVehicle } = useVehicles();
  const getStatus = useVehicleStatus();
  const vehicle = findVehicle(vehicleId);
  const lastReading = useLatestOdometer(vehicle);
  const defects = useDefects().defects.filter((defect) => defect.vehicleId === vehicleId);
  if (!vehicle) return <MissingVehicleScreen />;

  const closedDefects = defects.filter(
    (defect) => !isDefectOpen(defect) && !needsRepairReview(defect),
  );
  const isCurrent = currentVehicles.includes(vehicle);
  const status = getStatus(vehicle);
  // The current truck is checked together with its trailer.
  const inspectedVehicles = isCurrent && isTruck(vehicle) ? currentVehicles : [vehicle];

  const header = (
    <>
      {vehicle.retiredAt && <Banner tone="muted" icon="archive-outline" title="Retired" />}
      <Card>
        <VehicleRow vehicle={vehicle} status={status} isCurrent={isCurrent} />
        <DetailRow label="Odometer" value={lastReading && formatOdometer(lastReading)} />
        <DetailRow label="VIN" value={vehicle.vin} />
        {status.todaysInspection && (
          <ListRow
            icon="document-text-outline"
            title="Today’s report"
            onPress={() =>
              navigation.navigate('Report', { inspectionId: status.todaysInspection.id })
            }
          />
        )}
        {!vehicle.retiredAt && <VehicleActions vehicle={vehicle} isCurrent={isCurrent} />}
      </Card>
      <OutstandingDefects defects={defects} />
      <FleetVehicleCard vehicle={vehicle} />
      {closedDefects.length > 0 && (
        <AppText variant="heading" role="heading">
          Past defects
        </AppText>
      )}
    </>
  );
  const footer = vehicle.retiredAt ? (
    <Button label="Bring back into use" onPress={() => restoreVehicle(vehicle)} />
  ) : (
    <Button
      label={isTruck(vehicle) ? `Start ${terms.inspection}` : 'Check trailer'}
      icon="clipboard-outline"
      onPress={() =>
        navigation.navigate('NewInspection', { vehicleIds: inspectedVehicles.map(({ id }) => id) })
      }
    />
  );
  return (
    <ListScreen
      header={header}
      items={closedDefects}
      renderItem={(defect) => (
        <Card>
          <DefectRow
            defect={defect}
            onPress={() => navigation.navigate('Defect', { defectId: defect.id })}
          />
        </Card>
      )}
      footer={footer}
    />
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
