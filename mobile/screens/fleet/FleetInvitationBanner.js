import { listVehicleMatches } from '@haulworthy/domain';
import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../components/ui/index.js';
import { useFleetsQuery } from '../../hooks/useFleet.js';
import { useVehicles } from '../../hooks/useVehicles.js';

/** Home's prompt to answer an invitation or merge a vehicle. Otherwise it renders nothing. */
export function FleetInvitationBanner() {
  const navigation = useNavigation();
  const invitation = useFleetsQuery().data?.invitations[0];
  const [match] = listVehicleMatches(useVehicles().vehicles);
  if (!invitation && !match) return null;
  const texts = invitation
    ? { title: `${invitation.fleetName} invites you`, message: 'See what joining would share.' }
    : {
        title: `Your fleet also has ${match.fleetVehicle.reg}`,
        message: 'Merge it to see its defects.',
      };
  return <Banner icon="people" {...texts} onPress={() => navigation.navigate('MyFleet')} />;
}
