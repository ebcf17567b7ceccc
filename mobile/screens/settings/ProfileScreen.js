import { settingsSchema } from '@haulworthy/domain';
import { FormScreen, TextField, useSchemaForm } from '../../components/form/index.js';
import { Card } from '../../components/ui/index.js';
import { useSettings } from '../../hooks/useSettings.js';

const formSchema = settingsSchema.pick(['name', 'company']);

export function ProfileScreen() {
  const { settings, updateSettings } = useSettings();
  const form = useSchemaForm(formSchema, {
    name: settings.name ?? '',
    company: settings.company ?? '',
  });
  return (
    <FormScreen form={form} onSubmit={updateSettings}>
      <Card>
        <TextField name="name" label="Your name" autoComplete="name" autoCapitalize="words" />
        <TextField
          name="company"
          label="Company"
          hint="Printed on your reports and claims."
          autoCapitalize="words"
        />
      </Card>
    </FormScreen>
  );
}
