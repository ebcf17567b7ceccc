import { describePairedDriveTime, formatDuration } from '@haulworthy/domain';
import { AppText, Badge, Row, Stack } from '../ui/index.js';
import { getRemainingTone } from './LimitGauge.js';

function formatReason({ rule, label, driveMinutes }) {
  if (driveMinutes > 0) return `First limit: ${label.toLowerCase()}`;
  return rule.includes('_break') ? 'Break due now' : `Limit reached: ${label.toLowerCase()}`;
}

/** The answer to "how long may I still drive?", and the limit that decides it. */
export function DriveTimeLeft({ remainingTimes }) {
  const { driveMinutes, isUnconfirmed, limits } = remainingTimes;
  const pairedTime = describePairedDriveTime(remainingTimes);
  const tone = getRemainingTone(driveMinutes);
  const duration = formatDuration(driveMinutes);
  const reason = formatReason(limits[0]);
  return (
    <Stack
      gap="none"
      accessible
      aria-label={`Drive time left: ${duration}${isUnconfirmed ? ', unconfirmed' : ''}. ${reason}${pairedTime ? `. ${pairedTime}` : ''}`}
    >
      <Row spread wrap>
        <AppText variant="heading">Drive time left</AppText>
        {isUnconfirmed && <Badge tone="warning" label="Unconfirmed" />}
      </Row>
      <AppText variant="display" color={tone === 'success' ? 'text' : tone}>
        {duration}
      </AppText>
      <AppText variant="caption" color={tone === 'success' ? 'muted' : tone}>
        {reason}
      </AppText>
      {pairedTime !== undefined && <AppText>{pairedTime}</AppText>}
    </Stack>
  );
}
