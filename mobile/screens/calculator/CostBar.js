import { formatMoney } from '@haulworthy/domain';
import { sumBy } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { DetailRow, Row, Stack } from '../../components/ui/index.js';
import { RADIUS, useTheme } from '../../styles/theme.js';

const listSegments = (load, result) =>
  [
    { label: 'Fuel', amount: result.fuelCost, color: 'primary' },
    { label: 'Tolls', amount: load.tolls, color: 'text' },
    { label: 'Other costs', amount: load.other, color: 'inputBorder' },
    { label: 'You keep', amount: result.profit, color: 'success' },
  ].filter(({ amount }) => Number(amount) > 0);

/** Shows where the money goes. `result` is the `calculateLoadProfit` of `load`, if that is valid. */
export function CostBar({ load, result }) {
  const { colors } = useTheme();
  const segments = result ? listSegments(load, result) : [];
  const total = sumBy(segments, ({ amount }) => Number(amount));
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors.mutedSurface }]}>
      {segments.map(({ label, amount, color }) => (
        <View
          key={label}
          style={{ flex: Number(amount) / total, backgroundColor: colors[color] }}
        />
      ))}
    </View>
  );
}

export function CostLegend({ load, result }) {
  const { colors } = useTheme();
  return listSegments(load, result).map(({ label, amount, color }) => (
    <Row key={label}>
      <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
      <Stack fill>
        <DetailRow label={label} value={formatMoney(amount, load.currency)} />
      </Stack>
    </Row>
  ));
}

const styles = StyleSheet.create({
  bar: { height: 12, flexDirection: 'row', gap: 2, borderRadius: RADIUS.round, overflow: 'hidden' },
  swatch: { width: 12, height: 12, borderRadius: RADIUS.round },
});
