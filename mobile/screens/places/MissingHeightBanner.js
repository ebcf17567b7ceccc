import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../components/ui/index.js';

export function MissingHeightBanner() {
  const navigation = useNavigation();
  return (
    <Banner
      icon="truck"
      message="Add your truck and trailer height to see which bridges are too low."
      onPress={() => navigation.navigate('Vehicles')}
    />
  );
}
