import { useQuery } from '@tanstack/react-query';
import { useSelector } from 'react-redux';
import { useDatabase } from '../context/database.js';
import { selectRecords } from '../database/selectors.js';

/** Returns the loaded records of a collection, in no particular order. The array is shared. */
export const useRecords = (collectionName) =>
  useSelector((state) => selectRecords(state, collectionName));

/** Loads the older months from `from` to `to` into `useRecords`. Returns a query for QueryState. */
export function useRecordRange(collectionName, { from, to, enabled = true } = {}) {
  const { records } = useDatabase();
  return useQuery({
    queryKey: ['recordRange', collectionName, from, to],
    queryFn: async () => (await records.loadRange(collectionName, { from, to })).length,
    staleTime: Infinity,
    enabled,
  });
}
