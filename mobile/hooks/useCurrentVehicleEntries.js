import { getCurrentVehicleField, SINGLETON_ID } from '@haulworthy/domain';
import { useDatabase } from '../context/database.js';
import { useSettings } from './useSettings.js';

/** Returns a function that lists the `records.transact` entries that make `vehicles` current. */
export function useCurrentVehicleEntries() {
  const { records } = useDatabase();
  const { settings } = useSettings();
  return (vehicles) => {
    const [latestSettings = settings] = records.list('settings');
    const changedFields = vehicles
      .map((vehicle) => [getCurrentVehicleField(vehicle), vehicle.id])
      .filter(([field, id]) => latestSettings[field] !== id);
    if (changedFields.length === 0) return [];
    const record = { ...latestSettings, ...Object.fromEntries(changedFields), id: SINGLETON_ID };
    return [{ collectionName: 'settings', record }];
  };
}
