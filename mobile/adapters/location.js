import { withTimeout } from 'es-toolkit';
import * as Location from 'expo-location';

// Under a roof, a position request can wait indefinitely.
const POSITION_TIMEOUT_MS = 8000;
const RECENT_POSITION_OPTIONS = { maxAge: 30_000, requiredAccuracy: 100 };

async function readPosition(mayShowUserSettingsDialog) {
  const { coords } =
    (await Location.getLastKnownPositionAsync(RECENT_POSITION_OPTIONS)) ??
    (await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog,
    }));
  return { lat: coords.latitude, lng: coords.longitude };
}

// On Android a request can pause the app even when the permission is granted already.
async function hasPermission(asksPermission) {
  if ((await Location.getForegroundPermissionsAsync()).granted) return true;
  return asksPermission && (await Location.requestForegroundPermissionsAsync()).granted;
}

export const location = {
  /**
   * Resolves to `{ position: { lat, lng } }` or `{ error: 'denied' | 'unavailable' }`. Without
   * `asksPermission` it shows no system prompt, not even Android's offer to turn location on.
   */
  async getPosition({ asksPermission = true } = {}) {
    try {
      if (!(await hasPermission(asksPermission))) return { error: 'denied' };
      return {
        position: await withTimeout(() => readPosition(asksPermission), POSITION_TIMEOUT_MS),
      };
    } catch {
      return { error: 'unavailable' };
    }
  },
};
