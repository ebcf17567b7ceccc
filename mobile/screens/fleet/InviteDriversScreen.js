import { fleetInvitationsSchema, formatCount, listEmailAddresses } from '@haulworthy/domain';
import { useWatch } from 'react-hook-form';
import { EmailField, FormScreen, useSchemaForm } from '../../components/form/index.js';
import { Banner, Card } from '../../components/ui/index.js';
import { showToast } from '../../hooks/toast.js';
import { useFleetActions } from '../../hooks/useFleetDashboard.js';

export function InviteDriversScreen({ navigation }) {
  const { inviteDrivers } = useFleetActions();
  const form = useSchemaForm(fleetInvitationsSchema, { emails: '' });
  const addressCount = listEmailAddresses(
    useWatch({ control: form.control, name: 'emails' }),
  ).length;

  function showInvitations({ invitedCount, memberCount }) {
    const memberNote = memberCount > 0 ? `. ${memberCount} already in your fleet.` : '';
    showToast(`${formatCount(invitedCount, 'invitation')} sent${memberNote}`);
    navigation.popTo('FleetInvitations');
  }

  return (
    <FormScreen
      form={form}
      submitLabel={addressCount > 1 ? `Send ${addressCount} invitations` : 'Send invitation'}
      onSubmit={({ emails }) => inviteDrivers(emails)}
      onDone={showInvitations}
    >
      <Card>
        <EmailField
          name="emails"
          label="Email addresses"
          hint="Type one, or paste a list."
          autoComplete="off"
          multiline
        />
      </Card>
      <Banner message="Each driver gets a code by email. Joining is free, and they need no account yet. You see nothing until they accept." />
    </FormScreen>
  );
}
