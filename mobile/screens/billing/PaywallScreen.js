import {
  BILLING_PERIOD_LABELS,
  calculateAnnualSavingPercent,
  findProduct,
  PAID_TIERS,
  TIER_LABELS,
  toOptions,
} from '@haulworthy/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { LegalLinks } from '../../components/LegalLinks.js';
import { AppText, Banner, Button, Chips, QueryState, Screen } from '../../components/ui/index.js';
import { useBilling, useProducts } from '../../hooks/useBilling.js';
import { useEntitlement } from '../../hooks/useEntitlement.js';
import { PlanCard } from './PlanCard.js';

const RENEWAL_TERMS =
  'Your store account is charged when you subscribe and at each renewal. To stop, cancel in the ' +
  'store at least 24 hours before the period ends. If a plan ends, you can still read and share ' +
  'everything you saved.';

function PurchaseFooter({ product: { tier, period, displayPrice } }) {
  const navigation = useNavigation();
  const { purchasePlan } = useBilling();
  const { tier: activeTier, entitlement, hasTier } = useEntitlement();

  async function purchaseAndLeave() {
    const isPaid = await purchasePlan(tier, period);
    if (isPaid && navigation.isFocused()) navigation.goBack();
  }

  if (tier !== activeTier && hasTier(tier)) {
    return <Button label={`Included in ${TIER_LABELS[activeTier]}`} disabled />;
  }
  if (tier === activeTier && period === entitlement.period) {
    return <Button label="You have this plan" disabled />;
  }
  return (
    <>
      <Button
        label={tier === activeTier ? `Pay by the ${period}` : `Subscribe to ${TIER_LABELS[tier]}`}
        onPress={purchaseAndLeave}
      />
      <AppText variant="caption" color="muted" align="center">
        Renews at {displayPrice} a {period} until you cancel.
      </AppText>
    </>
  );
}

export function PaywallScreen({ route }) {
  const { tier: activeTier, entitlement } = useEntitlement();
  const { restorePurchases } = useBilling();
  const productsQuery = useProducts();
  const [selectedTier, setSelectedTier] = useState(
    route.params?.tier ?? entitlement?.tier ?? 'pro',
  );
  const [period, setPeriod] = useState(entitlement?.period ?? 'month');
  const products = productsQuery.data ?? [];
  const selectedProduct = findProduct(products, selectedTier, period);

  return (
    <Screen footer={selectedProduct && <PurchaseFooter product={selectedProduct} />}>
      <QueryState query={productsQuery} />
      {productsQuery.isSuccess && products.length === 0 && (
        <Banner
          title="Purchases are unavailable"
          message="Plans cannot be bought in this version. All free features work as usual."
        />
      )}
      {products.length > 0 && (
        <Chips
          label="Billing period"
          options={toOptions(BILLING_PERIOD_LABELS)}
          value={period}
          onChange={setPeriod}
        />
      )}
      {PAID_TIERS.map((tier) => (
        <PlanCard
          key={tier}
          tier={tier}
          product={findProduct(products, tier, period)}
          savingPercent={period === 'year' ? calculateAnnualSavingPercent(products, tier) : 0}
          isCurrent={tier === activeTier}
          isSelected={tier === selectedTier}
          onSelect={() => setSelectedTier(tier)}
        />
      ))}
      <Button label="Restore purchases" variant="text" onPress={restorePurchases} />
      {products.length > 0 && (
        <AppText variant="caption" color="muted">
          {RENEWAL_TERMS}
        </AppText>
      )}
      <LegalLinks />
    </Screen>
  );
}
