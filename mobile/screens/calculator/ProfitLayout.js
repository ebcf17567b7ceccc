import { calculateLoadProfit, formatMoney } from '@haulworthy/domain';
import { StyleSheet } from 'react-native';
import { Figure, getProfitColor, ProfitFigure } from '../../components/figures.js';
import { Badge, Row, Stack } from '../../components/ui/index.js';
import { SPACING, useTheme } from '../../styles/theme.js';
import { CostBar } from './CostBar.js';

function ProfitSummary({ load, result }) {
  if (!result) return <Figure label="Profit shows as you type" value="–" color="muted" />;
  const { profit, marginPct, breakEvenRate } = result;
  if (!profit) {
    return <Figure label="To break even" value={formatMoney(breakEvenRate, load.currency)} />;
  }
  return (
    <Row spread wrap>
      <ProfitFigure profit={profit} currency={load.currency} />
      {marginPct ? (
        <Badge
          label={Number(profit) < 0 ? 'Loss' : `${marginPct}% margin`}
          tone={getProfitColor(profit)}
        />
      ) : null}
    </Row>
  );
}

/** Keeps the profit of `load` in view above the screen in `children`, also with the keyboard open. */
export function ProfitLayout({ load, children }) {
  const { colors } = useTheme();
  const result = load && calculateLoadProfit(load);
  return (
    <Stack gap="none" fill>
      <Stack
        gap="xs"
        style={[styles.header, { backgroundColor: colors.card, borderColor: colors.border }]}
      >
        <ProfitSummary load={load} result={result} />
        <CostBar load={load} result={result} />
      </Stack>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
    borderBottomWidth: 1,
  },
});
