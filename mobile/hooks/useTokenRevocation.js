import { useEffect } from 'react';
import { useAdapters } from '../context/adapters.js';
import { useAuth } from '../context/auth.js';
import { useAppForeground } from './useAppForeground.js';

/** Completes a sign-out that had no signal: at start, on reconnect and on return to the foreground. */
export function useTokenRevocation() {
  const { network } = useAdapters();
  const { revokePendingTokens } = useAuth();
  useAppForeground(revokePendingTokens);
  useEffect(() => {
    revokePendingTokens();
    return network.subscribeToConnect(revokePendingTokens);
  }, [network, revokePendingTokens]);
}
