import AsyncStorage from '@react-native-async-storage/async-storage';
import { billing } from './billing.js';
import { bluetooth } from './bluetooth.js';
import { bundledPlaces } from './bundledPlaces.js';
import { camera } from './camera.js';
import { clock } from './clock.js';
import { DatePicker } from './DatePicker.js';
import { documentPicker } from './documentPicker.js';
import { fileSystem } from './fileSystem.js';
import { FileViewer } from './FileViewer.js';
import { haptics } from './haptics.js';
import { links } from './links.js';
import { location } from './location.js';
import { MapView } from './MapView.js';
import { network } from './network.js';
import { notifications } from './notifications.js';
import { printer } from './printer.js';
import { pushTokens } from './pushTokens.js';
import { secureStore } from './secureStore.js';
import { sharing } from './sharing.js';
import { SignaturePad } from './SignaturePad.js';
import { splashScreen } from './splashScreen.js';

export const nativeAdapters = {
  storage: AsyncStorage,
  billing,
  bluetooth,
  bundledPlaces,
  camera,
  clock,
  documentPicker,
  fileSystem,
  haptics,
  links,
  location,
  network,
  notifications,
  printer,
  pushTokens,
  secureStore,
  sharing,
  splashScreen,
  DatePicker,
  FileViewer,
  MapView,
  SignaturePad,
};
