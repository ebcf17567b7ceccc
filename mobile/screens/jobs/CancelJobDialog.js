import { CURRENCY_SYMBOLS, jobSchema } from '@haulworthy/domain';
import { FormDialog, NumberField, useSchemaForm } from '../../components/form/index.js';
import { useJobs } from '../../hooks/useJobs.js';

export const cancellationSchema = jobSchema.pick(['cancellationFee', 'cancellationCosts']);

export function CancellationFields({ currency }) {
  const symbol = CURRENCY_SYMBOLS[currency];
  return (
    <>
      <NumberField
        name="cancellationFee"
        label="Cancellation fee"
        hint="What you are paid in place of the rate, if anything."
        unit={symbol}
      />
      <NumberField
        name="cancellationCosts"
        label="Actual costs"
        hint="Fuel and tolls that you already spent."
        unit={symbol}
      />
    </>
  );
}

export function CancelJobDialog({ job, onClose }) {
  const { cancelJob } = useJobs();
  const form = useSchemaForm(cancellationSchema, { cancellationFee: '', cancellationCosts: '' });
  return (
    <FormDialog
      form={form}
      title="Cancel this job"
      submitLabel="Save as cancelled"
      onSubmit={(values) => cancelJob(job, values)}
      onClose={onClose}
    >
      <CancellationFields currency={job.currency} />
    </FormDialog>
  );
}
