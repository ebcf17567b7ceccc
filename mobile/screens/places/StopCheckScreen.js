import { NearbyScreen } from '../../components/places/NearbyScreen.js';
import { Button } from '../../components/ui/index.js';
import { useNearby } from '../../hooks/useNearby.js';
import { useVehicles } from '../../hooks/useVehicles.js';
import { useIsLargeText } from '../../styles/useIsLargeText.js';
import { ReportButtons } from './ReportButtons.js';
import { StopCheckList } from './StopCheckList.js';
import { StopCheckMap } from './StopCheckMap.js';
import { StopDetails } from './StopDetails.js';

export function StopCheckScreen({ navigation }) {
  const nearby = useNearby();
  const vehicleHeightM = useVehicles().travellingHeightM;
  const isLargeText = useIsLargeText();
  const renderDetails = (item) => (
    <StopDetails item={item} nearby={nearby} vehicleHeightM={vehicleHeightM} />
  );
  const viewProps = { nearby, vehicleHeightM, renderDetails };
  return (
    <NearbyScreen
      opensOnMap={!isLargeText}
      nearby={nearby}
      controls={
        <Button
          label="Where can I stop?"
          icon="time-outline"
          variant="secondary"
          onPress={() => navigation.navigate('WhereToStop')}
        />
      }
      list={<StopCheckList {...viewProps} />}
      map={<StopCheckMap {...viewProps} />}
      footer={<ReportButtons />}
    />
  );
}
