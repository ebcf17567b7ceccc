import { formatCount, formatJobRoute, formatMoney, formatMonth } from '@haulworthy/domain';
import { TrendChart } from '../../components/charts/TrendChart.js';
import { Dialog } from '../../components/modal/Dialog.js';
import { AppText, Badge, Card, DetailRow, Row, Stack } from '../../components/ui/index.js';
import { PER_DISTANCE_LABELS } from '../calculator/unitLabels.js';

const formatShortMonth = (month) => formatMonth(month, 'LLL yyyy');

function describeTrend({ trendPct, months }) {
  const monthName = formatMonth(months.at(-2).month, 'LLL');
  if (trendPct === 0) return { label: `Level with ${monthName}`, icon: 'remove' };
  return trendPct > 0
    ? { label: `Up ${trendPct}% on ${monthName}`, icon: 'trending-up', tone: 'success' }
    : { label: `Down ${-trendPct}% on ${monthName}`, icon: 'trending-down', tone: 'danger' };
}

/** `lane` is a result of `summarizeLane`, with an optional `community`. */
export function LaneCard({ lane, onPress }) {
  const formatRate = (rate) => formatMoney(rate, lane.currency);
  return (
    <Card title={formatJobRoute(lane)} onPress={onPress}>
      <Stack gap="xs">
        <Row wrap spread>
          <AppText variant="title">
            {formatRate(lane.medianRate)}
            <AppText color="muted"> a {PER_DISTANCE_LABELS[lane.distanceUnit]}</AppText>
          </AppText>
          {lane.trendPct !== undefined && <Badge {...describeTrend(lane)} />}
        </Row>
        <AppText variant="caption" color="muted">
          {lane.jobCount === 1
            ? 'From 1 job'
            : `Median of ${formatCount(lane.jobCount, 'job')}, from ${formatRate(lane.minRate)} to ${formatRate(lane.maxRate)}`}
        </AppText>
      </Stack>
      {lane.community && (
        <DetailRow
          label={`Community, ${lane.community.fleetCount} fleets`}
          value={formatRate(lane.community.medianRate)}
        />
      )}
    </Card>
  );
}

export function LaneHistoryDialog({ lane, onClose }) {
  const formatRate = (rate) => formatMoney(rate, lane.currency);
  const points = lane.months.map(({ month, medianRate }) => ({
    id: month,
    at: month,
    value: Number(medianRate),
  }));
  return (
    <Dialog title={formatJobRoute(lane)} onClose={onClose}>
      <AppText color="muted">
        Median rate for a loaded {PER_DISTANCE_LABELS[lane.distanceUnit]}
      </AppText>
      {points.length > 1 && (
        <TrendChart
          label="Rate"
          points={points}
          formatValue={formatRate}
          formatInstant={formatShortMonth}
        />
      )}
      {[...lane.months].reverse().map(({ month, jobCount, medianRate }) => (
        <DetailRow
          key={month}
          label={`${formatShortMonth(month)} · ${formatCount(jobCount, 'job')}`}
          value={formatRate(medianRate)}
        />
      ))}
    </Dialog>
  );
}
