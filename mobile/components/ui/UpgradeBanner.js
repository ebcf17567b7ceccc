import { TIER_LABELS } from '@haulworthy/domain';
import { useNavigation } from '@react-navigation/native';
import { useEntitlement } from '../../hooks/useEntitlement.js';
import { Banner } from './Banner.js';

/** Heads a paid screen that stays readable without `tier`. Renders nothing while it is active. */
export function UpgradeBanner({ tier }) {
  const navigation = useNavigation();
  const { hasTier } = useEntitlement();
  if (hasTier(tier)) return null;
  return (
    <Banner
      tone="warning"
      icon="lock-closed"
      title={`${TIER_LABELS[tier]} is not active`}
      message="You can still read and share your records. Subscribe to add more."
      onPress={() => navigation.navigate('Paywall', { tier })}
    />
  );
}
