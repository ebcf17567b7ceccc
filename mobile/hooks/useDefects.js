import { useSelector } from 'react-redux';
import { selectDefects } from '../database/defects.js';
import { useSharedVehicles } from './useSharedVehicles.js';
import { useSignedTransaction } from './useSignedTransaction.js';

/** `defects` are the user's and their fleet's, newest first, each with any `repair` and `review`. */
export function useDefects() {
  const transactSigned = useSignedTransaction();
  const fleetRecords = useSharedVehicles();
  const defects = useSelector((state) => selectDefects(state, fleetRecords));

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
