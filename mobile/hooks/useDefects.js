import { joinDefectRecords } from '@haulworthy/domain';
import { useMemo } from 'react';
import { useRecords } from './useRecords.js';
import { useSignedTransaction } from './useSignedTransaction.js';

/** `defects` are newest first, each with its `repair` and `review` if it has them. */
export function useDefects() {
  const transactSigned = useSignedTransaction();
  const storedDefects = useRecords('defects');
  const repairs = useRecords('repairs');
  const repairReviews = useRecords('repairReviews');
  const defects = useMemo(
    () => joinDefectRecords({ defects: storedDefects, repairs, repairReviews }),
    [storedDefects, repairs, repairReviews],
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
