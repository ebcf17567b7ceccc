import { carrierWatchSchema } from '@haulworthy/domain';
import { noop } from 'es-toolkit';
import { CheckField, FormScreen, TextField, useSchemaForm } from '../../components/form/index.js';
import { AppText, Card } from '../../components/ui/index.js';
import { ALERTS_OPTION } from './AlertsCard.js';

/** After `onSubmit` succeeds, the record replaces this form on the same screen. */
export function CarrierNumberForm({ onSubmit }) {
  const form = useSchemaForm(carrierWatchSchema, { number: '', alertsOn: true });
  return (
    <FormScreen form={form} submitLabel="Check my record" onSubmit={onSubmit} onDone={noop}>
      <Card title="See what brokers and officers see">
        <AppText color="muted">
          Your authority, insurance and safety rating, as FMCSA has them on file.
        </AppText>
        <TextField
          name="number"
          label="USDOT number"
          hint="If you are leased on, use your carrier’s."
          autoCapitalize="characters"
          autoCorrect={false}
          keyboardType="numbers-and-punctuation"
        />
        <CheckField name="alertsOn" {...ALERTS_OPTION} />
      </Card>
    </FormScreen>
  );
}
