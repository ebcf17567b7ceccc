import { dutyEntrySchema, dutyRevisionSchema, formatDuration, UserError } from '@haulworthy/domain';
import { useState } from 'react';
import {
  DateTimeField,
  FormDialog,
  FormScreen,
  TextField,
  useSchemaForm,
} from '../../components/form/index.js';
import { useConfirm } from '../../components/modal/ConfirmProvider.js';
import { Button, Card } from '../../components/ui/index.js';
import { useDutyActions } from '../../hooks/useDutyActions.js';
import { useDutyEntries } from '../../hooks/useDutyEntries.js';
import { ReasonField } from './ReasonField.js';
import { StatusFields, toStatusChoice } from './StatusFields.js';

const reasonSchema = dutyRevisionSchema.pick(['reason']);
const formSchema = dutyEntrySchema.concat(reasonSchema);

function RemovalDialog({ onSubmit, onClose }) {
  const form = useSchemaForm(reasonSchema, { reason: '' });
  return (
    <FormDialog
      form={form}
      title="Remove this entry?"
      submitLabel="Remove"
      onSubmit={onSubmit}
      onClose={onClose}
    >
      <ReasonField />
    </FormDialog>
  );
}

/** Corrects the entry `entryId`, or adds one from `start` to `end`. */
export function EntryScreen({ navigation, route }) {
  const { entryId, start, end } = route.params;
  const confirm = useConfirm();
  const { entries } = useDutyEntries();
  const { correctEntry, removeEntry, countReplacedDriveMinutes } = useDutyActions();
  const [isRemoving, setIsRemoving] = useState(false);
  const entry = entries.find(({ id }) => id === entryId) ?? { start, end };
  const form = useSchemaForm(formSchema, {
    status: entry.status,
    statusQualifier: entry.statusQualifier ?? null,
    start: entry.start,
    end: entry.end ?? null,
    details: { note: '', ...entry.details },
    reason: '',
  });

  async function saveEntry({ reason, ...fields }) {
    const correctedEntry = { ...fields, ...toStatusChoice(fields), id: entryId };
    const replacedMinutes = countReplacedDriveMinutes(correctedEntry);
    const confirmation = {
      title: 'Replace driving time?',
      message: `This entry takes the place of ${formatDuration(replacedMinutes)} that you logged as driving.`,
      confirmLabel: 'Replace',
    };
    if (replacedMinutes > 0 && !(await confirm(confirmation))) {
      throw new UserError('Not saved. Change the times to keep your driving.');
    }
    await correctEntry(correctedEntry, reason);
  }

  async function submitRemoval({ reason }) {
    form.reset();
    await removeEntry(entry, reason);
    navigation.goBack();
  }

  return (
    <FormScreen form={form} onSubmit={saveEntry}>
      <Card>
        <StatusFields label="Status" />
        <DateTimeField name="start" label="Start" />
        <DateTimeField
          name="end"
          label="End"
          hint={entry.end ? undefined : 'Leave empty if it is still going on.'}
          isClearable={!entry.end}
        />
        <TextField
          name="details.note"
          multiline
          label="Note"
          hint="Optional. For example, why you could not stop in time."
        />
      </Card>
      <Card>
        <ReasonField />
      </Card>
      {entry.id ? (
        <Button
          label="Remove entry"
          icon="trash-outline"
          variant="danger"
          onPress={() => setIsRemoving(true)}
        />
      ) : null}
      {isRemoving && (
        <RemovalDialog onSubmit={submitRemoval} onClose={() => setIsRemoving(false)} />
      )}
    </FormScreen>
  );
}
