import { isDefectOpen } from '@haulworthy/domain';
import { sortBy } from 'es-toolkit';
import { Card, EmptyState, ListScreen } from '../../components/ui/index.js';
import { useDefects } from '../../hooks/useDefects.js';
import { DefectRow } from './DefectRow.js';

/** The open defects of every vehicle, the unsafe ones first. */
export function OpenDefectsScreen({ navigation }) {
  const { defects } = useDefects();
  return (
    <ListScreen
      items={sortBy(defects.filter(isDefectOpen), ['isSafeToDrive'])}
      renderItem={(defect) => (
        <Card>
          <DefectRow
            defect={defect}
            onPress={() => navigation.navigate('Defect', { defectId: defect.id })}
          />
        </Card>
      )}
      empty={
        <EmptyState
          icon="checkmark-circle-outline"
          title="No open defects"
          message="Every defect has a signed repair."
        />
      }
    />
  );
}
