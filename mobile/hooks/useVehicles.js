import { getTravellingHeight, normalizeRegistration, UserError } from '@haulworthy/domain';
import { sortBy } from 'es-toolkit';
import { useMemo } from 'react';
import { useAdapters } from '../context/adapters.js';
import { useDatabase } from '../context/database.js';
import { useRecords } from './useRecords.js';
import { useSettings } from './useSettings.js';

const getCurrentIdField = (vehicle) =>
  vehicle.type === 'trailer' ? 'currentTrailerId' : 'currentTruckId';

/** `vehicles` are those in use; `allVehicles` includes the retired ones. */
export function useVehicles() {
  const { clock } = useAdapters();
  const { records } = useDatabase();
  const { settings, updateSettings } = useSettings();
  const storedVehicles = useRecords('vehicles');
  const allVehicles = useMemo(() => sortBy(storedVehicles, ['reg']), [storedVehicles]);
  const vehicles = useMemo(
    () => allVehicles.filter((vehicle) => !vehicle.retiredAt),
    [allVehicles],
  );
  const currentTruck = vehicles.find(({ id }) => id === settings.currentTruckId);
  const currentTrailer = vehicles.find(({ id }) => id === settings.currentTrailerId);

  const findByRegistration = (reg) =>
    allVehicles.find(
      (vehicle) => normalizeRegistration(vehicle.reg) === normalizeRegistration(reg),
    );

  async function saveVehicle(vehicle) {
    const duplicate = findByRegistration(vehicle.reg);
    if (duplicate && duplicate.id !== vehicle.id) {
      const message = `You already have ${duplicate.reg}.`;
      throw new UserError(message, { fieldErrors: { reg: message } });
    }
    return records.save('vehicles', vehicle);
  }

  return {
    allVehicles,
    vehicles,
    currentTruck,
    currentTrailer,
    travellingHeightM: getTravellingHeight([currentTruck, currentTrailer].filter(Boolean)),
    findVehicle: (id) => allVehicles.find((vehicle) => vehicle.id === id),
    findByRegistration,
    saveVehicle,
    makeCurrent: (vehicle) => updateSettings({ [getCurrentIdField(vehicle)]: vehicle.id }),
    handBack: (vehicle) => updateSettings({ [getCurrentIdField(vehicle)]: null }),
    retireVehicle: ({ id }) =>
      records.update('vehicles', id, () => ({ retiredAt: clock.getNow() })),
  };
}
