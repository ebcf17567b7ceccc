import { resetRequestSchema } from '@haulworthy/domain';
import { EmailField, FormScreen, useSchemaForm } from '../../components/form/index.js';
import { AppText, Card } from '../../components/ui/index.js';
import { useAuth } from '../../context/auth.js';

export function ResetPasswordScreen({ navigation, route }) {
  const { requestReset } = useAuth();
  const form = useSchemaForm(resetRequestSchema, { email: route.params.email });
  const openCodeScreen = () =>
    navigation.replace('NewPassword', resetRequestSchema.cast(form.getValues()));
  return (
    <FormScreen form={form} submitLabel="Send code" onSubmit={requestReset} onDone={openCodeScreen}>
      <Card>
        <AppText>We will email you a code to choose a new password.</AppText>
        <EmailField />
      </Card>
    </FormScreen>
  );
}
