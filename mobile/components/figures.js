import { formatMoney } from '@haulworthy/domain';
import { View } from 'react-native';
import { AppText, DetailRow } from './ui/index.js';

export const getProfitColor = (profit) => (Number(profit) < 0 ? 'danger' : 'success');

/** The figure that answers a screen's question, under its label. */
export function Figure({ label, value, color }) {
  return (
    <View accessible aria-label={`${label}: ${value}`}>
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
      <AppText variant="display" color={color}>
        {value}
      </AppText>
    </View>
  );
}

export function ProfitFigure({ label = 'Profit', profit, currency }) {
  return (
    <Figure label={label} value={formatMoney(profit, currency)} color={getProfitColor(profit)} />
  );
}

/** Renders nothing without an `amount`. */
export function MoneyRow({ label, amount, currency }) {
  return <DetailRow label={label} value={amount && formatMoney(amount, currency)} />;
}
