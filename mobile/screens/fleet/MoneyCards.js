import { formatCount, formatMoney, formatMonth } from '@haulworthy/domain';
import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { BarChart } from '../../components/charts/BarChart.js';
import { MoneyRow, ProfitFigure } from '../../components/figures.js';
import { AppText, Banner, Button, Card } from '../../components/ui/index.js';

const PREVIEW_BAR_COUNT = 5;

export const createMoneyBar = (label, amount, currency) => ({
  label,
  value: Number(amount),
  text: formatMoney(amount, currency),
});

function ProfitCard({ summary }) {
  const { currency, unpricedCount, uncostedCount } = summary;
  const notes = compact([
    unpricedCount && `${formatCount(unpricedCount, 'job')} without a rate left out.`,
    uncostedCount && `${formatCount(uncostedCount, 'job')} counted without costs.`,
  ]);
  return (
    <Card>
      <ProfitFigure profit={summary.profit} currency={currency} />
      <MoneyRow label="Revenue" amount={summary.revenue} currency={currency} />
      <MoneyRow label="Job costs" amount={summary.costs} currency={currency} />
      {notes.length > 0 && (
        <Banner tone="warning" message={`${notes.join(' ')} Set them under the driver’s jobs.`} />
      )}
    </Card>
  );
}

/** `group` is trucks or drivers. */
function ProfitGroupCard({ title, summary, group }) {
  const navigation = useNavigation();
  const { currency, months, [group]: rows } = summary;
  if (rows.length === 0) return null;
  const params = { group, currency, monthCount: months.length };
  return (
    <Card title={title}>
      <BarChart
        bars={rows
          .slice(0, PREVIEW_BAR_COUNT)
          .map(({ label, profit }) => createMoneyBar(label, profit, currency))}
      />
      {rows.length > PREVIEW_BAR_COUNT && (
        <Button
          label={`Show all ${rows.length} ${group}`}
          variant="text"
          onPress={() => navigation.navigate('FleetProfitList', params)}
        />
      )}
    </Card>
  );
}

/** `summary` is one currency's result of `summarizeFleetMoney`. */
export function MoneyCards({ summary }) {
  const { currency, months, invoiceAges, unpaidAmount } = summary;
  const profitBars = months.map(({ month, profit }) =>
    createMoneyBar(formatMonth(month), profit, currency),
  );
  const cashBars = months.flatMap(({ month, cashIn, cashOut }) => [
    createMoneyBar(`${formatMonth(month, 'LLLL')} in`, cashIn, currency),
    { ...createMoneyBar(`${formatMonth(month, 'LLLL')} out`, cashOut, currency), tone: 'muted' },
  ]);
  const invoiceBars = invoiceAges.map(({ label, amount }) =>
    createMoneyBar(label, amount, currency),
  );
  return (
    <>
      <ProfitCard summary={summary} />
      {months.length > 1 && (
        <Card title="Profit by month">
          <BarChart bars={profitBars} />
        </Card>
      )}
      <ProfitGroupCard title="Profit by truck" summary={summary} group="trucks" />
      <ProfitGroupCard title="Profit by driver" summary={summary} group="drivers" />
      <Card title="Cash in and out">
        <BarChart bars={cashBars} />
        <AppText variant="caption" color="muted">
          In: paid invoices with their tax, and paid jobs and claims. Out: costs of closed jobs.
        </AppText>
      </Card>
      <Card title="Unpaid invoices by age">
        <MoneyRow label="Unpaid" amount={unpaidAmount} currency={currency} />
        {Number(unpaidAmount) > 0 && <BarChart bars={invoiceBars} />}
      </Card>
    </>
  );
}
