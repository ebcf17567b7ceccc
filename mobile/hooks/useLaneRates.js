import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  deleteRateSharing,
  getLaneRates,
  getRateSharing,
  putRateSharing,
} from '../api/laneRates.js';
import { useDatabase } from '../context/database.js';
import { usePagedQuery } from './usePagedQuery.js';
import { useSettings } from './useSettings.js';

const SHARING_KEY = ['rateSharing'];

export function useLaneRates(search) {
  const { api } = useDatabase();
  const { distanceUnit } = useSettings().settings;
  return usePagedQuery(
    ['laneRates', distanceUnit, search],
    (cursor) => getLaneRates(api, { distanceUnit, search, cursor }),
    { placeholderData: keepPreviousData },
  );
}

/** `isShared` is undefined until the server has answered. */
export function useRateSharing() {
  const { api } = useDatabase();
  const queryClient = useQueryClient();
  const { data } = useQuery({ queryKey: SHARING_KEY, queryFn: () => getRateSharing(api) });

  async function setIsShared(isShared) {
    await (isShared ? putRateSharing(api) : deleteRateSharing(api));
    queryClient.setQueryData(SHARING_KEY, isShared);
    await queryClient.invalidateQueries({ queryKey: ['laneRates'] });
  }

  return { isShared: data, setIsShared };
}
