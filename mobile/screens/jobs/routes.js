export const jobRoutes = [];
