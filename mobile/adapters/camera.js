// Each function resolves to `{ uri }`, a JPEG in the cache directory, or to `{}` without a photo.
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

const MAX_EDGE_PX = 1600;
const PICKER_OPTIONS = { mediaTypes: ['images'] };

async function resizePickedImage(result) {
  const asset = result?.assets?.[0];
  if (!asset) return {};
  // The picker can report a size of 0, so the size is read from the decoded image.
  const context = ImageManipulator.manipulate(asset.uri);
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) > MAX_EDGE_PX) {
    context.resize(width >= height ? { width: MAX_EDGE_PX } : { height: MAX_EDGE_PX });
  }
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.7 });
  // A decoded photo holds tens of megabytes of native memory.
  for (const nativeObject of [context, original, image]) nativeObject.release();
  return { uri };
}

export const camera = {
  /** Resolves to `{ isDenied: true }` without the camera permission. */
  async takePhoto() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) return { isDenied: true };
    try {
      return await resizePickedImage(await ImagePicker.launchCameraAsync(PICKER_OPTIONS));
    } catch (error) {
      // Before Android 10, the picker also asks for the storage permission.
      if (error.code === 'ERR_USER_REJECTED_PERMISSIONS') return { isDenied: true };
      throw error;
    }
  },

  // The system photo picker needs no permission.
  pickPhoto: async () =>
    resizePickedImage(await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS)),

  /** Returns the photo that was being taken when Android killed the app. */
  recoverPhoto: async () => resizePickedImage(await ImagePicker.getPendingResultAsync()),
};
