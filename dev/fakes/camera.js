/** Set `isDenied` to refuse the camera, and `hasPendingPhoto` to have one to recover. */
export function createFakeCamera(readSampleImage) {
  const getPhoto = async () => ({ uri: await readSampleImage('tyre.jpg') });
  const camera = {
    isDenied: false,
    hasPendingPhoto: false,
    takePhoto: async () => (camera.isDenied ? { isDenied: true } : getPhoto()),
    pickPhoto: getPhoto,
    async recoverPhoto() {
      if (!camera.hasPendingPhoto) return {};
      camera.hasPendingPhoto = false;
      return getPhoto();
    },
  };
  return camera;
}
