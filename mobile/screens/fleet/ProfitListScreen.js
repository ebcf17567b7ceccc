import { Bar, getBarScale } from '../../components/charts/BarChart.js';
import { Card, ListScreen, QueryState } from '../../components/ui/index.js';
import { useFleetMoney } from '../../hooks/useFleetDashboard.js';
import { createMoneyBar } from './MoneyCards.js';

/** The profit of every truck or every driver, highest first. */
export function ProfitListScreen({ route }) {
  const { group, currency, monthCount } = route.params;
  const query = useFleetMoney(monthCount);
  const rows = query.data?.currencies.find((item) => item.currency === currency)?.[group] ?? [];
  const bars = rows.map(({ label, profit }) => createMoneyBar(label, profit, currency));
  const scale = getBarScale(bars.map(({ value }) => value));
  return (
    <ListScreen
      items={bars}
      keyExtractor={(_bar, index) => String(index)}
      header={!query.isSuccess && <QueryState query={query} />}
      renderItem={(bar) => (
        <Card>
          <Bar {...bar} scale={scale} />
        </Card>
      )}
    />
  );
}
