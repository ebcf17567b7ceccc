import { invitationCodeSchema } from '@haulworthy/domain';
import { useState } from 'react';
import { FormScreen, TextField, useSchemaForm } from '../../components/form/index.js';
import { ConfirmButton } from '../../components/modal/ConfirmButton.js';
import { AppText, Button, Card, Screen } from '../../components/ui/index.js';
import { useAuth } from '../../context/auth.js';
import { showToast } from '../../hooks/toast.js';
import { useMembershipActions } from '../../hooks/useMembershipActions.js';
import { SharingTerms } from './SharingTerms.js';

export function DeclineButton({ invitation }) {
  const { declineInvitation } = useMembershipActions();

  return (
    <ConfirmButton
      label="Decline invitation"
      variant="text"
      confirmation={{
        title: `Decline ${invitation.fleetName}?`,
        message: 'Nothing is shared. To join later, you need a new invitation.',
        confirmLabel: 'Decline',
        isDestructive: true,
      }}
      onConfirm={() => declineInvitation(invitation)}
    />
  );
}

function CodeForm({ invitation, onVerified }) {
  const { email } = useAuth().user;
  const { verifyCode, requestCode } = useMembershipActions();
  const form = useSchemaForm(invitationCodeSchema, { code: '' });

  async function sendNewCode() {
    await requestCode(invitation);
    showToast('New code sent');
  }

  return (
    <FormScreen
      form={form}
      submitLabel="See what is shared"
      onSubmit={async ({ code }) => ({ code, ...(await verifyCode(invitation, code)) })}
      onDone={onVerified}
    >
      <Card title={`${invitation.fleetName} invites you`}>
        <AppText>Enter the code we sent to {email}. Nothing is shared until you accept.</AppText>
        <TextField
          name="code"
          label="Code"
          keyboardType="number-pad"
          autoComplete="one-time-code"
        />
        <Button label="Send a new code" variant="secondary" onPress={sendNewCode} />
      </Card>
      <DeclineButton invitation={invitation} />
    </FormScreen>
  );
}

/** The driver proves their address, reads what will be shared, and accepts or declines. */
export function InvitationView({ invitation }) {
  const { acceptInvitation } = useMembershipActions();
  const [verification, setVerification] = useState();
  if (!verification) return <CodeForm invitation={invitation} onVerified={setVerification} />;
  const footer = (
    <>
      <Button
        label="Accept and join"
        onPress={() => acceptInvitation(invitation, verification.code)}
      />
      <DeclineButton invitation={invitation} />
    </>
  );
  return (
    <Screen footer={footer}>
      <Card title={`Join ${invitation.fleetName}?`}>
        <AppText color="muted">Its owner is {verification.ownerEmail}.</AppText>
      </Card>
      <SharingTerms />
    </Screen>
  );
}
