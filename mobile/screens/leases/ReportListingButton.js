import { LISTING_REPORT_REASON_LABELS, listingReportSchema, toOptions } from '@haulworthy/domain';
import { useState } from 'react';
import { ChoiceField, FormDialog, TextField, useSchemaForm } from '../../components/form/index.js';
import { Banner, Button } from '../../components/ui/index.js';
import { useListingActions } from '../../hooks/useListings.js';

function ReportDialog({ listingId, onClose }) {
  const { reportListing } = useListingActions(listingId);
  const form = useSchemaForm(listingReportSchema, { reason: null, note: '' });
  return (
    <FormDialog
      form={form}
      title="Report this listing"
      submitLabel="Send report"
      onSubmit={reportListing}
      onClose={onClose}
    >
      <ChoiceField name="reason" label="Reason" options={toOptions(LISTING_REPORT_REASON_LABELS)} />
      <TextField
        name="note"
        label="Details (optional)"
        hint="The owner is not told who reported it."
        multiline
      />
    </FormDialog>
  );
}

export function ReportListingButton({ listing }) {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      {listing.isReported ? (
        <Banner tone="success" message="You reported this listing. We will look into it." />
      ) : (
        <Button
          label="Report this listing"
          icon="flag-outline"
          variant="text"
          onPress={() => setIsDialogOpen(true)}
        />
      )}
      {isDialogOpen && (
        <ReportDialog listingId={listing.id} onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}
