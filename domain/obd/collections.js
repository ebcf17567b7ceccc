export const obdCollections = [];
