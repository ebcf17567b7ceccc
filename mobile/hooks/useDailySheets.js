import { maxBy } from 'es-toolkit';
import { useAdapters } from '../context/adapters.js';
import { useDatabase } from '../context/database.js';
import { useRecords } from './useRecords.js';

export function useDailySheets() {
  const { clock } = useAdapters();
  const { records, files } = useDatabase();
  const sheets = useRecords('dailySheets');

  /** `locations` are the `{ entryId, location }` that the driver added or changed. */
  async function signSheet({ locations, ...fields }, signatureBase64) {
    const signatureFileId = await files.addFromBase64(signatureBase64);
    const at = clock.getNow();
    return records.transact(() => [
      ...locations.map((location) => ({
        collectionName: 'dutyLocations',
        record: { ...location, at },
      })),
      { collectionName: 'dailySheets', record: { ...fields, signatureFileId, signedAt: at } },
    ]);
  }

  return { latestSheet: maxBy(sheets, ({ signedAt }) => Date.parse(signedAt)), signSheet };
}
