import {
  createFieldError,
  formatCount,
  getPinDelayMinutes,
  recordPinFailure,
  UserError,
} from '@haulworthy/domain';
import { noop } from 'es-toolkit';
import { deleteToken, postLogin } from '../api/accounts.js';
import { createApiClient } from '../api/client.js';
import { useAdapters } from '../context/adapters.js';
import { useAuth } from '../context/auth.js';
import { useLocalValue } from './useLocalValue.js';

function throwIfDelayed(lock, now) {
  const minutes = getPinDelayMinutes(lock, now);
  if (minutes === 0) return;
  throw new UserError(`Too many tries. Try again in ${formatCount(minutes, 'minute')}.`);
}

/** The lock is a local value, so it is known before the first screen. The PIN is in the secure store. */
export function useRoadsideLock() {
  const { apiUrl, clock, secureStore } = useAdapters();
  const { user } = useAuth();
  const [lock, setLock] = useLocalValue('roadsideLock');
  const pinKey = `haulworthy.roadsidePin.${user.id}`;

  const removePin = () => secureStore.removeItem(pinKey);

  async function lockWithPin(pin) {
    await secureStore.setItem(pinKey, pin);
    await setLock({ failureCount: 0 });
  }

  async function removeLock() {
    await setLock(undefined);
    await removePin();
  }

  async function unlockWithPin(pin) {
    const now = clock.getNow();
    throwIfDelayed(lock, now);
    if (pin === (await secureStore.getItem(pinKey))) return removeLock();
    const nextLock = recordPinFailure(lock, now);
    await setLock(nextLock);
    throwIfDelayed(nextLock, now);
    throw new UserError('That is not the PIN.');
  }

  /** The server checks `password` by a sign-in, whose token is revoked at once. */
  async function unlockWithPassword({ password }) {
    const credentials = { email: user.email, password };
    const { token } = await postLogin(createApiClient({ apiUrl }), credentials).catch((error) => {
      throw error.status === 401
        ? createFieldError('password', 'That is not your password.')
        : error;
    });
    deleteToken(createApiClient({ apiUrl, token })).catch(noop);
    await removeLock();
  }

  /** The PIN is gone after a sign-out or a move to a new phone, and the password was typed since. */
  async function removeStaleLock() {
    if ((await secureStore.getItem(pinKey)) === null) await setLock(undefined);
  }

  return {
    isLocked: Boolean(lock),
    lockWithPin,
    unlockWithPin,
    unlockWithPassword,
    removePin,
    removeStaleLock,
  };
}
