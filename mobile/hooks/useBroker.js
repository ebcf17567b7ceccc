import { useQuery } from '@tanstack/react-query';
import { getBroker } from '../api/brokers.js';
import { useDatabase } from '../context/database.js';
import { useEntitlement } from './useEntitlement.js';

/**
 * Returns a query whose data is the argument of `assessBroker`. `number` is an MC number, or a
 * USDOT number with its prefix. The query stays idle without `number`, and without Pro.
 */
export function useBroker(number) {
  const { api } = useDatabase();
  const { hasTier } = useEntitlement();
  return useQuery({
    queryKey: ['broker', number],
    queryFn: () => getBroker(api, number),
    enabled: Boolean(number) && hasTier('pro'),
  });
}
