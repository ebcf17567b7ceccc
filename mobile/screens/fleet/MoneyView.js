import { useState } from 'react';
import { Chips, EmptyState, QueryState, Screen } from '../../components/ui/index.js';
import { useFleetMoney } from '../../hooks/useFleetDashboard.js';
import { useSettings } from '../../hooks/useSettings.js';
import { MoneyCards } from './MoneyCards.js';

const PERIOD_OPTIONS = [
  { value: 1, label: 'This month' },
  { value: 3, label: '3 months' },
  { value: 12, label: '1 year' },
];

export function MoneyView({ header }) {
  const { settings } = useSettings();
  const [monthCount, setMonthCount] = useState(3);
  const [currency, setCurrency] = useState(settings.currency);
  const query = useFleetMoney(monthCount);
  const summaries = query.data?.currencies ?? [];
  const summary = summaries.find((item) => item.currency === currency) ?? summaries[0];
  return (
    <Screen>
      {header}
      <Chips
        label="Period"
        options={PERIOD_OPTIONS}
        value={monthCount}
        onChange={setMonthCount}
        scrolls
      />
      {summaries.length > 1 && (
        <Chips
          label="Currency"
          options={summaries.map((item) => ({ value: item.currency, label: item.currency }))}
          value={summary.currency}
          onChange={setCurrency}
        />
      )}
      <QueryState query={query} />
      {summary && <MoneyCards summary={summary} />}
      {query.isSuccess && !summary && (
        <EmptyState
          icon="stats-chart-outline"
          title="No closed jobs in this time"
          message="Profit and cash appear when you or your drivers close jobs."
        />
      )}
    </Screen>
  );
}
