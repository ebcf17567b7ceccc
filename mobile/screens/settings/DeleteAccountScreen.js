import { accountDeletionSchema } from '@haulworthy/domain';
import { FormScreen, PasswordField, useSchemaForm } from '../../components/form/index.js';
import { AppText, Banner, Card } from '../../components/ui/index.js';
import { useAuth } from '../../context/auth.js';

export function DeleteAccountScreen() {
  const { deleteAccount } = useAuth();
  const form = useSchemaForm(accountDeletionSchema, { password: '' });
  return (
    <FormScreen
      form={form}
      submitLabel="Delete everything"
      submitVariant="danger"
      onSubmit={deleteAccount}
    >
      <Banner
        tone="danger"
        title="This cannot be undone"
        message="Your inspections, hours, jobs, documents and photos are removed from this phone and from our server."
      />
      <Card>
        <AppText>
          The law may require you to keep inspection and hours records, so export your data first.
          Cancel any subscription in your app store.
        </AppText>
        <PasswordField hint="Enter your password to confirm." />
      </Card>
    </FormScreen>
  );
}
