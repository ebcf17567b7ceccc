import { noop } from 'es-toolkit';
import { useEffect, useEffectEvent } from 'react';
import { useAuth } from '../../context/auth.js';
import { useRoadsideLock } from '../../hooks/useRoadsideLock.js';

/** Ends the lock with the session, so that signing in again is a way out of it. */
export function useLockExpiry() {
  const { addSignOutCleanup } = useAuth();
  const { removePin, removeStaleLock } = useRoadsideLock();
  // Only the PIN goes at sign-out: removing the lock would show Home while the session is closing.
  const registerExpiry = useEffectEvent(() => {
    removeStaleLock().catch(noop);
    return addSignOutCleanup(removePin);
  });
  useEffect(() => registerExpiry(), []);
}
