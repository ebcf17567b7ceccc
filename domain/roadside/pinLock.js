import { addMinutes, MINUTE_MS } from '../values/time.js';

export const PIN_LENGTH = 4;
const FIRST_DELAYED_FAILURE = 5;
const MAX_DELAY_MINUTES = 60;

export const isValidPin = (pin) => pin.length === PIN_LENGTH && /^\d+$/.test(pin);

/** Returns `lock` after a wrong PIN. From the fifth on, each one doubles the delay. */
export function recordPinFailure(lock, now) {
  const failureCount = lock.failureCount + 1;
  if (failureCount < FIRST_DELAYED_FAILURE) return { failureCount };
  const minutes = Math.min(2 ** (failureCount - FIRST_DELAYED_FAILURE), MAX_DELAY_MINUTES);
  return { failureCount, blockedUntil: addMinutes(now, minutes) };
}

/** Returns the minutes, rounded up, until `lock` accepts another PIN. */
export const getPinDelayMinutes = ({ blockedUntil }, now) =>
  Math.max(0, Math.ceil((Date.parse(blockedUntil ?? now) - Date.parse(now)) / MINUTE_MS));
