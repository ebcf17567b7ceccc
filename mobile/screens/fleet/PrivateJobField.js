import { CheckField } from '../../components/form/index.js';
import { Card } from '../../components/ui/index.js';
import { useMembership } from '../../hooks/useSharedVehicles.js';

/** Holds a job's `isPrivate`. Renders nothing for a driver who is in no fleet. */
export function PrivateJobField() {
  const membership = useMembership();
  if (!membership) return null;
  return (
    <Card>
      <CheckField
        name="isPrivate"
        label="Private job"
        hint={`${membership.fleetName} will not see it. Your hours are still shared.`}
      />
    </Card>
  );
}
