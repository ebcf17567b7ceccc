export const carrierCollections = [];
