import {
  CORRECTION_REASONS,
  dutyEntrySchema,
  dutyRevisionSchema,
  isImplausiblyLong,
} from '@haulworthy/domain';
import { DateTimeField, FormScreen, useSchemaForm } from '../../components/form/index.js';
import { Card } from '../../components/ui/index.js';
import { useAdapters } from '../../context/adapters.js';
import { useDutyActions } from '../../hooks/useDutyActions.js';
import { useDutyEntries } from '../../hooks/useDutyEntries.js';
import { useSettings } from '../../hooks/useSettings.js';
import { ReasonField } from './ReasonField.js';
import { StatusFields, toStatusChoice } from './StatusFields.js';

const formSchema = dutyEntrySchema
  .pick(['status', 'statusQualifier', 'start'])
  .concat(dutyRevisionSchema.pick(['reason']));

/** A driver has usually tapped late. After an implausibly long status, not at all. */
function guessStatus(currentEntry, context) {
  if (!currentEntry) return 'drive';
  if (!isImplausiblyLong(currentEntry, context)) return currentEntry.status;
  return currentEntry.status === 'rest' ? 'other' : 'rest';
}

export function BackdateScreen() {
  const now = useAdapters().clock.getNow();
  const { region } = useSettings().settings;
  const { currentEntry } = useDutyEntries();
  const { backdateChange } = useDutyActions();
  const form = useSchemaForm(formSchema, {
    status: guessStatus(currentEntry, { region, now }),
    statusQualifier: currentEntry?.statusQualifier ?? null,
    start: now,
    reason: CORRECTION_REASONS[0],
  });
  const submitChange = (values) =>
    backdateChange({ ...toStatusChoice(values), start: values.start }, values.reason);
  return (
    <FormScreen form={form} onSubmit={submitChange}>
      <Card>
        <StatusFields label="I changed to" />
        <DateTimeField name="start" label="Changed at" />
        <ReasonField />
      </Card>
    </FormScreen>
  );
}
