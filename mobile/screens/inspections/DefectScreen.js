import { EmptyState, Screen } from '../../components/ui/index.js';
import { useDefects } from '../../hooks/useDefects.js';
import { DefectActionButton, hasDefectAction } from './DefectActionButton.js';
import { DefectCard } from './DefectCard.js';

export function DefectScreen({ route }) {
  const defect = useDefects().findDefect(route.params.defectId);
  if (!defect)
    return (
      <Screen>
        <EmptyState icon="construct-outline" title="This defect is no longer shared with you" />
      </Screen>
    );
  return (
    <Screen footer={hasDefectAction(defect) && <DefectActionButton defect={defect} />}>
      <DefectCard defect={defect} />
    </Screen>
  );
}
