import { formatDay, formatTime, listRestProgress, MINUTE_MS, toInstant } from '@haulworthy/domain';
import { AppText, Card, ListRow, Stack } from '../../components/ui/index.js';
import { useHours } from '../../hooks/useHours.js';
import { useSettings } from '../../hooks/useSettings.js';

function CompletionTime({ instant, isToday }) {
  const { settings } = useSettings();
  return (
    <Stack gap="none">
      <AppText variant="label" align="right">
        {formatTime(instant, settings)}
      </AppText>
      {!isToday && (
        <AppText variant="caption" color="muted" align="right">
          {formatDay(instant, settings)}
        </AppText>
      )}
    </Stack>
  );
}

// A time is shown without seconds, so it is rounded up: leaving at the time shown is legal.
const roundUpToMinute = (instant) =>
  toInstant(Math.ceil(Date.parse(instant) / MINUTE_MS) * MINUTE_MS);

export function RestCard() {
  const hours = useHours();
  const options = listRestProgress(hours);
  const pendingOptions = options.filter((option) => !option.isComplete);
  const completeOption = options.findLast((option) => option.isComplete);
  if (hours.currentEntry?.status !== 'rest' && pendingOptions.length === 0) return null;
  return (
    <Card title="This stop becomes">
      {completeOption && (
        <ListRow
          icon="checkmark-circle"
          iconColor="success"
          title={`${completeOption.label} complete`}
          subtitle={completeOption.benefit}
        />
      )}
      {pendingOptions.map(({ kind, label, benefit, completesAt }) => (
        <ListRow
          key={kind}
          title={label}
          subtitle={benefit}
          trailing={
            <CompletionTime
              instant={roundUpToMinute(completesAt)}
              isToday={completesAt < hours.today.end}
            />
          }
        />
      ))}
    </Card>
  );
}
