import { withTimeout } from 'es-toolkit';
import * as Location from 'expo-location';

// Under a roof, a position request can wait indefinitely.
const POSITION_TIMEOUT_MS = 8000;
const RECENT_POSITION_OPTIONS = { maxAge: 30_000, requiredAccuracy: 100 };

async function readPosition() {
  const { coords } =
    (await Location.getLastKnownPositionAsync(RECENT_POSITION_OPTIONS)) ??
    (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }));
  return { lat: coords.latitude, lng: coords.longitude };
}

export const location = {
  /** Resolves to `{ position: { lat, lng } }` or `{ error: 'denied' | 'unavailable' }`. */
  async getPosition({ asksPermission = true } = {}) {
    try {
      const { granted } = asksPermission
        ? await Location.requestForegroundPermissionsAsync()
        : await Location.getForegroundPermissionsAsync();
      if (!granted) return { error: 'denied' };
      return { position: await withTimeout(readPosition, POSITION_TIMEOUT_MS) };
    } catch {
      return { error: 'unavailable' };
    }
  },
};
