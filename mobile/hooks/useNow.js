import { MINUTE_MS } from '@haulworthy/domain';
import { useEffect, useState } from 'react';
import { useAdapters } from '../context/adapters.js';
import { useAppForeground } from './useAppForeground.js';

/**
 * Returns the instant of the latest tick, which can be `intervalMs` old. Each tick renders the
 * caller, so call it in the smallest component that shows the time. For a value that changes
 * less often, use `useToday` or `useClockSelector`.
 */
export function useNow(intervalMs = MINUTE_MS) {
  const { clock } = useAdapters();
  const [now, setNow] = useState(clock.getNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.getNow()), intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs]);
  // Timers stop in the background.
  useAppForeground(() => setNow(clock.getNow()));
  return now;
}
