import { noop } from 'es-toolkit';
import { useAdapters } from '../context/adapters.js';
import { useDatabase } from '../context/database.js';

/**
 * Returns a function that stores `signature`, a base64 PNG, and then writes the entries of
 * `getEntries({ signatureFileId, at })` together.
 */
export function useSignedTransaction() {
  const { clock, haptics } = useAdapters();
  const { records, files } = useDatabase();
  return async (signature, getEntries) => {
    const signatureFileId = await files.addFromBase64(signature);
    try {
      await records.transact(() => getEntries({ signatureFileId, at: clock.getNow() }));
    } catch (error) {
      await files.remove(signatureFileId).catch(noop);
      throw error;
    }
    haptics.playSuccess();
  };
}
