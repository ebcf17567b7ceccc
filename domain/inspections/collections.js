export const inspectionCollections = [];
