import {
  calculateSessionClaim,
  CLAIM_STATUS_LABELS,
  formatDuration,
  formatMoney,
  joinDetails,
  MINUTE_MS,
} from '@haulworthy/domain';

const CLAIM_STATUS_BADGES = {
  draft: { tone: 'warning', icon: 'create' },
  sent: { tone: 'primary', icon: 'paper-plane' },
  paid: { tone: 'success' },
  refused: { tone: 'danger' },
};

export const DUPLICATE_BADGE = { label: 'Timed twice, not counted', tone: 'warning' };

/** Returns the props of the session's `badge`, and the texts `amount`, `duration` and `summary`. */
export function describeSession(session) {
  if (session.duplicateOfId) return { badge: DUPLICATE_BADGE, summary: DUPLICATE_BADGE.label };
  if (!session.departAt) {
    return {
      badge: { label: 'Clock running', tone: 'primary', icon: 'hourglass' },
      summary: 'Clock running',
    };
  }
  const { elapsedMs, billableMs, claimAmount } = calculateSessionClaim(session);
  const duration = formatDuration(elapsedMs / MINUTE_MS);
  if (billableMs === 0) {
    return {
      badge: { label: 'Within free time', icon: 'checkmark' },
      duration,
      summary: `${duration} · Within free time`,
    };
  }
  const label = CLAIM_STATUS_LABELS[session.claimStatus];
  const amount = claimAmount && formatMoney(claimAmount, session.currency);
  return {
    badge: { label, ...CLAIM_STATUS_BADGES[session.claimStatus] },
    amount,
    duration,
    summary: joinDetails([duration, amount, label]),
  };
}
