import { listVehicleMatches } from '@haulworthy/domain';
import { useConfirm } from '../../components/modal/ConfirmProvider.js';
import {
  AppText,
  Button,
  Card,
  EmptyState,
  QueryState,
  Screen,
} from '../../components/ui/index.js';
import { useAuth } from '../../context/auth.js';
import { useFleetsQuery } from '../../hooks/useFleet.js';
import { useMembershipActions } from '../../hooks/useMembershipActions.js';
import { useSettings } from '../../hooks/useSettings.js';
import { useVehicles } from '../../hooks/useVehicles.js';
import { formatMembershipDates } from './describeDriver.js';
import { DeclineButton, InvitationView } from './InvitationView.js';
import { SharingTerms } from './SharingTerms.js';

function VehicleMatches() {
  const { mergeVehicle } = useMembershipActions();
  const matches = listVehicleMatches(useVehicles().vehicles);
  if (matches.length === 0) return null;
  return (
    <Card title="Same vehicle?">
      <AppText>
        The fleet has a vehicle with the same number as yours. Merge them to keep your history and
        see the defects that other drivers report. If yours is off the road, the fleet sees that
        too.
      </AppText>
      {matches.map((match) => (
        <Button
          key={match.ownVehicle.id}
          label={`Merge ${match.fleetVehicle.reg}`}
          icon="git-merge-outline"
          onPress={() => mergeVehicle(match)}
        />
      ))}
    </Card>
  );
}

function Membership({ membership, invitations }) {
  const confirm = useConfirm();
  const { settings } = useSettings();
  const { leaveFleet } = useMembershipActions();

  async function confirmLeave() {
    const isConfirmed = await confirm({
      title: `Leave ${membership.fleetName}?`,
      message:
        'The owner sees nothing newer, and you keep all your records. Inspections you made as a member stay available to the fleet for the legal retention period.',
      confirmLabel: 'Leave',
      isDestructive: true,
    });
    if (isConfirmed) await leaveFleet();
  }

  return (
    <>
      <Card title={membership.fleetName}>
        <AppText color="muted">{formatMembershipDates(membership, settings)}</AppText>
      </Card>
      <VehicleMatches />
      {invitations.map((invitation) => (
        <Card key={invitation.id} title={`${invitation.fleetName} invites you`}>
          <AppText>To join them, leave {membership.fleetName} first.</AppText>
          <DeclineButton invitation={invitation} />
        </Card>
      ))}
      <SharingTerms />
      <Button label="Leave fleet" variant="danger" onPress={confirmLeave} />
    </>
  );
}

export function MyFleetScreen() {
  const { email } = useAuth().user;
  const query = useFleetsQuery();
  const { memberships = [], invitations = [] } = query.data ?? {};
  const membership = memberships.find(({ endedAt }) => !endedAt);
  const [invitation] = invitations;
  if (invitation && !membership)
    return <InvitationView key={invitation.id} invitation={invitation} />;
  return (
    <Screen>
      <QueryState query={query} />
      {membership && <Membership membership={membership} invitations={invitations} />}
      {query.data && !membership && (
        <EmptyState
          icon="people-outline"
          title="You do not drive for a fleet"
          message={`Ask the fleet’s owner to invite ${email}. Joining is free.`}
        />
      )}
    </Screen>
  );
}
