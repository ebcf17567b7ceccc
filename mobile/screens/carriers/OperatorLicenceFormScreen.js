import { operatorLicenceSchema } from '@haulworthy/domain';
import { DateField, FormScreen, TextField, useSchemaForm } from '../../components/form/index.js';
import { Card } from '../../components/ui/index.js';
import { useOperatorLicence } from '../../hooks/useOperatorLicence.js';

export function OperatorLicenceFormScreen() {
  const { licence, saveLicence } = useOperatorLicence();
  const form = useSchemaForm(operatorLicenceSchema, {
    number: licence?.number ?? '',
    continuationDate: licence?.continuationDate ?? null,
  });
  return (
    <FormScreen form={form} onSubmit={saveLicence}>
      <Card>
        <TextField
          name="number"
          label="Licence number"
          hint="In the UK it is on the windscreen disc, such as OB1234567."
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <DateField
          name="continuationDate"
          label="Continuation date"
          hint="For an EU licence, choose its expiry date."
        />
      </Card>
    </FormScreen>
  );
}
