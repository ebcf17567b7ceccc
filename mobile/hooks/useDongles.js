import { omit, omitBy } from 'es-toolkit';
import { useAdapters } from '../context/adapters.js';
import { useLocalValue } from './useLocalValue.js';

/**
 * The dongle of each vehicle: `{ id, name, protocolNumber }`. Pairings do not sync, because iOS
 * gives a device a different id on each phone.
 */
export function useDongles() {
  const { bluetooth } = useAdapters();
  const [donglesByVehicleId = {}, setDongles] = useLocalValue('obdDongles');
  return {
    /** False in Expo Go. */
    canUseDongles: bluetooth.hasNativeModule(),
    getDongle: (vehicleId) => donglesByVehicleId[vehicleId],
    findVehicleId: (dongleId) =>
      Object.keys(donglesByVehicleId).find((id) => donglesByVehicleId[id].id === dongleId),
    /** A dongle belongs to one vehicle, so that its readings never enter another's history. */
    saveDongle: (vehicleId, dongle) =>
      setDongles({
        ...omitBy(donglesByVehicleId, ({ id }) => id === dongle.id),
        [vehicleId]: dongle,
      }),
    forgetDongle: (vehicleId) => setDongles(omit(donglesByVehicleId, [vehicleId])),
  };
}
