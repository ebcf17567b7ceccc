import { deadlineSchema, formatDate, getNextDueDate } from '@haulworthy/domain';
import { DateField, FormDialog, useSchemaForm } from '../../components/form/index.js';
import { Banner } from '../../components/ui/index.js';
import { showToast } from '../../hooks/toast.js';
import { useDeadlines } from '../../hooks/useDeadlines.js';
import { useSettings } from '../../hooks/useSettings.js';

const formSchema = deadlineSchema.pick(['dueDate']);

export function RenewDialog({ deadline, today, onClose }) {
  const { saveDeadline } = useDeadlines();
  const { settings } = useSettings();
  const form = useSchemaForm(formSchema, { dueDate: getNextDueDate(deadline, today) });

  async function renewDeadline({ dueDate }) {
    await saveDeadline({ ...deadline, dueDate });
    showToast(`Next due ${formatDate(dueDate, settings)}`);
  }

  return (
    <FormDialog form={form} title="When is it due next?" onSubmit={renewDeadline} onClose={onClose}>
      <DateField name="dueDate" label="Next due date" hint="Check it against your new paperwork." />
      {deadline.docId ? (
        <Banner message="Replace the copy in your vault once you have the new one." />
      ) : null}
    </FormDialog>
  );
}
