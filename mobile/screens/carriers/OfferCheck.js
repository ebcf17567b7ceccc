import { brokerOfferSchema, compareBrokerOffer, UserError } from '@haulworthy/domain';
import { EmailField, FormDialog, TextField, useSchemaForm } from '../../components/form/index.js';
import { AppText, Card } from '../../components/ui/index.js';
import { FactList } from './FactList.js';

const RESULTS = {
  match: { tone: 'success', value: 'Matches FMCSA’s record' },
  mismatch: { tone: 'danger', value: 'Differs from FMCSA’s record' },
  unregistered: { tone: 'muted', value: 'FMCSA has none to compare' },
};

export function BrokerOfferDialog({ offer, onSubmit, onClose }) {
  const form = useSchemaForm(brokerOfferSchema, offer ?? { phone: '', email: '', dotNumber: '' });

  function submitOffer(values) {
    if (!Object.values(values).some(Boolean)) throw new UserError('Fill in at least one field.');
    onSubmit(values);
  }

  return (
    <FormDialog
      form={form}
      title="Who sent the offer?"
      submitLabel="Compare"
      onSubmit={submitOffer}
      onClose={onClose}
    >
      <TextField name="phone" label="Their phone" keyboardType="phone-pad" autoComplete="off" />
      <EmailField label="Their email" autoComplete="off" />
      <TextField name="dotNumber" label="Their USDOT number" keyboardType="number-pad" />
    </FormDialog>
  );
}

export function BrokerOfferCard({ offer, snapshot }) {
  const facts = compareBrokerOffer(offer, snapshot).map(({ field, label, offered, result }) => ({
    key: field,
    label: `${label}: ${offered}`,
    ...RESULTS[result],
  }));
  return (
    <Card title="The offer">
      <FactList facts={facts} />
      <AppText variant="caption" color="muted">
        Caller ID and email senders can be faked. To be sure, call the registered number.
      </AppText>
    </Card>
  );
}
