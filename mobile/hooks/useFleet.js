import { useQuery } from '@tanstack/react-query';
import { getFleets, postFleet } from '../api/fleets.js';
import { useDatabase } from '../context/database.js';

/** Returns a query of the user's own `fleet`, their `memberships` and their `invitations`. */
export function useFleetsQuery() {
  const { api } = useDatabase();
  return useQuery({ queryKey: ['fleets'], queryFn: () => getFleets(api) });
}

/** `fleet` is the one that the user owns. `saveFleet` creates or renames it. */
export function useFleet() {
  const { api } = useDatabase();
  const query = useFleetsQuery();

  async function saveFleet(fields) {
    await postFleet(api, fields);
    await query.refetch();
  }

  return { fleet: query.data?.fleet, query, saveFleet };
}
