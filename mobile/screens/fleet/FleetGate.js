import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { EmptyState, QueryState, Screen } from '../../components/ui/index.js';
import { useEntitlement } from '../../hooks/useEntitlement.js';
import { useFleet } from '../../hooks/useFleet.js';
import { FleetNameDialog } from './FleetNameDialog.js';

/** Renders `children` for the owner of a fleet, and otherwise a screen that creates one. */
export function FleetGate({ children }) {
  const navigation = useNavigation();
  const { hasTier } = useEntitlement();
  const { fleet, query } = useFleet();
  const [isNaming, setIsNaming] = useState(false);
  if (fleet) return children;

  function startCreation() {
    if (hasTier('fleet')) setIsNaming(true);
    else navigation.navigate('Paywall', { tier: 'fleet' });
  }

  return (
    <Screen>
      <QueryState query={query} />
      {query.data && (
        <EmptyState
          icon="people-outline"
          title="Set up your fleet"
          message="One truck is enough. Your vehicles become the fleet’s, so drivers you invite see them with their defects and deadlines."
          actionLabel="Create your fleet"
          onAction={startCreation}
        />
      )}
      {isNaming && <FleetNameDialog onClose={() => setIsNaming(false)} />}
    </Screen>
  );
}
