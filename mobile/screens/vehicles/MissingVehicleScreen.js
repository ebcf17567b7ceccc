import { EmptyState, Screen } from '../../components/ui/index.js';

export function MissingVehicleScreen() {
  return (
    <Screen>
      <EmptyState icon="truck" title="This vehicle is not on this phone" />
    </Screen>
  );
}
