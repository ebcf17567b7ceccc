import { listRoadsideDocuments } from '@haulworthy/domain';
import { useRecords } from './useRecords.js';
import { useSettings } from './useSettings.js';
import { useToday } from './useToday.js';
import { useVehicles } from './useVehicles.js';

/** Returns `listRoadsideDocuments` for today and the current truck and trailer. */
export function useRoadsideDocuments() {
  const { currentTruck: truck, currentTrailer: trailer } = useVehicles();
  const { region } = useSettings().settings;
  const documents = useRecords('documents');
  return listRoadsideDocuments({ region, documents, truck, trailer, today: useToday() });
}
