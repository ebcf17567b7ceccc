export const vehicleHealthRoutes = [];
