import { joinDetails } from '@haulworthy/domain';
import { StyleSheet } from 'react-native';
import { Card, DetailRow, Row } from '../../components/ui/index.js';
import { useSettings } from '../../hooks/useSettings.js';
import { useIsLargeText } from '../../styles/useIsLargeText.js';
import { Gauge } from './Gauge.js';
import { getMetrics } from './metrics.js';

const GAUGE_MAXIMUMS = { rpm: 4000, coolantC: 130, fuelPct: 100 };
const OPTIONAL_NAMES = ['defPct', 'batteryV', 'odometerKm'];
const STATE_NOTES = { pending: 'Waiting', missing: 'Not reported', stale: 'Out of date' };

/** `getReading(name)` returns `{ state, value }`, as `getLiveReading` does. */
export function ReadingsCard({ vehicle, getReading }) {
  const { settings } = useSettings();
  const isLargeText = useIsLargeText();
  const metrics = getMetrics(settings.region, vehicle.odometerUnit);

  function renderGauge([name, maximum]) {
    const { state, value } = getReading(name);
    const hasValue = value !== undefined;
    return (
      <Gauge
        key={name}
        label={metrics[name].label}
        text={hasValue ? metrics[name].formatValue(value) : undefined}
        note={STATE_NOTES[state]}
        fraction={hasValue ? value / maximum : undefined}
        isCurrent={state === 'current'}
      />
    );
  }

  function renderOptionalRow(name) {
    const { state, value } = getReading(name);
    if (value === undefined) return null;
    return (
      <DetailRow
        key={name}
        label={metrics[name].label}
        value={joinDetails([metrics[name].formatValue(value), STATE_NOTES[state]])}
        color={state === 'current' ? 'text' : 'muted'}
      />
    );
  }

  return (
    <Card>
      <Row wrap gap={isLargeText ? 'xl' : 'sm'} style={styles.gauges}>
        {Object.entries(GAUGE_MAXIMUMS).map(renderGauge)}
      </Row>
      {OPTIONAL_NAMES.map(renderOptionalRow)}
    </Card>
  );
}

const styles = StyleSheet.create({ gauges: { alignItems: 'flex-start' } });
