import * as Location from 'expo-location';
import { location } from './location.js';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getLastKnownPositionAsync: jest.fn(async () => null),
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 52, longitude: -1 } })),
}));
jest.useFakeTimers();
afterEach(() => jest.clearAllMocks());

test('a missing permission is requested', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false });
  expect(await location.getPosition()).toEqual({ position: { lat: 52, lng: -1 } });
});

test('a granted permission is not requested again', async () => {
  await location.getPosition();
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('without asksPermission, a missing permission is a denial', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false });
  expect(await location.getPosition({ asksPermission: false })).toEqual({ error: 'denied' });
});

test("without asksPermission, Android's location settings dialog stays closed", async () => {
  await location.getPosition({ asksPermission: false });
  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mayShowUserSettingsDialog: false }),
  );
});

test('a recent position is reused', async () => {
  const coords = { latitude: 40, longitude: -90 };
  Location.getLastKnownPositionAsync.mockResolvedValueOnce({ coords });
  expect(await location.getPosition()).toEqual({ position: { lat: 40, lng: -90 } });
});

test('a request without an answer times out', async () => {
  Location.getCurrentPositionAsync.mockReturnValueOnce(new Promise(() => {}));
  const reading = location.getPosition();
  await jest.runAllTimersAsync();
  expect(await reading).toEqual({ error: 'unavailable' });
});
