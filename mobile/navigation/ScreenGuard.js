import { TIER_LABELS } from '@haulworthy/domain';
import { useNavigation } from '@react-navigation/native';
import { ErrorBoundary } from 'react-error-boundary';
import { EmptyState, Screen } from '../components/ui/index.js';
import { useEntitlement } from '../hooks/useEntitlement.js';

function CrashedScreen({ resetErrorBoundary }) {
  return (
    <Screen>
      <EmptyState
        icon="construct-outline"
        title="This screen stopped working"
        message="Your saved records are safe, and the rest of the app still works."
        actionLabel="Try again"
        onAction={resetErrorBoundary}
      />
    </Screen>
  );
}

function TierGate({ tier, children }) {
  const navigation = useNavigation();
  const { hasTier } = useEntitlement();
  if (hasTier(tier)) return children;
  return (
    <Screen>
      <EmptyState
        icon="lock-closed-outline"
        title={`This is part of ${TIER_LABELS[tier]}`}
        message="Everything you saved is kept."
        actionLabel="See plans"
        onAction={() => navigation.navigate('Paywall', { tier })}
      />
    </Screen>
  );
}

/** Confines a crash to one screen, and locks the screen when the user lacks `tier`. */
export function ScreenGuard({ tier, children }) {
  return (
    <ErrorBoundary FallbackComponent={CrashedScreen}>
      {tier ? <TierGate tier={tier}>{children}</TierGate> : children}
    </ErrorBoundary>
  );
}
