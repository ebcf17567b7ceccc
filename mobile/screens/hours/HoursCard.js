import { useNavigation } from '@react-navigation/native';
import { Card, Touchable } from '../../components/ui/index.js';
import { CurrentStatus } from './CurrentStatus.js';
import { LiveDriveTime } from './LiveDriveTime.js';
import { StatusButtons } from './StatusButtons.js';

export function HoursCard() {
  const navigation = useNavigation();
  return (
    <Card>
      <Touchable onPress={() => navigation.navigate('Hours')}>
        <LiveDriveTime />
      </Touchable>
      <StatusButtons />
      <CurrentStatus />
    </Card>
  );
}
