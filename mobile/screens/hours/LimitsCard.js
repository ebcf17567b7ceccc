import { formatDay, formatDuration, formatTime, toInstant } from '@haulworthy/domain';
import { LimitGauge } from '../../components/hours/LimitGauge.js';
import { Card, DetailRow, Stack } from '../../components/ui/index.js';
import { useHours } from '../../hooks/useHours.js';
import { useSettings } from '../../hooks/useSettings.js';

// These rarely bind, so their gauges appear only when they could within a shift.
const OCCASIONAL_RULES = ['wt_night_work', 'wt_weekly_average', 'eu_weekly_rest_compensation'];
const NEAR_MINUTES = 10 * 60;

const isShown = ({ rule, driveMinutes }) =>
  !OCCASIONAL_RULES.includes(rule) || driveMinutes <= NEAR_MINUTES;

const formatOptional = (minutes) => (minutes ? formatDuration(minutes) : undefined);

function Allowances({ allowances, limits }) {
  const { settings } = useSettings();
  const { recap, compensation = [] } = allowances;
  // Compensation is due when a week ends in UTC, which is on the Sunday.
  const formatDueDay = (dueAt) =>
    formatDay(toInstant(Date.parse(dueAt) - 1), { ...settings, timeZone: 'UTC' });
  // A count of 0 cannot be too high, so it needs no mark.
  const markUnconfirmed = (value, rule) =>
    value && limits.find((limit) => limit.rule === rule).isUnconfirmed
      ? `${value}, unconfirmed`
      : value;
  return (
    <Stack gap="sm">
      <DetailRow
        label="10-hour days left"
        value={markUnconfirmed(allowances.extensionsLeft, 'eu_daily_driving')}
      />
      <DetailRow
        label="Reduced daily rests left"
        value={markUnconfirmed(allowances.reducedRestsLeft, 'eu_weekly_rest')}
      />
      <DetailRow
        label="Break still owed this shift"
        value={formatOptional(allowances.breakOwedMinutes)}
        color="warning"
      />
      <DetailRow
        label="Next weekly rest, at least"
        value={formatOptional(allowances.nextWeeklyRestMinutes)}
      />
      {compensation.map(({ minutes, dueAt }, index) => (
        <DetailRow
          key={index}
          label="Compensation owed"
          value={`${formatDuration(minutes)} by ${formatDueDay(dueAt)}`}
          color="warning"
        />
      ))}
      <DetailRow
        label="Average working week"
        value={formatOptional(allowances.averageWeekMinutes)}
      />
      {recap && (
        <DetailRow
          label={`Recap at ${formatTime(recap.at, settings)}`}
          value={markUnconfirmed(`${formatDuration(recap.minutes)} back`, 'us_cycle')}
        />
      )}
    </Stack>
  );
}

export function LimitsCard() {
  const { limits, allowances } = useHours().remainingTimes;
  return (
    <Card title="Limits">
      {limits.filter(isShown).map((limit) => (
        <LimitGauge key={limit.rule} limit={limit} />
      ))}
      {Object.keys(allowances).length > 0 && <Allowances allowances={allowances} limits={limits} />}
    </Card>
  );
}
