import {
  createFieldError,
  dropsSemiTrailer,
  getCurrentVehicleField,
  getTravellingHeight,
  isTruck,
  mergeFleetVehicles,
  normalizeRegistration,
  SINGLETON_ID,
} from '@haulworthy/domain';
import { compact, sortBy } from 'es-toolkit';
import { useMemo } from 'react';
import { v4 as createUuid } from 'uuid';
import { useAdapters } from '../context/adapters.js';
import { useDatabase } from '../context/database.js';
import { useRecords } from './useRecords.js';
import { useSettings } from './useSettings.js';
import { useSharedVehicles } from './useSharedVehicles.js';

/** `vehicles` are those in use; `allVehicles` includes the retired ones. A fleet's are `isReadOnly`. */
export function useVehicles() {
  const { clock } = useAdapters();
  const { records } = useDatabase();
  const { settings, updateSettings } = useSettings();
  const storedVehicles = useRecords('vehicles');
  const fleetVehicles = useSharedVehicles().vehicles;
  const allVehicles = useMemo(
    () => sortBy(mergeFleetVehicles(storedVehicles, fleetVehicles), ['reg']),
    [storedVehicles, fleetVehicles],
  );
  const vehicles = useMemo(
    () => allVehicles.filter((vehicle) => !vehicle.retiredAt),
    [allVehicles],
  );
  const currentTruck = vehicles.find(({ id }) => id === settings.currentTruckId);
  const currentTrailer = vehicles.find(({ id }) => id === settings.currentTrailerId);
  const currentVehicles = useMemo(
    () => compact([currentTruck, currentTrailer]),
    [currentTruck, currentTrailer],
  );

  const findVehicle = (id) => allVehicles.find((vehicle) => vehicle.id === id);

  const findByRegistration = (reg) =>
    allVehicles.find(
      (vehicle) => normalizeRegistration(vehicle.reg) === normalizeRegistration(reg),
    );

  /** Returns the fields of the settings that make `vehicle` current. */
  const getCurrentVehicleSettings = (vehicle) => ({
    [getCurrentVehicleField(vehicle)]: vehicle.id,
    ...(dropsSemiTrailer(currentTruck, vehicle) && { currentTrailerId: null }),
  });

  function createCurrentVehicleEntry(vehicle) {
    const [latestSettings = settings] = records.list('settings');
    const record = { ...latestSettings, id: SINGLETON_ID, ...getCurrentVehicleSettings(vehicle) };
    return { collectionName: 'settings', record };
  }

  /** For a fleet's vehicle it stores an own copy, which holds the height of the driver's load. */
  async function saveVehicle({ isReadOnly, ...vehicle }, { makesCurrent } = {}) {
    const duplicate = findByRegistration(vehicle.reg);
    if (duplicate && duplicate.id !== vehicle.id) {
      const suffix = duplicate.retiredAt ? ', under Retired' : '';
      throw createFieldError('reg', `You already have ${duplicate.reg}${suffix}.`);
    }
    const record = vehicle.id
      ? vehicle
      : { ...vehicle, id: createUuid(), odometerAt: clock.getNow() };
    const [savedVehicle] = await records.transact(() => [
      { collectionName: 'vehicles', record },
      ...(makesCurrent ? [createCurrentVehicleEntry(record)] : []),
    ]);
    return savedVehicle;
  }

  const makeCurrent = (vehicle) => updateSettings(getCurrentVehicleSettings(vehicle));

  /** Makes the vehicle `reg` current and returns it. An unknown one is added, and needs `heightM`. */
  async function swapVehicle({ type, reg, heightM, odometerUnit }) {
    const vehicle = findByRegistration(reg) ?? { type, reg, odometerUnit };
    if (isTruck(vehicle) !== isTruck({ type })) {
      throw createFieldError(
        'reg',
        `${vehicle.reg} is a ${isTruck(vehicle) ? 'truck' : 'trailer'}.`,
      );
    }
    if (vehicle.isReadOnly && vehicle.retiredAt) {
      throw createFieldError('reg', `Your fleet has retired ${vehicle.reg}.`);
    }
    if (!heightM && !vehicle.heightM) throw createFieldError('heightM', 'Enter the height.');
    const fields = { heightM: heightM ?? vehicle.heightM, retiredAt: null };
    if (vehicle.retiredAt || fields.heightM !== vehicle.heightM) {
      return saveVehicle({ ...vehicle, ...fields }, { makesCurrent: true });
    }
    await makeCurrent(vehicle);
    return vehicle;
  }

  const setRetiredAt = ({ id }, retiredAt) => records.update('vehicles', id, () => ({ retiredAt }));

  return {
    allVehicles,
    vehicles,
    currentTruck,
    currentTrailer,
    currentVehicles,
    travellingHeightM: getTravellingHeight(currentVehicles),
    findVehicle,
    findVehicles: (ids) => compact(ids.map(findVehicle)),
    findByRegistration,
    saveVehicle,
    swapVehicle,
    makeCurrent,
    handBack: (vehicle) => updateSettings({ [getCurrentVehicleField(vehicle)]: null }),
    retireVehicle: (vehicle) => setRetiredAt(vehicle, clock.getNow()),
    restoreVehicle: (vehicle) => setRetiredAt(vehicle, null),
  };
}
