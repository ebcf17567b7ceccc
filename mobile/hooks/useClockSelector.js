import { MINUTE_MS } from '@haulworthy/domain';
import { isEqual } from 'es-toolkit';
import { useMemo, useSyncExternalStore } from 'react';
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

function createResultStore(clock, computeResult) {
  let result = computeResult(clock.getNow());
  const subscribe = (onChange) =>
    subscribeToTicks(() => {
      const nextResult = computeResult(clock.getNow());
      if (isEqual(nextResult, result)) return;
      result = nextResult;
      onChange();
    });
  return { subscribe, getResult: () => result };
}

/**
 * Like `useClockSelector`, for a `computeResult(now)` that builds a new object: results are compared
 * by content. With `useCallback` around `computeResult`, a render reuses the latest result.
 */
export function useClockResult(computeResult) {
  const { clock } = useAdapters();
  const store = useMemo(() => createResultStore(clock, computeResult), [clock, computeResult]);
  return useSyncExternalStore(store.subscribe, store.getResult);
}
