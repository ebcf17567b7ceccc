import { useAuth } from '../context/auth.js';
import { useDatabase } from '../context/database.js';

const SOURCE_KINDS = {
  job: { collectionName: 'jobs' },
  claim: { collectionName: 'detentionSessions', paidFields: { claimStatus: 'paid' } },
};

/** Returns a function that marks the user's own jobs and claims on a paid invoice as paid. */
export function useOwnInvoicePayment() {
  const { user } = useAuth();
  const { records } = useDatabase();
  return async function markOwnRecordsPaid({ lines, paidOn }) {
    for (const { source } of lines.filter((line) => line.source?.driverId === user.id)) {
      const { collectionName, paidFields } = SOURCE_KINDS[source.kind];
      const storedRecords = await records.loadRange(collectionName);
      if (storedRecords.some((record) => record.id === source.recordId && !record.paidOn)) {
        await records.update(collectionName, source.recordId, () => ({ ...paidFields, paidOn }));
      }
    }
  };
}
