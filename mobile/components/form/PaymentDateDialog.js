import { defineDate } from '@haulworthy/domain';
import { object } from 'yup';
import { useToday } from '../../hooks/useToday.js';
import { DateField } from './DateField.js';
import { FormDialog } from './FormDialog.js';
import { useSchemaForm } from './useSchemaForm.js';

const formSchema = object({
  paidOn: defineDate('Payment date')
    .required()
    .test(
      'past',
      'That date is in the future.',
      (paidOn, { options }) => paidOn <= options.context.today,
    ),
});

/** Calls `onSubmit({ paidOn })`. */
export function PaymentDateDialog({ onSubmit, onClose }) {
  const today = useToday();
  const form = useSchemaForm(formSchema, { paidOn: today }, { context: { today } });
  return (
    <FormDialog form={form} title="Mark as paid" onSubmit={onSubmit} onClose={onClose}>
      <DateField name="paidOn" label="Paid on" />
    </FormDialog>
  );
}
