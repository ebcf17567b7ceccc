import {
  AppText,
  Badge,
  Button,
  Card,
  EmptyState,
  IconButton,
  Row,
  Stack,
} from '../../components/ui/index.js';
import { PagedListScreen } from '../../components/ui/PagedListScreen.js';
import { showToast } from '../../hooks/toast.js';
import { useFleetActions, useSentInvitations } from '../../hooks/useFleetDashboard.js';

const STATE_BADGES = {
  pending: { label: 'Waiting', icon: 'time-outline' },
  declined: { label: 'Declined', tone: 'danger', icon: 'close-circle' },
  expired: { label: 'Expired', tone: 'warning' },
};

export function InvitationsScreen({ navigation }) {
  const { inviteDrivers, withdrawInvitation } = useFleetActions();

  async function resendInvitation({ email }) {
    await inviteDrivers(email);
    showToast('Invitation sent again');
  }

  const renderInvitation = (invitation) => (
    <Card>
      <Row gap="none">
        <Stack gap="xs" fill>
          <AppText variant="label">{invitation.email}</AppText>
          <Badge {...STATE_BADGES[invitation.state]} />
        </Stack>
        <IconButton
          icon="paper-plane-outline"
          label={`Send again to ${invitation.email}`}
          onPress={() => resendInvitation(invitation)}
        />
        <IconButton
          icon="trash-outline"
          color="danger"
          label={`Withdraw ${invitation.email}`}
          onPress={() => withdrawInvitation(invitation.id)}
        />
      </Row>
    </Card>
  );
  return (
    <PagedListScreen
      {...useSentInvitations()}
      renderItem={renderInvitation}
      empty={
        <EmptyState
          icon="mail-outline"
          title="No open invitations"
          message="Drivers who accepted are on the dashboard."
        />
      }
      footer={
        <Button
          label="Invite drivers"
          icon="person-add-outline"
          onPress={() => navigation.navigate('InviteDrivers')}
        />
      }
    />
  );
}
