import { createDefaultSettings, SINGLETON_ID } from '@haulworthy/domain';
import { isEqual, noop } from 'es-toolkit';
import * as accountsApi from '../api/accounts.js';
import { createApiClient } from '../api/client.js';
import { openDatabase } from '../database/index.js';
import { createTokenRevocation } from './tokenRevocation.js';

const SESSION_KEY = 'haulworthy.session';
// iOS keeps the secure store when the app is deleted, but not this storage key.
const SESSION_MARKER_KEY = 'haulworthy/hasSession';
const SIGNED_OUT_NOTICE = 'Please sign in again. The records on this phone are safe.';
// A local value, set from a request to delete the account until the server says that it exists.
const UNCONFIRMED_DELETION = 'isDeletionUnconfirmed';

// Full storage must not stop a deletion, so a failed write is ignored.
const setDeletionUnconfirmed = ({ localValues }, isUnconfirmed) =>
  localValues.setValue(UNCONFIRMED_DELETION, isUnconfirmed).catch(noop);

/** Holds who is signed in. `status` is loading, failed, signedOut or signedIn. */
export function createSessionManager(adapters) {
  const { secureStore, storage, apiUrl, clock } = adapters;
  const publicApi = createApiClient({ apiUrl });
  const { queueRevocation, revokePendingTokens } = createTokenRevocation(adapters);
  const listeners = new Set();
  const cleanupTasks = new Set();
  let state = { status: 'loading' };

  function setState(nextState) {
    state = nextState;
    listeners.forEach((listener) => listener());
  }

  const addToSet = (set) => (item) => {
    set.add(item);
    return () => set.delete(item);
  };

  const storeSession = ({ token, user }) =>
    secureStore.setItem(SESSION_KEY, JSON.stringify({ token, user }));

  function openUserDatabase({ token, user }) {
    // After a failure the session stays open, so the next 401 tries again.
    const onUnauthorized = () => handleUnauthorized(user).catch(noop);
    return openDatabase({ adapters, userId: user.id, token, onUnauthorized });
  }

  async function startSession(session, initialSettings) {
    const database = await openUserDatabase(session);
    if (initialSettings) await database.records.save('settings', initialSettings);
    await storage.multiSet([[SESSION_MARKER_KEY, 'true']]);
    await storeSession(session);
    setState({ status: 'signedIn', ...session, database });
  }

  async function endSession(signedOutState) {
    const { database } = state;
    if (!database) return;
    await secureStore.removeItem(SESSION_KEY);
    await storage.multiRemove([SESSION_MARKER_KEY]).catch(noop);
    await Promise.allSettled([...cleanupTasks].map((runCleanup) => runCleanup()));
    await database.close();
    setState({ status: 'signedOut', ...signedOutState });
  }

  async function eraseSession(database) {
    await endSession();
    await database.erase();
    await adapters.sharing.clearSharedFiles();
  }

  /** Tells a deletion whose response was lost from a token that was only revoked. */
  const isAccountDeleted = async (database, user) =>
    database?.localValues.getValue(UNCONFIRMED_DELETION) &&
    !(await accountsApi.checkAccountExists(publicApi, user.id));

  async function handleUnauthorized(user) {
    const { database } = state;
    if (await isAccountDeleted(database, user)) await eraseSession(database);
    else await endSession({ notice: SIGNED_OUT_NOTICE, email: user.email });
  }

  /** Resolves to the stored session, unless an earlier installation of the app left it. */
  async function readSession() {
    const session = JSON.parse(await secureStore.getItem(SESSION_KEY));
    const [[, marker]] = await storage.multiGet([SESSION_MARKER_KEY]);
    if (!session || marker) return session;
    await queueRevocation(session.token);
    await secureStore.removeItem(SESSION_KEY);
    revokePendingTokens();
    return undefined;
  }

  /** Resumes the stored session, without the network. */
  async function restoreSession() {
    try {
      const session = await readSession();
      if (!session) return setState({ status: 'signedOut' });
      return setState({
        status: 'signedIn',
        ...session,
        database: await openUserDatabase(session),
      });
    } catch {
      return setState({ status: 'failed' });
    }
  }

  async function register({ name, ...registration }) {
    const session = await accountsApi.postRegistration(publicApi, registration);
    const settings = createDefaultSettings(registration.region, clock.getTimeZone());
    await startSession(session, { id: SINGLETON_ID, ...settings, name });
  }

  /** Fetches the account, with its entitlements, and keeps it for use without signal. */
  async function refreshUser() {
    const { database, token } = state;
    const user = await accountsApi.getAccount(database.api);
    if (database.localValues.getValue(UNCONFIRMED_DELETION))
      await setDeletionUnconfirmed(database, false);
    if (state.token !== token || isEqual(user, state.user)) return;
    setState({ ...state, user });
    await storeSession({ token, user });
  }

  async function signOut() {
    await queueRevocation(state.token);
    await endSession();
    // Signing out works without signal, so it does not wait for the server.
    revokePendingTokens();
  }

  async function deleteAccount(confirmation) {
    const { database, token, user } = state;
    await setDeletionUnconfirmed(database, true);
    await accountsApi
      .deleteAccount(createApiClient({ apiUrl, token }), confirmation)
      .catch(async (error) => {
        if (error.status !== 401 || !(await isAccountDeleted(database, user))) throw error;
      });
    await eraseSession(database);
  }

  return {
    getState: () => state,
    subscribe: addToSet(listeners),
    /** Registers an async function to run before the session ends, and returns its remover. */
    addSignOutCleanup: addToSet(cleanupTasks),
    restoreSession,
    register,
    signIn: async (credentials) =>
      startSession(await accountsApi.postLogin(publicApi, credentials)),
    requestReset: (request) => accountsApi.postResetRequest(publicApi, request),
    confirmReset: async (confirmation) =>
      startSession(await accountsApi.postResetConfirmation(publicApi, confirmation)),
    refreshUser,
    signOut,
    revokePendingTokens,
    deleteAccount,
    closeDatabase: async () => state.database?.close(),
  };
}
