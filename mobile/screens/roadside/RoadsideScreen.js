import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button, IconButton, Row, Screen } from '../../components/ui/index.js';
import { useDutyDays } from '../../hooks/useDutyDays.js';
import { useRoadsideRecords } from '../../hooks/useRoadsideRecords.js';
import { useRoadsideSharing } from '../../hooks/useRoadsideSharing.js';
import { RoadsideCards } from './RoadsideCards.js';
import { useLockExpiry } from './useLockExpiry.js';

function RoadsideFooter({ records, lockButtonProps }) {
  const { days } = useDutyDays(records);
  const { shareRoadsideRecords } = useRoadsideSharing();
  return (
    <Row wrap>
      <Button variant="secondary" style={styles.button} {...lockButtonProps} />
      <Button
        label={records.documents.some(({ file }) => file) ? 'Share ZIP' : 'Share PDF'}
        icon="share-outline"
        disabled={!days}
        onPress={() => shareRoadsideRecords({ ...records, days })}
        style={styles.button}
      />
    </Row>
  );
}

export function RoadsideScreen({ navigation }) {
  const records = useRoadsideRecords();
  const lockButtonProps = {
    label: 'Lock',
    icon: 'lock-closed-outline',
    onPress: () => navigation.navigate('RoadsideLock'),
  };
  return (
    <Screen footer={<RoadsideFooter records={records} lockButtonProps={lockButtonProps} />}>
      <RoadsideCards records={records} />
      <Button
        label="Choose what to show"
        icon="options-outline"
        variant="text"
        onPress={() => navigation.navigate('RoadsideChoices')}
      />
    </Screen>
  );
}

export function LockedRoadsideScreen({ navigation }) {
  const records = useRoadsideRecords();
  useLockExpiry();
  const lockButtonProps = {
    label: 'Unlock',
    icon: 'lock-open-outline',
    onPress: () => navigation.navigate('RoadsideUnlock'),
  };
  return (
    <Screen footer={<RoadsideFooter records={records} lockButtonProps={lockButtonProps} />}>
      <RoadsideCards records={records} isLocked />
    </Screen>
  );
}

/** The header is outside the screen's error boundary, so a crash cannot leave the driver locked in. */
export function UnlockHeaderButton() {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="keypad-outline"
      label="Enter the PIN"
      color="onBrand"
      onPress={() => navigation.navigate('RoadsideUnlock')}
    />
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
