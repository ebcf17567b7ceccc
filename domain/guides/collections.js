export const guideCollections = [];
