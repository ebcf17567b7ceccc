export const carrierRoutes = [];
