import { formatDuration } from '@haulworthy/domain';
import { AppText, Badge, ProgressBar, Row, Stack } from '../ui/index.js';

const LOW_MINUTES = 30;

export function getRemainingTone(minutes) {
  if (minutes === 0) return 'danger';
  return minutes <= LOW_MINUTES ? 'warning' : 'success';
}

/** `limit` is one of `remainingTimes.limits`. */
export function LimitGauge({ limit: { label, remainingMinutes, limitMinutes, isUnconfirmed } }) {
  const tone = getRemainingTone(remainingMinutes);
  const remaining = `${formatDuration(remainingMinutes)} left`;
  return (
    <Stack
      gap="xs"
      accessible
      aria-label={`${label}: ${remaining}${isUnconfirmed ? ', unconfirmed' : ''}`}
    >
      <Row spread wrap>
        <AppText>{label}</AppText>
        <AppText variant="label" color={tone === 'success' ? 'text' : tone}>
          {remaining}
        </AppText>
      </Row>
      <Row>
        <Stack fill>
          <ProgressBar
            label={label}
            fraction={remainingMinutes / limitMinutes}
            tone={isUnconfirmed ? 'warning' : tone}
          />
        </Stack>
        {isUnconfirmed && <Badge tone="warning" label="Unconfirmed" />}
      </Row>
    </Stack>
  );
}
