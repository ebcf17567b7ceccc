import { joinDefectRecords, mergeFleetDefects } from '@haulworthy/domain';
import { useMemo } from 'react';
import { useRecords } from './useRecords.js';
import { useSharedVehicles } from './useSharedVehicles.js';
import { useSignedTransaction } from './useSignedTransaction.js';

/** `defects` are the user's and their fleet's, newest first, each with any `repair` and `review`. */
export function useDefects() {
  const transactSigned = useSignedTransaction();
  const storedDefects = useRecords('defects');
  const repairs = useRecords('repairs');
  const repairReviews = useRecords('repairReviews');
  const fleetRecords = useSharedVehicles();
  const defects = useMemo(
    () =>
      joinDefectRecords({
        defects: mergeFleetDefects(storedDefects, fleetRecords.defects),
        repairs: [...fleetRecords.repairs, ...repairs],
        repairReviews: [...fleetRecords.repairReviews, ...repairReviews],
      }),
    [storedDefects, repairs, repairReviews, fleetRecords],
  );

  const signRecord = (collectionName, fields, signature) =>
    transactSigned(signature, (signatureFields) => [
      { collectionName, record: { ...fields, ...signatureFields } },
    ]);

  return {
    defects,
    findDefect: (id) => defects.find((defect) => defect.id === id),
    signRepair: (repair, signature) => signRecord('repairs', repair, signature),
    signRepairReview: (review, signature) => signRecord('repairReviews', review, signature),
  };
}
