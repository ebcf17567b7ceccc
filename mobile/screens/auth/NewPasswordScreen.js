import { MIN_PASSWORD_LENGTH, resetConfirmationSchema } from '@haulworthy/domain';
import {
  FormScreen,
  PasswordField,
  TextField,
  useSchemaForm,
} from '../../components/form/index.js';
import { AppText, Button, Card } from '../../components/ui/index.js';
import { useAuth } from '../../context/auth.js';
import { showToast } from '../../hooks/toast.js';

export function NewPasswordScreen({ route }) {
  const { email } = route.params;
  const { confirmReset, requestReset } = useAuth();
  const form = useSchemaForm(resetConfirmationSchema, { email, code: '', password: '' });

  async function resendCode() {
    await requestReset({ email });
    showToast('A new code is on its way.');
  }

  return (
    <FormScreen form={form} submitLabel="Set password" onSubmit={confirmReset}>
      <Card>
        <AppText>If {email} has an account, we have sent it a code.</AppText>
        <TextField
          name="code"
          label="Code"
          keyboardType="number-pad"
          autoComplete="one-time-code"
        />
        <PasswordField
          label="New password"
          autoComplete="new-password"
          hint={`At least ${MIN_PASSWORD_LENGTH} characters. Your other phones will be signed out.`}
        />
      </Card>
      <Button label="Send a new code" variant="text" onPress={resendCode} />
    </FormScreen>
  );
}
