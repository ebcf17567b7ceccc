// The driver's screens, opened by the owner. They first update this phone's copy of the fleet.
import { QueryState, Screen, Spinner } from '../../components/ui/index.js';
import { useSharedVehiclesQuery } from '../../hooks/useSharedVehicles.js';
import { OpenDefectsScreen } from '../inspections/OpenDefectsScreen.js';
import { VehicleScreen } from '../vehicles/VehicleScreen.js';

function UpdateGate({ children }) {
  const query = useSharedVehiclesQuery();
  if (query.isFetchedAfterMount && !query.isError) return children;
  return (
    <Screen>
      {query.isError ? <QueryState query={{ ...query, data: undefined }} /> : <Spinner />}
    </Screen>
  );
}

export function FleetDefectsScreen(props) {
  return (
    <UpdateGate>
      <OpenDefectsScreen {...props} />
    </UpdateGate>
  );
}

export function FleetVehicleScreen(props) {
  return (
    <UpdateGate>
      <VehicleScreen {...props} />
    </UpdateGate>
  );
}
