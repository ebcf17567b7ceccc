import { formatDate, TIER_LABELS } from '@haulworthy/domain';
import { useNavigation } from '@react-navigation/native';
import { maxBy } from 'es-toolkit';
import { Button, Card, ListRow } from '../../components/ui/index.js';
import { useAuth } from '../../context/auth.js';
import { useBilling } from '../../hooks/useBilling.js';
import { useEntitlement } from '../../hooks/useEntitlement.js';
import { useSettings } from '../../hooks/useSettings.js';

function describePlan(activeEntitlement, entitlements, settings) {
  if (activeEntitlement) return `Active until ${formatDate(activeEntitlement.expiresAt, settings)}`;
  if (entitlements.length === 0) return 'See what Pro and Fleet add';
  const { tier, expiresAt } = maxBy(entitlements, (entitlement) =>
    Date.parse(entitlement.expiresAt),
  );
  return `${TIER_LABELS[tier]} ended on ${formatDate(expiresAt, settings)}`;
}

export function SubscriptionCard() {
  const navigation = useNavigation();
  const { entitlements } = useAuth().user;
  const { tier, entitlement } = useEntitlement();
  const { restorePurchases } = useBilling();
  const { settings } = useSettings();
  return (
    <Card title="Subscription">
      <ListRow
        icon="ribbon-outline"
        title={`${TIER_LABELS[tier]} plan`}
        subtitle={describePlan(entitlement, entitlements, settings)}
        onPress={() => navigation.navigate('Paywall')}
      />
      <Button label="Restore purchases" variant="secondary" onPress={restorePurchases} />
    </Card>
  );
}
