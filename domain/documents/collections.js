export const documentCollections = [];
