import { Banner } from '../../components/ui/index.js';
import { useLinks } from '../../hooks/useLinks.js';

const STATUS_BANNERS = {
  connecting: {
    tone: 'primary',
    icon: 'bluetooth',
    title: 'Connecting to the dongle',
    message: 'Keep the ignition on.',
  },
  searching: {
    tone: 'primary',
    icon: 'bluetooth',
    title: 'Talking to the vehicle',
    message: 'The first time can take half a minute.',
  },
  needs_development_build: {
    title: 'This needs a development build',
    message: 'Expo Go has no Bluetooth. Install a development build to use a dongle.',
  },
  unsupported: {
    title: 'This phone has no Bluetooth LE',
    message: 'Use another phone to read the dongle.',
  },
  bluetooth_off: {
    title: 'Bluetooth is off',
    message: 'Switch it on in your phone’s settings. The app carries on by itself.',
  },
  permission_denied: {
    title: 'Bluetooth is not allowed',
    message: 'Tap to open Settings, then allow Bluetooth or Nearby devices.',
  },
  location_off: {
    title: 'Location is off',
    message: 'This phone needs it to find Bluetooth devices. Switch it on and search again.',
  },
  scan_failed: {
    title: 'The search did not start',
    message: 'Switch Bluetooth off and on, then search again.',
  },
  not_found: {
    title: 'Dongle not found',
    message: 'Check that it is plugged in, close by and not in use by another app. Still trying.',
  },
  connection_lost: {
    title: 'Connection lost',
    message: 'Reconnecting. If this keeps happening, unplug the dongle and plug it in again.',
  },
  incompatible: {
    title: 'This device does not answer like a dongle',
    message: 'Unplug it and plug it in again, or forget it and pair an ELM327 dongle.',
  },
  ignition_off: {
    title: 'Turn the ignition on',
    message:
      'The dongle is connected, but the vehicle is silent. If the ignition is on, check the plug.',
  },
  no_j1939: {
    title: 'This dongle cannot read heavy trucks',
    message: 'For a truck, pair a dongle that supports J1939. In a van, turn the ignition on.',
  },
};

/** Explains the `status` of a dongle session or scan. Renders nothing while all is well. */
export function StatusBanner({ status }) {
  const { openSettings } = useLinks();
  if (!STATUS_BANNERS[status]) return null;
  const onPress = status === 'permission_denied' ? openSettings : undefined;
  return <Banner tone="warning" onPress={onPress} {...STATUS_BANNERS[status]} />;
}
