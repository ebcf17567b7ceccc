import { addJobToInvoiceDraft, createInvoiceDraft, invoiceSchema } from '@haulworthy/domain';
import { useWatch } from 'react-hook-form';
import { FormScreen, useSchemaForm } from '../../components/form/index.js';
import { QueryScreen } from '../../components/ui/index.js';
import { useInvoice, useInvoiceActions, useInvoiceTemplate } from '../../hooks/useInvoices.js';
import { useSettings } from '../../hooks/useSettings.js';
import { useToday } from '../../hooks/useToday.js';
import { CustomerFields, ShipmentFields, SupplierFields, TermsFields } from './InvoiceFields.js';
import { InvoiceLineFields } from './InvoiceLineFields.js';

/** `draft` has an `id` if it is already stored. */
function InvoiceForm({ draft, onDone }) {
  const { saveDraft } = useInvoiceActions(draft.id);
  const form = useSchemaForm(invoiceSchema, draft);
  const format = useWatch({ control: form.control, name: 'format' });
  return (
    <FormScreen form={form} submitLabel="Save draft" onSubmit={saveDraft} onDone={onDone}>
      <CustomerFields format={format} />
      {format === 'us_freight' && <ShipmentFields />}
      <InvoiceLineFields format={format} />
      <TermsFields format={format} />
      <SupplierFields format={format} />
    </FormScreen>
  );
}

/** The optional `route.params` are the `{ driverId, jobId }` of a closed job. */
export function NewInvoiceScreen({ navigation, route }) {
  const { settings } = useSettings();
  const today = useToday();
  const query = useInvoiceTemplate(route.params);
  if (!query.data) return <QueryScreen query={query} />;
  const { previousInvoice, customer, job } = query.data;
  const blankDraft = { ...createInvoiceDraft({ settings, today, previousInvoice }), ...customer };
  return (
    <InvoiceForm
      draft={job ? addJobToInvoiceDraft(blankDraft, job, settings.timeZone) : blankDraft}
      onDone={({ id }) => navigation.replace('Invoice', { invoiceId: id })}
    />
  );
}

export function EditInvoiceScreen({ route }) {
  const query = useInvoice(route.params.invoiceId);
  if (!query.data) return <QueryScreen query={query} />;
  return <InvoiceForm draft={query.data} />;
}
