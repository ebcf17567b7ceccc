export const bundledPlaces = {};
