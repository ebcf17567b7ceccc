import { getCurrentVehicleField } from '@haulworthy/domain';
import { useQueryClient } from '@tanstack/react-query';
import { deleteMembership, postInvitationAction, postVehicleLink } from '../api/fleets.js';
import { useDatabase } from '../context/database.js';
import { useSettings } from './useSettings.js';
import { SHARED_VEHICLES_NAME } from './useSharedVehicles.js';

/** What a driver does with invitations and their membership. */
export function useMembershipActions() {
  const { api, sync } = useDatabase();
  const { settings, updateSettings } = useSettings();
  const queryClient = useQueryClient();

  /** Reloads after a failure too, because the server may have acted and its response been lost. */
  const reloadAfter = (request) =>
    request.finally(async () => {
      await queryClient.invalidateQueries({ queryKey: ['fleets'] });
      await queryClient.invalidateQueries({ queryKey: [SHARED_VEHICLES_NAME] });
    });

  /** Syncs first, so that the server knows the earlier records whatever the phone's clock says. */
  async function acceptInvitation({ id }, code) {
    await sync.runRecords();
    await reloadAfter(postInvitationAction(api, id, 'accept', { code }));
  }

  /** Syncs first, so that the fleet gets the last records of the membership. */
  async function leaveFleet() {
    await sync.runRecords();
    await reloadAfter(deleteMembership(api));
  }

  async function mergeVehicle({ ownVehicle, fleetVehicle }) {
    await sync.runRecords();
    const link = { vehicleId: ownVehicle.id, fleetVehicleId: fleetVehicle.id };
    await reloadAfter(postVehicleLink(api, link));
    const field = getCurrentVehicleField(ownVehicle);
    if (settings[field] === fleetVehicle.id) await updateSettings({ [field]: ownVehicle.id });
  }

  return {
    requestCode: ({ id }) => postInvitationAction(api, id, 'code'),
    verifyCode: ({ id }, code) => postInvitationAction(api, id, 'verify', { code }),
    acceptInvitation,
    declineInvitation: ({ id }) => reloadAfter(postInvitationAction(api, id, 'decline')),
    leaveFleet,
    mergeVehicle,
  };
}
