import { isTruck } from '@haulworthy/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, ListRow, Row } from '../../components/ui/index.js';
import { useInspectionDrafts } from '../../hooks/useInspectionDrafts.js';
import { useSettings } from '../../hooks/useSettings.js';
import { useVehicles } from '../../hooks/useVehicles.js';
import { useVehicleStatus } from '../../hooks/useVehicleStatus.js';
import { SPACING } from '../../styles/theme.js';
import { HandBackDialog } from './HandBackDialog.js';
import { VehicleRow } from './VehicleRow.js';

function getNextInspection({ activeDraft, currentVehicles, uncheckedVehicles, terms }) {
  if (activeDraft) return { label: `Continue ${terms.inspection}` };
  if (currentVehicles.length === 0 || uncheckedVehicles.some(isTruck)) {
    return { label: `Start ${terms.inspection}` };
  }
  if (uncheckedVehicles.length > 0) {
    return { label: 'Check trailer', params: { vehicleIds: [uncheckedVehicles[0].id] } };
  }
  return { label: `Post-trip ${terms.inspection}`, params: { kind: 'post' }, variant: 'secondary' };
}

function InspectionButton({ currentVehicles, uncheckedVehicles }) {
  const navigation = useNavigation();
  const { terms } = useSettings();
  const { activeDraft } = useInspectionDrafts();
  const { params, ...buttonProps } = getNextInspection({
    activeDraft,
    currentVehicles,
    uncheckedVehicles,
    terms,
  });
  return (
    <Button
      icon="clipboard-outline"
      onPress={() => navigation.navigate('NewInspection', params)}
      {...buttonProps}
    />
  );
}

/** Home's card for the current truck and trailer. */
export function VehicleCard() {
  const navigation = useNavigation();
  const { vehicles, currentVehicles } = useVehicles();
  const getStatus = useVehicleStatus();
  const [isHandingBack, setIsHandingBack] = useState(false);
  const hasCurrentVehicle = currentVehicles.length > 0;
  return (
    <Card>
      {currentVehicles.map((vehicle) => (
        <VehicleRow
          key={vehicle.id}
          vehicle={vehicle}
          status={getStatus(vehicle)}
          isCurrent
          onPress={() => navigation.navigate('Vehicle', { vehicleId: vehicle.id })}
        />
      ))}
      {!hasCurrentVehicle && (
        <ListRow
          icon="truck"
          title="No current vehicle"
          subtitle={
            vehicles.length > 0 ? 'Choose what you are driving' : 'Add your truck or trailer'
          }
          onPress={() => navigation.navigate(vehicles.length > 0 ? 'SwapVehicle' : 'VehicleForm')}
        />
      )}
      <InspectionButton
        currentVehicles={currentVehicles}
        uncheckedVehicles={currentVehicles.filter(
          (vehicle) => !getStatus(vehicle).todaysInspection,
        )}
      />
      {hasCurrentVehicle && (
        <Row wrap style={styles.actions}>
          <Button
            label="Swap"
            icon="swap-horizontal"
            variant="text"
            onPress={() => navigation.navigate('SwapVehicle')}
            style={styles.action}
          />
          <Button
            label="Hand back"
            icon="return-down-back"
            variant="text"
            onPress={() => setIsHandingBack(true)}
            style={styles.action}
          />
        </Row>
      )}
      {isHandingBack && <HandBackDialog onClose={() => setIsHandingBack(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { marginVertical: -SPACING.sm },
  action: { flexGrow: 1 },
});
