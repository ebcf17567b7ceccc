import { formatInvoiceTaxLabel, formatMoney } from '@haulworthy/domain';
import { StyleSheet } from 'react-native';
import { DetailRow, Stack } from '../../components/ui/index.js';
import { SPACING, useTheme } from '../../styles/theme.js';

export function InvoiceTotals({ invoice }) {
  const { colors } = useTheme();
  const formatAmount = (amount) => formatMoney(amount, invoice.currency);
  return (
    <Stack gap="sm" style={[styles.totals, { borderColor: colors.border }]}>
      {invoice.taxPct > 0 && (
        <>
          <DetailRow label="Net" value={formatAmount(invoice.netTotal)} />
          <DetailRow
            label={formatInvoiceTaxLabel(invoice)}
            value={formatAmount(invoice.taxTotal)}
          />
        </>
      )}
      <DetailRow label="Total" value={formatAmount(invoice.total)} />
    </Stack>
  );
}

const styles = StyleSheet.create({ totals: { borderTopWidth: 1, paddingTop: SPACING.md } });
