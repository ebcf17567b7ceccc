export const listPhotoFileIds = (photos = []) => photos.map(({ fileId }) => fileId);
