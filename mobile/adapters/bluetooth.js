import { noop, once, sortBy, withTimeout } from 'es-toolkit';
import { NativeModules, PermissionsAndroid, Platform } from 'react-native';
import { BleErrorCode, BleManager, fullUUID, State } from 'react-native-ble-plx';

const STATE_TIMEOUT_MS = 30_000;
const CONNECT_TIMEOUT_MS = 10_000;
const ANDROID_12_API_LEVEL = 31;
// The serial services of common dongles. Any other service that can notify and be written follows.
const SERIAL_SERVICE_UUIDS = ['fff0', 'ffe0', '18f0'].map(fullUUID);
const SERIAL_WRITE_UUIDS = ['fff2', 'ffe1', '2af1'].map(fullUUID);
// These standard services can also notify and be written, but carry no serial data.
const GENERIC_SERVICE_UUIDS = ['1800', '1801'].map(fullUUID);

const STATE_STATUSES = {
  [State.PoweredOn]: 'ready',
  [State.PoweredOff]: 'bluetooth_off',
  [State.Unauthorized]: 'permission_denied',
  [State.Unsupported]: 'unsupported',
};

// On iOS, creating the manager shows the permission prompt.
const getManager = once(() => new BleManager());

// Expo Go lacks the native module. The library can be imported there, but not used.
const hasNativeModule = () => Boolean(NativeModules.BlePlx);

function listAndroidPermissions() {
  if (Platform.OS !== 'android') return [];
  const { ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } =
    PermissionsAndroid.PERMISSIONS;
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
    : [ACCESS_FINE_LOCATION];
}

/** The state is Unknown until the manager has started and the user has answered the prompt. */
function readSettledStatus() {
  let subscription;
  const status = new Promise((resolve) => {
    subscription = getManager().onStateChange((state) => {
      if (STATE_STATUSES[state]) resolve(STATE_STATUSES[state]);
    }, true);
  });
  return withTimeout(() => status, STATE_TIMEOUT_MS)
    .catch(() => 'bluetooth_off')
    .finally(() => subscription.remove());
}

async function findSerialCharacteristics(deviceId) {
  await getManager().discoverAllServicesAndCharacteristicsForDevice(deviceId);
  const services = sortBy(await getManager().servicesForDevice(deviceId), [
    ({ uuid }) => !SERIAL_SERVICE_UUIDS.includes(uuid),
  ]);
  for (const service of services.filter(({ uuid }) => !GENERIC_SERVICE_UUIDS.includes(uuid))) {
    const characteristics = await service.characteristics();
    const notifier = characteristics.find((item) => item.isNotifiable || item.isIndicatable);
    const writers = characteristics.filter(
      (item) => item.isWritableWithResponse || item.isWritableWithoutResponse,
    );
    const writer = writers.find(({ uuid }) => SERIAL_WRITE_UUIDS.includes(uuid)) ?? writers[0];
    if (notifier && writer) return { notifier, writer };
  }
  return undefined;
}

// This rejects if the device has disconnected already.
const cancelConnection = (deviceId) => getManager().cancelDeviceConnection(deviceId).catch(noop);

function openConnection(deviceId, { notifier, writer }, { onData, onDisconnect }) {
  const subscription = getManager().onDeviceDisconnected(deviceId, onDisconnect);
  // Monitoring ends with the connection.
  notifier.monitor((error, characteristic) => {
    if (error) onDisconnect();
    else onData(atob(characteristic.value ?? ''));
  });
  return {
    write: (text) =>
      writer.isWritableWithResponse
        ? writer.writeWithResponse(btoa(text))
        : writer.writeWithoutResponse(btoa(text)),
    disconnect: once(() => {
      subscription.remove();
      return cancelConnection(deviceId);
    }),
  };
}

export const bluetooth = {
  hasNativeModule,

  /** On Android this pauses the app for a moment, so call it only after a tap. */
  async requestPermission() {
    const permissions = listAndroidPermissions();
    if (hasNativeModule() && permissions.length > 0) {
      await PermissionsAndroid.requestMultiple(permissions);
    }
  },

  /** Resolves to ready, bluetooth_off, permission_denied, unsupported or needs_development_build. */
  async getStatus() {
    if (!hasNativeModule()) return 'needs_development_build';
    const grants = await Promise.all(
      listAndroidPermissions().map((permission) => PermissionsAndroid.check(permission)),
    );
    return grants.every(Boolean) ? readSettledStatus() : 'permission_denied';
  },

  /**
   * Calls `onDevice({ id, name })` for each named device, and `onError` with location_off or
   * scan_failed. Returns a function that stops the scan. Many dongles advertise no service, so the
   * scan has no filter.
   */
  startScan({ onDevice, onError }) {
    const handleError = ({ errorCode }) =>
      onError(errorCode === BleErrorCode.LocationServicesDisabled ? 'location_off' : 'scan_failed');
    function handleResult(error, device) {
      const name = device?.localName ?? device?.name;
      if (error) handleError(error);
      else if (name) onDevice({ id: device.id, name });
    }
    getManager().startDeviceScan(null, null, handleResult).catch(handleError);
    return () => getManager().stopDeviceScan().catch(noop);
  },

  /**
   * Resolves to `{ connection: { write, disconnect } }` or `{ error: 'not_found' | 'incompatible' }`.
   * `listeners` is `{ onData, onDisconnect }`. Data is text with one character for each byte.
   */
  async connect(deviceId, listeners) {
    try {
      await getManager().connectToDevice(deviceId, { timeout: CONNECT_TIMEOUT_MS });
      const serial = await withTimeout(
        () => findSerialCharacteristics(deviceId),
        CONNECT_TIMEOUT_MS,
      );
      if (serial) return { connection: openConnection(deviceId, serial, listeners) };
      await cancelConnection(deviceId);
      return { error: 'incompatible' };
    } catch {
      await cancelConnection(deviceId);
      return { error: 'not_found' };
    }
  },
};
