import { SINGLETON_ID } from '@haulworthy/domain';
import { useDatabase } from '../context/database.js';
import { useRecords } from './useRecords.js';

const COST_FIELDS = ['monthlyFixedCosts', 'maintenancePerDist', 'feePct'];

/** `costProfile` is undefined until the user has entered a running cost. */
export function useCostProfile() {
  const { records } = useDatabase();
  const [storedProfile] = useRecords('costProfiles');
  return {
    costProfile: COST_FIELDS.some((field) => storedProfile?.[field]) ? storedProfile : undefined,
    saveCostProfile: (fields) => records.save('costProfiles', { ...fields, id: SINGLETON_ID }),
  };
}
