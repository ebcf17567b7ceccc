export const vehicleRoutes = [];
