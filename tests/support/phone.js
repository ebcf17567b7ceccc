import { addMinutes } from '@haulworthy/domain';
import { act, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { readAsset } from '../../dev/assets/index.js';
import { encodeDataUri } from '../../dev/fakes/fileSystem.js';
import { createFakeAdapters } from '../../dev/fakes/index.js';
import { App } from '../../mobile/App.js';
import { fill, press } from './actions.js';
import { startNetworkProxy } from './networkProxy.js';

const appStateListeners = new Set();
AppState.addEventListener = (_type, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};

const proxies = [];
afterEach(() => Promise.all(proxies.splice(0).map((proxy) => proxy.stop())));

const readSampleImage = async (fileName) => encodeDataUri(readAsset(fileName));

/** A phone with its own storage and network. One phone's app is on screen at a time. */
export async function createPhone(backend, { now, timeZone } = {}) {
  const proxy = await startNetworkProxy(backend.url);
  proxies.push(proxy);
  const adapters = createFakeAdapters({ apiUrl: proxy.url, readSampleImage, now, timeZone });

  async function launchApp(expectedText = 'Haulworthy') {
    render(<App adapters={adapters} />);
    await screen.findAllByText(expectedText);
  }

  /** Ends the process: only storage, files and the secure store remain. */
  const killApp = () => screen.unmountAsync();

  const returnToForeground = () =>
    act(async () => [...appStateListeners].forEach((listener) => listener('active')));

  return {
    adapters,
    proxy,
    launchApp,
    killApp,
    returnToForeground,

    async restartApp() {
      await killApp();
      await launchApp();
    },

    async signIn({ email, password }) {
      await press('Sign in');
      await fill('Email', email);
      await fill('Password', password);
      await press('Sign in');
      await screen.findByLabelText('Home tab');
    },

    /** Moves the clock on, as if the app had been in the background meanwhile. */
    async advanceMinutes(minutes) {
      adapters.clock.setNow(addMinutes(adapters.clock.getNow(), minutes));
      await returnToForeground();
    },

    goOffline() {
      proxy.getFault = () => 'dropRequest';
    },

    async goOnline() {
      proxy.getFault = () => undefined;
      await act(async () => adapters.network.emitConnect());
    },

    waitUntilSynced: () =>
      screen.findByLabelText('Sync: Up to date', { includeHiddenElements: true }),
  };
}

/** Creates a phone, launches the app and signs in `user`, a result of `createUser`. */
export async function launchSignedIn(backend, user, phoneOptions) {
  const phone = await createPhone(backend, phoneOptions);
  await phone.launchApp();
  await phone.signIn(user);
  return phone;
}
