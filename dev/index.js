import '@expo/metro-runtime';
import 'react-native-get-random-values';
import { App } from '@haulworthy/mobile/App.js';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

// The native adapters cannot load in a browser, so only one of these modules is evaluated.
const { adapters } =
  Platform.OS === 'web'
    ? require('./entry/previewAdapters.js')
    : require('./entry/phoneAdapters.js');

registerRootComponent(() => <App adapters={adapters} />);
