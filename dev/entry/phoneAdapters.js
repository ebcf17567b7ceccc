import { nativeAdapters } from '@haulworthy/mobile/adapters/index.js';
import Constants from 'expo-constants';
import { createFakeBilling } from '../fakes/billing.js';
import { createFakeBluetooth } from '../fakes/bluetooth.js';
import { DEV_API_PORT } from './ports.js';

// The server runs on the computer from which the phone loaded this bundle.
const [host] = Constants.expoConfig.hostUri.split(':');

// Usage: EXPO_PUBLIC_DONGLE=real npm run dev -- --dev-client
const usesRealDongle = process.env.EXPO_PUBLIC_DONGLE === 'real';

export const adapters = {
  ...nativeAdapters,
  apiUrl: `http://${host}:${DEV_API_PORT}`,
  billing: createFakeBilling(nativeAdapters.clock),
  bluetooth: usesRealDongle ? nativeAdapters.bluetooth : createFakeBluetooth(),
};
