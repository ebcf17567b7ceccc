import { useAdapters } from '../context/adapters.js';
import { useDatabase } from '../context/database.js';

/** Each function resolves to `{ photo }`, an item of a `definePhotos` field, or to no photo. */
export function usePhotos() {
  const { camera, location, clock } = useAdapters();
  const { files } = useDatabase();

  async function storePhoto({ uri, isDenied }, stamp) {
    if (!uri) return { isDenied };
    return { photo: { fileId: await files.addFromUri(uri), at: clock.getNow(), ...stamp } };
  }

  // The position is read while the camera is open. A photo never waits for it.
  async function capturePhoto(getResult, { stampsPosition }) {
    const reading = stampsPosition ? location.getPosition({ asksPermission: false }) : {};
    const result = await getResult();
    const { position } = await Promise.race([reading, {}]);
    return storePhoto(result, { source: 'camera', ...position });
  }

  return {
    takePhoto: (options) => capturePhoto(camera.takePhoto, options),
    pickPhoto: async () => storePhoto(await camera.pickPhoto(), { source: 'library' }),
    recoverPhoto: (options) => capturePhoto(camera.recoverPhoto, options),
  };
}
