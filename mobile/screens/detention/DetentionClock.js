import { calculateSessionClaim, formatMoney, formatTime, formatTimeZone } from '@haulworthy/domain';
import { Duration } from 'luxon';
import { Figure } from '../../components/figures.js';
import { Badge, Stack } from '../../components/ui/index.js';
import { useNow } from '../../hooks/useNow.js';
import { useSettings } from '../../hooks/useSettings.js';
import { DUPLICATE_BADGE } from './describeSession.js';

const TICK_INTERVAL_MS = 1000;

function ChargeBadge({ session, now }) {
  const { region } = useSettings().settings;
  if (session.duplicateOfId) return <Badge {...DUPLICATE_BADGE} />;
  const { timeZone, currency } = session;
  const { freeEndAt, claimAmount } = calculateSessionClaim(session, now);
  if (Date.parse(now) < Date.parse(freeEndAt)) {
    const time = formatTime(freeEndAt, { region, timeZone });
    return <Badge label={`Free until ${time} ${formatTimeZone(timeZone)}`} icon="time-outline" />;
  }
  const label = claimAmount
    ? `${formatMoney(claimAmount, currency)} to claim so far`
    : 'Free time is over';
  return <Badge label={label} tone="warning" icon="cash" />;
}

/** The ticking time of a running session. */
export function DetentionClock({ session }) {
  const now = useNow(TICK_INTERVAL_MS);
  const elapsedMs = Math.max(0, Date.parse(now) - Date.parse(session.arriveAt));
  return (
    <Stack gap="xs">
      <Figure
        label={`Waiting at ${session.facility}`}
        value={Duration.fromMillis(elapsedMs).toFormat('h:mm:ss')}
      />
      <ChargeBadge session={session} now={now} />
    </Stack>
  );
}
