import { brokerRatingSchema, countDaysBetween, formatCount, toPlainDate } from '@haulworthy/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import {
  ChoiceField,
  FormDialog,
  NumberField,
  useSchemaForm,
} from '../../components/form/index.js';
import { AppText, Button, Card } from '../../components/ui/index.js';
import { useBrokerRating } from '../../hooks/useBrokerRating.js';
import { useSettings } from '../../hooks/useSettings.js';

const formSchema = brokerRatingSchema.pick(['paid', 'daysToPay']);
const PAID_OPTIONS = [
  { value: true, label: 'Paid' },
  { value: false, label: 'Not paid' },
];

function getDefaultValues({ closedAt, paidOn }, rating, timeZone) {
  if (rating) return { paid: rating.paid, daysToPay: rating.daysToPay ?? '' };
  if (!paidOn) return { paid: null, daysToPay: '' };
  return {
    paid: true,
    daysToPay: Math.max(0, countDaysBetween(toPlainDate(closedAt, timeZone), paidOn)),
  };
}

function RatingDialog({ job, rating, onSubmit, onClose }) {
  const { settings } = useSettings();
  const form = useSchemaForm(formSchema, getDefaultValues(job, rating, settings.timeZone));
  const isPaid = useWatch({ control: form.control, name: 'paid' });
  return (
    <FormDialog
      form={form}
      title="Rate this broker"
      submitLabel="Save rating"
      onSubmit={onSubmit}
      onClose={onClose}
    >
      {!job.paidOn && (
        <ChoiceField
          name="paid"
          label="Did they pay for this load?"
          hint="If the payment is not due yet, rate them later."
          options={PAID_OPTIONS}
        />
      )}
      {isPaid && (
        <NumberField
          name="daysToPay"
          label="Days to pay"
          hint="From delivery to payment."
          keyboardType="number-pad"
        />
      )}
    </FormDialog>
  );
}

const describeRating = ({ paid, daysToPay }) =>
  paid ? `paid in ${formatCount(daysToPay, 'day')}` : 'not paid';

function RatingCard({ job }) {
  const { rating: storedRating, isLoading, saveRating } = useBrokerRating(job);
  const [isEditing, setIsEditing] = useState(false);
  if (isLoading) return null;
  // A payment makes "not paid" out of date, so the rating is offered again.
  const rating = job.paidOn && !storedRating?.paid ? undefined : storedRating;
  return (
    <Card title={`How did ${job.brokerName ?? `MC ${job.brokerMc}`} pay?`}>
      <AppText color="muted">
        {rating
          ? `Your rating: ${describeRating(rating)}.`
          : 'Your answer goes into its pay score. No one sees your name or your rate.'}
      </AppText>
      <Button
        label={rating ? 'Change rating' : 'Rate broker'}
        variant={rating ? 'text' : 'secondary'}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <RatingDialog
          job={job}
          rating={rating}
          onSubmit={saveRating}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Card>
  );
}

/** Renders nothing unless `job` is closed, names an MC number, and left the broker something to pay. */
export function RateBrokerPrompt({ job }) {
  const isPayable = !job.isCancelled || Number(job.cancellationFee) > 0;
  return job.state === 'closed' && job.brokerMc && isPayable ? <RatingCard job={job} /> : null;
}
