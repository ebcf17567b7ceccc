import { Screen } from '../../components/ui/index.js';
import { useDefects } from '../../hooks/useDefects.js';
import { DefectActionButton, hasDefectAction } from './DefectActionButton.js';
import { DefectCard } from './DefectCard.js';
import { MissingDefectScreen } from './MissingDefectScreen.js';

export function DefectScreen({ route }) {
  const defect = useDefects().findDefect(route.params.defectId);
  if (!defect) return <MissingDefectScreen />;
  return (
    <Screen footer={hasDefectAction(defect) && <DefectActionButton defect={defect} />}>
      <DefectCard defect={defect} />
    </Screen>
  );
}
