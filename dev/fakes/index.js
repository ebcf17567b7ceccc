import { asyncNoop, noop } from 'es-toolkit';
import { createFakeBilling } from './billing.js';
import { createFakeBluetooth } from './bluetooth.js';
import { createFakeBundledPlaces } from './bundledPlaces.js';
import { createFakeCamera } from './camera.js';
import { createFakeClock } from './clock.js';
import { createFakeDocumentPicker } from './documentPicker.js';
import { FakeDatePicker } from './FakeDatePicker.js';
import { FakeFileViewer } from './FakeFileViewer.js';
import { FakeMapView } from './FakeMapView.js';
import { createFakeFileSystem } from './fileSystem.js';
import { createFakeLinks } from './links.js';
import { createFakeLocation } from './location.js';
import { createFakeNetwork } from './network.js';
import { createFakeNotifications } from './notifications.js';
import { createFakePrinter } from './printer.js';
import { createFakePushTokens } from './pushTokens.js';
import { createFakeSecureStore } from './secureStore.js';
import { createFakeSharing } from './sharing.js';
import { createFakeSignaturePad } from './signaturePad.js';
import { createFakeStorage } from './storage.js';

/** `readSampleImage(fileName)` resolves to the data URI of a picture in dev/assets. */
export function createFakeAdapters({ apiUrl, readSampleImage, now, timeZone }) {
  const clock = createFakeClock({ now, timeZone });
  const printer = createFakePrinter();
  return {
    apiUrl,
    billing: createFakeBilling(clock),
    bluetooth: createFakeBluetooth(),
    bundledPlaces: createFakeBundledPlaces(),
    camera: createFakeCamera(readSampleImage),
    clock,
    documentPicker: createFakeDocumentPicker(readSampleImage),
    fileSystem: createFakeFileSystem(),
    haptics: { playTap: asyncNoop, playSuccess: asyncNoop },
    links: createFakeLinks(),
    location: createFakeLocation(),
    network: createFakeNetwork(),
    notifications: createFakeNotifications(clock),
    printer,
    pushTokens: createFakePushTokens(),
    secureStore: createFakeSecureStore(),
    sharing: createFakeSharing(printer),
    splashScreen: { hide: noop },
    storage: createFakeStorage(),
    DatePicker: FakeDatePicker,
    FileViewer: FakeFileViewer,
    MapView: FakeMapView,
    SignaturePad: createFakeSignaturePad(readSampleImage),
  };
}
