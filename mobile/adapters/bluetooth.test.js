// These tests run the library's JavaScript over a stand-in for its native module.
const DEVICE = { id: 'AA:BB' };

const toUuid = (shortUuid) => `0000${shortUuid}-0000-1000-8000-00805f9b34fb`;

/** A service is `[short UUID, characteristics]`. The `id` of a characteristic is its short UUID. */
const createNativeModule = (services = []) => ({
  ...Object.fromEntries(
    ['ScanEvent', 'ReadEvent', 'StateChangeEvent', 'DisconnectionEvent'].map((name) => [
      name,
      name,
    ]),
  ),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createClient: jest.fn(),
  state: jest.fn(async () => 'PoweredOn'),
  startDeviceScan: jest.fn(async () => {}),
  isDeviceConnected: async () => false,
  connectToDevice: jest.fn(async () => DEVICE),
  cancelDeviceConnection: jest.fn(async () => DEVICE),
  discoverAllServicesAndCharacteristicsForDevice: async () => DEVICE,
  servicesForDevice: async () => services.map(([id]) => ({ id, uuid: toUuid(id) })),
  characteristicsForService: async (serviceId) =>
    new Map(services).get(serviceId).map((item) => ({ ...item, uuid: toUuid(item.id) })),
  monitorCharacteristic: jest.fn(() => new Promise(() => {})),
  writeCharacteristic: jest.fn(async () => ({})),
});

function loadAdapter(nativeModule) {
  jest.resetModules();
  const {
    DeviceEventEmitter,
    NativeModules,
    PermissionsAndroid,
    Platform,
  } = require('react-native');
  NativeModules.BlePlx = nativeModule;
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({});
  const emitEvent = (name, payload) => DeviceEventEmitter.emit(name, payload);
  return {
    bluetooth: require('./bluetooth.js').bluetooth,
    emitEvent,
    PermissionsAndroid,
    Platform,
  };
}

async function connectToServices(services) {
  const nativeModule = createNativeModule(services);
  const { bluetooth, emitEvent } = loadAdapter(nativeModule);
  const listeners = { onData: jest.fn(), onDisconnect: jest.fn() };
  return {
    nativeModule,
    emitEvent,
    ...listeners,
    ...(await bluetooth.connect(DEVICE.id, listeners)),
  };
}

const createDuplexService = (uuid) => [
  uuid,
  [{ id: `${uuid}-data`, isNotifiable: true, isWritableWithoutResponse: true }],
];
const SERIAL_SERVICE = [
  'fff0',
  [
    { id: 'fff1', isNotifiable: true, isWritableWithResponse: true },
    { id: 'fff2', isWritableWithResponse: true },
  ],
];

test('without the native module, as in Expo Go, it loads and asks for a development build', async () => {
  const { bluetooth } = loadAdapter(undefined);
  expect(await bluetooth.getStatus()).toBe('needs_development_build');
});

test('loading the adapter does not start the manager, which would prompt on iOS', () => {
  const nativeModule = createNativeModule();
  loadAdapter(nativeModule);
  expect(nativeModule.createClient).not.toHaveBeenCalled();
});

test('the status waits until the state is known', async () => {
  const nativeModule = createNativeModule();
  const { bluetooth, emitEvent } = loadAdapter(nativeModule);
  nativeModule.state.mockImplementation(async () => {
    setTimeout(() => emitEvent('StateChangeEvent', 'PoweredOn'));
    return 'Unknown';
  });
  expect(await bluetooth.getStatus()).toBe('ready');
});

test('a refused permission is reported', async () => {
  const nativeModule = createNativeModule();
  const { bluetooth, PermissionsAndroid, Platform } = loadAdapter(nativeModule);
  if (Platform.OS === 'android') PermissionsAndroid.check.mockResolvedValue(false);
  else nativeModule.state.mockResolvedValue('Unauthorized');
  expect(await bluetooth.getStatus()).toBe('permission_denied');
});

test.each([
  [30, ['ACCESS_FINE_LOCATION']],
  [31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']],
])('only Android is asked for permissions: at API level %i, %j', async (apiLevel, names) => {
  const { bluetooth, PermissionsAndroid, Platform } = loadAdapter(createNativeModule());
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  await bluetooth.requestPermission();
  const expected =
    Platform.OS === 'android' ? names.map((name) => `android.permission.${name}`) : [];
  expect(PermissionsAndroid.requestMultiple.mock.calls.flat(2)).toEqual(expected);
});

test('a scan reports only named devices', () => {
  const { bluetooth, emitEvent } = loadAdapter(createNativeModule());
  const onDevice = jest.fn();
  bluetooth.startScan({ onDevice });
  emitEvent('ScanEvent', [null, { id: '1', name: null, localName: null }]);
  emitEvent('ScanEvent', [null, { id: '2', name: null, localName: 'OBDII' }]);
  expect(onDevice.mock.calls).toEqual([[{ id: '2', name: 'OBDII' }]]);
});

test('a scan reports that location is off', () => {
  const { bluetooth, emitEvent } = loadAdapter(createNativeModule());
  const onError = jest.fn();
  bluetooth.startScan({ onError });
  emitEvent('ScanEvent', [JSON.stringify({ errorCode: 601 }), null]);
  expect(onError).toHaveBeenCalledWith('location_off');
});

test('text is written as base64 to the known serial characteristic', async () => {
  const { connection, nativeModule } = await connectToServices([
    createDuplexService('abcd'),
    SERIAL_SERVICE,
  ]);
  await connection.write('ATZ\r');
  expect(nativeModule.writeCharacteristic).toHaveBeenCalledWith(
    'fff2',
    'QVRaDQ==',
    true,
    expect.any(String),
  );
});

test('an unknown service that can notify and be written is used', async () => {
  const { connection, nativeModule } = await connectToServices(
    ['1801', 'abcd'].map(createDuplexService),
  );
  await connection.write(' ');
  expect(nativeModule.writeCharacteristic).toHaveBeenCalledWith(
    'abcd-data',
    'IA==',
    false,
    expect.any(String),
  );
});

test('a notification arrives as one character for each byte', async () => {
  const { emitEvent, nativeModule, onData } = await connectToServices([SERIAL_SERVICE]);
  const [, transactionId] = nativeModule.monitorCharacteristic.mock.lastCall;
  emitEvent('ReadEvent', [null, { value: '/E9LPg==' }, transactionId]);
  expect(onData).toHaveBeenCalledWith('\xfcOK>');
});

test('a lost link is reported', async () => {
  const { emitEvent, onDisconnect } = await connectToServices([SERIAL_SERVICE]);
  emitEvent('DisconnectionEvent', [null, DEVICE]);
  expect(onDisconnect).toHaveBeenCalled();
});

test('a device without a serial service is refused and released', async () => {
  const { error, nativeModule } = await connectToServices([]);
  expect(error).toBe('incompatible');
  expect(nativeModule.cancelDeviceConnection).toHaveBeenCalledWith(DEVICE.id);
});

test('a failed connection is reported as not found', async () => {
  const nativeModule = createNativeModule();
  nativeModule.connectToDevice.mockRejectedValue(new Error(JSON.stringify({ errorCode: 3 })));
  expect(await loadAdapter(nativeModule).bluetooth.connect(DEVICE.id, {})).toEqual({
    error: 'not_found',
  });
});
