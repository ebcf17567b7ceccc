import { getPayScores } from '../api/payScores.js';
import { useDatabase } from '../context/database.js';
import { usePagedQuery } from './usePagedQuery.js';

export function usePayScores() {
  const { api } = useDatabase();
  return usePagedQuery(['payScores'], (cursor) => getPayScores(api, cursor));
}
