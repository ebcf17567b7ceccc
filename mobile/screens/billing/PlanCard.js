import { TIER_LABELS } from '@haulworthy/domain';
import { StyleSheet } from 'react-native';
import { AppText, Badge, Card, Icon, Row, Stack } from '../../components/ui/index.js';
import { SPACING, useTheme } from '../../styles/theme.js';

const TIER_FEATURES = {
  pro: [
    'US broker checks and pay scores',
    'Detention clock and claims',
    'Live engine data and fault codes',
  ],
  fleet: [
    'Everything in Pro',
    'Compliance and profit for every truck',
    'Invoices, lane rates and fuel prices',
  ],
};

/** `product` is undefined while the store has given no price. */
export function PlanCard({ tier, product, savingPercent, isCurrent, isSelected, onSelect }) {
  const { colors } = useTheme();
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.card, { borderColor: isSelected ? colors.primary : colors.card }]}
    >
      <Row wrap spread>
        <Row>
          <Icon
            name={isSelected ? 'radio-button-on' : 'radio-button-off'}
            color={isSelected ? 'primary' : 'inputBorder'}
          />
          <AppText variant="title">{TIER_LABELS[tier]}</AppText>
        </Row>
        {product && (
          <AppText variant="title">
            {product.displayPrice}
            <AppText color="muted"> a {product.period}</AppText>
          </AppText>
        )}
      </Row>
      {(isCurrent || savingPercent > 0) && (
        <Row wrap>
          {isCurrent && <Badge label="Your plan" tone="success" />}
          {savingPercent > 0 && (
            <Badge label={`Save ${savingPercent}% on monthly`} tone="primary" icon="pricetag" />
          )}
        </Row>
      )}
      <Stack gap="xs">
        {TIER_FEATURES[tier].map((feature) => (
          <Row key={feature}>
            <Icon name="checkmark" color="muted" />
            <AppText variant="caption" style={styles.feature}>
              {feature}
            </AppText>
          </Row>
        ))}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.md, borderWidth: 2 },
  feature: { flex: 1 },
});
