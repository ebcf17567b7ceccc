import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';
import { MapView } from './MapView.js';

jest.mock('expo-constants', () => ({ expoConfig: { extra: { hasGoogleMapsKey: true } } }));
jest.mock('expo', () => ({ isRunningInExpoGo: () => false }));
jest.mock('react-native-maps', () => {
  const { View } = require('react-native');
  return { __esModule: true, default: View, Marker: View };
});

const VIEWPORT = { latitude: 52, longitude: -1, latitudeDelta: 0.1, longitudeDelta: 0.2 };

test('a marker has its position and its view', () => {
  const marker = { id: 'pin', lat: 52, lng: -1, label: 'Fuel', view: <Text>Open</Text> };
  render(<MapView initialViewport={VIEWPORT} markers={[marker]} />);
  expect(screen.getByLabelText('Fuel')).toHaveProp('coordinate', { latitude: 52, longitude: -1 });
  expect(screen.getByLabelText('Fuel')).toHaveTextContent('Open');
});

test('a finished move reports the viewport alone', () => {
  const onViewportChange = jest.fn();
  render(<MapView initialViewport={VIEWPORT} onViewportChange={onViewportChange} markers={[]} />);
  fireEvent(screen.root, 'regionChangeComplete', VIEWPORT, { isGesture: true });
  expect(onViewportChange.mock.calls).toEqual([[VIEWPORT]]);
});

test('without a Google Maps key, only iOS has a map', () => {
  jest.resetModules();
  jest.doMock('expo-constants', () => ({ expoConfig: { extra: { hasGoogleMapsKey: false } } }));
  expect(Boolean(require('./MapView.js').MapView)).toBe(Platform.OS === 'ios');
});
