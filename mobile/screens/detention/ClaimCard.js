import { CLAIM_STATUS_LABELS, toOptions } from '@haulworthy/domain';
import { Figure } from '../../components/figures.js';
import { Badge, Card, Chips, DetailRow } from '../../components/ui/index.js';
import { useAction } from '../../hooks/useAction.js';
import { useDetentionSessions } from '../../hooks/useDetentionSessions.js';
import { describeSession } from './describeSession.js';

/** The amount and status of a stopped session's claim. */
export function ClaimCard({ session }) {
  const { setClaimStatus } = useDetentionSessions();
  const { run: changeStatus } = useAction((status) => setClaimStatus(session, status));
  const { amount, duration, badge } = describeSession(session);
  if (!amount) {
    return (
      <Card>
        <Figure label="Time on site" value={duration} />
        <Badge {...badge} />
      </Card>
    );
  }
  return (
    <Card>
      <Figure label="Claim" value={amount} />
      <DetailRow label="Time on site" value={duration} />
      <Chips
        label="Claim status"
        options={toOptions(CLAIM_STATUS_LABELS)}
        value={session.claimStatus}
        onChange={changeStatus}
      />
    </Card>
  );
}
