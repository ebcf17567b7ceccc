import { getVehicleCondition, summarizeDefects } from '@haulworthy/domain';
import { useNavigation } from '@react-navigation/native';
import { uniqBy } from 'es-toolkit';
import { Banner, Card } from '../../components/ui/index.js';
import { DefectRow } from './DefectRow.js';

function DefectGroup({ title, defects, routeName }) {
  const navigation = useNavigation();
  if (defects.length === 0) return null;
  return (
    <Card title={title}>
      {defects.map((defect) => (
        <DefectRow
          key={defect.id}
          defect={defect}
          onPress={() => navigation.navigate(routeName, { defectId: defect.id })}
        />
      ))}
    </Card>
  );
}

/** Shows those of `defects` that need a repair or a review, and which vehicles are off the road. */
export function OutstandingDefects({ defects }) {
  const { openDefects, unreviewedDefects } = summarizeDefects(defects);
  const offRoadVehicles = uniqBy(openDefects, ({ vehicleId }) => vehicleId).filter(
    ({ vehicleId }) => getVehicleCondition(openDefects, vehicleId).isOffRoad,
  );
  return (
    <>
      {offRoadVehicles.map(({ vehicleId, vehicleReg }) => (
        <Banner
          key={vehicleId}
          tone="danger"
          title={`${vehicleReg} is off the road`}
          message="Do not drive it until the repair is signed."
        />
      ))}
      <DefectGroup
        title="Review before you drive"
        defects={unreviewedDefects}
        routeName="RepairReview"
      />
      <DefectGroup title="Open defects" defects={openDefects} routeName="Defect" />
    </>
  );
}
