import { carrierWatchSchema } from '@haulworthy/domain';
import { FormProvider } from 'react-hook-form';
import {
  CheckField,
  FormError,
  submitForm,
  TextField,
  useSchemaForm,
} from '../../components/form/index.js';
import { AppText, Button, Card, Screen } from '../../components/ui/index.js';
import { ALERTS_OPTION } from './AlertsCard.js';

export function CarrierNumberForm({ onSubmit }) {
  const form = useSchemaForm(carrierWatchSchema, { number: '', alertsOn: true });
  const footer = (
    <>
      <FormError />
      <Button label="Check my record" onPress={() => submitForm(form, onSubmit)} />
    </>
  );
  return (
    <FormProvider {...form}>
      <Screen footer={footer}>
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
      </Screen>
    </FormProvider>
  );
}
