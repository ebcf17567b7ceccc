import { useQuery } from '@tanstack/react-query';
import { putPushToken } from '../api/pushTokens.js';
import { useAdapters } from '../context/adapters.js';
import { useDatabase } from '../context/database.js';
import { useNotificationPermission } from './useNotificationPermission.js';

/**
 * Gives the server this phone's push token once in each run of the app, as soon as notifications
 * are allowed. `useAutoSync` retries a failure.
 */
export function usePushRegistration() {
  const { pushTokens } = useAdapters();
  const { api } = useDatabase();
  const { permission } = useNotificationPermission();

  async function registerToken() {
    const token = await pushTokens.getToken();
    if (token) await putPushToken(api, token);
    return Boolean(token);
  }

  const { data: isRegistered, isError } = useQuery({
    queryKey: ['pushRegistration'],
    queryFn: registerToken,
    enabled: permission === 'granted',
    staleTime: Infinity,
  });
  return { isPushUnavailable: isError || isRegistered === false };
}
