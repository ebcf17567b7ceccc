import { CURRENCY_SYMBOLS, detentionSessionSchema } from '@haulworthy/domain';
import { pick } from 'es-toolkit';
import {
  FieldRow,
  FormScreen,
  NumberField,
  TextField,
  useSchemaForm,
} from '../../components/form/index.js';
import { ZonedTimeFields } from '../../components/form/ZonedTimeFields.js';
import { Card, MissingRecordScreen } from '../../components/ui/index.js';
import { useDetentionSession, useDetentionSessions } from '../../hooks/useDetentionSessions.js';

const EMPTY_VALUES = { ratePerHour: '', maxClaimAmount: '', appointmentAt: null };
const FIELD_NAMES = ['facility', 'timeZone', 'freeHours', ...Object.keys(EMPTY_VALUES)];
const formSchema = detentionSessionSchema.pick(FIELD_NAMES);

function TermsForm({ session }) {
  const { updateSession } = useDetentionSessions();
  const form = useSchemaForm(formSchema, { ...EMPTY_VALUES, ...pick(session, FIELD_NAMES) });
  const symbol = CURRENCY_SYMBOLS[session.currency];
  return (
    <FormScreen form={form} onSubmit={(values) => updateSession(session, () => values)}>
      <Card>
        <FieldRow>
          <NumberField name="ratePerHour" label="Hourly rate" unit={symbol} />
          <NumberField name="freeHours" label="Free hours" unit="h" />
        </FieldRow>
        <NumberField
          name="maxClaimAmount"
          label="Cap"
          unit={symbol}
          hint="The most this broker pays for a wait, if there is a limit."
        />
      </Card>
      <Card>
        <TextField name="facility" label="Facility" autoCapitalize="words" />
        <ZonedTimeFields
          name="appointmentAt"
          label="Appointment"
          timeZoneName="timeZone"
          timeZoneLabel="Facility time zone"
          hint="If you arrive early, free time starts at the appointment."
        />
      </Card>
    </FormScreen>
  );
}

export function DetentionTermsScreen({ route }) {
  const { session } = useDetentionSession(route.params.sessionId);
  return session ? <TermsForm session={session} /> : <MissingRecordScreen subject="detention" />;
}
