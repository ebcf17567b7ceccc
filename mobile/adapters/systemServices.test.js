import NetInfo from '@react-native-community/netinfo';
import * as Print from 'expo-print';
import * as SecureStore from 'expo-secure-store';
import { PAGE_MARGIN_PT, PAPER_SIZES_PT } from '../templates/paper.js';
import { haptics } from './haptics.js';
import { network } from './network.js';
import { printer } from './printer.js';
import { secureStore } from './secureStore.js';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/1.pdf' })),
}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(),
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: () => Promise.reject(new Error('No vibrator is available.')),
}));

test('network reports a connection, and no disconnection', () => {
  const onConnect = jest.fn();
  network.subscribeToConnect(onConnect);
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  for (const isConnected of [null, false, true]) listener({ isConnected });
  expect(onConnect).toHaveBeenCalledTimes(1);
});

test('network sends no reachability request to a third party', () => {
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each(Object.entries(PAPER_SIZES_PT))('printer sets up %s pages', async (paperSize, size) => {
  await printer.printToFile({ html: '<p>Report</p>', paperSize });
  expect(Print.printToFileAsync.mock.lastCall).toMatchObject([
    { html: '<p>Report</p>', ...size, margins: { top: PAGE_MARGIN_PT } },
  ]);
});

test('secureStore keeps a value out of backups to another phone', async () => {
  await secureStore.setItem('key', 'value');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('haptics do not fail on a phone without a vibrator', async () => {
  await expect(haptics.playTap()).resolves.toBeUndefined();
});
