import { formatDate, LISTING_KIND_LABELS } from '@haulworthy/domain';
import { ConfirmButton } from '../../components/modal/ConfirmButton.js';
import { NotificationPermissionBanner } from '../../components/NotificationPermissionBanner.js';
import {
  AppText,
  Banner,
  Button,
  Card,
  DetailRow,
  EmptyState,
  QueryState,
  Screen,
  Stack,
} from '../../components/ui/index.js';
import { useAppForeground } from '../../hooks/useAppForeground.js';
import { useListing, useListingActions } from '../../hooks/useListings.js';
import { useSettings } from '../../hooks/useSettings.js';
import { ContactOwnerButton } from './ContactOwnerButton.js';
import { ListingBadges, ListingPrice } from './ListingFacts.js';
import { ListingGallery } from './ListingGallery.js';
import { ReportListingButton } from './ReportListingButton.js';

function ReviewBanner({ listing }) {
  if (listing.refusalReason) {
    return (
      <Banner tone="danger" title="Why we did not approve it" message={listing.refusalReason} />
    );
  }
  if (listing.state !== 'pending') return null;
  return (
    <>
      <Banner message="Only you can see this listing until we have checked it." />
      <NotificationPermissionBanner subject="alerts about this listing" />
    </>
  );
}

function CloseListingButton({ listingId }) {
  const { closeListing } = useListingActions(listingId);

  return (
    <ConfirmButton
      label="Close listing"
      variant="danger"
      confirmation={{
        title: 'Close this listing?',
        message: 'Drivers will no longer find it. Your conversations stay open.',
        confirmLabel: 'Close listing',
        isDestructive: true,
      }}
      onConfirm={closeListing}
    />
  );
}

function ListingDetails({ listing }) {
  const { settings } = useSettings();
  return (
    <>
      <ReviewBanner listing={listing} />
      <ListingGallery listing={listing} />
      <Card>
        <Stack gap="xs">
          <ListingPrice listing={listing} variant="display" />
          <AppText variant="heading" role="heading">
            {listing.title}
          </AppText>
        </Stack>
        <ListingBadges listing={listing} />
        {listing.description ? <AppText>{listing.description}</AppText> : null}
      </Card>
      <Card>
        <DetailRow label="Type" value={LISTING_KIND_LABELS[listing.region][listing.kind]} />
        <DetailRow label="Town" value={listing.town} />
        <DetailRow label="Offered by" value={listing.ownerName} />
        {listing.state === 'live' && (
          <DetailRow label="Listed" value={formatDate(listing.publishedAt, settings)} />
        )}
      </Card>
      {listing.isOwn && listing.state !== 'closed' && <CloseListingButton listingId={listing.id} />}
      {!listing.isOwn && (
        <>
          <Banner message="See it and its papers before you pay anything." />
          <ReportListingButton listing={listing} />
        </>
      )}
    </>
  );
}

export function ListingScreen({ route, navigation }) {
  const { listingId } = route.params;
  const query = useListing(listingId);
  useAppForeground(query.refetch);
  const listing = query.data;

  const footer = listing?.isOwn ? (
    <Button
      label={listing.state === 'closed' ? 'Edit and list again' : 'Edit listing'}
      onPress={() => navigation.navigate('EditListing', { listingId })}
    />
  ) : (
    <ContactOwnerButton listing={listing} />
  );
  if (query.error?.status === 404) {
    return (
      <Screen>
        <EmptyState
          icon="archive-outline"
          title={query.error.message}
          actionLabel="Go back"
          onAction={() => navigation.goBack()}
        />
      </Screen>
    );
  }
  return (
    <Screen footer={listing && footer}>
      <QueryState query={query} />
      {listing && <ListingDetails listing={listing} />}
    </Screen>
  );
}
