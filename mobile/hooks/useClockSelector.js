import { MINUTE_MS } from '@haulworthy/domain';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useAdapters } from '../context/adapters.js';

function subscribeToTicks(onTick) {
  const timer = setInterval(onTick, MINUTE_MS);
  // Timers stop in the background.
  const subscription = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/**
 * Returns `selectValue(now)`, checks it each minute, and renders the caller only when it changes.
 * The value must be a primitive or an existing object, and must not be `now` itself: see `useNow`.
 */
export function useClockSelector(selectValue) {
  const { clock } = useAdapters();
  return useSyncExternalStore(subscribeToTicks, () => selectValue(clock.getNow()));
}
