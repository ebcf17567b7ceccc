import { formatListingPrice } from '@haulworthy/domain';
import { AppText, Badge, Row } from '../../components/ui/index.js';

const STATE_BADGES = {
  pending: { label: 'Awaiting approval', tone: 'warning', icon: 'time' },
  live: { label: 'Live', tone: 'success' },
  closed: { label: 'Closed', tone: 'muted', icon: 'archive' },
  refused: { label: 'Not approved', tone: 'danger' },
};

export function ListingPrice({ listing, variant }) {
  return (
    <AppText variant={variant}>
      {formatListingPrice(listing.pricePerWeek, listing.currency)}
      <AppText color="muted"> a week</AppText>
    </AppText>
  );
}

/** The verified badge and, for the owner, the state. */
export function ListingBadges({ listing: { isOwn, state, refusalReason, verified } }) {
  if (!isOwn && !verified) return null;
  return (
    <Row wrap gap="xs">
      {isOwn && <Badge {...STATE_BADGES[refusalReason ? 'refused' : state]} />}
      {verified && <Badge label="Verified" tone="success" icon="shield-checkmark" />}
    </Row>
  );
}
