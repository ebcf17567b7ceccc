import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../components/ui/index.js';
import { useMembership } from '../../hooks/useSharedVehicles.js';

export function MyFleetRow() {
  const navigation = useNavigation();
  const membership = useMembership();
  return (
    <ListRow
      icon="people-outline"
      title="My fleet"
      subtitle={membership?.fleetName ?? 'Join the fleet you drive for'}
      onPress={() => navigation.navigate('MyFleet')}
    />
  );
}
