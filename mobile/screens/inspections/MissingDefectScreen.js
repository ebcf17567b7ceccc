import { EmptyState, Screen } from '../../components/ui/index.js';

export function MissingDefectScreen() {
  return (
    <Screen>
      <EmptyState icon="construct-outline" title="This defect is no longer shared with you" />
    </Screen>
  );
}
