import { maxBy } from 'es-toolkit';
import { useRecords } from './useRecords.js';
import { useSignedTransaction } from './useSignedTransaction.js';

export function useDailySheets() {
  const transactSigned = useSignedTransaction();
  const sheets = useRecords('dailySheets');

  /** `locations` are the `{ entryId, location }` that the driver added or changed. */
  const signSheet = ({ locations, ...fields }, signature) =>
    transactSigned(signature, ({ signatureFileId, at }) => [
      ...locations.map((location) => ({
        collectionName: 'dutyLocations',
        record: { ...location, at },
      })),
      { collectionName: 'dailySheets', record: { ...fields, signatureFileId, signedAt: at } },
    ]);

  return { latestSheet: maxBy(sheets, ({ signedAt }) => Date.parse(signedAt)), signSheet };
}
