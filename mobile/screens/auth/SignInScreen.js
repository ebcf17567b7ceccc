import { loginSchema } from '@haulworthy/domain';
import {
  EmailField,
  FormScreen,
  PasswordField,
  useSchemaForm,
} from '../../components/form/index.js';
import { Banner, Button, Card } from '../../components/ui/index.js';
import { useAuth } from '../../context/auth.js';

export function SignInScreen({ navigation }) {
  const { signIn, notice, email = '' } = useAuth();
  const form = useSchemaForm(loginSchema, { email, password: '' });
  return (
    <FormScreen form={form} submitLabel="Sign in" onSubmit={signIn}>
      {notice && <Banner message={notice} />}
      <Card>
        <EmailField />
        <PasswordField />
      </Card>
      <Button
        label="Forgot your password?"
        variant="text"
        onPress={() => navigation.navigate('ResetPassword', { email: form.getValues('email') })}
      />
    </FormScreen>
  );
}
