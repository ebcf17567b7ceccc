export const fleetRoutes = [];
