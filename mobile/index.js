import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { nativeAdapters } from './adapters/index.js';
import { App } from './App.js';

const { apiUrl, privacyUrl, termsUrl } = Constants.expoConfig.extra;
const adapters = { ...nativeAdapters, apiUrl, privacyUrl, termsUrl };

registerRootComponent(() => <App adapters={adapters} />);
