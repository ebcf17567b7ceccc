import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../components/ui/index.js';
import { useHoursSelector } from '../../hooks/useHours.js';

export function SetupBanner() {
  const navigation = useNavigation();
  const needsSetup = useHoursSelector((hours) => hours.needsSetup);
  if (!needsSetup) return null;
  return (
    <Banner
      tone="warning"
      title="Set up your hours"
      message="Add your rules and recent days."
      onPress={() => navigation.navigate('HoursSetup')}
    />
  );
}
