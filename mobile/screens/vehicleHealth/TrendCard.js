import { formatDate } from '@haulworthy/domain';
import { useState } from 'react';
import { AppText, Card, Chips } from '../../components/ui/index.js';
import { useSettings } from '../../hooks/useSettings.js';
import { getMetrics } from './metrics.js';
import { TrendChart } from '../../components/charts/TrendChart.js';

const TREND_NAMES = ['coolantC', 'batteryV', 'fuelPct', 'defPct'];
const MAX_POINT_COUNT = 30;

export function TrendCard({ vehicle, snapshots }) {
  const { settings } = useSettings();
  const [name, setName] = useState(TREND_NAMES[0]);
  const metrics = getMetrics(settings.region, vehicle.odometerUnit);
  const options = TREND_NAMES.map((value) => ({ value, label: metrics[value].label }));
  const points = snapshots
    .filter((snapshot) => snapshot[name] !== undefined)
    .slice(0, MAX_POINT_COUNT)
    .map((snapshot) => ({ id: snapshot.id, at: snapshot.at, value: snapshot[name] }))
    .reverse();
  return (
    <Card title={`Trend for ${vehicle.reg}`}>
      <Chips scrolls label="Value to chart" options={options} value={name} onChange={setName} />
      {points.length < 2 ? (
        <AppText color="muted">A trend appears once two snapshots have this value.</AppText>
      ) : (
        <TrendChart
          {...metrics[name]}
          points={points}
          formatInstant={(at) => formatDate(at, settings)}
        />
      )}
    </Card>
  );
}
