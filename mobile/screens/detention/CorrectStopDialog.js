import { detentionSessionSchema, formatTimeZone } from '@haulworthy/domain';
import { object } from 'yup';
import {
  DateTimeField,
  FormDialog,
  TextField,
  useSchemaForm,
} from '../../components/form/index.js';
import { useDetentionSessions } from '../../hooks/useDetentionSessions.js';
import { useNow } from '../../hooks/useNow.js';

const { arriveAt, departAt, correctionReason } = detentionSessionSchema.fields;
const formSchema = object({
  arriveAt,
  departAt: departAt.required(),
  correctionReason: correctionReason.required('Say why the clock was not stopped on time.'),
});

export function CorrectStopDialog({ session, onClose }) {
  const { correctStop } = useDetentionSessions();
  const now = useNow();
  const form = useSchemaForm(formSchema, {
    arriveAt: session.arriveAt,
    departAt: session.departAt ?? now,
    correctionReason: session.correctionReason ?? '',
  });
  return (
    <FormDialog
      form={form}
      title="When did you leave?"
      onSubmit={(values) => correctStop(session, values)}
      onClose={onClose}
    >
      <DateTimeField
        name="departAt"
        label="Departure"
        timeZone={session.timeZone}
        hint={formatTimeZone(session.timeZone)}
      />
      <TextField
        name="correctionReason"
        label="Reason"
        hint="The claim marks this time as entered by hand, and prints the reason."
        multiline
      />
    </FormDialog>
  );
}
