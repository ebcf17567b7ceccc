import { useQuery } from '@tanstack/react-query';
import { useDatabase } from '../context/database.js';

/** Returns a query of the file's local URI. A file that is not on this phone is downloaded. */
export function useFileUri(fileId, apiPath) {
  const { files } = useDatabase();
  return useQuery({ queryKey: ['fileUri', fileId], queryFn: () => files.getUri(fileId, apiPath) });
}
