import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { nativeAdapters } from './adapters/index.js';
import { App } from './App.js';

const adapters = { ...nativeAdapters, apiUrl: Constants.expoConfig.extra.apiUrl };

registerRootComponent(() => <App adapters={adapters} />);
