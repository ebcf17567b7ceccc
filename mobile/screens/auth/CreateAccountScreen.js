import {
  MIN_PASSWORD_LENGTH,
  REGION_LABELS,
  registrationSchema,
  settingsSchema,
  toOptions,
} from '@haulworthy/domain';
import {
  ChoiceField,
  EmailField,
  FormScreen,
  PasswordField,
  TextField,
  useSchemaForm,
} from '../../components/form/index.js';
import { Card } from '../../components/ui/index.js';
import { useAuth } from '../../context/auth.js';

const formSchema = registrationSchema.shape({ name: settingsSchema.fields.name.required() });

export function CreateAccountScreen() {
  const { register } = useAuth();
  const form = useSchemaForm(formSchema, { region: null, name: '', email: '', password: '' });
  return (
    <FormScreen form={form} submitLabel="Create account" onSubmit={register}>
      <Card>
        <ChoiceField
          name="region"
          label="Where do you drive?"
          hint="This sets your checklist, hours rules and units."
          options={toOptions(REGION_LABELS)}
        />
        <TextField
          name="name"
          label="Your name"
          hint="Printed on your reports."
          autoComplete="name"
          autoCapitalize="words"
        />
        <EmailField />
        <PasswordField
          autoComplete="new-password"
          hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
        />
      </Card>
    </FormScreen>
  );
}
