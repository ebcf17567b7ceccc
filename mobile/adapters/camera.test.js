import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { camera } from './camera.js';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(async () => ({
    canceled: false,
    assets: [{ uri: 'file:///cache/original.heic', width: 0, height: 0 }],
  })),
  getPendingResultAsync: jest.fn(async () => null),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockDecodedImage(width, height) {
  const saveAsync = async ({ format }) => ({ uri: `file:///cache/photo.${format}` });
  const images = [];
  const context = {
    resize: jest.fn(),
    release: jest.fn(),
    async renderAsync() {
      images.push({ width, height, saveAsync, release: jest.fn() });
      return images.at(-1);
    },
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, images };
}

test('a photo is saved as a JPEG', async () => {
  mockDecodedImage(800, 600);
  expect(await camera.takePhoto()).toEqual({ uri: 'file:///cache/photo.jpeg' });
});

test.each([
  [4000, 3000, [{ width: 1600 }]],
  [3000, 4000, [{ height: 1600 }]],
  [800, 600, []],
])('a photo of %i by %i gets the resizes %j', async (width, height, expected) => {
  const { context } = mockDecodedImage(width, height);
  await camera.takePhoto();
  expect(context.resize.mock.calls.flat()).toEqual(expected);
});

test('every decoded image is released', async () => {
  const { images } = mockDecodedImage(4000, 3000);
  await camera.takePhoto();
  expect(images.map(({ release }) => release.mock.calls.length)).toEqual([1, 1]);
});

test('a closed camera gives no photo', async () => {
  ImagePicker.launchCameraAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await camera.takePhoto()).toEqual({});
});

test('a refused camera permission is reported', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  expect(await camera.takePhoto()).toEqual({ isDenied: true });
});

test('a refused storage permission on Android 9 is reported', async () => {
  ImagePicker.launchCameraAsync.mockRejectedValueOnce({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
  expect(await camera.takePhoto()).toEqual({ isDenied: true });
});

test('without a pending result there is no photo to recover', async () => {
  expect(await camera.recoverPhoto()).toEqual({});
});
