export const jobCollections = [];
