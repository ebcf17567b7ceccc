import { createContext, use, useSyncExternalStore } from 'react';

export const AuthContext = createContext();

/** Returns the session manager's actions and its state: `{ status, user, database, notice }`. */
export function useAuth() {
  const sessions = use(AuthContext);
  return { ...sessions, ...useSyncExternalStore(sessions.subscribe, sessions.getState) };
}
